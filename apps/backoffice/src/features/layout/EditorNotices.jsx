import { labelKey, withSavedSpots } from '@battigia/rules';
import { Button, Group } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { InTheWay, Notice, Problem } from '../../ui';
import { useLabelList } from './useLabelList';

// Typing A1bis passes through A1, and the page must not jump for that.
const TYPING_PAUSE_MS = 700;

export function EditorNotices({ editor }) {
  const { t } = useTranslation();
  const listLabels = useLabelList();
  const [duplicates] = useDebouncedValue(editor.duplicates, TYPING_PAUSE_MS);
  const repeated = [...new Map(duplicates.map(({ label }) => [labelKey(label), label]))];
  return (
    <>
      <SaveProblem editor={editor} />
      {repeated.length > 0 && (
        <Notice tone="danger">
          {t('layout.duplicates', {
            count: repeated.length,
            labels: listLabels(repeated.map(([, label]) => label)),
          })}
        </Notice>
      )}
    </>
  );
}

function SaveProblem({ editor }) {
  const { problem } = editor;
  if (editor.isOutdated) return <Outdated editor={editor} />;
  if (problem?.code === 'spots_in_use') return <InUse editor={editor} />;
  return <Problem error={problem} />;
}

function Outdated({ editor }) {
  const { t } = useTranslation();
  const wasRefused = editor.problem?.code === 'layout_changed';
  return (
    <Notice
      tone={wasRefused ? 'danger' : 'sun'}
      title={t(wasRefused ? 'layout.outdated.refused' : 'layout.outdated.title')}
    >
      {t('layout.outdated.body')}
      <Group gap="sm" mt="sm">
        <Button onClick={editor.rebase}>{t('layout.outdated.combine')}</Button>
        <Button variant="default" onClick={editor.discard}>
          {t('layout.outdated.dropMine')}
        </Button>
      </Group>
    </Notice>
  );
}

function InUse({ editor }) {
  const { t } = useTranslation();
  const { inTheWay } = editor.problem.details;
  const ids = new Set(inTheWay.map((use) => use.spotId));

  function putBack() {
    const needed = editor.savedSpots.filter(({ id }) => ids.has(id));
    editor.edit((spots) => withSavedSpots(spots, needed));
    editor.select(needed);
  }

  return (
    <Notice tone="danger" title={t('layout.inUse.title', { count: ids.size })}>
      {t('layout.inUse.body')}
      <InTheWay uses={inTheWay} />
      <Button variant="default" mt="sm" onClick={putBack}>
        {t('layout.inUse.putBack', { count: ids.size })}
      </Button>
    </Notice>
  );
}
