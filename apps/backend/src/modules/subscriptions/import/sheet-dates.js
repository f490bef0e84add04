import { DATE_ORDERS, addDays, dateAt, daysBetween, readDate, yearOf } from '@battigia/rules';

const MAX_LENGTH = 60;
const DAYS_IN_YEAR = 365;
const EXCEL_DAY_ZERO = '1899-12-30';
const EXCEL_DAY_NUMBER = /^[45]\d{4}([.,]\d+)?$/;
const INSTANT = /^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+ ?(Z|UTC|[+-]\d\d:?\d\d)$/;
const TIME = /(?:T|,? (?:ore |alle |at )?)\d\d?(?::\d\d|(?<=\d \d\d?|e \d\d?)\.\d\d(?!\d)).*$/i;
const LITTLE_WORDS = /\b(dal|al|il|del|di|the|of)\b/gi;
const MONTH_NAME_FIRST = /^(?:\p{L}+\W+)?(\p{L}+)\W+(\d\d?)(?:st|nd|rd|th)?(\W+\d+)?$/u;
const IN_FIGURES = /^(\d\d?)(\W+)(\d\d?)(?=\W+\d+$|$)/;

/** A date without a year falls in the season, which may run over New Year. */
function inSeason(text, { seasonStart, seasonEnd }) {
  const date = readDate(text, yearOf(seasonStart));
  return date && date < seasonStart ? readDate(text, yearOf(seasonEnd)) : date;
}

/** How many seasons before this one a date belongs to: 0 for one that only misses it. */
export function seasonsAgo(date, { seasonStart, seasonEnd }) {
  const toMidSeason = (daysBetween(date, seasonStart) + daysBetween(date, seasonEnd)) / 2;
  const years = Math.min(Math.round(toMidSeason / DAYS_IN_YEAR), yearOf(seasonEnd) - yearOf(date));
  return Math.max(years, 0);
}

/** What the text means in each order of day and month. Only plain figures have two meanings. */
function readingsOf(value, establishment) {
  const either = (date) => ({ day_first: date, month_first: date });
  if (value.length > MAX_LENGTH) return either(null);
  if (EXCEL_DAY_NUMBER.test(value)) return either(addDays(EXCEL_DAY_ZERO, parseInt(value)));
  if (INSTANT.test(value) && !value.startsWith(dateAt(value, establishment.timeZone))) {
    return { ...either(null), doubt: 'date_in_other_zone' };
  }

  const text = value
    .replace(TIME, '')
    .replace(LITTLE_WORDS, '')
    .replace(/primo/i, '1')
    .replace(/^(20\d\d)([01]\d)(\d\d)$/, '$1-$2-$3')
    .trim();
  const [, month, day, year] = MONTH_NAME_FIRST.exec(text) ?? [];
  // Excel shows the whole of June 2027 as "giu-27".
  if (!year && day === yearOf(establishment.seasonEnd).slice(2)) return either(null);
  if (month) return either(inSeason(`${day} ${month} ${year ?? ''}`, establishment));

  return {
    day_first: inSeason(text, establishment),
    month_first: inSeason(text.replace(IN_FIGURES, '$3$2$1'), establishment),
  };
}

/** The one order in which a date passes `test`, if it does so in just one. */
function onlyOrder(reading, test = Boolean) {
  const orders = DATE_ORDERS.filter((order) => test(reading[order]));
  return orders.length === 1 ? orders[0] : null;
}

/** Some date exists only month first, or the season fits the dates only that way. */
function suggestsMonthFirst(readings, { seasonStart, seasonEnd }) {
  const ordersBy = (test) => new Set(readings.map((reading) => onlyOrder(reading, test)));
  const existing = ordersBy(Boolean);
  const fitting = ordersBy((date) => date >= seasonStart && date <= seasonEnd);
  const hasDayFirst = existing.has('day_first') || fitting.has('day_first');
  return existing.has('month_first') || (fitting.has('month_first') && !hasDayFirst);
}

/**
 * Gives a function from a row and `from` or `to` to `{ value }` or `{ problem }`. Dates are day
 * first. If the sheet suggests otherwise, none that could be either is trusted until the caller
 * names the `dateOrder`.
 */
export function dateReader(rows, establishment, dateOrder) {
  const texts = new Set(rows.flatMap(({ from, to }) => [from, to]));
  const readings = new Map([...texts].map((text) => [text, readingsOf(text, establishment)]));
  const isDoubtful = !dateOrder && suggestsMonthFirst([...readings.values()], establishment);
  const isDayFirst = (text) => onlyOrder(readings.get(text)) === 'day_first';

  return (row, field) => {
    const reading = readings.get(row[field]);
    if (isDoubtful && reading.month_first && reading.month_first !== reading.day_first) {
      if (!reading.day_first) return { problem: 'month_first_date' };
      if (![row.from, row.to].some(isDayFirst)) return { problem: 'ambiguous_date' };
    }
    const value = reading[dateOrder ?? 'day_first'];
    return value ? { value } : { problem: reading.doubt ?? 'bad_date' };
  };
}
