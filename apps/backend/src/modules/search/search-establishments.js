import { sql } from 'kysely';
import { offers, today } from '../establishments/offers.js';
import { withPhotoUrls } from '../establishments/photos.js';

export async function searchEstablishments(services, { q, date, limit }) {
  const now = services.clock.now();
  const { rows } = await sql`
    select e.id, e.name, e.town, e.lat, e.lng, e.photos, e.season_start, e.season_end, free.*
    from establishments e
    cross join lateral (
      select count(*) as free_spots, min(price_cents) as price_from_cents
      from ${offers(date ?? today(now), now)} offer where state = 'free'
    ) free
    where e.active and strpos(lower(e.name || ' ' || e.town), lower(${q})) > 0
      and free.free_spots >= ${date ? 1 : 0}
    order by e.name
    limit ${limit}
  `.execute(services.db);
  const items = rows.map((row) => withPhotoUrls(services, row));
  return { items, nextCursor: null, nextFreeDate: null };
}
