import { cancellationDeadline, datesFrom } from '@battigia/rules';
import { sql } from 'kysely';
import { notFound } from '../../refusal.js';
import { offers, stateFor } from './offers.js';
import { readEstablishment } from './read-establishment.js';

/** A few spots day by day, for choosing the days of a stay. */
export async function readAvailability(services, userId, wanted) {
  const { establishmentId, spotIds, from, to, ...seller } = wanted;
  const { db, clock } = services;
  const { timeZone } = await readEstablishment(services, userId, establishmentId);

  const { rows: spots } = await sql`
    select id, label, row, col, loungers from spots
    where id = any(${spotIds}::uuid[]) and establishment_id = ${establishmentId}
      and retired_at is null
    order by row, col
  `.execute(db);
  if (spots.length < spotIds.length) throw notFound('spot');

  const { rows: days } = await sql`
    select wanted.date, o.day_state,
      json_agg(
        json_build_object('spotId', o.id, 'priceCents', o.price_cents, 'state', ${stateFor(seller)})
        order by o.row, o.col
      ) as offers
    from establishments e
    cross join unnest(${datesFrom(from, to)}::date[]) as wanted(date)
    join lateral ${offers(sql`wanted.date`, clock.now())} o on o.id = any(${spotIds}::uuid[])
    where e.id = ${establishmentId}
    group by wanted.date, o.day_state
    order by wanted.date
  `.execute(db);

  const withDeadline = (day) => ({
    ...day,
    cancellableUntil: cancellationDeadline(day.date, timeZone),
  });
  return { spots, days: days.map(withDeadline) };
}
