import { DateTime } from 'luxon';
import { SECOND, yearOf } from '../dates.js';
import { CURRENCY } from '../money.js';

const DATE_PATTERNS = {
  long: 'cccc d MMMM',
  full: 'cccc d MMMM yyyy',
  short: 'ccc d MMM',
  dayMonth: 'd MMM',
  dayLongMonth: 'd MMMM',
  dayMonthYear: 'd MMM yyyy',
  weekday: 'ccc',
  weekdayInitial: 'ccccc',
  day: 'd',
  month: 'LLL',
  longMonth: 'LLLL',
  monthYear: 'LLLL yyyy',
};

const moneyFormats = new Map();

// Building a NumberFormat is slow, and a large plan prints thousands of prices.
function moneyFormat(language, decimals) {
  const key = `${language} ${decimals}`;
  if (!moneyFormats.has(key)) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    const options = { style: 'currency', currency: CURRENCY, ...digits };
    moneyFormats.set(key, new Intl.NumberFormat(language, options));
  }
  return moneyFormats.get(key);
}

/** `€25.00` or `25,00 €`. */
export function formatMoney(cents, language) {
  return moneyFormat(language, 2).format(cents / 100);
}

/** As on a price tag: `€25`, but `€25.50`. */
export function formatPrice(cents, language) {
  return moneyFormat(language, cents % 100 === 0 ? 0 : 2).format(cents / 100);
}

/** `300 m`, `1.2 km` or `48 km`: no finer than a phone's rough position deserves. */
export function formatDistance(km, language) {
  const metres = Math.max(1, Math.round(km * 10)) * 100;
  if (metres < 1000) return `${metres}\u00a0m`;
  return `${km.toLocaleString(language, { maximumFractionDigits: km < 10 ? 1 : 0 })}\u00a0km`;
}

export function formatDate(date, language, style = 'long') {
  return DateTime.fromISO(date, { zone: 'utc', locale: language }).toFormat(DATE_PATTERNS[style]);
}

/** `1 Jun – 15 Sep 2027`. */
export function formatDateRange(first, last, language) {
  const end = formatDate(last, language, 'dayMonthYear');
  if (first === last) return end;
  const startStyle = yearOf(first) === yearOf(last) ? 'dayMonth' : 'dayMonthYear';
  return `${formatDate(first, language, startStyle)} – ${end}`;
}

/** `18:00`, by the clocks of `timeZone`. */
export function formatTime(instant, timeZone) {
  return DateTime.fromJSDate(new Date(instant), { zone: timeZone, locale: 'en' }).toFormat('HH:mm');
}

/** `9:41`. It rounds up, so `0:00` shows only when the time is really over. */
export function formatCountdown(milliseconds) {
  const seconds = Math.max(0, Math.ceil(milliseconds / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Italian writes days and months in lower case, except at the start of a line. */
export function capitalise(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
