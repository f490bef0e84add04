import { Tabs } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader, Shore, UnsavedGuard } from '../../ui';
import { BlocksPanel } from '../blocks/BlocksPanel';
import { useBlockedIds } from '../blocks/useBlocks';
import classes from './Editor.module.css';
import { EditorActions } from './EditorActions';
import { EditorNotices } from './EditorNotices';
import { LOOKS } from './grid/Cell';
import { PlanGrid } from './grid/PlanGrid';
import { OnlinePanel } from './OnlinePanel';
import { SpotsPanel } from './SpotsPanel';
import { Toolbar } from './Toolbar';
import { toolFor } from './tools';
import { useEditor } from './useEditor';

const PANELS = { spots: SpotsPanel, online: OnlinePanel, blocks: BlocksPanel };

export function Editor({ saved }) {
  const { t } = useTranslation();
  const editor = useEditor(saved);
  const blockedIds = useBlockedIds();
  const [toolName, setToolName] = useState(saved.spots.length > 0 ? 'select' : 'add');
  const [view, setView] = useState({ isZoomedOut: false, scrollsByTouch: false });

  const tool = toolFor(toolName, editor);
  const tab = toolName in PANELS ? toolName : 'spots';
  const Panel = PANELS[tab];

  function takeTool(name) {
    if (name === 'online' || name === 'add') editor.select([]);
    setToolName(name);
  }

  return (
    <>
      <UnsavedGuard when={editor.isDirty} />
      <PageHeader title={t('nav.layout')}>
        <EditorActions editor={editor} />
      </PageHeader>
      <Tabs value={tab} onChange={(name) => takeTool(name === 'spots' ? 'select' : name)}>
        <Tabs.List mb="md">
          {Object.keys(PANELS).map((name) => (
            <Tabs.Tab key={name} value={name}>
              {t(`layout.tabs.${name}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={tab} className={classes.editor}>
          <div className={classes.plan}>
            <EditorNotices editor={editor} />
            <Toolbar editor={editor} tool={tool} onTool={takeTool} view={view} onView={setView} />
            <Shore legend={LOOKS.map((look) => ({ look, label: t(`layout.looks.${look}`) }))}>
              <PlanGrid editor={editor} tool={tool} blockedIds={blockedIds} {...view} />
            </Shore>
          </div>
          <div className={classes.panel}>
            <Panel editor={editor} tool={tool} />
          </div>
        </Tabs.Panel>
      </Tabs>
    </>
  );
}
