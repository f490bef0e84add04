import { DateTime, IANAZone } from 'luxon';

// A date is a YYYY-MM-DD string, so dates compare and sort as text. An instant is a Date.

export const DEFAULT_TIME_ZONE = 'Europe/Rome';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function isTimeZone(name) {
  // Offsets such as +02:00 ignore summer time, and PostgreSQL reads their sign the other way.
  return /^(UTC|[A-Z][A-Za-z]+\/[\w/+-]+)$/.test(name) && IANAZone.isValidZone(name);
}

export function after(instant, milliseconds) {
  return new Date(instant.getTime() + milliseconds);
}

export function before(instant, milliseconds) {
  return after(instant, -milliseconds);
}

/** The date that a calendar in `timeZone` shows at `instant`. */
export function dateAt(instant, timeZone) {
  return DateTime.fromJSDate(new Date(instant), { zone: timeZone }).toISODate();
}

/** The instant at which clocks in `timeZone` strike `hour` on `date`. */
export function instantAt(date, hour, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  return DateTime.fromObject({ year, month, day, hour }, { zone: timeZone }).toJSDate();
}

export function yearOf(date) {
  return date.slice(0, 4);
}

/** The first and last day of the month of `date`, or of one some months before it. */
export function monthOf(date, monthsBack = 0) {
  const first = DateTime.fromISO(date, { zone: 'utc' })
    .startOf('month')
    .minus({ months: monthsBack });
  return { from: first.toISODate(), to: first.endOf('month').toISODate() };
}

export function addDays(date, days) {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

export function addYears(date, years) {
  return DateTime.fromISO(date, { zone: 'utc' }).plus({ years }).toISODate();
}

export function daysBetween(first, last) {
  return (Date.parse(last) - Date.parse(first)) / DAY;
}

/** Every date from `first` to `last`, both included. */
export function datesFrom(first, last) {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, days) => addDays(first, days));
}

export function clampDate(date, first, last) {
  if (date < first) return first;
  return date > last ? last : date;
}
