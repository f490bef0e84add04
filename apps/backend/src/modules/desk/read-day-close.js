import { addDays, instantAt, sumCents } from '@battigia/rules';
import { sql } from 'kysely';
import { wasPaid } from './desk-bookings.js';
import { readDay } from './read-day.js';

const during = (column, { start, end }) =>
  sql`(${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end})`;

/** What went into and out of the till in those hours, whichever dates it was for. */
async function readTill({ db }, establishmentId, hours) {
  const total = (wayColumn, timeColumn) => sql`(
    select coalesce(sum(amount_cents), 0)
    from orders
    join bookings on bookings.order_id = orders.id and bookings.establishment_id = orders.establishment_id
    where orders.establishment_id = ${establishmentId} and paid_with <> 'online' and ${wasPaid}
      and ${sql.ref(wayColumn)} = way and ${during(timeColumn, hours)}
  )`;
  const { rows } = await sql`
    select way as paid_with, ${total('paid_with', 'paid_at')} as taken_cents,
      ${total('handed_back_with', 'handed_back_at')} as returned_cents
    from unnest(array['cash', 'card']) as way
    order by way desc
  `.execute(db);
  return rows;
}

async function readRedemptions({ db }, establishmentId, hours) {
  const { rows } = await sql`
    select c.id, c.amount_cents, c.created_at, s.label as spot_label, taker.display_name as taken_by,
      coalesce(u.holder_name, customer.display_name) as customer_name
    from credit_entries c
    join subscriptions u on u.id = c.subscription_id
    join spots s on s.id = u.spot_id
    left join profiles customer on customer.id = u.user_id
    left join profiles taker on taker.id = c.redeemed_by
    where c.establishment_id = ${establishmentId} and c.kind = 'spent' and ${during('c.created_at', hours)}
    order by c.seq
  `.execute(db);
  return rows;
}

export async function readDayClose(services, staff, date) {
  const day = await readDay(services, staff, date);
  const hours = {
    start: instantAt(day.date, 0, day.timeZone),
    end: instantAt(addDays(day.date, 1), 0, day.timeZone),
  };
  const redemptions = await readRedemptions(services, staff.establishmentId, hours);
  return {
    ...day,
    till: await readTill(services, staff.establishmentId, hours),
    creditRedeemedCents: sumCents(redemptions.map((entry) => entry.amountCents)),
    redemptions,
  };
}
