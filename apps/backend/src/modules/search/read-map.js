import { gridStep } from '@battigia/rules';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';
import { inSeason } from '../establishments/offers.js';
import { readListings } from './listing.js';
import { searchOf, selectMatches } from './matches.js';

// A pin means counting a beach's free spots, so a view with more beaches than this gets groups.
const FEW_BEACHES = 60;
const SQUARES_ACROSS = 16;

// Squares of about 50 metres. Zooming in further would not split a group, so none is made.
const STREET_LEVEL_STEP = 2 ** -11;
const MOST_PINS = (SQUARES_ACROSS + 1) ** 2;

const selectSquares = compiledOnce(({ south, west, north, east, step, ...search }) => {
  const matches = selectMatches(
    search,
    [sql`e.id, e.lat, e.lng`],
    sql`e.lat between ${south} and ${north} and e.lng between ${west} and ${east}`,
    search.date && inSeason(search.date),
  );
  return sql`
    select count(*), avg(lat) as lat, avg(lng) as lng,
      min(lat) as south, min(lng) as west, max(lat) as north, max(lng) as east,
      case
        when count(*) = 1 or sum(count(*)) over () <= ${FEW_BEACHES} or ${step}::float8 <= ${STREET_LEVEL_STEP}
        then array_agg(id)
      end as pin_ids
    from (${matches}) found
    group by floor(lat / ${step}), floor(lng / ${step})`;
});

async function readPinsAndGroups(services, { south, west, north, east, ...query }) {
  const area = { south, west, north, east };
  const search = searchOf(query, services.clock);
  const step = gridStep(area, SQUARES_ACROSS);
  const squares = await selectSquares(services.db, { ...search, ...area, step });

  const pinIds = squares.flatMap((square) => square.pinIds ?? []).slice(0, MOST_PINS);
  return {
    pins: await readListings(services, pinIds, search.date),
    groups: squares.filter((square) => !square.pinIds),
  };
}

/** Everyone's map opens on the same view of the country, so equal requests share their turns. */
export function readMap(services, query) {
  return services.takeTurns(`map ${JSON.stringify(query)}`, () =>
    readPinsAndGroups(services, query),
  );
}
