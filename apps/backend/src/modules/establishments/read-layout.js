import { sql } from 'kysely';
import { today } from './offers.js';

/** One statement, so that the version is the one that these spots belong to. */
export async function readLayout({ db, clock }, establishmentId) {
  const { rows } = await sql`
    select layout_version as version, (
      select coalesce(json_agg(spot), '[]')
      from (
        select id, label, row, col, loungers, day_price_cents as "dayPriceCents",
          sold_online as "soldOnline"
        from spots
        where establishment_id = e.id and retired_at is null
        order by row, col
      ) spot
    ) as spots, (
      select coalesce(json_agg(distinct spot_id), '[]')
      from subscriptions
      where establishment_id = e.id and status = 'confirmed' and season_end >= ${today(clock.now())}
    ) as subscribed_spot_ids
    from establishments e
    where e.id = ${establishmentId}
  `.execute(db);
  return rows[0];
}
