import { useWeek, useWorkplace } from '@battigia/app-kit';
import { addDays, capitalise, datesFrom, daysBetween, occupancyPercent } from '@battigia/rules';
import { colors, radii, sizes, space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { DatePicker } from '../../platform/DatePicker';
import { Card, IconButton, Text, Touchable } from '../../ui';

const WEEK = 7;
const YEAR = 366;

/** How full each day is. Its weeks count from today, so it holds still while a day is picked. */
export function WeekStrip({ date, onDate }) {
  const { t } = useTranslation();
  const { today, lastDay } = useWorkplace();
  const [isPicking, setPicking] = useState(false);
  const first = addDays(today, Math.floor(daysBetween(today, date) / WEEK) * WEEK);
  const week = useWeek(first).data;

  return (
    <Card style={styles.strip}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('manage.week.title')}
        contentContainerStyle={styles.days}
      >
        {datesFrom(first, addDays(first, WEEK - 1)).map((each, index) => (
          <WeekDay
            key={each}
            date={each}
            day={week?.days[index]}
            selected={each === date}
            onPress={() => onDate(each)}
          />
        ))}
      </ScrollView>
      <IconButton
        icon="calendar-month-outline"
        label={t('common.pickDate')}
        onPress={() => setPicking(true)}
      />
      <DatePicker
        visible={isPicking}
        value={date}
        min={addDays(today, -YEAR)}
        max={lastDay}
        onPick={onDate}
        onClose={() => setPicking(false)}
      />
    </Card>
  );
}

function WeekDay({ date, day, selected, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isShut = day?.dayState === 'closed' || day?.dayState === 'out_of_season';
  const percent = day && !isShut ? occupancyPercent(day) : null;
  const state = day && t(isShut ? `manage.week.${day.dayState}` : 'manage.week.full', { percent });

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={[formats.date(date, 'long'), state].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.day, selected && styles.selected]}
    >
      <Text variant="tag" color={selected ? 'sea' : 'mute'}>
        {capitalise(formats.date(date, 'weekdayInitial'))} {formats.date(date, 'day')}
      </Text>
      <View style={styles.gauge}>
        <View style={[styles.level, { height: `${percent ?? 0}%` }]} />
      </View>
      <Text variant="tag">{percent === null ? '–' : `${percent}%`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  days: { flexGrow: 1, padding: space.xs, paddingRight: 0 },
  day: {
    flexGrow: 1,
    minWidth: sizes.touch,
    alignItems: 'center',
    gap: space.xs / 2,
    padding: space.xs,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: colors.seaSoft },
  gauge: {
    width: space.xl,
    height: space.lg,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: space.xs,
    backgroundColor: colors.line,
  },
  level: { backgroundColor: colors.sea },
});
