import { SECOND } from '@battigia/rules';

const ON_ANY_CALL = {
  error: 'Answers 500 and does nothing',
  lost: 'Does it, then drops the connection',
  slow: 'Takes 5 seconds',
  unreachable: 'Resets the connection and does nothing',
  hang: 'Never answers and does nothing',
  wrong_key: 'Answers 401',
  rate_limited: 'Answers 429',
  locked: 'Answers that another call has the payment locked',
  bad_gateway: 'Answers 502 with an HTML page',
};

const AT_THE_PROCESSOR = {
  refused: 'The processor refuses, and the funds stay reserved for a week',
  settles_later: 'Answers "processing" and succeeds 30 seconds later',
  fails_later: 'Answers "processing" and fails 30 seconds later',
  processor_timeout: 'Answers "processing" with TIMEOUT and succeeds 30 seconds later',
};

const BY_OPERATION = {
  create: {
    ...ON_ANY_CALL,
    unknown_profile: 'Does not know the payout account',
    no_connector: 'The payout account cannot take cards',
  },
  card: {
    declined: 'Declines the card, whichever it is',
    challenge_failed: 'Fails 3-D Secure',
    page_abandoned: 'The card never reaches the gateway',
    challenge_abandoned: 'Stays in 3-D Secure',
    page_closed: 'Authorises, and the page never returns',
    authorised_late: 'Stays in 3-D Secure and authorises after the link has expired',
    authorised_after_cancel: 'Stays in 3-D Secure and authorises once it has been cancelled',
    edited_return: 'Returns with "succeeded" although nothing was paid',
    captured_without_us: 'Takes the money without waiting for the capture',
    stale: 'Authorises, but shows "processing" until it is asked to sync',
    conflicted: 'The processor reports another amount',
    surcharged: 'Authorises the amount plus a fee',
    settles_later: AT_THE_PROCESSOR.settles_later,
    fails_later: AT_THE_PROCESSOR.fails_later,
    processor_timeout: AT_THE_PROCESSOR.processor_timeout,
  },
  retrieve: ON_ANY_CALL,
  capture: {
    ...ON_ANY_CALL,
    ...AT_THE_PROCESSOR,
    throttled: 'The processor is busy, and the payment stays authorised',
    fails_afterwards: 'Succeeds, and goes to review 30 seconds later',
  },
  cancel: { ...ON_ANY_CALL, ...AT_THE_PROCESSOR },
  refund: {
    ...ON_ANY_CALL,
    refused: 'The processor refuses',
    settles_later: 'Answers "pending" and succeeds 30 seconds later',
    fails_later: 'Answers "pending" and fails 30 seconds later',
    review_later: 'Answers "pending" and goes to review 30 seconds later',
    processor_unreachable: 'Answers with an error, yet succeeds 30 seconds later',
    stuck: 'Answers with an error, yet stays pending',
  },
  retrieve_refund: ON_ANY_CALL,
  profile: ON_ANY_CALL,
  connectors: { ...ON_ANY_CALL, no_connector: 'Lists every connector as disabled' },
  webhook: {
    error: 'The delivery fails, and is tried again a minute later',
    lost: 'Never arrives',
    slow: 'Takes 5 seconds',
    late: 'Arrives an hour later',
    doubled: 'Arrives twice',
    reordered: 'Arrives after the next one',
    early: 'Arrives before the answer to the call that caused it',
    unsigned: 'Has no signature',
    wrongly_signed: 'Is signed with another key',
    unknown_type: 'Has an event type that nobody knows',
    unknown_payment: 'Names a payment that does not exist',
  },
};

export const FAULTS = Object.entries(BY_OPERATION).flatMap(([operation, faults]) =>
  Object.entries(faults).map(([fault, description]) => ({ operation, fault, description })),
);

/** Faults wait in line. Each strikes its operation `times` times, then makes way for the next. */
export function createFaults() {
  let armed = [];

  return {
    add({ operation, fault, times = 1, delayMs = 5 * SECOND }) {
      if (!FAULTS.some((known) => known.operation === operation && known.fault === fault)) {
        throw new Error(`The gateway has no fault "${fault}" for the operation "${operation}".`);
      }
      if (!(times >= 1)) throw new Error('A fault has to strike at least once.');
      armed.push({ operation, fault, times, ...(fault === 'slow' && { delayMs }) });
    },

    /** `{ fault, delayMs }` of the fault that strikes now, or `{}`. */
    take(operation) {
      const next = armed.find((entry) => entry.operation === operation);
      if (!next) return {};
      next.times -= 1;
      armed = armed.filter((entry) => entry.times > 0);
      return next;
    },

    list: () => structuredClone(armed),

    clear() {
      armed = [];
    },
  };
}
