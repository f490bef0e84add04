import { CURRENCY } from '@battigia/rules';
import { createPayment, findPayment } from './payments.js';

/** Puts authorised or captured payments and finished refunds back, without raising any event. */
export function restore(gateway, { payments, refunds }) {
  for (const { id, payoutAccount, amountCents, capturedCents, createdAt } of payments) {
    const body = {
      payment_id: id,
      profile_id: payoutAccount,
      amount: amountCents,
      currency: CURRENCY,
      capture_method: 'manual',
    };
    const money = capturedCents
      ? { status: 'succeeded', capturedCents }
      : { status: 'requires_capture', reservedCents: amountCents };
    Object.assign(createPayment(gateway, { body }), money, { createdAt });
  }

  for (const { id, paymentId, amountCents } of refunds) {
    const payment = findPayment(gateway, paymentId);
    const refund = {
      id,
      payment,
      amountCents,
      reason: null,
      status: 'succeeded',
      raisedEvents: [],
    };
    gateway.refunds.set(id, refund);
    payment.refunds.push(refund);
  }
}
