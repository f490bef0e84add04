/**
 * The CardProcessor interface: what Battigia needs of a card gateway.
 *
 *   newPaymentId(), newRefundId()   ids that Battigia stores before it calls
 *   findPayoutFlaw(payoutAccount)   why it cannot take payments, or null
 *   openCharge(payment)             the charge, with its card page; safe to repeat
 *   findCharge(id)                  the charge as it is now, or null
 *   capture(id, amountCents)        the charge afterwards
 *   void(id)                        the charge afterwards
 *   refund({ id, paymentId, amountCents })   the refund; safe to repeat
 *   findRefund(id)                  the refund as it is now, or null
 *   maxRefundsPerPayment            how many it allows, failed ones included
 *   readEvent(body, headers)        a webhook as { id, paymentId, disputeStage }; null if not signed
 *
 * A charge is { id, state, gatewayStatus, payoutAccount, currency, amountCents, chargedCents,
 * capturedCents, cardPageUrl, failureReason }; `settlement-steps.js` lists its states.
 * A refund is { state, detail }, where state is pending, done, failed or in_review.
 */

/**
 * A call failed. Unless `isFinal`, nobody knows yet whether it had its effect. `isThrottled` says
 * that the gateway wants fewer calls.
 */
export class CardProcessorError extends Error {
  constructor(code, { isFinal = false, isThrottled = false } = {}) {
    super(`The card gateway failed: ${code}`);
    this.name = 'CardProcessorError';
    this.code = code;
    this.isFinal = isFinal;
    this.isThrottled = isThrottled;
  }
}
