import { addDays, dateAt, readDate, yearOf } from '@battigia/rules';

const MAX_LENGTH = 60;
const EXCEL_DAY_ZERO = '1899-12-30';
const EXCEL_DAY_NUMBER = /^[45]\d{4}([.,]\d+)?$/;
const INSTANT = /^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+ ?(Z|UTC|[+-]\d\d:?\d\d)$/;
const TIME = /(?:T|,? (?:ore |alle |at )?)\d\d?(?::\d\d|(?<=\d \d\d?|e \d\d?)\.\d\d(?!\d)).*$/i;
const LITTLE_WORDS = /\b(dal|al|il|del|di|the|of)\b/gi;
const MONTH_NAME_FIRST = /^(?:\p{L}+\W+)?(\p{L}+)\W+(\d\d?)(?:st|nd|rd|th)?(\W+\d+)?$/u;
const IN_FIGURES = /^(\d\d?)(\W+)(\d\d?)(?=\W+\d+$|$)/;

/** A date without a year falls in the season, which may run over New Year. */
function inSeason(text, { seasonStart, seasonEnd }) {
  const [early, late] = [seasonStart, seasonEnd].map((date) => readDate(text, yearOf(date)));
  return early >= seasonStart ? early : late;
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

/**
 * Gives a function from a row and `from` or `to` to `{ value }` or `{ problem }`. Dates are day
 * first. Once one in the sheet can only be month first, none that could be either is trusted until
 * the caller names the `dateOrder`.
 */
export function dateReader(rows, establishment, dateOrder) {
  const texts = new Set(rows.flatMap(({ from, to }) => [from, to]));
  const readings = new Map([...texts].map((text) => [text, readingsOf(text, establishment)]));
  const isOnly = (order, other) => (text) =>
    readings.get(text)[order] && !readings.get(text)[other];
  const isDoubtful = !dateOrder && [...texts].some(isOnly('month_first', 'day_first'));

  return (row, field) => {
    const { day_first: dayFirst, month_first: monthFirst, doubt } = readings.get(row[field]);
    if (isDoubtful && monthFirst && dayFirst !== monthFirst) {
      if (!dayFirst) return { problem: 'month_first_date' };
      const isSettled = [row.from, row.to].some(isOnly('day_first', 'month_first'));
      if (!isSettled) return { problem: 'ambiguous_date' };
    }
    const value = dateOrder === 'month_first' ? monthFirst : dayFirst;
    return value ? { value } : { problem: doubt ?? 'bad_date' };
  };
}
