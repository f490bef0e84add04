import { Button } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { mdiRedo, mdiUndo } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../session';
import { SendButton, Tag } from '../../ui';
import { ToolButton } from './ToolButton';

export function EditorActions({ editor }) {
  const { t } = useTranslation();
  const { isDirty, isSaving, undo, redo, save } = editor;
  const canSave = useIsOnline() && isDirty && editor.duplicates.length === 0;

  useHotkeys([
    ['mod+Z', undo],
    ['mod+shift+Z', redo],
    ['mod+Y', redo],
  ]);
  useHotkeys([['mod+S', () => canSave && !isSaving && save()]], []);

  return (
    <>
      <Tag tone={isDirty ? 'sun' : 'ok'}>{t(isDirty ? 'layout.unsaved' : 'layout.allSaved')}</Tag>
      <ToolButton
        icon={mdiUndo}
        label={t('common.undo')}
        disabled={!editor.canUndo}
        onClick={undo}
      />
      <ToolButton
        icon={mdiRedo}
        label={t('layout.redo')}
        disabled={!editor.canRedo}
        onClick={redo}
      />
      <Button variant="outline" disabled={!isDirty || isSaving} onClick={editor.discard}>
        {t('layout.discard')}
      </Button>
      <SendButton variant="main" disabled={!canSave} loading={isSaving} onClick={save}>
        {t('layout.save')}
      </SendButton>
    </>
  );
}
