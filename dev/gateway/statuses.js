import { paymentBody } from './bodies.js';

// `cancel` is what a cancel call does; without it the call is refused. `reserved` and `captured`
// are the shares of the amount that a payment typically holds in that status.
export const PAYMENT_STATUSES = {
  requires_payment_method: { cancel: 'record' },
  requires_confirmation: { cancel: 'record' },
  requires_customer_action: { event: 'action_required', cancel: 'record' },
  processing: { event: 'payment_processing' },
  requires_capture: { event: 'payment_authorized', cancel: 'void', reserved: 1 },
  succeeded: { event: 'payment_succeeded', captured: 1 },
  failed: { event: 'payment_failed' },
  cancelled: { event: 'payment_cancelled' },
  expired: { event: 'payment_expired', cancel: 'record' },
  cancelled_post_capture: { event: 'payment_cancelled_post_capture', cancel: 'record' },
  requires_merchant_action: { event: 'action_required', reserved: 1 },
  review: { event: 'action_required' },
  conflicted: { event: 'action_required', cancel: 'record', reserved: 1 },
  partially_captured: { event: 'payment_captured', cancel: 'record', captured: 0.5 },
  partially_captured_and_capturable: {
    event: 'payment_captured',
    cancel: 'void',
    reserved: 0.5,
    captured: 0.5,
  },
  partially_authorized_and_requires_capture: {
    event: 'payment_partially_authorized',
    cancel: 'record',
    reserved: 0.5,
  },
  partially_captured_and_processing: {
    event: 'payment_processing',
    cancel: 'record',
    reserved: 0.5,
    captured: 0.5,
  },
};

const CARDLESS_STATUSES = ['requires_payment_method', 'cancelled', 'expired'];

/** Moves a payment and its money to a status, and raises that status's event. */
export function move({ webhooks }, payment, status, changes = {}) {
  const { event, reserved = 0, captured = 0 } = PAYMENT_STATUSES[status] ?? {};
  Object.assign(payment, {
    status,
    reservedCents: Math.ceil(payment.netCents * reserved),
    capturedCents: Math.floor(payment.netCents * captured),
    hasCard: payment.hasCard || !CARDLESS_STATUSES.includes(status),
    error: null,
    unsyncedStatus: null,
    ...changes,
  });
  if (event) webhooks.raise(payment, event, 'payment_details', paymentBody(payment));
}
