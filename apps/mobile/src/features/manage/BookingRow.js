import { useDeskWords } from '@battigia/app-kit';
import { remarkOn } from '@battigia/rules';
import { colors, sizes, space, typeScale } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFontScale } from '../../platform/textSize';
import { Badge, Glow, Text, Touchable, joinedRow, useIsNarrow, useIsVeryNarrow } from '../../ui';
import { StatusTag } from '../desk/StatusTag';

/**
 * All rows are this high whatever they say, so a change to one never moves another. Where that
 * would cut names short it is undefined, and each row takes the lines that it needs.
 */
export function useRowHeight() {
  const lines = typeScale.strong.lineHeight + typeScale.note.lineHeight;
  const height = Math.max(sizes.touch, Math.ceil(lines * useFontScale())) + space.xl;
  return useIsVeryNarrow() ? undefined : height;
}

/** It glows afresh each time `change` takes a new value. */
export const BookingRow = memo(function BookingRow({ booking, isFirst, isLast, change }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useDeskWords();
  const height = useRowHeight();
  const isNarrow = useIsNarrow();

  const { spotLabel, status, checkedInAt } = booking;
  const { remark, alert } = remarkOn(booking);
  const name = words.name(booking.customerName);
  const time = checkedInAt && words.time(checkedInAt);
  const note = `${t(`manage.remarks.${remark}`, { time })} · ${words.money(booking.amountCents)}`;

  function open() {
    Keyboard.dismiss();
    navigation.setParams({ orderId: booking.orderId, bookingId: booking.id });
  }

  const lines = height ? 1 : undefined;
  const guest = (
    <View style={height ? styles.beside : styles.below}>
      <Text variant="strong" numberOfLines={lines} style={status === 'cancelled' && styles.struck}>
        {name}
      </Text>
      <Text variant={alert ? 'label' : 'note'} color={alert ?? 'mute'} numberOfLines={lines}>
        {note}
      </Text>
    </View>
  );

  return (
    <Touchable
      aria-label={[spotLabel, name, note, t(`desk.status.${status}`)].join(', ')}
      onPress={open}
      style={[joinedRow({ isFirst, isLast }), styles.row, height ? { height } : styles.tall]}
    >
      {change && <Glow key={change} />}
      <Badge label={spotLabel} />
      {height && guest}
      <StatusTag status={status} compact={height && isNarrow} />
      {!height && guest}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.md,
    marginHorizontal: space.lg,
    paddingHorizontal: space.md,
  },
  tall: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.xs,
    paddingVertical: space.md,
  },
  beside: { flex: 1 },
  below: { width: '100%' },
  struck: { color: colors.mute, textDecorationLine: 'line-through' },
});
