import { SECOND } from '@battigia/rules';
import pTimeout from 'p-timeout';
import { readOrder } from '../bookings/read-orders.js';
import { settleOrder } from './settle-payment.js';
import { refuseIfEnded } from './unpaid-refusals.js';

// After this the traveller hears "pending", and settlement carries on without the request.
const ANSWER_WITHIN = 8 * SECOND;

export const PAYING_STAGES = ['awaiting_card', 'three_d_secure', 'checking'];

export async function payOrder(services, orderId) {
  const chargeState = await pTimeout(settleOrder(services, orderId), {
    milliseconds: ANSWER_WITHIN,
    message: false,
  });

  const order = await readOrder(services, orderId);
  refuseIfEnded(order);
  if (order.status === 'confirmed') return { status: 'confirmed' };
  return {
    status: 'pending',
    stage: PAYING_STAGES.includes(chargeState) ? chargeState : 'checking',
  };
}
