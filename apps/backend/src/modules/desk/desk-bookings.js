import { sql } from 'kysely';
import { refundStatus } from '../bookings/read-bookings.js';

/** Null once the customer has deleted their account. Expects `orders` and `profiles` in scope. */
export const customerName = sql`coalesce(profiles.display_name, orders.customer_name)`;

/** Whether the money for a booking was taken. Expects `bookings` and `orders` in scope. */
export const wasPaid = sql`(orders.paid_at is not null and not bookings.cancelled_unpaid)`;

/** A cancelled desk sale whose money is still in the till. Expects `bookings` in scope. */
export const isOwedAtTill = sql`(
  bookings.status = 'cancelled' and refund_id is null and not cancelled_unpaid and handed_back_at is null
)`;

const anyRefundStatus = sql`
  case when ${isOwedAtTill} then 'owed' when handed_back_at is not null then 'done' else ${refundStatus} end`;

/** An establishment's sold bookings, cancelled ones too, as its staff see them. */
export function selectDeskBookings({ db }, establishmentId) {
  return db
    .selectFrom('bookings')
    .innerJoin('orders', 'orders.id', 'bookings.orderId')
    .innerJoin('spots', 'spots.id', 'bookings.spotId')
    .leftJoin('profiles', 'profiles.id', 'bookings.userId')
    .leftJoin('refunds', 'refunds.id', 'bookings.refundId')
    .select([
      'bookings.id',
      'orderId',
      'spotId',
      'label as spotLabel',
      'date',
      'bookings.status',
      'source',
      'bookings.amountCents',
      'paidWith',
      'shortCode',
      'checkedInAt',
      'cancelledAt',
      'cancelReason',
      'bookings.createdAt',
      customerName.as('customerName'),
      wasPaid.as('isPaid'),
      anyRefundStatus.as('refundStatus'),
    ])
    .where('bookings.establishmentId', '=', establishmentId)
    .where(sql`bookings.status in ('confirmed', 'checked_in', 'cancelled')`)
    .orderBy('date')
    .orderBy('row')
    .orderBy('col')
    .orderBy('bookings.seq');
}
