import { LIMITS, reasonField } from '@battigia/rules';
import { Button, Group, Stack, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog, DialogActions, SendButton, useSendForm } from '../../ui';
import { DeskProblem } from './DeskProblem';

const schema = z.object({ reason: reasonField });

/** Asks why, before something that cannot be undone, and closes once `send(reason)` resolves. */
export function ReasonDialog(props) {
  const { title, hint, suggestions, confirmLabel, cancelLabel, send, onClose, children } = props;
  const { t } = useTranslation();
  const form = useSendForm({
    schema,
    initialValues: { reason: '' },
    send: ({ reason }) => send(reason),
    onSent: onClose,
  });

  return (
    <Dialog title={title} onClose={onClose}>
      <Stack component="form" {...form.formProps}>
        {children}
        <TextInput
          data-autofocus
          autoComplete="off"
          label={t('desk.reason')}
          description={hint}
          maxLength={LIMITS.noteLength}
          {...form.getInputProps('reason')}
        />
        <Group gap="sm">
          {Object.values(suggestions).map((reason) => (
            <Button
              key={reason}
              variant="light"
              px="md"
              onClick={() => form.setFieldValue('reason', reason)}
            >
              {reason}
            </Button>
          ))}
        </Group>
        <DeskProblem error={form.problem} />
        <DialogActions onCancel={onClose} cancelLabel={cancelLabel}>
          <SendButton type="submit" color="danger" loading={form.isSending}>
            {confirmLabel}
          </SendButton>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
