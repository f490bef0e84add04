import { noteField } from '@battigia/rules';
import { Button, Checkbox, Group, Stack, Text, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormats } from '../../locales';
import { useApi } from '../../session';
import {
  Dialog,
  DialogActions,
  Notice,
  Problem,
  SendButton,
  useSendForm,
  useToast,
} from '../../ui';
import { Subscriber } from './Subscriber';
import { useThenRefresh } from './useSubscribers';

export function RequestDialog({ request, onClose }) {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const thenRefresh = useThenRefresh();
  const formats = useFormats();
  const [isRejecting, setRejecting] = useState(false);
  const note = [formats.season(request), request.number && t('subscriptions.numbered', request)];

  async function decide(answer) {
    await thenRefresh(api.subscriptions.decide(request.id, answer));
    toast.done(t(`subscriptions.request.done.${answer.decision}`, request));
    onClose();
  }

  return (
    <Dialog
      title={t(`subscriptions.request.${isRejecting ? 'rejectTitle' : 'title'}`)}
      onClose={onClose}
    >
      <Stack gap="lg">
        <Subscriber subscription={request} note={note.filter(Boolean).join(' · ')} />
        {isRejecting ? (
          <Rejection decide={decide} onBack={() => setRejecting(false)} />
        ) : (
          <Confirmation request={request} decide={decide} onReject={() => setRejecting(true)} />
        )}
      </Stack>
    </Dialog>
  );
}

function Clashes({ spotLabel, rivals, bookedDates }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const count = bookedDates.length;

  if (rivals.length > 0) {
    return (
      <Notice tone="danger" title={t('subscriptions.request.rival', { spotLabel })}>
        {rivals.map((rival) => (
          <Text key={rival.id}>{`${rival.customerName}, ${formats.season(rival)}`}</Text>
        ))}
        <Text mt="sm">{t('subscriptions.request.rivalNote')}</Text>
      </Notice>
    );
  }
  if (count === 0)
    return <Notice tone="ok">{t('subscriptions.request.noClash', { spotLabel })}</Notice>;
  return (
    <Notice tone="sun" title={t('subscriptions.request.bookedDays', { count })}>
      {t('subscriptions.request.bookedNote', { count, dates: formats.dates(bookedDates) })}
    </Notice>
  );
}

function Confirmation({ request, decide, onReject }) {
  const { t } = useTranslation();
  const [putOnline, setPutOnline] = useState(true);
  const confirm = useMutation({ mutationFn: () => decide({ decision: 'confirm', putOnline }) });
  const canConfirm = request.rivals.length === 0;

  return (
    <>
      <Clashes {...request} />
      {canConfirm && !request.soldOnline && (
        <Checkbox
          label={t('subscriptions.request.putOnline', request)}
          description={t('subscriptions.request.putOnlineNote')}
          checked={putOnline}
          onChange={(event) => setPutOnline(event.target.checked)}
        />
      )}
      <Problem error={confirm.error} />
      <Group justify="flex-end" gap="sm">
        <Button variant="default" onClick={onReject}>
          {t('subscriptions.request.reject')}
        </Button>
        <SendButton
          disabled={!canConfirm}
          loading={confirm.isPending}
          onClick={() => confirm.mutate()}
        >
          {t('subscriptions.request.confirm')}
        </SendButton>
      </Group>
    </>
  );
}

function Rejection({ decide, onBack }) {
  const { t } = useTranslation();
  const form = useSendForm({
    schema: z.object({ reason: noteField }),
    initialValues: { reason: '' },
    send: ({ reason }) => decide({ decision: 'reject', reason }),
  });

  return (
    <Stack component="form" {...form.formProps}>
      <TextInput
        autoFocus
        label={t('subscriptions.request.reason')}
        description={t('subscriptions.request.reasonNote')}
        {...form.getInputProps('reason')}
      />
      <Problem error={form.problem} />
      <DialogActions onCancel={onBack} cancelLabel={t('common.back')}>
        <SendButton type="submit" color="danger" loading={form.isSending}>
          {t('subscriptions.request.rejectAction')}
        </SendButton>
      </DialogActions>
    </Stack>
  );
}
