import { disputeBody } from './bodies.js';
import { answerChallenge, submitCard } from './cards.js';
import { findPayment } from './payments.js';
import { findRefund, moveRefund, refundedCents } from './refunds.js';
import { restore } from './restore.js';
import { move } from './statuses.js';

/** What tests and the dev desk can see of the stand-in and do to it, past its API. */
export function createControls(gateway) {
  const { clock, faults, timeline, webhooks } = gateway;

  function upToDate(records) {
    timeline.catchUp();
    return [...records.values()];
  }

  function paymentAt(url) {
    timeline.catchUp();
    return findPayment(gateway, new URL(url).pathname.split('/').at(-1));
  }

  return {
    payments: () => upToDate(gateway.payments).map(describePayment),
    refunds: () => upToDate(gateway.refunds).map(describeRefund),
    calls: () => [...gateway.calls],

    /** Both resolve to `{ accepted, status, nextUrl }`. Neither visits `nextUrl`. */
    enterCard: async ({ url, number }) => submitCard(gateway, paymentAt(url), number),
    finishChallenge: async ({ url, passed }) => answerChallenge(gateway, paymentAt(url), passed),

    addFault: faults.add,
    faults: faults.list,
    clearFaults: faults.clear,

    /** Any status will do, also one that the gateway does not have yet. */
    setStatus: ({ url, status }) => move(gateway, paymentAt(url), status),
    setRefundStatus: ({ id, status }) => moveRefund(gateway, findRefund(gateway, id), status),

    openDispute({ url }) {
      const payment = paymentAt(url);
      payment.isDisputed = true;
      const dispute = disputeBody(payment, clock.now());
      webhooks.raise(payment, 'dispute_opened', 'dispute_details', dispute);
    },

    sendWebhooksTo: webhooks.sendTo,
    restore: (records) => restore(gateway, records),

    async idle() {
      timeline.catchUp();
      await webhooks.idle();
    },
  };
}

function describePayment(payment) {
  return {
    id: payment.id,
    payoutAccount: payment.profileId,
    status: payment.status,
    amountCents: payment.amountCents,
    authorisedCents: payment.reservedCents,
    capturedCents: payment.capturedCents,
    refundedCents: refundedCents(payment, ['succeeded']),
  };
}

function describeRefund({ id, payment, status, amountCents }) {
  return { id, paymentId: payment.id, status, amountCents };
}
