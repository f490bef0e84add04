import { sql } from 'kysely';
import { oweMail } from '../notifications/outgoing-mail.js';

/** The one place where sold bookings of an order are undone, whoever cancels. Lock the order first. */
export async function undoBookings(tx, order, bookingIds, { reason = null, refundId = null }) {
  await sql`
    update bookings
    set status = 'cancelled', cancelled_at = ${tx.clock.now()}, cancel_reason = ${reason},
      refund_id = ${refundId}
    where id = any(${bookingIds}::uuid[])
  `.execute(tx.db);

  if (order.userId) {
    await oweMail(tx, order.userId, 'bookings_cancelled', { orderId: order.id, bookingIds });
  }
}
