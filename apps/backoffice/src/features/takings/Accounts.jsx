import { Divider, Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Card } from '../../ui';

function Line({ name, cents, isTotal, hasNote }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const label = t(`takings.lines.${name}`);
  return (
    <Group role="group" aria-label={label} justify="space-between" align="start" wrap="nowrap">
      <div>
        <Text fw={isTotal ? 700 : 400}>{label}</Text>
        {hasNote && (
          <Text size="sm" c="mute">
            {t(`takings.lines.${name}Note`)}
          </Text>
        )}
      </div>
      <Text fw={isTotal ? 700 : 500} flex="none" style={{ fontVariantNumeric: 'tabular-nums' }}>
        {money(cents)}
      </Text>
    </Group>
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
        <Line name="unpaid" cents={totals.unpaidCents} hasNote />
        <Line name="owedRefunds" cents={totals.owedRefundsCents} hasNote />
        <Line
          name="unsentRefunds"
          cents={totals.pendingRefundsCents + totals.failedRefundsCents}
          hasNote
        />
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
        <Line name="outstanding" cents={credit.outstandingCents} isTotal hasNote />
        <Line name="owed" cents={credit.owedCents} hasNote />
        <Line name="forfeited" cents={credit.forfeitedCents} hasNote />
      </Stack>
    </Card>
  );
}
