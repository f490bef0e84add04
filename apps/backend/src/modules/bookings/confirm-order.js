import { oweMail } from '../notifications/outgoing-mail.js';

/** The one place where a sale becomes final. A second call, or one for an ended hold, does nothing. */
export async function confirmOrder(tx, orderId, { paymentRef = null, paidAt }) {
  const { db, clock } = tx;
  const order = await db
    .updateTable('orders')
    .set({ status: 'confirmed', statusChangedAt: clock.now(), paidAt })
    .where('id', '=', orderId)
    .where('status', 'in', ['held', 'capturing'])
    .returning(['userId'])
    .executeTakeFirst();
  if (!order) return;

  await db
    .updateTable('bookings')
    .set({ status: 'confirmed', heldUntil: null, paymentRef })
    .where('orderId', '=', orderId)
    .execute();

  if (order.userId) await oweMail(tx, order.userId, 'order_confirmed', { orderId });
}
