import { LIMITS } from '../limits.js';
import { groupByRow, rowName } from './geometry.js';

// A place is `{ row, col }`, counted from 1. An axis is `row` or `col`.

export const placeKey = ({ row, col }) => `${row} ${col}`;

export const isOnGrid = ({ row, col }) =>
  row >= 1 && row <= LIMITS.planRows && col >= 1 && col <= LIMITS.planColumns;

export const idsOf = (spots) => new Set(spots.map((spot) => spot.id));

export const inReadingOrder = (spots) => [...spots].sort((a, b) => a.row - b.row || a.col - b.col);

/** The numbers of the rows, or columns, that have a spot, in order. */
export const usedLines = (spots, axis) =>
  [...new Set(spots.map((spot) => spot[axis]))].sort((a, b) => a - b);

/** The rows that have spots, from the sea, each with its name and its range of base prices. */
export function layoutRows(spots) {
  return [...groupByRow(inReadingOrder(spots))].map(([row, inRow]) => {
    const prices = inRow.map((spot) => spot.dayPriceCents);
    const range = { lowestCents: Math.min(...prices), highestCents: Math.max(...prices) };
    return { row, name: rowName(inRow), spots: inRow, ...range };
  });
}

export function areaBetween(corner, opposite) {
  return {
    top: Math.min(corner.row, opposite.row),
    bottom: Math.max(corner.row, opposite.row),
    left: Math.min(corner.col, opposite.col),
    right: Math.max(corner.col, opposite.col),
  };
}

export function spotsInArea(spots, { top, bottom, left, right }) {
  return spots.filter(({ row, col }) => row >= top && row <= bottom && col >= left && col <= right);
}

export const numbersFrom = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

export function placesInArea({ top, bottom, left, right }) {
  const columns = numbersFrom(left, right);
  return numbersFrom(top, bottom).flatMap((row) => columns.map((col) => ({ row, col })));
}
