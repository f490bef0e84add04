import { clampDate } from '@battigia/rules';
import { StyleSheet } from 'react-native';
import { MonthCalendar } from '../../ui';
import { SeasonDay } from './SeasonDay';

/** The month of the season that is nearest to the date `month`, with any `period` marked. */
export function SeasonMonth({ days, today, month, period, onMonth, onPress, style }) {
  const [minDate, maxDate] = [days[0].date, days.at(-1).date];
  const mark = (day) => ({
    ...day,
    isToday: day.date === today,
    isInPeriod: period && day.date >= period.first && day.date <= period.last,
  });
  const marked = Object.fromEntries(days.map((day) => [day.date, mark(day)]));

  return (
    <MonthCalendar
      initialDate={clampDate(month, minDate, maxDate)}
      minDate={minDate}
      maxDate={maxDate}
      markedDates={marked}
      dayComponent={SeasonDay}
      onMonthChange={({ dateString }) => onMonth?.(dateString)}
      onDayPress={({ dateString }) => onPress(marked[dateString])}
      style={[styles.snug, style]}
    />
  );
}

const styles = StyleSheet.create({
  snug: { minHeight: 0 },
});
