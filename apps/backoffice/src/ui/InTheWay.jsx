import { List } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../locales';

/** The bookings and subscriptions that an edit would orphan. */
export function InTheWay({ uses }) {
  const { t } = useTranslation();
  const { date, dateRange } = useFormats();
  return (
    <List
      aria-label={t('form.inTheWay')}
      tabIndex={0}
      mt="sm"
      mah={170}
      pl="lg"
      style={{ overflowY: 'auto' }}
    >
      {uses.map(({ id, kind, spotLabel, from, to }) => (
        <List.Item key={id}>
          <b>{spotLabel}</b>
          {' · '}
          {t(`form.use.${kind}`, { day: date(from), range: dateRange(from, to) })}
        </List.Item>
      ))}
    </List>
  );
}
