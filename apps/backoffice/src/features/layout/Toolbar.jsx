import { Group, SegmentedControl, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import {
  mdiCursorDefaultOutline,
  mdiHandBackRightOutline,
  mdiMagnifyMinusOutline,
  mdiPlusCircleOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';
import { InsertMenu } from './InsertMenu';
import { Shortcuts } from './Shortcuts';
import { ToolButton } from './ToolButton';

const TOOL_ICONS = { select: mdiCursorDefaultOutline, add: mdiPlusCircleOutline };

export function Toolbar({ editor, tool, onTool, view, onView }) {
  const { t } = useTranslation();
  const hasTouch = useMediaQuery('(any-pointer: coarse)');

  const choices = Object.entries(TOOL_ICONS).map(([value, icon]) => ({
    value,
    label: (
      <Group gap={6} wrap="nowrap">
        <Icon path={icon} size={18} />
        {t(`layout.tools.${value}`)}
      </Group>
    ),
  }));
  const toggle = (name) => ({
    label: t(`layout.view.${name}`),
    isOn: view[name],
    onClick: () => onView({ ...view, [name]: !view[name] }),
  });

  return (
    <Group gap="sm">
      {tool.name in TOOL_ICONS ? (
        <>
          <SegmentedControl
            aria-label={t('layout.tools.name')}
            data={choices}
            value={tool.name}
            onChange={onTool}
          />
          <InsertMenu editor={editor} />
        </>
      ) : (
        <Text c="mute" flex={1}>
          {t(`layout.hints.${tool.name}`)}
        </Text>
      )}
      <Group gap="sm" ml="auto">
        {hasTouch && <ToolButton icon={mdiHandBackRightOutline} {...toggle('scrollsByTouch')} />}
        <ToolButton icon={mdiMagnifyMinusOutline} {...toggle('isZoomedOut')} />
        <Shortcuts />
      </Group>
    </Group>
  );
}
