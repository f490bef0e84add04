import { sql } from 'kysely';
import { allOffers, hasItsSpot, today } from '../establishments/offers.js';
import { refuseBelow } from '../establishments/roles.js';

export const DESK_STATES = [
  'vacant',
  'paying',
  'to_arrive',
  'arrived',
  'season',
  'released',
  'blocked',
];

/** The plan as staff see it. It names subscribers; the day's list names the other guests. */
export async function readDayPlan({ db, clock }, staff, date) {
  const now = clock.now();
  const { rows } = await sql`
    select o.id, o.label, o.row, o.col, o.loungers, o.price_cents, o.sold_online,
      b.id as booking_id, b.order_id, u.id as subscription_id, u.name as subscriber_name,
      case
        when b.status = 'held' then 'paying'
        when b.status = 'confirmed' then 'to_arrive'
        when b.status = 'checked_in' then 'arrived'
        else coalesce(o.obstacle, case when u.id is null then 'vacant' else 'released' end)
      end as state,
      case when o.obstacle = 'blocked' then (
        select min(k.reason) from spot_blocks k
        where k.establishment_id = e.id and k.spot_id = o.id
          and ${date}::date between k.starts_on and k.ends_on
      ) end as block_reason,
      ${today(now)} as today
    from establishments e
    cross join lateral ${allOffers(date, now)} o
    -- "limit 1" has each spot look up its own. As joins, these compare every spot with every row.
    left join lateral (
      select b.id, b.order_id, b.status from bookings b
      where b.spot_id = o.id and b.date = ${date} and ${hasItsSpot(now)}
      limit 1
    ) b on true
    left join lateral (
      select u.id, coalesce(u.holder_name, p.display_name) as name
      from subscriptions u left join profiles p on p.id = u.user_id
      where u.establishment_id = e.id and u.status = 'confirmed' and u.spot_id = o.id
        and ${date}::date between u.season_start and u.season_end
      limit 1
    ) u on true
    where e.id = ${staff.establishmentId}
    order by o.row, o.col
  `.execute(db);
  if (rows.some((spot) => spot.today !== date)) refuseBelow('manager', staff);
  return { spots: rows };
}
