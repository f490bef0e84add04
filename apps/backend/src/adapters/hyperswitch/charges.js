const STATES = {
  requires_payment_method: 'awaiting_card',
  requires_confirmation: 'awaiting_card',
  requires_customer_action: 'three_d_secure',
  processing: 'processing',
  requires_capture: 'authorised',
  succeeded: 'captured',
  partially_captured: 'captured',
  failed: 'failed',
  cancelled: 'voided',
  expired: 'reversed',
  cancelled_post_capture: 'reversed',
  requires_merchant_action: 'in_review',
  review: 'in_review',
  conflicted: 'irregular',
  partially_captured_and_capturable: 'irregular',
  partially_authorized_and_requires_capture: 'irregular',
  partially_captured_and_processing: 'irregular',
};

// Each processor has codes of its own, so these look for the words that they have in common.
const FAILURE_REASONS = [
  [/insufficient|not.enough.balance/i, 'insufficient_funds'],
  [/expired.card|card.(has.)?expired/i, 'expired_card'],
  [/authenticat|3d/i, 'authentication_failed'],
  [/cvc|cvv|(incorrect|invalid).(card.)?number/i, 'incorrect_details'],
];

function failureReason({ error_code: code, error_message: message }) {
  const known = FAILURE_REASONS.find(([words]) => words.test(`${code} ${message}`));
  return known?.[1] ?? 'declined';
}

/** The gateway's payment as the CardProcessor's charge. */
export function toCharge(payment) {
  const state = STATES[payment.status] ?? 'irregular';
  return {
    id: payment.payment_id,
    state,
    gatewayStatus: payment.status,
    payoutAccount: payment.profile_id,
    currency: payment.currency,
    amountCents: payment.amount,
    chargedCents: payment.net_amount,
    capturedCents: payment.amount_received ?? 0,
    cardPageUrl: payment.payment_link?.link,
    failureReason: state === 'failed' ? failureReason(payment) : undefined,
  };
}
