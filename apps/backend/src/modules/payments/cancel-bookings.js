import { stillCancellable } from '@battigia/rules';
import { inTransaction } from '../../db/database.js';
import { brokenRule } from '../../refusal.js';
import { lockOrder, pickBookings } from '../bookings/lock-order.js';
import { undoBookings } from '../bookings/undo-bookings.js';
import { oweRefund } from './owe-refund.js';
import { findPaymentOfOrder } from './payment-rows.js';

/** Frees the spots and owes their price back, together. The caller has locked the order. */
export async function cancelAndRefund(tx, order, bookings, { reason } = {}) {
  const payment = await findPaymentOfOrder(tx, order.id);
  const refundId = payment && (await oweRefund(tx, payment, bookings));
  await undoBookings(tx, order, bookings, { reason, refundId });
}

/**
 * A traveller cancels bookings of a confirmed order: those named, all or nothing, or else all
 * that still can be. Those cancelled already are passed over, so a repeat is harmless.
 */
export function cancelInTime(services, orderId, bookingIds) {
  return inTransaction(services, async (tx) => {
    const order = await lockOrder(tx, orderId);
    const named = bookingIds && pickBookings(order, bookingIds);

    const wanted = (named ?? order.bookings).filter((booking) => booking.status !== 'cancelled');
    const inTime = stillCancellable(wanted, tx.clock.now());
    if (wanted.length === 0) return;
    if (inTime.length < (named ? wanted.length : 1)) {
      throw brokenRule('too_late', 'A booking can be cancelled until 18:00 on the day before');
    }
    await cancelAndRefund(tx, order, inTime);
  });
}
