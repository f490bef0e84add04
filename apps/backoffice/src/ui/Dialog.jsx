import { Button, Group, Modal, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from './OfflineNotice';
import { Problem } from './Problem';
import { SendButton } from './SendButton';

/** Open for as long as it is drawn, so that each opening starts afresh. */
export function Dialog({ children, ...props }) {
  const { t } = useTranslation();
  const [opener] = useState(document.activeElement);
  useEffect(() => () => opener.focus({ preventScroll: true }), [opener]);

  return (
    <Modal
      opened
      size={500}
      returnFocus={false}
      closeOnClickOutside={false}
      closeButtonProps={{ 'aria-label': t('common.close'), size: 'xl', iconSize: 22 }}
      {...props}
    >
      <OfflineNotice />
      {children}
    </Modal>
  );
}

/** Cancel, and beside it the dialog's own button. */
export function DialogActions({ onCancel, cancelLabel, children }) {
  const { t } = useTranslation();
  return (
    <Group justify="flex-end" gap="sm" mt="sm">
      <Button variant="default" onClick={onCancel}>
        {cancelLabel ?? t('common.cancel')}
      </Button>
      {children}
    </Group>
  );
}

/** It closes once `onConfirm` has resolved. If that fails, it stays and says why. */
export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onClose,
  children,
}) {
  const confirm = useMutation({ mutationFn: async () => onConfirm(), onSuccess: () => onClose() });
  return (
    <Dialog title={title} onClose={onClose}>
      <Stack>
        <div>{children}</div>
        <Problem error={confirm.error} />
        <DialogActions onCancel={onClose} cancelLabel={cancelLabel}>
          <SendButton
            color={danger ? 'danger' : 'sea'}
            loading={confirm.isPending}
            onClick={() => confirm.mutate()}
          >
            {confirmLabel}
          </SendButton>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
