import { Button, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog, DialogActions } from '../Dialog';

/** While `when` holds, leaving the page or closing the tab asks first. */
export function UnsavedGuard({ when }) {
  const { t } = useTranslation();
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      when && currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload((event) => when && event.preventDefault());
  if (blocker.state !== 'blocked') return null;

  return (
    <Dialog title={t('form.unsaved.title')} onClose={blocker.reset}>
      <Stack>
        <Text>{t('form.unsaved.body')}</Text>
        <DialogActions onCancel={blocker.reset} cancelLabel={t('form.unsaved.stay')}>
          <Button color="danger" onClick={blocker.proceed}>
            {t('form.unsaved.leave')}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
