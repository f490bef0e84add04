import { idsOf, layoutRows, placeKey, usedLines } from '@battigia/rules';
import { useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMinSpotWidth } from '../../desk/useMinSpotWidth';
import { Cell, LOOK_STYLES } from './Cell';
import { ColumnHeads, RowHead } from './Heads';
import { Carried, MarkedArea, Walkways } from './Overlays';
import classes from './PlanGrid.module.css';
import { useDescribePlace } from './useDescribePlace';
import { addsToSelection, useGridInput } from './useGridInput';
import { useGridWindow } from './useGridWindow';

function survey(spots) {
  return {
    spotsByPlace: new Map(spots.map((spot) => [placeKey(spot), spot])),
    rowsByNumber: new Map(layoutRows(spots).map((row) => [row.row, row])),
    used: { row: usedLines(spots, 'row'), col: usedLines(spots, 'col') },
  };
}

// The cursor's cell is drawn even when out of sight, since screen readers are pointed to it.
const including = (lines, line) => [...new Set([...lines, line])].sort((a, b) => a - b);

/** The beach as a grid of places. It is one stop for Tab, and `tool` says what using it does. */
export function PlanGrid({ editor, tool, blockedIds, isZoomedOut, scrollsByTouch }) {
  const { t } = useTranslation();
  const describe = useDescribePlace();
  const cursorId = useId();
  const { spots, selectedIds } = editor;
  const { spotsByPlace, rowsByNumber, used } = useMemo(() => survey(spots), [spots]);
  const [lastRow = 1, lastColumn = 1] = [used.row.at(-1), used.col.at(-1)];
  const duplicateIds = idsOf(editor.duplicates);

  const isGap = (axis, line) => line < used[axis].at(-1) && !used[axis].includes(line);
  const lineArea = (axis, line) =>
    axis === 'row'
      ? { top: line, bottom: line, left: 1, right: lastColumn }
      : { top: 1, bottom: lastRow, left: line, right: line };
  const minCellWidth = useMinSpotWidth(spots);
  const { windowProps, ...grid } = useGridWindow({
    lastRow,
    lastColumn,
    minCellWidth,
    isZoomedOut,
  });
  const { cursor, markedArea, carriedBy, gridProps } = useGridInput({
    grid,
    editor,
    tool,
    isGap,
    lineArea,
    isSelectedAt: (place) => selectedIds.has(spotsByPlace.get(placeKey(place))?.id),
  });

  const columns = including(grid.columnsInSight, cursor.col);
  const heads = {
    isGap,
    onClose: tool.close,
    onPick: (axis, line, event) =>
      tool.pick(lineArea(axis, line), { adds: addsToSelection(event) }),
  };

  function drawCell(row, col) {
    const spot = spotsByPlace.get(placeKey({ row, col }));
    return (
      <Cell
        key={col}
        id={row === cursor.row && col === cursor.col ? cursorId : undefined}
        col={col}
        spot={spot}
        describe={describe}
        isSelected={selectedIds.has(spot?.id)}
        isSubscribed={editor.subscribedIds.has(spot?.id)}
        isBlocked={blockedIds.has(spot?.id)}
        isDuplicate={duplicateIds.has(spot?.id)}
      />
    );
  }

  return (
    <div className={classes.window} {...windowProps}>
      <style>{LOOK_STYLES}</style>
      <div
        role="grid"
        tabIndex={0}
        aria-label={t('plan.name')}
        aria-multiselectable
        aria-activedescendant={cursorId}
        aria-rowcount={grid.rows + 1}
        aria-colcount={grid.columns + 1}
        className={classes.grid}
        style={grid.measures}
        data-tool={tool.name}
        data-small={!grid.isLabelled || undefined}
        data-scrolls={scrollsByTouch || undefined}
        {...gridProps}
      >
        <Walkways used={used} />
        <ColumnHeads columns={columns} used={used.col} {...heads} />
        {including(grid.rowsInSight, cursor.row).map((row) => (
          <div
            key={row}
            role="row"
            aria-rowindex={row + 1}
            className={classes.row}
            style={{ '--row': row }}
          >
            <RowHead line={row} row={rowsByNumber.get(row)} {...heads} />
            {columns.map((col) => drawCell(row, col))}
          </div>
        ))}
        {markedArea && <MarkedArea area={markedArea} />}
        {carriedBy && <Carried editor={editor} step={carriedBy} grid={grid} />}
      </div>
    </div>
  );
}
