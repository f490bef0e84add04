import { DEFAULT_TIME_ZONE, dateAt, formatTime } from '@battigia/rules';
import { Button, Code, Group, Stack, Text, Title } from '@mantine/core';
import { mdiCreditCardClockOutline, mdiCreditCardRemoveOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useApi } from '../../session';
import { Badge, Card, ConfirmDialog, Icon, Notice, Problem, SendButton, useToast } from '../../ui';

const GRAVE_REASONS = ['refund_failed', 'payout_account_unusable', 'dispute'];

export function PaymentProblem({ problem, refresh }) {
  const { id, reason, amountCents } = problem;
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const amount = useFormats().money(amountCents);
  const [isDismissing, setDismissing] = useState(false);
  const isGrave = GRAVE_REASONS.includes(reason);

  const retry = useMutation({
    mutationFn: () => api.network.retryProblem(id),
    async onSuccess({ resolved }) {
      await refresh();
      if (resolved) toast.done(t('paymentProblems.settled', { amount }));
    },
  });

  async function dismiss() {
    await api.network.dismissProblem(id);
    await refresh();
  }

  return (
    <Card component="article">
      <Group align="flex-start" gap="lg">
        <Badge tone={isGrave ? 'danger' : 'sun'}>
          <Icon path={isGrave ? mdiCreditCardRemoveOutline : mdiCreditCardClockOutline} size={24} />
        </Badge>
        <Facts {...problem} />
        <Stack align="flex-end" ml="auto">
          <Text size="xl" fw={700} lh={1.1}>
            {amount}
          </Text>
          <Group gap="sm">
            <Button variant="default" onClick={() => setDismissing(true)}>
              {t('paymentProblems.dismiss')}
            </Button>
            <SendButton loading={retry.isPending} onClick={() => retry.mutate()}>
              {t('common.retry')}
            </SendButton>
          </Group>
        </Stack>
      </Group>
      <Problem error={retry.error} mt="md" />
      {retry.data?.resolved === false && (
        <Notice tone="sun" mt="md">
          {t('paymentProblems.stillOpen')}
        </Notice>
      )}
      {isDismissing && (
        <ConfirmDialog
          danger
          title={t('paymentProblems.dismissTitle')}
          confirmLabel={t('paymentProblems.dismiss')}
          onConfirm={dismiss}
          onClose={() => setDismissing(false)}
        >
          {t('paymentProblems.dismissBody', { context: reason, amount })}
        </ConfirmDialog>
      )}
    </Card>
  );
}

// The operator needs the gateway's own reference and wording to find the payment there.
function Facts({ reason, establishmentName, createdAt, paymentId, detail }) {
  const { t } = useTranslation();
  const { date } = useFormats();
  return (
    <Stack gap="xs" flex="1 1 320px">
      <Title order={2}>{t(`paymentProblems.reasons.${reason}.title`)}</Title>
      <Text size="sm" c="mute">
        {establishmentName} · {date(dateAt(createdAt, DEFAULT_TIME_ZONE), 'dayMonthYear')},{' '}
        {formatTime(createdAt, DEFAULT_TIME_ZONE)}
      </Text>
      <Text maw={680}>{t(`paymentProblems.reasons.${reason}.advice`)}</Text>
      <Text size="sm" c="mute">
        {t('paymentProblems.atGateway')}{' '}
        <Code c="ink" style={{ userSelect: 'all' }}>
          {paymentId}
        </Code>{' '}
        {detail && <Code c="ink">{detail}</Code>}
      </Text>
    </Stack>
  );
}
