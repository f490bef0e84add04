import { capitalise, datesFrom } from '@battigia/rules';
import { colors, radii, sizes, space } from '@battigia/theme';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../locales';
import { IconButton } from './IconButton';
import { MonthGrid } from './MonthGrid';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

const MONDAY = 1;
const MONDAY_TO_SUNDAY = datesFrom('2024-01-01', '2024-01-07');
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The white border is the gap between days, so that a tap on the gap counts too. */
export const DAY_CELL = {
  alignSelf: 'stretch',
  minHeight: sizes.touch + space.xs,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.field + 2,
  borderWidth: 2,
  borderColor: colors.white,
};

/** Seven days share the screen's width, which leaves their text little room to grow. */
export const DAY_TEXT = { maxFontSizeMultiplier: 1.3, align: 'center' };

// The library does not pass the calendar's range on to a custom header.
const RangeContext = createContext(null);

const monthOf = (date) => date?.slice(0, 7);

/** Takes the props of react-native-calendars' Calendar. Its arrows stop at the range's ends. */
export function MonthCalendar({ minDate, maxDate, style, ...props }) {
  const isNarrow = useIsNarrow();
  return (
    <RangeContext value={{ minDate, maxDate }}>
      <View style={[styles.calendar, isNarrow && styles.intoMargins, style]}>
        <MonthGrid
          hideExtraDays
          firstDay={MONDAY}
          minDate={minDate}
          maxDate={maxDate}
          theme={THEME}
          style={styles.grid}
          customHeader={MonthHeader}
          dayComponent={Day}
          {...props}
        />
      </View>
    </RangeContext>
  );
}

function MonthHeader({ month, addMonth }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { minDate, maxDate } = use(RangeContext);
  const shown = month.toString('yyyy-MM-dd');
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          disabled={monthOf(shown) <= monthOf(minDate)}
          onPress={() => addMonth(-1)}
        />
        <Text variant="heading" align="center" aria-live="polite" style={styles.cell}>
          {capitalise(formats.date(shown, 'monthYear'))}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          disabled={monthOf(shown) >= monthOf(maxDate)}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {MONDAY_TO_SUNDAY.map((date) => (
          <Text key={date} {...DAY_TEXT} variant="note" color="mute" style={styles.cell}>
            {formats.date(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Day({ date, state, marking, onPress }) {
  const formats = useFormats();
  const selected = Boolean(marking?.selected);
  const disabled = state === 'disabled';
  const ink = disabled ? 'outline' : 'ink';
  return (
    <Touchable
      aria-label={formats.date(date.dateString, 'full')}
      aria-pressed={selected}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={[DAY_CELL, selected && styles.selected]}
    >
      <Text {...DAY_TEXT} variant={disabled ? 'body' : 'strong'} color={selected ? 'white' : ink}>
        {date.day}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay under the thumb from month to month.
  calendar: { minHeight: 368 },
  intoMargins: { marginHorizontal: -space.md },
  grid: { paddingLeft: 0, paddingRight: 0 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  cell: { flex: 1 },
  selected: { backgroundColor: colors.sea },
});
