import { periodChoices } from '@battigia/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet, Text } from '../../ui';
import { PeriodFooter } from './PeriodFooter';
import { SeasonMonth } from './SeasonMonth';

const STEPS = ['first', 'last', 'check'];

/** Two taps mark a period, in either order, and a third starts again. */
export function PeriodSheet({ days, today, month, onChange, onClose }) {
  const { t } = useTranslation();
  const [ends, setEnds] = useState([]);
  const period = { first: ends[0], last: ends.at(-1) };
  const mark = ({ date }) => setEnds(ends.length === 1 ? [ends[0], date].sort() : [date]);

  function finish(change) {
    onClose();
    onChange(change);
  }

  return (
    <Sheet
      visible
      title={t('calendar.period.title')}
      footer={<PeriodFooter choices={periodChoices(days, period)} onChange={finish} />}
      onClose={onClose}
    >
      <Text variant="strong" color="sea" aria-live="polite">
        {t(`calendar.period.steps.${STEPS[ends.length]}`)}
      </Text>
      <SeasonMonth
        days={days}
        today={today}
        month={month}
        period={period}
        onPress={mark}
        style={styles.sixWeeks}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The sheet keeps its height, so nothing moves under the finger from month to month.
  sixWeeks: { minHeight: 414 },
});
