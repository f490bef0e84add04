import { DAY, HOUR, MINUTE, SECOND, after, hasPassed } from '@battigia/rules';
import { backOff, nextTry } from '../../retry-pace.js';
import { oweUnbookedMoney } from './owe-refund.js';
import { updatePayment } from './payment-rows.js';
import { clearProblems, raiseProblem } from './problems.js';
import { isAsOrdered } from './settlement-steps.js';

// The steps at which settlement stops for now. Each returns when to look again, or null for never.

const PATIENCE = HOUR;
const WATCH_PERIOD = DAY;
const PASSING_PROBLEMS = ['unsettled', 'unexpected_status'];

const isStuck = (payment, now) => hasPassed(after(payment.statusChangedAt, PATIENCE), now);

function longestPauseFor(payment, now) {
  const travellerWaits =
    !isStuck(payment, now) && ['held', 'capturing'].includes(payment.orderStatus);
  return travellerWaits ? 8 * SECOND : 5 * MINUTE;
}

async function wait(services, payment, charge) {
  const now = services.clock.now();
  if (isStuck(payment, now)) {
    await raiseProblem(services, payment.id, 'unsettled', { detail: charge?.gatewayStatus });
  }
  return nextTry(now, {
    since: payment.statusChangedAt,
    longestPause: longestPauseFor(payment, now),
  });
}

/** Silence from the gateway is no refusal: the server asks until it knows. */
export async function waitForGateway(services, payment, { isThrottled }) {
  const now = services.clock.now();
  // A sale that is only being looked at once more is not stuck for want of an answer.
  if (payment.orderStatus !== 'confirmed' && isStuck(payment, now)) {
    await raiseProblem(services, payment.id, 'unsettled');
  }
  return backOff(now, {
    misses: payment.misses,
    isThrottled,
    longestPause: longestPauseFor(payment, now),
  });
}

async function alert(services, payment, charge) {
  const detail = charge?.gatewayStatus ?? 'unknown_to_gateway';
  await raiseProblem(services, payment.id, 'unexpected_status', { detail });
  return nextTry(services.clock.now(), { since: payment.statusChangedAt, longestPause: HOUR });
}

/** A bank can still authorise a charge that was voided while its card was being checked. */
async function watch(services, payment) {
  await clearProblems(services, payment.id, PASSING_PROBLEMS);
  const now = services.clock.now();
  const watched = now - payment.statusChangedAt;
  return watched >= WATCH_PERIOD ? null : after(now, Math.max(5 * SECOND, watched));
}

/** A processor can take back a capture that it first reported as done. */
async function recheck(services, payment) {
  await clearProblems(services, payment.id, PASSING_PROBLEMS);
  const lastLook = after(payment.statusChangedAt, WATCH_PERIOD);
  return hasPassed(lastLook, services.clock.now()) ? null : lastLook;
}

async function close(services, payment, charge) {
  await clearProblems(services, payment.id, PASSING_PROBLEMS);
  if (charge.state === 'failed' && payment.authorised) {
    await raiseProblem(services, payment.id, 'funds_may_be_reserved');
  }
  return null;
}

async function refund(services, payment, charge) {
  await oweUnbookedMoney(services, payment, charge.capturedCents);
  await updatePayment(services, payment.id, { capturedCents: charge.capturedCents });
  if (!isAsOrdered(charge, payment)) {
    await raiseProblem(services, payment.id, 'wrong_capture', { detail: charge.gatewayStatus });
  }
  return close(services, payment, charge);
}

export const RESTS = { wait, alert, watch, recheck, close, refund };
