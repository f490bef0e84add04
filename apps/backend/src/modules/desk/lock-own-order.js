import { brokenRule, found } from '../../refusal.js';
import { lockOrder } from '../bookings/lock-order.js';

/** Locks a sale of the staff's own establishment. */
export async function lockOwnOrder(tx, staff, orderId) {
  const order = await lockOrder(tx, orderId);
  found(order.establishmentId === staff.establishmentId, 'order');
  if (order.status !== 'confirmed') throw brokenRule('not_paid', 'This booking was not paid');
  return order;
}
