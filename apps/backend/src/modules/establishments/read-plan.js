import { sql } from 'kysely';
import { found } from '../../refusal.js';
import { dayState, offers, today } from './offers.js';
import { readEstablishment, visibleTo } from './read-establishment.js';

/** Every spot on one date, by default today. */
export async function readPlan({ db, clock }, userId, { establishmentId, date }) {
  const now = clock.now();
  const day = date ?? today(now);
  const { rows } = await sql`
    select ${day}::date as date, ${dayState(day, now)} as day_state, (
      select coalesce(json_agg(spot), '[]')
      from (
        select id, label, row, col, loungers, price_cents as "priceCents", state
        from ${offers(day, now)} offer
        order by row, col
      ) spot
    ) as spots
    from establishments e
    where e.id = ${establishmentId} and ${visibleTo(userId)}
  `.execute(db);
  return found(rows[0], 'establishment');
}

/** Every spot over several dates: free only if free on all, at the sum of its day prices. */
export async function readStayPlan(services, userId, { establishmentId, dates }) {
  await readEstablishment(services, userId, establishmentId);
  const { rows } = await sql`
    select o.id, o.label, o.row, o.col, o.loungers, sum(o.price_cents) as price_cents,
      case when bool_or(o.state = 'taken') then 'taken' else min(o.state) end as state
    from establishments e
    cross join unnest(${dates}::date[]) as wanted(date)
    cross join lateral ${offers(sql`wanted.date`, services.clock.now())} o
    where e.id = ${establishmentId}
    group by o.id, o.label, o.row, o.col, o.loungers
    order by o.row, o.col
  `.execute(services.db);
  return { spots: rows };
}
