import { capitalise, datePageAround } from '@battigia/rules';
import { sizes, space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useFormats } from '../../locales';
import { DatePicker } from '../../platform/DatePicker';
import { useFontScale } from '../../platform/textSize';
import { Icon, Text, Touchable } from '../../ui';
import { DateTile, tileStyle } from './DateTile';

const ROOM_PER_TILE = 60;

export function DateStrip({ date, range, today, onPick }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const [isPicking, setPicking] = useState(false);

  const tiles = Math.floor(
    Math.min(width, sizes.column) / (ROOM_PER_TILE * Math.max(1, fontScale)),
  );
  const dates = datePageAround(date, range, Math.max(2, tiles - 1));

  return (
    <View style={styles.strip}>
      {dates.map((each) => (
        <DateTile
          key={each}
          date={each}
          today={today}
          selected={each === date}
          onPress={onPick}
          style={styles.tile}
        />
      ))}
      <Touchable
        aria-label={`${t('common.pickDate')}, ${formats.date(date, 'month')}`}
        onPress={() => setPicking(true)}
        style={[tileStyle, styles.tile]}
      >
        <Text variant="tag" color="sea">
          {capitalise(formats.date(date, 'month'))}
        </Text>
        <Icon name="calendar-month-outline" color="sea" />
      </Touchable>
      <DatePicker
        visible={isPicking}
        value={date}
        min={range.first}
        max={range.last}
        onPick={onPick}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1 },
});
