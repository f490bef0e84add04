import { capitalise, comingMonths, periodsOverlap } from '@battigia/rules';
import { Chip, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useWorkplace } from '../../session';

/** The season's months and its weekends, as far as no period has them yet. One tap fills the form. */
export function PeriodSuggestions({ form, periods }) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const season = useWorkplace();

  const months = comingMonths(season).map((month) => ({
    ...month,
    name: capitalise(date(month.from, 'longMonth')),
    weekendsOnly: false,
  }));
  const weekends = {
    name: t('prices.period.weekends'),
    from: season.seasonStart,
    to: season.seasonEnd,
    weekendsOnly: true,
  };
  const isFree = (wanted) =>
    !periods.some(
      (period) => period.weekendsOnly === wanted.weekendsOnly && periodsOverlap(period, wanted),
    );
  const suggestions = [...months, weekends].filter(isFree);
  if (suggestions.length === 0) return null;

  return (
    <Group role="group" aria-label={t('prices.period.suggestions')} gap="sm">
      {suggestions.map(({ name, ...days }) => (
        <Chip
          key={name}
          checked={Object.entries(days).every(([field, value]) => form.values[field] === value)}
          onChange={() => form.setValues({ name, ...days })}
        >
          {name}
        </Chip>
      ))}
    </Group>
  );
}
