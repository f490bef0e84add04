import { creditFor, sumCents } from '@battigia/rules';
import { sql } from 'kysely';

// The ledger only grows. The database keeps its sum in subscriptions.ledger_cents.

/** Credits a subscriber for each resold booking. Resolves to the total. */
export async function earnCredit({ db, clock }, subscription, bookings, percent) {
  const entries = bookings
    .map(({ id, moves, amountCents }) => ({ id, moves, cents: creditFor(amountCents, percent) }))
    .filter((entry) => entry.cents > 0);
  await sql`
    insert into credit_entries
      (subscription_id, establishment_id, kind, created_at, booking_id, booking_moves, amount_cents)
    select ${subscription.id}, ${subscription.establishmentId}, 'earned', ${clock.now()}, entry.*
    from json_to_recordset(${JSON.stringify(entries)}) as entry(id uuid, moves int, cents int)
  `.execute(db);
  return sumCents(entries.map((entry) => entry.cents));
}

/** Takes back all that these bookings earned, even if it has been spent. Resolves to the total. */
export async function reverseCredit({ db, clock }, bookings) {
  const { rows } = await sql`
    insert into credit_entries
      (subscription_id, establishment_id, kind, created_at, booking_id, booking_moves, amount_cents)
    select c.subscription_id, c.establishment_id, 'earned', ${clock.now()}, b.id, b.moves, -c.amount_cents
    from bookings b
    join credit_entries c on c.booking_id = b.id and c.booking_moves = b.moves
    where b.id = any(${bookings.map((booking) => booking.id)}::uuid[]) and c.amount_cents > 0
    order by b.date
    returning -amount_cents as cents
  `.execute(db);
  return sumCents(rows.map((row) => row.cents));
}
