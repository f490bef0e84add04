import { queryKeys } from '@battigia/api';
import { payoutAccountField } from '@battigia/rules';
import { Stack, Text, TextInput } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi } from '../../session';
import {
  ConfirmDialog,
  Dialog,
  DialogActions,
  Problem,
  SendButton,
  useSendForm,
  useToast,
} from '../../ui';

const schema = z.object({ payoutAccount: payoutAccountField });

function useShowOutcome() {
  const queryClient = useQueryClient();
  const toast = useToast();
  return async (text) => {
    await queryClient.invalidateQueries({ queryKey: queryKeys.network });
    toast.done(text);
  };
}

/** Approves a newcomer, lifts a suspension or changes the payout account: all are the same check. */
export function ApproveDialog({ member: { id, name, status, payoutAccount }, onClose }) {
  const { t } = useTranslation();
  const api = useApi();
  const showOutcome = useShowOutcome();
  const text = (key) => t(`network.approve.${status}.${key}`, { name });
  const form = useSendForm({
    schema,
    initialValues: { payoutAccount: payoutAccount ?? '' },
    messages: { payoutAccount: t('network.payoutAccountInvalid') },
    refusals: { payout_account_unusable: 'payoutAccount' },
    send: (typed) => api.network.approve(id, typed.payoutAccount),
    onSent: () => showOutcome(text('done')).then(onClose),
  });

  return (
    <Dialog title={text('title')} onClose={onClose}>
      <Stack component="form" gap="lg" {...form.formProps}>
        <Text>{text('body')}</Text>
        <TextInput
          data-autofocus
          autoComplete="off"
          spellCheck={false}
          label={t('establishment.payout.title')}
          description={t('network.payoutAccountHint')}
          {...form.getInputProps('payoutAccount')}
        />
        <Problem error={form.problem} values={{ context: 'approval' }} />
        <DialogActions onCancel={onClose}>
          <SendButton type="submit" loading={form.isSending}>
            {text('confirm')}
          </SendButton>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}

export function SuspendDialog({ member: { id, name }, onClose }) {
  const { t } = useTranslation();
  const api = useApi();
  const showOutcome = useShowOutcome();
  const text = (key) => t(`network.suspend.${key}`, { name });
  return (
    <ConfirmDialog
      danger
      title={text('title')}
      confirmLabel={text('action')}
      onConfirm={() => api.network.suspend(id).then(() => showOutcome(text('done')))}
      onClose={onClose}
    >
      {text('body')}
    </ConfirmDialog>
  );
}
