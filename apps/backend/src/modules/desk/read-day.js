import { sql } from 'kysely';
import { allOffers, dayState, freeAtDesk, today } from '../establishments/offers.js';
import { refuseBelow } from '../establishments/roles.js';
import { selectDeskBookings } from './desk-bookings.js';
import { takingsOf } from './takings.js';

/** Who is coming on a date, by default today. */
export async function readDay(services, staff, date) {
  const now = services.clock.now();
  const wanted = date ?? today(now);
  const { rows } = await sql`
    select ${wanted}::date as date, ${today(now)} as today, ${dayState(wanted, now)} as day_state,
      e.time_zone, stock.*, (
        select coalesce(sum(c.amount_cents), 0)
        from bookings b join credit_entries c on c.booking_id = b.id
        where b.establishment_id = e.id and b.date = ${wanted}::date and b.source = 'resale'
      ) as credit_earned_cents
    from establishments e
    cross join lateral (
      select count(*) as spots, count(*) filter (where ${freeAtDesk}) as free_spots,
        count(*) filter (where o.obstacle in ('booked', 'season')) as occupied_spots
      from ${allOffers(wanted, now)} o
    ) stock
    where e.id = ${staff.establishmentId}
  `.execute(services.db);

  const [day] = rows;
  if (day.date !== day.today) refuseBelow('manager', staff);

  const bookings = await selectDeskBookings(services, staff.establishmentId)
    .where('date', '=', day.date)
    .execute();
  return { ...day, ...takingsOf(bookings), bookings };
}
