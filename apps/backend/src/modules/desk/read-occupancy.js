import { datesFrom } from '@battigia/rules';
import { sql } from 'kysely';
import { allOffers, freeAtDesk } from '../establishments/offers.js';

export const OCCUPANCY_STATES = ['free', 'booked', 'season', 'blocked', 'not_on_sale'];

/** Every spot on every date of a range, for finding a free week. */
export async function readOccupancy({ db, clock }, establishmentId, { from, to }) {
  const dates = datesFrom(from, to);
  const state = sql`case when ${freeAtDesk} then 'free' else coalesce(o.obstacle, 'not_on_sale') end`;
  const { rows: spots } = await sql`
    select o.id, o.label, o.row, o.col, o.loungers,
      json_agg(${state} order by wanted.date) as states
    from establishments e
    cross join unnest(${dates}::date[]) as wanted(date)
    cross join lateral ${allOffers(sql`wanted.date`, clock.now())} o
    where e.id = ${establishmentId}
    group by o.id, o.label, o.row, o.col, o.loungers
    order by o.row, o.col
  `.execute(db);
  return { dates, spots };
}
