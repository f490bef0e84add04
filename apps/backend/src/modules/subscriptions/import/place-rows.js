import { problem } from './problems.js';

const overlap = (a, b) => a.seasonStart <= b.seasonEnd && a.seasonEnd >= b.seasonStart;

const nameKey = (name) => name?.toLowerCase().split(' ').sort().join(' ');

const isSame = (row, other) =>
  row.seasonStart === other.seasonStart &&
  row.seasonEnd === other.seasonEnd &&
  (nameKey(row.name) === nameKey(other.name) || (row.email && row.email === other.email));

function clashOf({ line, spotLabel }, other) {
  const about = { line, field: 'spot', value: spotLabel, otherName: other.name };
  return other.line
    ? problem('clash_in_sheet', { ...about, otherLine: other.line })
    : problem('spot_subscribed', about);
}

/**
 * Gives each row its `status`: `new`, `present` already, or `problem`. A spot goes to the beach's
 * `subscribers` first, and then to the earliest row that asks for it.
 */
export function placeRows(rows, subscribers) {
  const bySpot = new Map([...subscribers, ...rows].map(({ spotId }) => [spotId, []]));
  for (const subscriber of subscribers) bySpot.get(subscriber.spotId).push(subscriber);

  return rows.map((row) => {
    if (row.problems.length > 0) return { ...row, status: 'problem' };

    const onSpot = bySpot.get(row.spotId);
    const other = onSpot.find((each) => overlap(row, each));
    if (!other) {
      onSpot.push(row);
      return { ...row, status: 'new' };
    }
    if (!other.line && isSame(row, other)) return { ...row, status: 'present' };
    return { ...row, status: 'problem', problems: [clashOf(row, other)] };
  });
}
