import { randomUUID } from 'node:crypto';
import { HOLD_DURATION, after, cancellationDeadline } from '@battigia/rules';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { compiledOnce } from '../../db/compiled-once.js';
import { drawCode } from '../../draw-code.js';
import { readBookingsOfOrders, selectSortedBookings, withQr } from './read-bookings.js';

// Reading a zone's rules is slow, and everyone books the same few dates.
const deadlines = new LRUCache({
  max: 1000,
  memoMethod: (dateAndZone) => cancellationDeadline(...dateAndZone.split(' ')),
});

const insertedBookings = (order, items) => sql`(
  insert into bookings (
    order_id, establishment_id, user_id, status, held_until, created_at,
    spot_id, date, amount_cents, cancellable_until, source, subscription_day_id,
    qr_token, short_code
  )
  select ${order.id}, ${order.establishmentId}, ${order.userId ?? null}, 'held',
    ${order.expiresAt}, ${order.createdAt}, item.*
  from json_to_recordset(${items}) as item(
    "spotId" uuid, date date, "priceCents" int, "cancellableUntil" timestamptz, source text,
    "releasedDayId" uuid, "qrToken" text, "shortCode" text
  )
  on conflict (establishment_id, short_code) do nothing
  returning *
)`;

// The new rows go by their table's name, so that the one statement also reads them back.
const insertAndRead = compiledOnce(({ items, ...order }, db) => {
  const written = db
    .with('newOrder', (query) =>
      query
        .insertInto('orders')
        .values(order)
        .onConflict((conflict) => conflict.column('id').doNothing()),
    )
    .with('bookings', () => insertedBookings(order, items));
  return selectSortedBookings(written, order.createdAt);
});

async function insertWithCodes(tx, order, items) {
  const withCodes = items.map((item) => ({ ...item, ...drawCode() }));
  const rows = await insertAndRead(tx.db, { ...order, items: JSON.stringify(withCodes) });
  if (rows.length === items.length) return rows.map(withQr);

  // Six characters do clash now and then over a beach's seasons. Those bookings draw again.
  const inserted = new Set(rows.map((row) => row.qrToken));
  const clashed = withCodes.filter((item) => !inserted.has(item.qrToken));
  await insertWithCodes(tx, order, clashed);
  return readBookingsOfOrders(tx, [order.id]);
}

/** Writes a claim as a held order. It keeps today's prices and credit percentage for good. */
export async function insertOrder(tx, claim, buyerColumns) {
  const { establishmentId, totalCents, creditPercent, timeZone } = claim;
  const now = tx.clock.now();
  const order = {
    id: randomUUID(),
    establishmentId,
    totalCents,
    creditPercent,
    status: 'held',
    statusChangedAt: now,
    expiresAt: after(now, HOLD_DURATION),
    createdAt: now,
    ...buyerColumns,
  };
  const items = claim.offers.map(({ spotId, date, priceCents, source, releasedDayId }) => {
    const cancellableUntil = deadlines.memo(`${date} ${timeZone}`);
    return { spotId, date, priceCents, cancellableUntil, source, releasedDayId };
  });

  const bookings = await insertWithCodes(tx, order, items);
  return { orderId: order.id, totalCents, expiresAt: order.expiresAt, bookings };
}
