import { coarsePosition } from '@battigia/rules';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';
import { inSeason } from '../establishments/offers.js';
import { withPhotoUrls } from '../establishments/photos.js';
import { cursorAfter } from './cursor.js';
import { listingOf } from './listing.js';
import { outwardMatches, searchOf, sortedMatches } from './matches.js';
import { findNextFreeDate } from './next-free-date.js';
import { gradeOf, gradeRank, textRank } from './text-match.js';

/** What orders the matches before their names do: a `rank` for the text, then a `distance`. */
function orderOf({ text, lat, lng }) {
  if (!lat) return { rank: text && textRank, sorted: sortedMatches };
  const distance = sql`(e.on_globe <-> (select globe_point(${lat}, ${lng})))`;
  return { rank: text && gradeRank, distance, sorted: text ? sortedMatches : outwardMatches };
}

const selectListings = compiledOnce((search) => {
  const { rank, distance, sorted } = orderOf(search);
  const place = (byRank, byDistance, ...byName) =>
    sql.join([rank && byRank, distance && byDistance, ...byName].filter(Boolean));

  const { lastRank, lastDistance, lastName, lastId } = search;
  const matches = sorted(
    search,
    [
      rank && sql`${rank} as rank`,
      distance && sql`${distance} as distance`,
      sql`e.sort_name`,
      sql`e.id`,
    ].filter(Boolean),
    search.date && inSeason(search.date),
    lastId &&
      sql`(${place(rank, distance, sql`e.sort_name, e.id`)})
        > (${place(lastRank, lastDistance, lastName, lastId)})`,
  );
  // Given a limit that it can see, PostgreSQL plans the statement anew at every call.
  return sql`
    select found.*, listing.*
    from ${matches} found
    cross join lateral ${listingOf(sql`found.id`, search)} listing
    order by ${place(sql`found.rank`, sql`found.distance`, sql`found.sort_name, found.id`)}
    limit (select ${search.count}::int)`;
});

async function readPage(services, { near, cursor, limit, ...query }) {
  const { db, clock } = services;
  const search = searchOf(query, clock);
  const position = near && coarsePosition(near);
  const rows = await selectListings(db, { ...search, ...position, ...cursor, count: limit + 1 });

  const toItem = (row) => ({ ...withPhotoUrls(services, row), matchGrade: gradeOf(row.rank) });
  const hasNothingFree = search.date && !cursor && rows.length === 0;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: rows.length > limit ? cursorAfter(rows[limit - 1]) : null,
    nextFreeDate: hasNothingFree ? await findNextFreeDate(db, search) : null,
  };
}

/**
 * On a day that is nearly sold out, a page means counting at many beaches, and everyone asks for
 * the same one. Equal searches share their turns, so together they hold one connection.
 */
export function searchEstablishments(services, query) {
  return services.takeTurns(`search ${JSON.stringify(query)}`, () => readPage(services, query));
}
