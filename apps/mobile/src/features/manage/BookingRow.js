import { useDeskWords } from '@battigia/app-kit';
import { remarkOn } from '@battigia/rules';
import { colors, radii, sizes, space, typeScale } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useFontScale } from '../../platform/textSize';
import { Badge, Glow, Text, Touchable } from '../../ui';
import { StatusTag } from '../desk/StatusTag';

// On a screen narrower than this, a status in words would crowd the name out.
const ROOM_FOR_WORDS = 360;

/** All rows are this high whatever they say, so a change to one never moves another. */
export function useRowHeight() {
  const lines = typeScale.strong.lineHeight + typeScale.note.lineHeight;
  return Math.max(sizes.touch, Math.ceil(lines * useFontScale())) + space.xl;
}

/** It glows afresh each time `change` takes a new value. */
export const BookingRow = memo(function BookingRow({ booking, isFirst, isLast, change }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useDeskWords();
  const height = useRowHeight();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();

  const { spotLabel, status, checkedInAt } = booking;
  const { remark, alert } = remarkOn(booking);
  const name = words.name(booking.customerName);
  const time = checkedInAt && words.time(checkedInAt);
  const note = `${t(`manage.remarks.${remark}`, { time })} · ${words.money(booking.amountCents)}`;

  function open() {
    Keyboard.dismiss();
    navigation.setParams({ orderId: booking.orderId, bookingId: booking.id });
  }

  return (
    <Touchable
      aria-label={[spotLabel, name, note, t(`desk.status.${status}`)].join(', ')}
      onPress={open}
      style={[styles.row, { height }, isFirst && styles.first, isLast && styles.last]}
    >
      {change && <Glow key={change} />}
      <Badge label={spotLabel} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1} style={status === 'cancelled' && styles.struck}>
          {name}
        </Text>
        <Text variant={alert ? 'label' : 'note'} color={alert ?? 'mute'} numberOfLines={1}>
          {note}
        </Text>
      </View>
      <StatusTag status={status} compact={width / fontScale < ROOM_FOR_WORDS} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  words: { flex: 1 },
  struck: { color: colors.mute, textDecorationLine: 'line-through' },
});
