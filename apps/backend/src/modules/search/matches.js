import { sql } from 'kysely';
import { matchesTypedWords, withTypedWords } from './text-match.js';

/**
 * A subquery of the listed establishments `e` that a search is about, whatever its date, sorted by
 * the `columns` that it gives. A new filter belongs here, so that every kind of search obeys it.
 */
export function sortedMatches({ text }, columns, ...conditions) {
  const all = [sql`e.active`, text && matchesTypedWords, ...conditions].filter(Boolean);
  // "offset 0" keeps the caller's costly work out of it, to be done only for the rows it reads.
  return sql`(
    ${text ? withTypedWords(text) : sql``}
    select ${sql.join(columns)}
    from establishments e
    where ${sql.join(all, sql` and `)}
    order by ${sql.join(columns.map((_, index) => sql.lit(index + 1)))}
    offset 0
  )`;
}
