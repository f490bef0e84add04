import { stayOf } from '@battigia/rules';
import { found } from '../../refusal.js';
import { today } from '../establishments/offers.js';
import { readBookingsOfOrders } from './read-bookings.js';

/** Whatever changes a sold order, its bookings or its refunds takes this lock first. */
export async function lockOrder(tx, orderId) {
  const order = await tx.db
    .selectFrom('orders')
    .innerJoin('establishments as e', 'e.id', 'orders.establishmentId')
    .select([
      'orders.id',
      'establishmentId',
      'userId',
      'status',
      'paidWith',
      'orders.creditPercent',
    ])
    .select(today(tx.clock.now()).as('today'))
    .where('orders.id', '=', orderId)
    .forNoKeyUpdate('orders')
    .executeTakeFirst();
  return { ...found(order, 'order'), bookings: await readBookingsOfOrders(tx, [orderId]) };
}

/** The order's bookings with these ids, all of which it must have. */
export function pickBookings(order, bookingIds) {
  const picked = order.bookings.filter((booking) => bookingIds.includes(booking.id));
  return found(picked.length === new Set(bookingIds).size && picked, 'booking');
}

/** Some bookings in brief, for the change log. */
export function aboutBookings(bookings) {
  const { spotLabels, dates, totalCents } = stayOf(bookings);
  return { spotLabels, dates, amountCents: totalCents };
}

/** What a notification about some of an order's bookings needs. */
export function aboutOrder({ id, establishmentId }, bookings) {
  return { orderId: id, establishmentId, ...aboutBookings(bookings) };
}
