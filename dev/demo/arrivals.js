import { sql } from 'kysely';
import { GUESTS, TRAVELLER } from './people.js';

/** The demo's guests came on their past days, and six in ten come today between 9:00 and 12:00. */
export async function checkGuestsIn(db, { today, now }) {
  await sql`
    with arrivals as (
      select b.id, (b.date + time '09:00' + luck % 180 * interval '1 minute')
        at time zone e.time_zone as instant
      from bookings b
      join orders o on o.id = b.order_id
      join establishments e on e.id = b.establishment_id
      cross join get_byte(uuid_send(b.order_id), 0) as luck
      where b.status = 'confirmed' and (b.date < ${today} or luck % 10 < 6)
        and (
          o.user_id = any(${GUESTS.map((guest) => guest.id)})
          or o.customer_name = any(${GUESTS.map((guest) => guest.name)})
          or (o.user_id = ${TRAVELLER.id} and b.date < ${today})
        )
    )
    update bookings set status = 'checked_in', checked_in_at = instant
    from arrivals where arrivals.id = bookings.id and instant <= ${now}
  `.execute(db);
}
