import { sql } from 'kysely';
import { brokenRule } from '../../refusal.js';
import { hasItsSpot, today } from './offers.js';

const MAX_LISTED = 50;

/**
 * No edit orphans a booking or subscription. `affected` says which of those from today on it
 * would, by `used.spot_id`, `used."from"` and `used."to"`.
 */
export async function refuseIfInUse({ db, clock }, establishmentId, affected) {
  const now = clock.now();
  const { rows: inTheWay } = await sql`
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
    where e.id = ${establishmentId} and ${affected}
    order by used."from", s.row, s.col
    limit ${MAX_LISTED}
  `.execute(db);
  if (inTheWay.length === 0) return;

  const labels = [...new Set(inTheWay.map((use) => use.spotLabel))].join(', ');
  throw brokenRule('spots_in_use', `Bookings or subscriptions are in the way: ${labels}`, {
    inTheWay,
  });
}
