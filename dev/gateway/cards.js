import { MERCHANT_ID } from './account.js';
import { TIMED_OUT } from './payments.js';
import { plainReturn, signedReturn } from './returns.js';
import { move } from './statuses.js';
import { DECLINED, findCard } from './test-cards.js';
import { SETTLING_TIME } from './timeline.js';

const SURCHARGE_CENTS = 50;
const NOT_AUTHENTICATED = { code: 'authentication_failed', message: '3-D Secure failed.' };

export function awaitsCard({ clock }, payment) {
  const unpaid = ['requires_payment_method', 'requires_confirmation'].includes(payment.status);
  return unpaid && clock.now() < payment.expiresAt;
}

/** `nextUrl` is where the payer's browser goes now, or null when it goes nowhere. */
export function submitCard(gateway, payment, number) {
  if (!awaitsCard(gateway, payment)) return rejected(payment);
  const { fault } = gateway.faults.take('card');
  const nextUrl = fault
    ? CARD_FAULTS[fault](gateway, payment)
    : chargeCard(gateway, payment, findCard(number));
  return { accepted: true, status: payment.status, nextUrl: nextUrl ?? null };
}

// The bank knows nothing of an expired link or a cancelled record, so it can still authorise.
export function answerChallenge(gateway, payment, passed) {
  if (!payment.inChallenge) return rejected(payment);
  endChallenge(gateway, payment, passed);
  return { accepted: true, status: payment.status, nextUrl: signedReturn(payment) };
}

function rejected({ status }) {
  return { accepted: false, status, nextUrl: null };
}

function chargeCard(gateway, payment, { refusal, challenges }) {
  if (challenges && payment.authenticationType === 'three_ds') {
    startChallenge(gateway, payment);
    return `${gateway.url}/three_d_secure/${MERCHANT_ID}/${payment.id}`;
  }
  if (refusal) return returnAs(gateway, payment, 'failed', { error: refusal });
  return returnAs(gateway, payment, authorisedStatus(payment));
}

function authorisedStatus({ captureMethod }) {
  return captureMethod === 'manual' ? 'requires_capture' : 'succeeded';
}

function startChallenge(gateway, payment) {
  move(gateway, payment, 'requires_customer_action', { inChallenge: true });
}

function endChallenge(gateway, payment, passed) {
  if (!payment.inChallenge) return;
  payment.inChallenge = false;
  if (passed) move(gateway, payment, authorisedStatus(payment));
  else move(gateway, payment, 'failed', { error: NOT_AUTHENTICATED });
}

function passChallengeAfter(gateway, payment, milliseconds) {
  gateway.timeline.after(milliseconds, () => endChallenge(gateway, payment, true));
}

function decideLater(gateway, payment, card, error = null) {
  gateway.timeline.after(SETTLING_TIME, () => chargeCard(gateway, payment, card));
  return returnAs(gateway, payment, 'processing', { error });
}

const CARD_FAULTS = {
  declined: (gateway, payment) => chargeCard(gateway, payment, { refusal: DECLINED }),
  challenge_failed(gateway, payment) {
    startChallenge(gateway, payment);
    return answerChallenge(gateway, payment, false).nextUrl;
  },
  page_abandoned() {},
  challenge_abandoned: startChallenge,
  page_closed: (gateway, payment) => move(gateway, payment, authorisedStatus(payment)),
  authorised_late(gateway, payment) {
    startChallenge(gateway, payment);
    passChallengeAfter(gateway, payment, payment.expiresAt - gateway.clock.now() + SETTLING_TIME);
  },
  authorised_after_cancel(gateway, payment) {
    startChallenge(gateway, payment);
    payment.afterCancel = () => passChallengeAfter(gateway, payment, SETTLING_TIME);
  },
  edited_return: (_gateway, payment) => plainReturn({ ...payment, status: 'succeeded' }),
  captured_without_us: (gateway, payment) => returnAs(gateway, payment, 'succeeded'),
  stale: (gateway, payment) =>
    returnAs(gateway, payment, 'processing', { unsyncedStatus: authorisedStatus(payment) }),
  conflicted: (gateway, payment) => returnAs(gateway, payment, 'conflicted'),
  surcharged(gateway, payment) {
    payment.netCents += SURCHARGE_CENTS;
    return returnAs(gateway, payment, authorisedStatus(payment));
  },
  settles_later: (gateway, payment) => decideLater(gateway, payment, {}),
  fails_later: (gateway, payment) => decideLater(gateway, payment, { refusal: DECLINED }),
  processor_timeout: (gateway, payment) => decideLater(gateway, payment, {}, TIMED_OUT),
};

function returnAs(gateway, payment, status, changes) {
  move(gateway, payment, status, changes);
  return plainReturn(payment);
}
