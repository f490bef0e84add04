import { sql } from 'kysely';
import { hasItsSpot, today } from './offers.js';

const MAX_LISTED = 50;

/** The bookings and subscriptions, from today on, that need these spots. */
export async function findSpotUses({ db, clock }, establishmentId, spotIds) {
  const now = clock.now();
  const { rows } = await sql`
    select used.*, s.label as spot_label
    from establishments e
    cross join lateral (
      select 'booking' as kind, b.id, b.spot_id, b.date as "from", b.date as "to"
      from bookings b
      where b.establishment_id = e.id and b.date >= ${today(now)} and ${hasItsSpot(now)}
      union all
      select 'subscription', u.id, u.spot_id, u.season_start, u.season_end
      from subscriptions u
      where u.establishment_id = e.id and u.status = 'confirmed' and u.season_end >= ${today(now)}
    ) used
    join spots s on s.id = used.spot_id
    where e.id = ${establishmentId} and s.id = any(${spotIds}::uuid[])
    order by used."from", s.row, s.col
    limit ${MAX_LISTED}
  `.execute(db);
  return rows;
}
