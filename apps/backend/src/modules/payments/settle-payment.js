import { CardProcessorError } from './card-processor.js';
import { findPaymentOfOrder, noteAuthorised, planNextLook, readPayment } from './payment-rows.js';
import { MOVES } from './settlement-moves.js';
import { RESTS, waitForGateway } from './settlement-rests.js';
import { nextStep } from './settlement-steps.js';

// The longest way has three moves. The spare ones repeat a gateway call that changed nothing.
const MAX_MOVES = 4;

async function followSteps(services, paymentId) {
  let charge = await services.cardProcessor.findCharge(paymentId);

  for (let moves = 0; ; moves += 1) {
    if (charge?.state === 'authorised') await noteAuthorised(services, paymentId);
    const payment = await readPayment(services, paymentId);
    const step = nextStep(payment, charge, services.clock.now());
    if (step in RESTS) return { rest: step, payment, charge };
    if (moves === MAX_MOVES) throw new CardProcessorError('no effect');
    charge = (await MOVES[step](services, payment, charge)) ?? charge;
  }
}

async function settle(services, paymentId) {
  const seen = await readPayment(services, paymentId);
  try {
    const { rest, payment, charge } = await followSteps(services, paymentId);
    const nextTryAt = await RESTS[rest](services, payment, charge);
    await planNextLook(services, seen, { nextTryAt, misses: 0 });
    return charge?.state;
  } catch (err) {
    if (!(err instanceof CardProcessorError)) throw err;
    services.log.warn({ err }, 'the gateway could not be asked about a payment');
    const nextTryAt = await waitForGateway(services, await readPayment(services, paymentId), err);
    await planNextLook(services, seen, { nextTryAt, misses: seen.misses + 1 });
  }
}

/**
 * Brings a payment and its order into line with what the gateway reports, and resolves to the
 * charge's state. The pay call, the return from the card page, the webhook and the sweep all
 * call this, and none of them tells it anything but which payment to look at.
 */
export function settlePayment(services, paymentId) {
  return services.takeTurns(paymentId, () => settle(services, paymentId));
}

/** Settles the order's payment apart from the request, so it need not be awaited. Never rejects. */
export function settleOrder(services, orderId) {
  return services.detach(async () => {
    const payment = await findPaymentOfOrder(services, orderId);
    if (!payment) return 'awaiting_card';
    return payment.orderStatus === 'confirmed' ? 'captured' : settlePayment(services, payment.id);
  });
}
