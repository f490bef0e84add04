import { LIMITS, numbersFrom } from '@battigia/rules';
import { sizes } from '@battigia/theme';
import { clamp, useElementSize, useMergedRef } from '@mantine/hooks';
import { useRef, useState } from 'react';

const HEAD = { width: 60, height: sizes.touch };
const WIDEST_CELL = 58;
const NARROWEST_CELL = 12;
const NARROWEST_LABELLED = 32;
const LABEL_ROOM = 19;
const LEAST = { rows: 5, columns: 10 };
const CELLS_OUT_OF_SIGHT = 3;

// One spare row and column leave room to grow.
const withSpare = (last, least, most) => clamp(last + 1, least, most);

function linesAround(first, length, cellLength, count) {
  const last = first + Math.ceil(length / cellLength) + CELLS_OUT_OF_SIGHT;
  return numbersFrom(clamp(first - CELLS_OUT_OF_SIGHT, 1, count), Math.min(last, count));
}

/** The grid's measures, and which of its rows and columns are in sight: only those are drawn. */
export function useGridWindow({ lastRow, lastColumn, minCellWidth, isZoomedOut }) {
  const element = useRef(null);
  const { ref: sizeRef, width, height } = useElementSize();
  const [corner, setCorner] = useState({ row: 1, col: 1 });

  const rows = withSpare(lastRow, LEAST.rows, LIMITS.planRows);
  const columns = withSpare(lastColumn, LEAST.columns, LIMITS.planColumns);
  const fitting = Math.floor((width - HEAD.width) / columns);
  const cellWidth = isZoomedOut
    ? clamp(fitting, NARROWEST_CELL, NARROWEST_LABELLED)
    : clamp(fitting, minCellWidth, WIDEST_CELL);
  const isLabelled = cellWidth >= NARROWEST_LABELLED;
  const cellHeight = Math.min(cellWidth, sizes.touch) + (isLabelled ? LABEL_ROOM : 0);

  function onScroll({ currentTarget: { scrollTop, scrollLeft } }) {
    const row = Math.floor(scrollTop / cellHeight) + 1;
    const col = Math.floor(scrollLeft / cellWidth) + 1;
    if (row !== corner.row || col !== corner.col) setCorner({ row, col });
  }

  const nearestPlace = ({ row, col }) => ({
    row: clamp(row, 1, rows),
    col: clamp(col, 1, columns),
  });

  function placeUnder({ currentTarget, clientX, clientY }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    return nearestPlace({
      row: Math.floor((clientY - top - HEAD.height) / cellHeight) + 1,
      col: Math.floor((clientX - left - HEAD.width) / cellWidth) + 1,
    });
  }

  function reveal({ row, col }) {
    const { scrollTop, scrollLeft, clientWidth, clientHeight } = element.current;
    element.current.scrollTo(
      clamp(scrollLeft, HEAD.width + col * cellWidth - clientWidth, (col - 1) * cellWidth),
      clamp(scrollTop, HEAD.height + row * cellHeight - clientHeight, (row - 1) * cellHeight),
    );
  }

  return {
    rows,
    columns,
    isLabelled,
    rowsInSight: linesAround(corner.row, height, cellHeight, rows),
    columnsInSight: linesAround(corner.col, width, cellWidth, columns),
    nearestPlace,
    placeUnder,
    reveal,
    windowProps: { ref: useMergedRef(element, sizeRef), onScroll },
    measures: {
      '--rows': rows,
      '--columns': columns,
      '--cell-width': `${cellWidth}px`,
      '--cell-height': `${cellHeight}px`,
      '--head-width': `${HEAD.width}px`,
      '--head-height': `${HEAD.height}px`,
    },
  };
}
