import { qrText } from '@battigia/rules';
import { sql } from 'kysely';
import { anyId } from '../../db/any-id.js';
import { compiledOnce } from '../../db/compiled-once.js';
import { newestFirst } from '../../db/pages.js';
import { found } from '../../refusal.js';

/** History shows a hold that ran out, and leaves out refused and abandoned ones. */
export const belongsInHistory = sql`coalesce(orders.end_reason, 'ran_out') = 'ran_out'`;

export const refundStatus = sql`
  case when refunds.status not in ('done', 'failed') then 'pending' else refunds.status end`;

// As a join, a prepared statement may read every establishment to find this one.
const establishmentName = sql`(select name from establishments where id = bookings.establishment_id)`;

function selectBookings(db, now) {
  const status = sql`case when held_until <= ${now} then 'expired' else bookings.status end`;

  return db
    .selectFrom('bookings')
    .innerJoin('spots', 'spots.id', 'bookings.spotId')
    .leftJoin('refunds', 'refunds.id', 'bookings.refundId')
    .select([
      'bookings.id',
      'orderId',
      'bookings.userId',
      'bookings.establishmentId',
      establishmentName.as('establishmentName'),
      'spotId',
      'label as spotLabel',
      'row',
      'loungers',
      'date',
      'bookings.amountCents',
      'source',
      'subscriptionDayId',
      'moves',
      'qrToken',
      'shortCode',
      'cancellableUntil',
      'checkedInAt',
      'cancelReason',
      sql`coalesce(first_spot_id, spot_id)`.as('firstSpotId'),
      status.as('status'),
      refundStatus.as('refundStatus'),
      sql`refunds.deferred is true`.as('refundDeferred'),
    ]);
}

export const withQr = (booking) => ({ ...booking, qr: qrText('booking', booking) });

export const selectSortedBookings = (db, now) =>
  selectBookings(db, now).orderBy('date').orderBy('row').orderBy('col');

const selectOfOrders = compiledOnce(({ orderIds, now }, db) =>
  selectSortedBookings(db, now).where('orderId', '=', anyId(orderIds)),
);

export async function readBookingsOfOrders({ db, clock }, orderIds) {
  const bookings = await selectOfOrders(db, { orderIds, now: clock.now() });
  return bookings.map(withQr);
}

const selectOwn = compiledOnce(({ userId, bookingId, now }, db) =>
  selectBookings(db, now)
    .where('bookings.id', '=', bookingId)
    .where('bookings.userId', '=', userId),
);

export async function readBooking({ db, clock }, userId, bookingId) {
  const [booking] = await selectOwn(db, { userId, bookingId, now: clock.now() });
  return withQr(found(booking, 'booking'));
}

export async function listBookings({ db, clock }, userId, page) {
  const own = selectBookings(db, clock.now())
    .innerJoin('orders', 'orders.id', 'bookings.orderId')
    .where('bookings.userId', '=', userId)
    .where(belongsInHistory);
  const { items, nextCursor } = await newestFirst(own, 'bookings', page);
  return { items: items.map(withQr), nextCursor };
}
