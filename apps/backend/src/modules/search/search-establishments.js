import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';
import { inSeason } from '../establishments/offers.js';
import { withPhotoUrls } from '../establishments/photos.js';
import { cursorAfter } from './cursor.js';
import { listingOf } from './listing.js';
import { sortedMatches } from './matches.js';
import { findNextFreeDate } from './next-free-date.js';
import { textRank } from './text-match.js';

/** A whole number that orders the matches before their names do, if the search has one. */
const rankOf = ({ text }) => text && textRank;

const afterCursor = (rank, { lastRank, lastName, lastId }) =>
  rank
    ? sql`(${rank}, e.sort_name, e.id) > (${lastRank}, ${lastName}, ${lastId})`
    : sql`(e.sort_name, e.id) > (${lastName}, ${lastId})`;

const selectListings = compiledOnce((search) => {
  const rank = rankOf(search);
  const matches = sortedMatches(
    search,
    [sql`${rank ?? sql.lit(0)} as rank`, sql`e.sort_name`, sql`e.id`],
    search.date && inSeason(search.date),
    search.lastId && afterCursor(rank, search),
  );
  // Given a limit that it can see, PostgreSQL plans the statement anew at every call.
  return sql`
    select listing.*, found.rank, found.sort_name
    from ${matches} found
    cross join lateral ${listingOf(sql`found.id`, search)} listing
    order by ${rank ? sql`found.rank,` : sql``} found.sort_name, found.id
    limit (select ${search.count}::int)`;
});

async function readPage(services, { q, date, cursor, limit }) {
  const { db, clock } = services;
  const search = { text: q || undefined, date, now: clock.now() };
  const rows = await selectListings(db, { ...search, ...cursor, count: limit + 1 });

  const hasNothingFree = date && !cursor && rows.length === 0;
  return {
    items: rows.slice(0, limit).map((row) => withPhotoUrls(services, row)),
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
