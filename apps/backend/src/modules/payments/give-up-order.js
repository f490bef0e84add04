import { brokenRule } from '../../refusal.js';
import { abandonHold } from '../bookings/end-holds.js';
import { readOrder } from '../bookings/read-orders.js';
import { cancelInTime } from './cancel-bookings.js';
import { settleOrder } from './settle-payment.js';

/** Frees a hold at once, and has its card page closed. A paid order is left as it is. */
export async function abandonOrder(services, orderId) {
  await abandonHold(services, orderId);
  settleOrder(services, orderId);
  return readOrder(services, orderId);
}

/** What "cancel" means for the traveller: a hold is released whole, and a sale is refunded. */
export async function cancelOrder(services, orderId, bookingIds) {
  const { status } = await abandonOrder(services, orderId);
  if (status === 'capturing') {
    throw brokenRule('payment_in_progress', 'The payment is being checked. Try again shortly.');
  }
  if (status === 'confirmed') await cancelInTime(services, orderId, bookingIds);
}
