import { useDeskWords } from '@battigia/app-kit';
import { filterDay, paidCents, refundsOf } from '@battigia/rules';
import { Stack, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';
import { REFUND_TONES } from './refundTones';

export function Refunds({ sale: { bookings, paidWith } }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();

  if (paidWith === 'online') {
    return refundsOf(bookings).map(({ state, totalCents }) => (
      <Notice
        key={state}
        tone={REFUND_TONES[state]}
        title={t(`desk.refund.${state}.title`, { amount: money(totalCents) })}
      >
        {t(`desk.refund.${state}.body`)}
      </Notice>
    ));
  }

  const returnedCents = paidCents(filterDay(bookings, 'cancelled'));
  if (returnedCents === 0) return null;
  return (
    <Notice tone="sun" title={t(`desk.refund.${paidWith}`, { amount: money(returnedCents) })}>
      {t('desk.refund.atTill')}
    </Notice>
  );
}

export function History({ entries }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  if (entries.length === 0) return null;
  return (
    <Stack gap="xs" bg="bg" bdrs="md" p="md">
      <Title order={3} fz="sm" fw={600} c="mute">
        {t('desk.history.title')}
      </Title>
      <Stack role="list" gap="sm" style={{ overflowWrap: 'anywhere' }}>
        {entries.map(({ action, actorName, at, details }, index) => (
          <div role="listitem" key={index}>
            <Text size="sm" fw={600}>
              {words.historyEntry(action, details)}
            </Text>
            {details.reason && (
              <Text size="sm">{t('desk.history.reason', { reason: details.reason })}</Text>
            )}
            <Text size="sm" c="mute">
              {words.name(actorName)} · {words.moment(at)}
            </Text>
          </div>
        ))}
      </Stack>
    </Stack>
  );
}
