import { customAlphabet } from 'nanoid';
import { CardProcessorError } from '../../modules/payments/card-processor.js';
import { toCharge } from './charges.js';
import { createClient } from './client.js';
import { createRequest } from './create-request.js';
import { findPayoutFlaw } from './payout-accounts.js';
import { readEvent } from './webhooks.js';

// With its prefix an id has the 30 characters that the gateway asks for.
const randomId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 26);

// Error codes after which trying again cannot help.
const FINAL_FOR_CREATE = ['HE_02', 'IR_06', 'IR_16', 'IR_39'];
const FINAL_FOR_REFUND = ['IR_00', 'IR_05', 'IR_12', 'IR_13', 'IR_14', 'IR_19', 'IR_20'];

const REFUND_STATES = { pending: 'pending', succeeded: 'done', failed: 'failed' };

const toRefund = (refund) => ({
  state: REFUND_STATES[refund.status] ?? 'in_review',
  detail: refund.error_code ?? refund.status,
});

/** A failed write may have happened all the same, and a repeat of one that did is an error. */
async function writeOrFind(write, find, finalCodes) {
  try {
    return await write();
  } catch (error) {
    if (error.isThrottled) throw error;
    const existing = await find();
    if (existing) return existing;
    throw new CardProcessorError(error.code, { isFinal: finalCodes.includes(error.code) });
  }
}

/** The CardProcessor for a Hyperswitch gateway, API version 1. */
export function createHyperswitch(config) {
  const client = createClient(config);

  async function findCharge(id) {
    const payment = await client.find(`/payments/${id}?force_sync=true`);
    return payment && toCharge(payment);
  }

  async function findRefund(id) {
    const refund = await client.find(`/refunds/${id}?force_sync=true`);
    return refund && toRefund(refund);
  }

  function openCharge(payment) {
    const headers = { 'accept-language': payment.language };
    const create = () => client.post('/payments', createRequest(payment), headers).then(toCharge);
    return writeOrFind(create, () => findCharge(payment.id), FINAL_FOR_CREATE);
  }

  function refund({ id, paymentId, amountCents }) {
    const body = {
      refund_id: id,
      payment_id: paymentId,
      amount: amountCents,
      reason: 'requested_by_customer',
    };
    const create = () => client.post('/refunds', body).then(toRefund);
    return writeOrFind(create, () => findRefund(id), FINAL_FOR_REFUND);
  }

  return {
    newPaymentId: () => `pay_${randomId()}`,
    newRefundId: () => `ref_${randomId()}`,
    findPayoutFlaw: (payoutAccount) => findPayoutFlaw(client, config, payoutAccount),
    openCharge,
    findCharge,
    capture: (id, amountCents) =>
      client.post(`/payments/${id}/capture`, { amount_to_capture: amountCents }).then(toCharge),
    void: (id) =>
      client.post(`/payments/${id}/cancel`, { cancellation_reason: 'abandoned' }).then(toCharge),
    refund,
    findRefund,
    maxRefundsPerPayment: 11,
    readEvent: (body, headers) => readEvent(body, headers, config.gatewayWebhookKey),
  };
}
