import { labelKey, rowLetters } from './labels.js';
import { inReadingOrder, layoutRows } from './layout-grid.js';

const isNumber = (text) => /^\d{1,6}$/.test(text);

const withLabels = (spots, labels) =>
  spots.map((spot) => (labels.has(spot.id) ? { ...spot, label: labels.get(spot.id) } : spot));

/** A1, A2 … B1, B2 … for the spots with these ids. Walkways are not counted. */
export function labelByRow(spots, ids) {
  const labels = layoutRows(spots).flatMap((row, rowIndex) =>
    row.spots.map(({ id }, index) => [id, rowLetters(rowIndex + 1) + (index + 1)]),
  );
  return withLabels(spots, new Map(labels.filter(([id]) => ids.has(id))));
}

export function labelInSequence(spots, ids, first) {
  const chosen = inReadingOrder(spots).filter(({ id }) => ids.has(id));
  return withLabels(spots, new Map(chosen.map(({ id }, index) => [id, String(first + index)])));
}

/** The spots whose label another one has too. */
export function spotsSharingLabel(spots) {
  const keys = spots.map((spot) => labelKey(spot.label));
  const uses = new Map();
  for (const key of keys) uses.set(key, (uses.get(key) ?? 0) + 1);
  return spots.filter((_, index) => uses.get(keys[index]) > 1);
}

/** Gives a function that names each new spot of a row in the plan's own style, never twice alike. */
export function createLabeller(spots) {
  const taken = new Set(spots.map((spot) => labelKey(spot.label)));
  const lettered = layoutRows(spots).filter(({ name }) => !isNumber(name));
  const prefixes = new Map(lettered.map(({ row, name }) => [row, name]));
  const usedLetters = new Set([...taken].map((key) => /^[A-Z]*/.exec(key)[0]));
  const runningNumbers = [...taken].filter(isNumber).map(Number);
  const isNumbered = runningNumbers.length > spots.length / 2;
  const lastNumbers = new Map([['', Math.max(0, ...runningNumbers)]]);

  function letterNewRow(row) {
    let number = 1;
    while (usedLetters.has(rowLetters(number))) number += 1;
    usedLetters.add(rowLetters(number));
    prefixes.set(row, rowLetters(number));
  }

  return (row) => {
    if (!prefixes.has(row) && !isNumbered) letterNewRow(row);
    const prefix = prefixes.get(row) ?? '';
    let number = (lastNumbers.get(prefix) ?? 0) + 1;
    while (taken.has(labelKey(prefix + number))) number += 1;
    lastNumbers.set(prefix, number);
    taken.add(labelKey(prefix + number));
    return prefix + number;
  };
}
