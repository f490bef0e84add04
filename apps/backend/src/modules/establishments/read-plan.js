import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';
import { found } from '../../refusal.js';
import { allOffers, dayState, offers, stateFor, today } from './offers.js';
import { readEstablishment } from './read-establishment.js';

const selectPlan = compiledOnce(
  ({ establishmentId, now, date = today(now) }) => sql`
    select json_build_object('date', ${date}::date, 'dayState', ${dayState(date, now)}, 'spots', (
      select coalesce(json_agg(spot), '[]')
      from (
        select id, label, row, col, loungers, price_cents as "priceCents", state
        from ${offers(date, now)} offer
        order by row, col
      ) spot
    ))::text as json, e.active
    from establishments e
    where e.id = ${establishmentId}`,
);

/**
 * Every spot on one date, by default today, as JSON text: parsing it would only cost time. After a
 * booking all who watch the beach ask at once, so equal requests share their turns.
 */
export async function readPlanJson(services, userId, { establishmentId, date }) {
  const [plan] = await services.takeTurns(`plan ${establishmentId} ${date}`, () =>
    selectPlan(services.db, { establishmentId, date, now: services.clock.now() }),
  );
  if (!found(plan, 'establishment').active)
    await readEstablishment(services, userId, establishmentId);
  return plan.json;
}

/** Every spot over several dates: free only if free on all, at the sum of its day prices. */
export async function readStayPlan(services, userId, { establishmentId, dates, ...seller }) {
  const state = stateFor(seller);
  await readEstablishment(services, userId, establishmentId);
  const { rows } = await sql`
    select o.id, o.label, o.row, o.col, o.loungers, sum(o.price_cents) as price_cents,
      case when bool_or(${state} = 'taken') then 'taken' else min(${state}) end as state
    from establishments e
    cross join unnest(${dates}::date[]) as wanted(date)
    cross join lateral ${allOffers(sql`wanted.date`, services.clock.now())} o
    where e.id = ${establishmentId}
    group by o.id, o.label, o.row, o.col, o.loungers
    order by o.row, o.col
  `.execute(services.db);
  return { spots: rows };
}
