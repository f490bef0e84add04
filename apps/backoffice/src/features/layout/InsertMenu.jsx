import { insertLine, openWalkway, usedLines } from '@battigia/rules';
import { Button, Menu } from '@mantine/core';
import {
  mdiChevronDown,
  mdiDragHorizontalVariant,
  mdiDragVerticalVariant,
  mdiTableColumnPlusAfter,
  mdiTableColumnPlusBefore,
  mdiTableRowPlusAfter,
  mdiTableRowPlusBefore,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';

/** Rows, columns and walkways go beside the selection, or else at the beach's edge or middle. */
export function InsertMenu({ editor }) {
  const { t } = useTranslation();
  const { spots, selected } = editor;
  const hasSelection = selected.length > 0;
  const linesOf = (axis) => usedLines(hasSelection ? selected : spots, axis);

  const line = (axis, side) => (all) =>
    insertLine(all, axis, linesOf(axis).at(side === 'before' ? 0 : -1), side);
  const walkway = (axis) => (all) => {
    const lines = linesOf(axis);
    const middle = Math.ceil(lines.length / 2) - 1;
    return openWalkway(all, axis, lines.at(hasSelection ? -1 : middle) + 1);
  };
  const item = (name, icon, change) => (
    <Menu.Item leftSection={<Icon path={icon} color="mute" />} onClick={() => editor.grow(change)}>
      {t(`layout.insert.${name}`, { context: hasSelection ? 'selection' : undefined })}
    </Menu.Item>
  );

  return (
    <Menu position="bottom-start">
      <Menu.Target>
        <Button
          variant="default"
          disabled={spots.length === 0}
          rightSection={<Icon path={mdiChevronDown} />}
        >
          {t('layout.insert.title')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {item('rowBefore', mdiTableRowPlusBefore, line('row', 'before'))}
        {item('rowAfter', mdiTableRowPlusAfter, line('row', 'after'))}
        {item('colBefore', mdiTableColumnPlusBefore, line('col', 'before'))}
        {item('colAfter', mdiTableColumnPlusAfter, line('col', 'after'))}
        <Menu.Divider />
        {item('toSea', mdiDragVerticalVariant, walkway('col'))}
        {item('alongSea', mdiDragHorizontalVariant, walkway('row'))}
      </Menu.Dropdown>
    </Menu>
  );
}
