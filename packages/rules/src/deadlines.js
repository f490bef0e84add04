import { MINUTE, addDays, instantAt } from './dates.js';

export const HOLD_DURATION = 10 * MINUTE;
export const REDEEM_TOKEN_DURATION = 2 * MINUTE;
export const SIGN_IN_CODE_DURATION = 10 * MINUTE;

const CANCELLATION_HOUR = 18;
const RELEASE_HOUR = 8;

/** A booking is refundable until 18:00 on the day before, by the beach's clocks. */
export function cancellationDeadline(date, timeZone) {
  return instantAt(addDays(date, -1), CANCELLATION_HOUR, timeZone);
}

/** A subscriber can release a day, or take it back, until 08:00 on that day. */
export function releaseDeadline(date, timeZone) {
  return instantAt(date, RELEASE_HOUR, timeZone);
}

/** Cut-offs are exclusive: at the deadline itself it is too late. */
export function hasPassed(deadline, now) {
  return new Date(now) >= new Date(deadline);
}
