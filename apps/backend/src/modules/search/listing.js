import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';
import { dayState, offers, today } from '../establishments/offers.js';
import { withPhotoUrls } from '../establishments/photos.js';

/**
 * A lateral subquery with what a list shows of establishment `id`. With a date it is empty unless
 * a spot is free. It reads every spot, so narrow a list to its page first.
 */
export const listingOf = (id, { date, now }) => sql`(
  select e.id, e.name, e.town, e.lat, e.lng, e.photos, e.season_start, e.season_end, stock.*
  from establishments e
  cross join lateral (
    select count(*) filter (where is_free) as free_spots,
      coalesce(min(price_cents) filter (where is_free), min(price_cents)) as price_from_cents
    from (
      select state = 'free' as is_free, price_cents
      from ${offers(date ?? today(now), now)} offer
      where sold_online
      offset 0
    ) online
  ) stock
  where e.id = ${id}
    ${date ? sql`and ${dayState(date, now)} = 'open' and stock.free_spots > 0` : sql``}
  offset 0
)`;

const selectByIds = compiledOnce(
  ({ ids, ...day }) => sql`
    select listing.*
    from unnest((select ${ids}::uuid[])) with ordinality as wanted(id, place)
    cross join lateral ${listingOf(sql`wanted.id`, day)} listing
    order by wanted.place`,
);

/** The listings of a few establishments, in the order given. */
export async function readListings(services, ids, date) {
  const rows = await selectByIds(services.db, { ids, date, now: services.clock.now() });
  return rows.map((row) => withPhotoUrls(services, row));
}
