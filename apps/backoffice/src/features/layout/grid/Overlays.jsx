import { moveSpots, numbersFrom, spotsInArea } from '@battigia/rules';
import { Umbrella } from '../../../ui';
import classes from './PlanGrid.module.css';

const WALKWAY_CLASSES = { row: classes.alongSea, col: classes.toSea };

const gapsIn = (lines) =>
  lines.slice(1).flatMap((line, index) => numbersFrom(lines[index] + 1, line - 1));

export function Walkways({ used }) {
  return Object.entries(WALKWAY_CLASSES).flatMap(([axis, className]) =>
    gapsIn(used[axis]).map((line) => (
      <div key={axis + line} className={className} style={{ [`--${axis}`]: line }} />
    )),
  );
}

export function MarkedArea({ area: { top, bottom, left, right } }) {
  const size = { '--wide': right - left + 1, '--high': bottom - top + 1 };
  return <div className={classes.area} style={{ '--row': top, '--col': left, ...size }} />;
}

/** Where the selection would land if it were dropped now, in red if it cannot. */
export function Carried({ editor: { spots, selected, selectedIds }, step, grid }) {
  const isRefused = !moveSpots(spots, selectedIds, step);
  const landing = selected.map(({ id, row, col }) => ({
    id,
    row: row + step.down,
    col: col + step.across,
  }));
  const inSight = spotsInArea(landing, {
    top: grid.rowsInSight[0],
    bottom: grid.rowsInSight.at(-1),
    left: grid.columnsInSight[0],
    right: grid.columnsInSight.at(-1),
  });
  return inSight.map(({ id, row, col }) => (
    <div
      key={id}
      className={classes.area}
      style={{ '--row': row, '--col': col }}
      data-refused={isRefused || undefined}
    >
      {!isRefused && <Umbrella look="selected" />}
    </div>
  ));
}
