import assert from 'node:assert/strict';
import {
  PAYING_CARD,
  grid,
  openBeach,
  signIn,
  subscribe,
  wanting,
} from '@battigia/dev/scenario.js';
import { HOUR, MINUTE, SECOND, datesFrom } from '@battigia/rules';
import fc from 'fast-check';

// A small beach on which random things happen, so that they often meet on the same spot.

const DATES = datesFrom('2027-07-12', '2027-07-15');
const LABELS = ['A1', 'A2', 'A3'];
const CARDS = [PAYING_CARD, PAYING_CARD, PAYING_CARD, '4000000000000002', '4000000000003220'];
const OUTAGES = ['error', 'lost', 'unreachable', 'rate_limited', 'bad_gateway'];

// Faults after which only a person can settle the money have tests of their own.
const FAULTS = Object.entries({
  create: OUTAGES,
  retrieve: OUTAGES,
  card: [
    'authorised_late',
    'authorised_after_cancel',
    'captured_without_us',
    'stale',
    'settles_later',
  ],
  capture: [...OUTAGES, 'settles_later', 'throttled'],
  cancel: [...OUTAGES, 'settles_later'],
  refund: [...OUTAGES, 'settles_later', 'processor_unreachable'],
  webhook: ['lost', 'late', 'doubled', 'reordered', 'early'],
}).flatMap(([operation, faults]) => faults.map((fault) => ({ operation, fault })));

const some = (values) => fc.subarray(values, { minLength: 1, maxLength: 2 });
const one = (values) => fc.constantFrom(...values);
const move = (weight, name, fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});

const purchase = { who: fc.nat(2), labels: some(LABELS), dates: some(DATES) };
const anOrder = { nth: fc.nat(3) };

export const anyMove = fc.oneof(
  move(5, 'buy', { ...purchase, number: one(CARDS) }),
  move(1, 'buyWithFee', purchase),
  move(2, 'hold', purchase),
  move(2, 'enterCard', { ...anOrder, number: one(CARDS) }),
  move(2, 'answerBank', { ...anOrder, passed: fc.boolean() }),
  move(1, 'abandon', anOrder),
  move(4, 'cancel', { ...anOrder, whole: fc.boolean() }),
  move(3, 'wait', { duration: one([3 * SECOND, 40 * SECOND, 9 * MINUTE, 11 * MINUTE, 5 * HOUR]) }),
  move(4, 'breakGateway', { fault: one(FAULTS), times: fc.integer({ min: 1, max: 8 }) }),
  move(2, 'release', { dates: some(DATES) }),
  move(1, 'takeBack', { dates: some(DATES) }),
  move(2, 'redeem', { amountCents: fc.integer({ min: 1, max: 2000 }) }),
);

export async function setUpPlay(server) {
  const { gateway } = server;
  const spots = grid({ rows: 1, cols: 3 }).map((spot) => ({
    ...spot,
    dayPriceCents: 2500 + spot.col,
  }));
  const beach = await openBeach(server, { spots });
  const travellers = await Promise.all([0, 1, 2].map(() => signIn(server)));
  const subscription = await subscribe(await signIn(server), beach, 'A1');
  await subscription.release(DATES.slice(1));
  const orders = [];

  async function hold({ who, labels, dates }) {
    const { post } = travellers[who];
    const held = await post('/bookings', wanting(labels.map(beach.spot), dates));
    if (held.status !== 201) return held;

    const [booking] = held.body.bookings;
    const page = await post(`/bookings/${booking.id}/checkout`);
    orders.unshift({
      post,
      url: page.body.url,
      booking: `/bookings/${booking.id}`,
      path: `/orders/${booking.orderId}`,
    });
    return page;
  }

  // The card page turns a card down once it has expired or been used, as a payer would see.
  const onCardPage =
    (act) =>
    async ({ nth, ...input }) => {
      const url = orders[nth]?.url;
      if (url) await Promise.allSettled([act({ url, ...input })]);
    };
  const enterCard = onCardPage(gateway.enterCard);

  const moves = {
    hold,
    enterCard,
    async buy(wanted) {
      const page = await hold(wanted);
      if (page.status !== 200) return page;
      await enterCard({ nth: 0, number: wanted.number });
      return orders[0].post(`${orders[0].booking}/pay`);
    },
    buyWithFee(wanted) {
      gateway.addFault({ operation: 'card', fault: 'surcharged' });
      return moves.buy({ ...wanted, number: PAYING_CARD });
    },
    answerBank: onCardPage(gateway.finishChallenge),
    abandon: ({ nth }) => orders[nth]?.post(`${orders[nth].path}/abandon`),
    cancel: ({ nth, whole }) =>
      orders[nth]?.post(`${orders[nth][whole ? 'path' : 'booking']}/cancel`),
    wait: ({ duration }) => server.pass(duration),
    breakGateway: ({ fault, times }) => gateway.addFault({ ...fault, times }),
    release: ({ dates }) => subscription.release(dates),
    takeBack: ({ dates }) => subscription.takeBack(dates),
    async redeem({ amountCents }) {
      const { qr } = await subscription.newCode();
      return beach.owner.post('/redeem', { establishmentId: beach.id, code: qr, amountCents });
    },
  };

  async function play({ name, ...details }) {
    const reply = await moves[name](details);
    assert.notEqual(reply?.status, 500);
  }

  return { beach, subscription, play };
}
