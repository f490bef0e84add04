import { qrText } from '@battigia/rules';
import { sql } from 'kysely';
import { newestFirst } from '../../db/pages.js';
import { found } from '../../refusal.js';

/** History shows a hold that ran out, and leaves out refused and abandoned ones. */
export const belongsInHistory = sql`coalesce(orders.end_reason, 'ran_out') = 'ran_out'`;

export const refundStatus = sql`
  case when refunds.status not in ('done', 'failed') then 'pending' else refunds.status end`;

function selectBookings({ db, clock }) {
  const status = sql`case when held_until <= ${clock.now()} then 'expired' else bookings.status end`;

  return db
    .selectFrom('bookings')
    .innerJoin('spots', 'spots.id', 'bookings.spotId')
    .innerJoin('establishments', 'establishments.id', 'bookings.establishmentId')
    .leftJoin('refunds', 'refunds.id', 'bookings.refundId')
    .select([
      'bookings.id',
      'orderId',
      'bookings.userId',
      'bookings.establishmentId',
      'name as establishmentName',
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

const withQr = (booking) => ({ ...booking, qr: qrText('booking', booking) });

export async function readBookingsOfOrders(services, orderIds) {
  const bookings = await selectBookings(services)
    .where('orderId', '=', sql`any(${orderIds}::uuid[])`)
    .orderBy('date')
    .orderBy('row')
    .orderBy('col')
    .execute();
  return bookings.map(withQr);
}

export async function readBooking(services, userId, bookingId) {
  const booking = await selectBookings(services)
    .where('bookings.id', '=', bookingId)
    .where('bookings.userId', '=', userId)
    .executeTakeFirst();
  return withQr(found(booking, 'booking'));
}

export async function listBookings(services, userId, page) {
  const own = selectBookings(services)
    .innerJoin('orders', 'orders.id', 'bookings.orderId')
    .where('bookings.userId', '=', userId)
    .where(belongsInHistory);
  const { items, nextCursor } = await newestFirst(own, 'bookings', page);
  return { items: items.map(withQr), nextCursor };
}
