import { SECOND } from '@battigia/rules';
import { Button, Group, Text } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { mdiAlertCircleOutline, mdiCheck } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../locales';
import { Icon } from './Drawing';

/** `done(text, { onUndo })` says what was done, and `failed(error, values)` why it was not. */
export function useToast() {
  const { t } = useTranslation();
  const errorText = useErrorText();

  function show(text, { icon, onUndo, ...look }) {
    const id = randomId();
    function undo() {
      notifications.hide(id);
      onUndo();
    }
    notifications.show({
      ...look,
      id,
      withBorder: true,
      icon: <Icon path={icon} />,
      closeButtonProps: { 'aria-label': t('common.close'), size: 'xl', iconSize: 18 },
      message: (
        <Group justify="space-between" wrap="nowrap">
          <Text c="ink" fw={600}>
            {text}
          </Text>
          {onUndo && (
            <Button variant="light" flex="none" onClick={undo}>
              {t('common.undo')}
            </Button>
          )}
        </Group>
      ),
    });
  }

  return {
    done: (text, { onUndo } = {}) =>
      show(text, {
        role: 'status',
        color: 'ok',
        icon: mdiCheck,
        onUndo,
        autoClose: (onUndo ? 8 : 4) * SECOND,
      }),
    warn: (text) => show(text, { color: 'sunInk', icon: mdiAlertCircleOutline, autoClose: false }),
    failed: (error, values) =>
      show(errorText(error, { ...error.details, ...values }), {
        color: 'danger',
        icon: mdiAlertCircleOutline,
        autoClose: 10 * SECOND,
      }),
  };
}
