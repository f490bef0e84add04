import { rowLetters } from './labels.js';

/** Spots labelled A1, A2 … from the sea, with a walkway down the middle if `hasWalkway`. */
export function firstLayout({ rows, columns, hasWalkway }) {
  const lastBeforeWalkway = hasWalkway ? Math.ceil(columns / 2) : columns;
  return Array.from({ length: rows * columns }, (_, index) => {
    const [row, number] = [Math.floor(index / columns) + 1, (index % columns) + 1];
    return {
      label: rowLetters(row) + number,
      row,
      col: number > lastBeforeWalkway ? number + 1 : number,
    };
  });
}
