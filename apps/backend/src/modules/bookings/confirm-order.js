import { cueBookings } from '../../live/cues.js';
import { notifyManagers } from '../notifications/notify.js';
import { oweMail } from '../notifications/outgoing-mail.js';
import { recordResales } from '../subscriptions/resale.js';
import { aboutOrder, lockOrder } from './lock-order.js';

/**
 * The one place where a sale becomes final, online or at the desk. A second call does nothing,
 * and nor does one for a hold that has ended.
 */
export async function confirmOrder(tx, orderId, { paymentRef = null, paidAt }) {
  const { db, clock } = tx;
  const order = await lockOrder(tx, orderId);
  if (order.status === 'confirmed' || order.status === 'expired') return;

  await db
    .updateTable('orders')
    .set({ status: 'confirmed', statusChangedAt: clock.now(), paidAt })
    .where('id', '=', orderId)
    .execute();
  await db
    .updateTable('bookings')
    .set({ status: 'confirmed', heldUntil: null, paymentRef })
    .where('orderId', '=', orderId)
    .execute();
  await recordResales(tx, order.bookings, order.creditPercent);

  if (order.paidWith === 'online') {
    await oweMail(tx, order.userId, 'order_confirmed', { orderId });
    await notifyManagers(tx, 'booking_received', aboutOrder(order, order.bookings));
  }
  cueBookings(tx, order.bookings);
}

export async function markPaid({ db, clock }, orderId, paidWith) {
  await db
    .updateTable('orders')
    .set({ paidWith, paidAt: clock.now() })
    .where('id', '=', orderId)
    .execute();
}
