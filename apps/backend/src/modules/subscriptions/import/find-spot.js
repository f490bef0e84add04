import { labelKey } from '@battigia/rules';

/** `B-07` is `B7`, and a spreadsheet turns `007` into `7`. `1-2` is not `12`. */
const looseKey = (label) =>
  (labelKey(label).match(/\d+|[^\d./-]+/g) ?? []).map((part) => part.replace(/^0+/, '')).join('-');

/** Gives a function that finds the spot of a sheet's `spot` and `row`, if only one can be meant. */
export function spotFinder(spots) {
  const exact = new Map(spots.map((spot) => [labelKey(spot.label), spot]));
  const loose = new Map();
  for (const spot of spots) {
    const key = looseKey(spot.label);
    loose.set(key, loose.has(key) ? undefined : spot);
  }
  const find = (label) => exact.get(labelKey(label)) ?? loose.get(looseKey(label));
  return ({ spot, row }) => spot && ((row && find(`${row}-${spot}`)) || find(spot));
}
