import { HOLD_DURATION, after, cancellationDeadline } from '@battigia/rules';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';
import { drawCode } from '../../draw-code.js';

const insertOrderRow = compiledOnce((columns, db) =>
  db.insertInto('orders').values(columns).returning(['id', 'expiresAt']),
);

const insertBookingRows = compiledOnce(
  ({ orderId, items }) => sql`
    insert into bookings (
      order_id, establishment_id, user_id, status, held_until, created_at,
      spot_id, date, amount_cents, cancellable_until, source, subscription_day_id,
      qr_token, short_code
    )
    select o.id, o.establishment_id, o.user_id, 'held', o.expires_at, o.created_at, item.*
    from orders o, json_to_recordset(${items}) as item(
      "spotId" uuid, date date, "priceCents" int, "cancellableUntil" timestamptz, source text,
      "releasedDayId" uuid, "qrToken" text, "shortCode" text
    )
    where o.id = ${orderId}
    on conflict (establishment_id, short_code) do nothing
    returning qr_token`,
);

async function insertBookings(tx, order, bookings) {
  const withCodes = bookings.map((booking) => ({ ...booking, ...drawCode() }));
  const rows = await insertBookingRows(tx.db, {
    orderId: order.id,
    items: JSON.stringify(withCodes),
  });

  // Six characters do clash now and then over a beach's seasons. Those bookings draw again.
  const inserted = new Set(rows.map((row) => row.qrToken));
  const clashed = withCodes.filter((booking) => !inserted.has(booking.qrToken));
  if (clashed.length > 0) await insertBookings(tx, order, clashed);
}

/** Writes a claim as a held order. It keeps today's prices and credit percentage for good. */
export async function insertOrder(tx, claim, buyerColumns) {
  const { establishmentId, totalCents, creditPercent, timeZone } = claim;
  const now = tx.clock.now();
  const [order] = await insertOrderRow(tx.db, {
    ...buyerColumns,
    establishmentId,
    totalCents,
    creditPercent,
    status: 'held',
    statusChangedAt: now,
    expiresAt: after(now, HOLD_DURATION),
    createdAt: now,
  });

  const bookings = claim.offers.map((offer) => ({
    ...offer,
    cancellableUntil: cancellationDeadline(offer.date, timeZone),
  }));
  await insertBookings(tx, order, bookings);
  return order;
}
