import { useDeskWords } from '@battigia/app-kit';
import { refundsOf } from '@battigia/rules';
import { Stack, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';
import { REFUND_TONES } from './refundTones';
import { RefundOwed } from './TillEntry';

export function Refunds({ sale }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();

  return refundsOf(sale.bookings).map(({ state, totalCents }) =>
    state === 'owed' ? (
      <RefundOwed key={state} sale={sale} />
    ) : (
      <Notice
        key={state}
        tone={REFUND_TONES[state]}
        title={t(`desk.refund.${state}.title`, { amount: money(totalCents) })}
      >
        {t(sale.paidWith === 'online' ? `desk.refund.${state}.body` : 'desk.refund.atTill')}
      </Notice>
    ),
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
