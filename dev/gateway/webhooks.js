import { setTimeout as wait } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND } from '@battigia/rules';
import { MERCHANT_ID, sign } from './account.js';
import { newId } from './ids.js';

const ANSWER_TIME = 30 * SECOND;
const RESEND_MINUTES = [1, 5, 5, 10, 10, 10, 10, 10, 60, 60, 60, 60, 60, 360, 360, 360];

function seal(event, key) {
  const body = JSON.stringify(event);
  return { body, headers: { 'x-webhook-signature-512': sign(body, key) } };
}

function aboutAnotherPayment({ content, ...event }) {
  const object = { ...content.object, payment_id: newId('pay') };
  return { ...event, content: { ...content, object } };
}

export function createWebhooks({ clock, faults, timeline, stopping }) {
  const inFlight = new Set();
  const heldBack = [];
  let overtaking;
  let url = null;

  function track(delivery) {
    const tracked = delivery.finally(() => inFlight.delete(tracked));
    inFlight.add(tracked);
  }

  async function isAccepted({ body, headers }, delayMs) {
    try {
      if (delayMs) await wait(delayMs, null, { signal: stopping });
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body,
        signal: AbortSignal.timeout(ANSWER_TIME),
      });
      await response.arrayBuffer();
      return response.ok;
    } catch {
      return false;
    }
  }

  async function deliver(message, { resends = 0, delayMs } = {}) {
    if (!(await isAccepted(message, delayMs))) resendLater(message, resends);
  }

  function resendLater(message, resends) {
    if (resends === RESEND_MINUTES.length) return;
    timeline.after(RESEND_MINUTES[resends] * MINUTE, () =>
      track(deliver(message, { resends: resends + 1 })),
    );
  }

  async function deliverInTurn(event) {
    for (const message of [seal(event), ...heldBack.splice(0)]) await deliver(message);
  }

  const troubled = {
    error: (event) => resendLater(seal(event), 0),
    lost() {},
    slow: (event, delayMs) => deliver(seal(event), { delayMs }),
    late: (event) => timeline.after(HOUR, () => track(deliver(seal(event)))),
    doubled: (event) => Promise.all([deliver(seal(event)), deliver(seal(event))]),
    reordered: (event) => heldBack.unshift(seal(event)),
    early: (event) => (overtaking = deliver(seal(event))),
    unsigned: (event) => deliver({ body: JSON.stringify(event) }),
    wrongly_signed: (event) => deliver(seal(event, 'another-key')),
    unknown_type: (event) => deliver(seal({ ...event, event_type: 'something_new' })),
    unknown_payment: (event) => deliver(seal(aboutAnotherPayment(event))),
  };

  return {
    url: () => url,

    sendTo(address) {
      url = address;
    },

    /** A payment or refund raises each type of event once. */
    raise({ raisedEvents }, eventType, contentType, object) {
      if (!url || raisedEvents.includes(eventType)) return;
      raisedEvents.push(eventType);
      const event = {
        merchant_id: MERCHANT_ID,
        event_id: newId('evt'),
        event_type: eventType,
        content: { type: contentType, object },
        timestamp: clock.now().toISOString(),
      };
      const { fault, delayMs } = faults.take('webhook');
      track(Promise.resolve((troubled[fault] ?? deliverInTurn)(event, delayMs)));
    },

    /** Resolves once an event that is to overtake a call's answer has arrived. */
    overtaken: () => overtaking,

    async idle() {
      while (inFlight.size > 0) await Promise.all(inFlight);
    },
  };
}
