import { inReadingOrder } from '@battigia/rules';
import { Button, CloseButton, Group, Input, List, Stack } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import {
  mdiArrowAll,
  mdiArrowDown,
  mdiArrowLeft,
  mdiArrowRight,
  mdiArrowUp,
  mdiGestureTap,
  mdiSelectDrag,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Card, Icon } from '../../ui';
import { NamingCard } from './NamingCard';
import { SpotFields } from './SpotFields';
import { ToolButton } from './ToolButton';
import { useLabelList } from './useLabelList';

const TIP_ICONS = [mdiGestureTap, mdiSelectDrag, mdiArrowAll];
const NUDGES = [
  { name: 'left', icon: mdiArrowLeft, step: { across: -1 } },
  { name: 'up', icon: mdiArrowUp, step: { down: -1 } },
  { name: 'down', icon: mdiArrowDown, step: { down: 1 } },
  { name: 'right', icon: mdiArrowRight, step: { across: 1 } },
];

export function SpotsPanel({ editor, tool }) {
  const Subject = editor.selected.length > 0 ? Selection : WholeBeach;
  return (
    <>
      <Subject editor={editor} tool={tool} />
      {editor.spots.length > 0 && editor.selected.length !== 1 && <NamingCard editor={editor} />}
    </>
  );
}

function WholeBeach({ editor: { spots, select }, tool }) {
  const { t } = useTranslation();
  const context = useMediaQuery('(pointer: coarse)') ? 'touch' : undefined;
  const subject = spots.length === 0 && tool.name === 'select' ? 'empty' : tool.name;
  return (
    <Card title={t('layout.spots', { count: spots.length })}>
      <List spacing="md" size="sm" c="mute" p={0}>
        {t(`layout.tips.${subject}`, { returnObjects: true, context }).map((tip, index) => (
          <List.Item key={tip} icon={<Icon path={TIP_ICONS[index]} color="sea" size={22} />}>
            {tip}
          </List.Item>
        ))}
      </List>
      {spots.length > 0 && (
        <Button variant="outline" fullWidth mt="lg" onClick={() => select(spots)}>
          {t('layout.selectAll')}
        </Button>
      )}
    </Card>
  );
}

function Selection({ editor, tool }) {
  const { t } = useTranslation();
  const listLabels = useLabelList();
  const labels = inReadingOrder(editor.selected).map((spot) => spot.label);
  return (
    <Card
      title={t('layout.selected', { count: labels.length, label: labels[0] })}
      note={labels.length > 1 && listLabels(labels)}
      aside={
        <CloseButton
          size="xl"
          iconSize={20}
          m={-10}
          aria-label={t('layout.deselect')}
          onClick={() => editor.select([])}
        />
      }
    >
      <Stack gap="md">
        <SpotFields editor={editor} />
        <Input.Wrapper size="md" label={t('layout.move.title')} labelElement="div">
          <Group gap="sm" grow>
            {NUDGES.map(({ name, icon, step }) => (
              <ToolButton
                key={name}
                icon={icon}
                label={t(`layout.move.${name}`)}
                onClick={() => tool.move(step)}
              />
            ))}
          </Group>
        </Input.Wrapper>
        <Button
          variant="outline"
          color="danger"
          leftSection={<Icon path={mdiTrashCanOutline} />}
          onClick={tool.remove}
        >
          {t('common.remove')}
        </Button>
      </Stack>
    </Card>
  );
}
