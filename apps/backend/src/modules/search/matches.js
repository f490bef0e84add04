import { sql } from 'kysely';
import { matchesTypedWords, withTypedWords } from './text-match.js';

/** What a request asks for, as the statements of this module take it. */
export const searchOf = ({ q, date, amenities }, clock) => ({
  text: q || undefined,
  date,
  amenities,
  now: clock.now(),
});

/**
 * Selects `columns` of the listed establishments `e` that a search is about, whatever its date.
 * A new filter belongs here, so that every kind of search obeys it.
 */
export function selectMatches({ text, amenities }, columns, ...conditions) {
  const all = [
    sql`e.active`,
    text && matchesTypedWords,
    amenities && sql`e.amenities @> ${amenities}::text[]`,
    ...conditions,
  ];
  return sql`
    ${text ? withTypedWords(text) : sql``}
    select ${sql.join(columns)}
    from establishments e
    where ${sql.join(all.filter(Boolean), sql` and `)}`;
}

// "offset 0" keeps the caller's costly work out of it, to be done only for the rows it reads.
const sortedBy = (columns, statement) => sql`(
  ${statement}
  order by ${sql.join(columns.map((_, index) => sql.lit(index + 1)))}
  offset 0
)`;

/** The same as a subquery, sorted by its columns. */
export const sortedMatches = (search, columns, ...conditions) =>
  sortedBy(columns, selectMatches(search, columns, ...conditions));

/**
 * `sortedMatches` for an order led by the column `distance`. Its index serves only a statement that
 * sorts by nothing else and may stop early. A null limit is none, but the planner cannot see that.
 */
export function outwardMatches(search, columns, ...conditions) {
  const matches = selectMatches(search, columns, ...conditions);
  return sortedBy(
    columns,
    sql`select * from (${matches} order by distance limit (select null::int)) outward`,
  );
}
