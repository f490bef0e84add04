import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';
import { offers, openings, today } from '../establishments/offers.js';
import { sortedMatches } from './matches.js';

/** The first free date of any one match, after `date` and before `toBeat`. */
const selectEarlierDate = compiledOnce(({ date, toBeat, now, ...search }) => {
  const matches = sortedMatches(
    search,
    [sql`e.season_start`, sql`e.season_end`, sql`e.id`],
    sql`${date}::date + 1 < ${toBeat} and e.season_start < ${toBeat} and e.season_end > ${date}`,
  );
  const first = sql`greatest(${date}::date + 1, e.season_start, ${today(now)})`;
  const last = sql`least(${toBeat}::date - 1, e.season_end)`;

  return sql`
    select free.date
    from ${matches} found
    cross join lateral (
      select (
        select opening.date
        from ${openings(first, last)} opening
        cross join lateral (
          select from ${offers(sql`opening.date`, now)} offer where state = 'free' limit 1
        ) spot
        order by opening.date
        limit 1
      ) as date
      from establishments e
      where e.id = found.id
      offset 0
    ) free
    where free.date is not null
    limit 1`;
});

/**
 * The first date after the search's on which a match has a free spot, or null. Each date found
 * rules out the beaches that cannot beat it, so most are never looked at.
 */
export async function findNextFreeDate(db, search, best = null) {
  const [earlier] = await selectEarlierDate(db, { ...search, toBeat: best ?? 'infinity' });
  return earlier ? findNextFreeDate(db, search, earlier.date) : best;
}
