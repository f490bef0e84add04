import { DateTime } from 'luxon';
import { addDays, clampDate, monthOf } from '../dates.js';
import { groupByRow } from './geometry.js';
import { numbersFrom } from './layout-grid.js';

const SATURDAY = 6;
const MONTHS_OFFERED = 12;

/** The next months of the season, each cut to the days that lie in it. */
export function comingMonths({ seasonStart, seasonEnd, today }) {
  const months = [];
  let day = today > seasonStart ? today : seasonStart;
  while (day <= seasonEnd && months.length < MONTHS_OFFERED) {
    const { from, to } = monthOf(day);
    const [first, last] = [from, to].map((date) => clampDate(date, seasonStart, seasonEnd));
    months.push({ from: first, to: last });
    day = addDays(to, 1);
  }
  return months;
}

/** The period that sets a date's prices, if any: one for weekends wins over an everyday one. */
export function periodOn(periods, date) {
  const covering = periods.filter(({ from, to }) => from <= date && date <= to);
  const isWeekend = DateTime.fromISO(date, { zone: 'utc' }).weekday >= SATURDAY;
  return (
    covering.find((period) => period.weekendsOnly && isWeekend) ??
    covering.find((period) => !period.weekendsOnly)
  );
}

export const periodsOverlap = (one, other) => one.from <= other.to && other.from <= one.to;

/** The lowest price in one of `layoutRows` during a period. A row that it leaves blank keeps its own. */
export const rowPriceIn = (period, { row, lowestCents }) =>
  period.rowPricesCents[row - 1] ?? lowestCents;

/** The everyday periods whose weekends a `weekend` period would make cheaper in one of `rows`. */
export function periodsUndercut(weekend, periods, rows) {
  return periods
    .filter((period) => !period.weekendsOnly && periodsOverlap(period, weekend))
    .filter((period) => rows.some((row) => rowPriceIn(weekend, row) < rowPriceIn(period, row)));
}

function commonest(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** For each row of the layout `after`, the row of `before` that most of its spots stood in. */
export function rowOrigins(before, after) {
  const formerRows = new Map(before.map(({ id, row }) => [id, row]));
  const originOf = (spots) => commonest(spots.flatMap(({ id }) => formerRows.get(id) ?? []));
  const origins = [...groupByRow(after)].map(([row, spots]) => [row, originOf(spots)]);
  return new Map(origins.filter(([, origin]) => origin));
}

/** A period's prices once rows have moved: each follows its row, and a row put between has none. */
export function followRows(rowPricesCents, origins) {
  const movedAway = new Set(origins.values());
  const prices = numbersFrom(1, Math.max(rowPricesCents.length, ...origins.keys())).map((row) => {
    if (!origins.has(row) && movedAway.has(row)) return null;
    return rowPricesCents[(origins.get(row) ?? row) - 1] ?? null;
  });
  return prices.slice(0, prices.findLastIndex(Boolean) + 1);
}
