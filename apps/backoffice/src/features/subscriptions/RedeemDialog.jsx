import { Stack } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormats } from '../../locales';
import { useApi, useSendOnce } from '../../session';
import {
  Dialog,
  DialogActions,
  MoneyInput,
  Problem,
  SendButton,
  typedAmount,
  useSendForm,
  useToast,
} from '../../ui';
import { QuickDebits } from '../desk/QuickDebits';
import { Subscriber } from './Subscriber';
import { useThenRefresh } from './useSubscribers';

export function RedeemDialog({ subscription, onClose }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const toast = useToast();
  const api = useApi();
  const thenRefresh = useThenRefresh();
  // As it was on opening, so that a debit whose answer was lost can be sent again.
  const [balanceCents] = useState(subscription.balanceCents);
  const form = useSendForm({
    schema: z.object({ amountCents: typedAmount(z.int().max(balanceCents)) }),
    initialValues: { amountCents: '' },
    send: useSendOnce((debit, key) =>
      thenRefresh(api.subscribers.redeem(subscription, debit, key)),
    ),
    onSent(debit) {
      toast.done(
        t('subscriptions.redeem.done', {
          amount: money(debit.amountCents),
          left: money(debit.balanceCents),
        }),
      );
      onClose();
    },
  });

  return (
    <Dialog title={t('subscriptions.redeem.title')} onClose={onClose}>
      <Stack component="form" {...form.formProps}>
        <Subscriber
          subscription={subscription}
          note={t('subscriptions.redeem.balance', { amount: money(subscription.balanceCents) })}
        />
        <MoneyInput
          data-autofocus
          label={t('redeem.amount')}
          description={t('subscriptions.redeem.note')}
          {...form.getInputProps('amountCents')}
        />
        <QuickDebits
          balanceCents={balanceCents}
          onPick={(typed) => form.setFieldValue('amountCents', typed)}
        />
        <Problem error={form.problem} values={{ context: 'subscriber' }} />
        <DialogActions onCancel={onClose}>
          <SendButton type="submit" loading={form.isSending}>
            {t('redeem.confirm')}
          </SendButton>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
