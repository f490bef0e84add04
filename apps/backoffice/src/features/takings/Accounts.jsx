import { useDayClose } from '@battigia/app-kit';
import { Divider, Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Card, QueryView } from '../../ui';

function Line({ name, cents, isTotal, note }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const label = t(`takings.lines.${name}`);
  const remark = note ?? t(`takings.lines.${name}Note`, { defaultValue: '' });
  return (
    <Group role="group" aria-label={label} justify="space-between" align="start" wrap="nowrap">
      <div>
        <Text fw={isTotal ? 700 : 400}>{label}</Text>
        {remark && (
          <Text size="sm" c="mute">
            {remark}
          </Text>
        )}
      </div>
      <Text fw={isTotal ? 700 : 500} flex="none" style={{ fontVariantNumeric: 'tabular-nums' }}>
        {money(cents)}
      </Text>
    </Group>
  );
}

export function TillAccount({ date }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const query = useDayClose(date);
  return (
    <Card title={t('takings.till.title')} note={t('takings.till.note')}>
      <QueryView query={query}>
        {({ till }) => (
          <Stack gap="sm">
            {till.map(({ paidWith, takenCents, returnedCents }) => (
              <Line
                key={paidWith}
                isTotal
                name={`${paidWith}Till`}
                cents={takenCents - returnedCents}
                note={t('takings.till.flow', {
                  taken: money(takenCents),
                  returned: money(returnedCents),
                })}
              />
            ))}
          </Stack>
        )}
      </QueryView>
    </Card>
  );
}

export function SalesAccount({ totals }) {
  const { t } = useTranslation();
  return (
    <Card title={t('takings.sales')}>
      <Stack gap="sm">
        <Line name="online" cents={totals.onlineCents} />
        <Line name="cash" cents={totals.cashCents} />
        <Line name="card" cents={totals.cardCents} />
        <Line name="takings" cents={totals.takingsCents} isTotal />
        <Divider color="line" my="xs" />
        <Line name="unpaid" cents={totals.unpaidCents} />
        <Line name="owedRefunds" cents={totals.owedRefundsCents} />
        <Line name="unsentRefunds" cents={totals.pendingRefundsCents + totals.failedRefundsCents} />
      </Stack>
    </Card>
  );
}

export function CreditAccount({ totals, credit }) {
  const { t } = useTranslation();
  return (
    <Card title={t('takings.credit')}>
      <Stack gap="sm">
        <Line name="earned" cents={totals.creditEarnedCents} />
        <Line name="spent" cents={totals.creditSpentCents} />
        <Divider color="line" my="xs" />
        <Line name="outstanding" cents={credit.outstandingCents} isTotal />
        <Line name="owed" cents={credit.owedCents} />
        <Line name="forfeited" cents={credit.forfeitedCents} />
      </Stack>
    </Card>
  );
}
