import { CloseButton, Drawer, Group, Title } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

export function PanelHeader({ title, aside, onClose }) {
  const { t } = useTranslation();
  return (
    <Group wrap="nowrap" gap="xs" my={-8} mr={-8}>
      <Title order={2} mr="auto">
        {title}
      </Title>
      {aside}
      <CloseButton size="xl" iconSize={20} aria-label={t('common.close')} onClick={onClose} />
    </Group>
  );
}

/** Holds the panel where the page has no room beside it. It is open while it has children. */
export function PanelDrawer({ onClose, children }) {
  const { t } = useTranslation();

  // Escape in a dialog that the panel opened closes only that dialog.
  useWindowEvent('keydown', ({ key, target }) => {
    const isInDialog = target.closest('[role=dialog]:not([data-panel])');
    if (children && key === 'Escape' && !isInDialog) onClose();
  });

  return (
    <Drawer.Root
      opened={Boolean(children)}
      data-screen-only
      position="right"
      size={400}
      closeOnEscape={false}
      onClose={onClose}
    >
      <Drawer.Overlay backgroundOpacity={0.25} />
      <Drawer.Content aria-label={t('desk.panel')} data-panel>
        <Drawer.Body p="xl">{children}</Drawer.Body>
      </Drawer.Content>
    </Drawer.Root>
  );
}
