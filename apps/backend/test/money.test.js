import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moneyOf } from '@battigia/dev/scenario.js';
import { HOUR, MINUTE, creditFor, standingOf, sumCents } from '@battigia/rules';
import fc from 'fast-check';
import { anyMove, setUpPlay } from './support/beach-play.js';
import { assertHas } from './support/checks.js';
import { START, startTestServer } from './support/server.js';

const SEED = Number(process.env.MONEY_TEST_SEED ?? 815);
const RUNS = Number(process.env.MONEY_TEST_RUNS ?? 15);

const server = await startTestServer();

const totalOf = (rows) => sumCents(rows.map((row) => row.amountCents));

async function settleEverything() {
  server.gateway.clearFaults();
  for (const pause of [MINUTE, 10 * MINUTE, HOUR, HOUR, HOUR, 12 * HOUR, HOUR]) {
    await server.pass(pause);
  }
}

function assertMoneyEqualsBookings(beach, standing) {
  const { capturedCents, refundedCents, authorisedCents } = moneyOf(server, beach);
  assert.equal(capturedCents - refundedCents, totalOf(standing));
  assert.equal(authorisedCents, 0);
  assert.equal(new Set(standing.map(({ spotId, date }) => spotId + date)).size, standing.length);
}

function assertLedgerIsTrue(credit, standing) {
  let total = 0;
  for (const { kind, amountCents } of credit.entries.toReversed()) {
    total += kind === 'spent' ? -amountCents : amountCents;
    assert.ok(kind === 'earned' || total >= 0, 'more was spent than the balance');
  }
  assertHas(credit, standingOf(total));

  const resales = standing.filter(({ source }) => source === 'resale');
  const earned = credit.entries.filter(({ kind }) => kind === 'earned');
  assert.equal(
    totalOf(earned),
    sumCents(resales.map(({ amountCents }) => creditFor(amountCents, 50))),
  );
}

test('whatever happens, the money equals the bookings and the balance follows the ledger', async () => {
  const property = fc.asyncProperty(
    fc.array(anyMove, { minLength: 30, maxLength: 40 }),
    async (moves) => {
      server.clock.set(START);
      const { beach, subscription, play } = await setUpPlay(server);
      for (const move of moves) await play(move);
      await settleEverything();

      const standing = await server.db
        .selectFrom('bookings')
        .selectAll()
        .where('establishmentId', '=', beach.id)
        .where('status', 'not in', ['expired', 'cancelled'])
        .execute();
      assertMoneyEqualsBookings(beach, standing);
      assertLedgerIsTrue(await subscription.credit(), standing);
    },
  );

  await fc.assert(property, {
    seed: SEED,
    numRuns: RUNS,
    endOnFailure: true,
  });

  const payments = server.gateway.payments();
  assert.ok(
    payments.some(({ refundedCents }) => refundedCents > 0),
    'the play reached no refund',
  );
  const orders = await server.db.selectFrom('orders').select('refusalReason').execute();
  assert.ok(
    orders.some(({ refusalReason }) => refusalReason === 'wrong_amount'),
    'the play reached no wrong amount',
  );
});
