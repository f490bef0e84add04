import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  PAYING_CARD,
  grid,
  moneyOf,
  ok,
  openBeach,
  signIn,
  wanting,
} from '@battigia/dev/scenario.js';
import { DAY, HOUR, MINUTE, SECOND } from '@battigia/rules';
import { NO_MONEY, onPlan } from './checks.js';
import { startTestServer } from './server.js';

const DATE = '2027-07-20';
const PAUSES = [10 * SECOND, MINUTE, 10 * MINUTE, 30 * MINUTE, MINUTE, HOUR, DAY];

export const PRICE = 2500;

/** The two endings that are promised: a booking and one charge of its price, or neither. */
export const NEITHER = {
  booking: 'expired',
  spot: 'free',
  refund: null,
  ...NO_MONEY,
  mails: 0,
  problems: [],
};
export const BOOKED = {
  ...NEITHER,
  booking: 'confirmed',
  spot: 'taken',
  capturedCents: PRICE,
  mails: 1,
};

/** One traveller's hold on the only spot of a new beach, and all that can be done with it. */
async function holdSpot(server, beachDetails) {
  const { gateway, db, inbox } = server;
  const traveller = await signIn(server);
  const beach = await openBeach(server, { spots: grid({ rows: 1, cols: 1 }), ...beachDetails });
  const { orderId, bookings } = await ok(traveller.post('/bookings', wanting(beach.spots, DATE)));
  const path = `/bookings/${bookings[0].id}`;

  const checkOut = () => traveller.post(`${path}/checkout`);
  const cardPage = async () => (await ok(checkOut())).url;

  async function state() {
    const booking = await ok(traveller.get(path));
    const problems = await db
      .selectFrom('paymentProblems')
      .innerJoin('payments', 'payments.id', 'paymentId')
      .select('reason')
      .where('orderId', '=', orderId)
      .where('resolvedAt', 'is', null)
      .orderBy('reason')
      .execute();
    return {
      booking: booking.status,
      spot: (await onPlan(beach, 'A1', DATE)).state,
      refund: booking.refundStatus,
      ...moneyOf(server, beach),
      mails: inbox.list(traveller.email).length,
      problems: problems.map((problem) => problem.reason),
    };
  }

  return {
    checkOut,
    cardPage,
    state,
    enterCard: async (number = PAYING_CARD) => gateway.enterCard({ url: await cardPage(), number }),
    pay: () => traveller.post(`${path}/pay`),
    cancel: () => ok(traveller.post(`${path}/cancel`)),

    /** The state once more than a day has gone by, with the app closed. */
    async ending() {
      await server.settle();
      for (const pause of PAUSES) await server.pass(pause);
      const unused = gateway.faults().filter(({ times }) => times !== Infinity);
      assert.deepEqual(unused, [], 'every fault has struck');
      return state();
    },
  };
}

export async function startFaultTable(options) {
  const server = await startTestServer(options);

  // What an earlier test left for the sweep would use up this test's faults.
  beforeEach(async () => {
    for (const table of ['payments', 'refunds']) {
      await server.db.updateTable(table).set({ nextTryAt: null }).execute();
    }
  });

  /** Takes the operation and the fault as one text: `capture lost`. */
  function arm(name, times = 1) {
    const [operation, fault] = name.split(' ');
    server.gateway.addFault({ operation, fault, times, delayMs: 20 });
  }

  /** Runs a test twice, as the sweep alone has to reach the same ending as the webhooks. */
  function testBothWays(name, run) {
    test(name, async () => run(await holdSpot(server)));
    test(`${name}, with every webhook lost`, async () => {
      arm('webhook lost', Infinity);
      await run(await holdSpot(server));
    });
  }

  return { server, arm, testBothWays, hold: (beachDetails) => holdSpot(server, beachDetails) };
}
