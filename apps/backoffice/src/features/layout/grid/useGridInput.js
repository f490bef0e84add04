import { areaBetween, placeKey } from '@battigia/rules';
import { useRef, useState } from 'react';

const STEPS = {
  ArrowLeft: { across: -1 },
  ArrowRight: { across: 1 },
  ArrowUp: { down: -1 },
  ArrowDown: { down: 1 },
};

const stepped = ({ row, col }, { down = 0, across = 0 }) => ({
  row: row + down,
  col: col + across,
});
const stepBetween = (from, to) => ({ down: to.row - from.row, across: to.col - from.col });
const hasCommandKey = (event) => event.ctrlKey || event.metaKey;

/** A finger has no Shift key, so its every tap adds to the selection or takes from it. */
export const addsToSelection = (event) =>
  event.shiftKey || hasCommandKey(event) || event.nativeEvent.pointerType === 'touch';

/**
 * Pointer and keys both move a cursor. A `stroke` runs to the cursor from where a drag, or Shift
 * with the arrows, began: it marks an area, or carries the selection if it began on that.
 */
export function useGridInput({ grid, editor, tool, isSelectedAt, isGap, lineArea }) {
  const [visited, setVisited] = useState({ row: 1, col: 1 });
  const [stroke, setStroke] = useState(null);
  // The pointer may be lifted before its last move has been drawn.
  const pointedAt = useRef(null);
  const cursor = grid.nearestPlace(visited);
  const hasTravelled = stroke && placeKey(stroke.from) !== placeKey(cursor);
  const carriedBy = hasTravelled && stroke.carries ? stepBetween(stroke.from, cursor) : null;

  function visit(place) {
    const next = grid.nearestPlace(place);
    setVisited(next);
    grid.reveal(next);
  }

  function endStroke(end) {
    setStroke(null);
    const isMove = stroke.carries && placeKey(stroke.from) !== placeKey(end);
    if (isMove) tool.move(stepBetween(stroke.from, end));
    else tool.pick(areaBetween(stroke.from, end), stroke);
  }

  function onPointerDown(event) {
    if (!event.isPrimary) return setStroke(null);
    if (event.button !== 0 || event.target.closest('[data-head]')) return;
    const from = grid.placeUnder(event);
    const carries = Boolean(tool.move) && isSelectedAt(from) && !event.shiftKey;
    event.currentTarget.setPointerCapture(event.pointerId);
    pointedAt.current = from;
    setVisited(from);
    setStroke({ from, carries, adds: addsToSelection(event), byPointer: true });
  }

  function onPointerMove(event) {
    if (!stroke?.byPointer) return;
    const place = grid.placeUnder(event);
    if (placeKey(place) === placeKey(pointedAt.current)) return;
    pointedAt.current = place;
    visit(place);
  }

  function onDelete() {
    const gapAxis = ['col', 'row'].find((axis) => isGap(axis, cursor[axis]));
    if (editor.selected.length > 0) tool.remove?.();
    else if (gapAxis) tool.close?.(gapAxis, cursor[gapAxis]);
  }

  function onArrow(event, step) {
    if (event.altKey || hasCommandKey(event)) {
      if (editor.selected.length > 0 && tool.move?.(step)) visit(stepped(cursor, step));
      return;
    }
    if (event.shiftKey && !stroke) setStroke({ from: cursor });
    visit(stepped(cursor, step));
  }

  function areaKeyed(event) {
    if (event.shiftKey) return lineArea('row', cursor.row);
    return event.ctrlKey ? lineArea('col', cursor.col) : areaBetween(cursor, cursor);
  }

  function onKeyDown(event) {
    const { key } = event;
    if (STEPS[key]) onArrow(event, STEPS[key]);
    else if (key === ' ' || key === 'Enter') tool.pick(areaKeyed(event), { adds: key === ' ' });
    else if (key === 'a' && hasCommandKey(event)) editor.select(editor.spots);
    else if (key === 'Delete' || key === 'Backspace') onDelete();
    else if (key === 'Escape' && stroke) setStroke(null);
    else if (key === 'Escape') editor.select([]);
    else return;
    event.preventDefault();
  }

  return {
    cursor,
    carriedBy,
    markedArea: stroke && !stroke.carries ? areaBetween(stroke.from, cursor) : null,
    gridProps: {
      onPointerDown,
      onPointerMove,
      onPointerUp: () => stroke?.byPointer && endStroke(pointedAt.current),
      onPointerCancel: () => setStroke(null),
      onKeyDown,
      onKeyUp: ({ key }) => key === 'Shift' && stroke && !stroke.byPointer && endStroke(cursor),
      onBlur: () => setStroke(null),
    },
  };
}
