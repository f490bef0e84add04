import { sql } from 'kysely';
import { allOffers, dayState, today } from '../establishments/offers.js';

/** How full the beach is on each of `dayCount` days, by default a week from today. */
export async function readWeek({ db, clock }, establishmentId, from, dayCount = 7) {
  const now = clock.now();
  const date = sql`(${from ?? today(now)}::date + ahead)`;
  const { rows } = await sql`
    select ${date} as date, ${dayState(date, now)} as day_state, stock.*
    from establishments e
    cross join generate_series(0, ${dayCount - 1}::int) as ahead
    cross join lateral (
      select count(*) as spots,
        count(*) filter (where o.obstacle = 'booked') as booked_spots,
        count(*) filter (where o.obstacle = 'season') as season_spots
      from ${allOffers(date, now)} o
    ) stock
    where e.id = ${establishmentId}
    order by ahead
  `.execute(db);
  return { days: rows };
}
