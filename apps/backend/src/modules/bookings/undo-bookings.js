import { sql } from 'kysely';
import { cueBookings } from '../../live/cues.js';
import { notify } from '../notifications/notify.js';
import { oweMail } from '../notifications/outgoing-mail.js';
import { reverseResales } from '../subscriptions/resale.js';
import { aboutOrder } from './lock-order.js';

/** The one place where sold bookings are undone, whoever cancels. Only the beach gives a reason. */
export async function undoBookings(tx, order, bookings, { reason = null, refundId = null }) {
  const bookingIds = bookings.map((booking) => booking.id);
  await sql`
    update bookings
    set status = 'cancelled', cancelled_at = ${tx.clock.now()}, cancel_reason = ${reason},
      cancelled_unpaid = ${order.paidWith === 'later'}, refund_id = ${refundId}
    where id = any(${bookingIds}::uuid[])
  `.execute(tx.db);
  await reverseResales(tx, bookings);

  await oweMail(tx, order.userId, 'bookings_cancelled', { orderId: order.id, bookingIds });
  if (reason) {
    await notify(tx, order.userId, 'booking_cancelled', { ...aboutOrder(order, bookings), reason });
  }
  cueBookings(tx, bookings);
}

export async function markHandedBack({ db, clock }, bookingIds, handedBackWith) {
  await db
    .updateTable('bookings')
    .set({ handedBackWith, handedBackAt: clock.now() })
    .where('id', 'in', bookingIds)
    .execute();
}

/** Blanks the reasons, which still show that it was the beach that cancelled. Gives their orders' ids. */
export async function forgetCancelReasons({ db }, userId) {
  const blanked = await db
    .updateTable('bookings')
    .set({ cancelReason: '' })
    .where('userId', '=', userId)
    .where('cancelReason', 'is not', null)
    .returning('orderId')
    .execute();
  return blanked.map((booking) => booking.orderId);
}
