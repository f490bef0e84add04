import { DateTime, Info } from 'luxon';
import { LANGUAGES } from '../text/languages.js';

const plain = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
// Looking the names up is slow, and an imported sheet has thousands of dates.
const names = {};
const namesIn = (list) =>
  (names[list] ??= LANGUAGES.flatMap((locale) => Info[list]('long', { locale })).map(plain));
const indexAmong = (list, word) =>
  word.length < 3 ? -1 : namesIn(list).findIndex((name) => name.startsWith(word));
const isNumber = (word) => /^\d+$/.test(word);

function wordsOf(typed) {
  const text = plain(typed)
    .trim()
    .replace(/(\d)(st|nd|rd|th|°|º)/, '$1')
    .replace(/^(\d\d)(\d\d)(\d\d|\d{4})$/, '$1 $2 $3');
  const words = text.match(/\d+|\p{L}+/gu) ?? [];
  const startsWithWeekday = words.length > 2 && indexAmong('weekdays', words[0]) >= 0;
  return startsWithWeekday ? words.slice(1) : words;
}

/**
 * Reads a date as people type it, day first: `1/6/27`, `01.06.2027`, `010627`, `1 giu 2027`, or
 * else `2027-06-01`. `1/6` falls in `usualYear`. Null for anything else.
 */
export function readDate(typed, usualYear = '') {
  const words = wordsOf(typed);
  if (words.length < 2 || words.length > 3) return null;
  const [day, month, year = usualYear] =
    words[0].length === 4 && words[2] ? words.reverse() : words;
  if (!/^\d\d?$/.test(day) || !/^(\d\d|\d{4})$/.test(year) || month.length > 9) return null;

  return DateTime.utc(
    Number(year.padStart(4, '20')),
    isNumber(month) ? Number(month) : (indexAmong('months', month) % 12) + 1,
    Number(day),
  ).toISODate();
}
