import { DAY, sumCents } from '@battigia/rules';
import { refundBody } from './bodies.js';
import { GatewayError, idUsed, notFound } from './errors.js';
import { newId } from './ids.js';
import { findPayment } from './payments.js';
import { readRequest, refundRequest } from './requests.js';
import { SETTLING_TIME } from './timeline.js';

const MAX_REFUNDS = 11;
const MAX_AGE = 365 * DAY;
const REFUSED = { code: 'refund_failed', message: 'The processor refused the refund.' };

const EVENTS = { succeeded: 'refund_succeeded', failed: 'refund_failed' };

const LATER_STATUS = {
  settles_later: 'succeeded',
  fails_later: 'failed',
  review_later: 'review',
  processor_unreachable: 'succeeded',
  stuck: 'pending',
};

export function findRefund({ refunds }, id) {
  if (!refunds.has(id)) throw notFound('refund');
  return refunds.get(id);
}

export function refundedCents(payment, statuses) {
  const counted = payment.refunds.filter((refund) => statuses.includes(refund.status));
  return sumCents(counted.map((refund) => refund.amountCents));
}

export function moveRefund({ webhooks }, refund, status) {
  Object.assign(refund, { status, error: status === 'failed' ? REFUSED : null });
  if (EVENTS[status]) webhooks.raise(refund, EVENTS[status], 'refund_details', refundBody(refund));
}

export function createRefund(gateway, { body, fault }) {
  const request = readRequest(refundRequest, body);
  const payment = findPayment(gateway, request.payment_id);
  const refund = {
    id: request.refund_id ?? newId('ref'),
    payment,
    amountCents: request.amount ?? payment.capturedCents,
    reason: request.reason ?? null,
    status: 'pending',
    raisedEvents: [],
  };
  checkRefund(gateway, refund);
  gateway.refunds.set(refund.id, refund);
  payment.refunds.push(refund);

  if (LATER_STATUS[fault]) {
    gateway.timeline.after(SETTLING_TIME, () => {
      if (refund.status === 'pending') moveRefund(gateway, refund, LATER_STATUS[fault]);
    });
  } else {
    moveRefund(gateway, refund, fault === 'refused' ? 'failed' : 'succeeded');
  }
  if (fault === 'processor_unreachable' || fault === 'stuck') {
    throw new GatewayError(400, 'CE_06', 'The refund did not reach the processor');
  }
  return refund;
}

// The order matters: a repeated full refund is refused for its amount, not for its id.
function checkRefund({ clock, refunds }, { id, payment, amountCents }) {
  if (!['succeeded', 'partially_captured'].includes(payment.status)) {
    throw new GatewayError(400, 'IR_14', `A payment that is ${payment.status} cannot be refunded`);
  }
  if (amountCents < 1) throw new GatewayError(422, 'IR_05', 'amount must be positive');
  if (clock.now() - payment.createdAt > MAX_AGE) {
    throw new GatewayError(422, 'IR_05', 'The payment is too old to be refunded');
  }
  const promisedCents = refundedCents(payment, ['pending', 'review', 'succeeded']);
  if (amountCents > payment.capturedCents - promisedCents || payment.isDisputed) {
    throw new GatewayError(400, 'IR_13', 'The refund exceeds what remains of the payment');
  }
  if (payment.refunds.length >= MAX_REFUNDS) {
    throw new GatewayError(400, 'IR_12', 'This payment has too many refunds');
  }
  if (refunds.has(id)) throw idUsed('refund');
}
