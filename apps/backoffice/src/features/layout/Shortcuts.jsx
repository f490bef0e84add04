import { Kbd, Table } from '@mantine/core';
import { mdiKeyboardOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../ui';
import { ToolButton } from './ToolButton';

export function Shortcuts() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t('layout.shortcuts.title');
  return (
    <>
      <ToolButton icon={mdiKeyboardOutline} label={title} onClick={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <Table horizontalSpacing={0} verticalSpacing="sm">
            <Table.Tbody>
              {t('layout.shortcuts.list', { returnObjects: true }).map(({ keys, does }) => (
                <Table.Tr key={keys}>
                  <Table.Td>{does}</Table.Td>
                  <Table.Td ta="right">
                    <Kbd size="md" ff="inherit">
                      {keys}
                    </Kbd>
                  </Table.Td>
                </Table.Tr>
              ))}
            </Table.Tbody>
            <Table.Caption>{t('layout.shortcuts.onMac')}</Table.Caption>
          </Table>
        </Dialog>
      )}
    </>
  );
}
