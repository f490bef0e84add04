import { ApiError } from '@battigia/api';

/**
 * Where an order's payment stands: `opening`, `card`, `three_d_secure`, `checking` or
 * `unreachable` while it is under way, and then `confirmed` or `expired`.
 */
export function paymentStep({ order, stage, checkout, wantsCardPage }) {
  if (order.status === 'capturing') return 'checking';
  if (order.status !== 'held') return order.status;
  if (checkout.isError) return 'unreachable';
  if (stage === 'three_d_secure') return stage;
  if (!wantsCardPage) return 'checking';
  return checkout.data ? 'card' : 'opening';
}

/** Why an order ended unpaid. A traveller who closed the sheet needs no telling. */
export function endingProblem({ endReason, refusalReason }, checkoutError) {
  if (checkoutError?.code === 'payments_unavailable') return checkoutError;
  if (endReason === 'refused') {
    return new ApiError({ code: 'payment_refused', reason: refusalReason }, 402);
  }
  return endReason === 'ran_out' ? new ApiError({ code: 'hold_expired' }, 410) : null;
}
