import { inTransaction } from '../../db/database.js';
import { beginCapture } from '../bookings/begin-capture.js';
import { confirmOrder } from '../bookings/confirm-order.js';
import { expireIfOverdue, refuseOrder } from '../bookings/end-holds.js';
import { noteAuthorised, updatePayment } from './payment-rows.js';

// The steps after which settlement goes straight on. One that calls the gateway returns the charge.

function refusalReason(charge) {
  if (charge.state === 'failed') return charge.failureReason;
  return ['voided', 'reversed'].includes(charge.state) ? 'not_completed' : 'wrong_amount';
}

/** A write that fails may have happened all the same. Only asking again tells. */
function orAskAgain({ cardProcessor, log }, payment, write) {
  return write.catch((err) => {
    if (err.isThrottled) throw err;
    log.warn({ err, orderId: payment.orderId }, 'a gateway call failed');
    return cardProcessor.findCharge(payment.id);
  });
}

function confirm(services, payment, charge) {
  return inTransaction(services, async (tx) => {
    await confirmOrder(tx, payment.orderId, { paymentRef: payment.id, paidAt: tx.clock.now() });
    await updatePayment(tx, payment.id, { capturedCents: charge.capturedCents });
  });
}

async function voidCharge(services, payment) {
  const charge = await services.cardProcessor.void(payment.id);
  // Only the void of an authorisation can be refused or delayed, even if we never saw that one.
  if (charge.state !== 'voided') await noteAuthorised(services, payment.id);
  return charge;
}

export const MOVES = {
  expire: (services, payment) => expireIfOverdue(services, [payment.orderId]),
  release: (services, payment) => refuseOrder(services, payment.orderId, 'not_completed'),
  reserve: (services, payment) => beginCapture(services, payment.orderId),
  capture: (services, payment) =>
    orAskAgain(services, payment, services.cardProcessor.capture(payment.id, payment.amountCents)),
  confirm,
  refuse: (services, payment, charge) =>
    refuseOrder(services, payment.orderId, refusalReason(charge)),
  void: (services, payment) => orAskAgain(services, payment, voidCharge(services, payment)),
};
