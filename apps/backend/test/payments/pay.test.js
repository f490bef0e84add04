import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  PAYING_CARD,
  book,
  checkOut,
  moneyOf,
  ok,
  openBeach,
  signIn,
  signInOperator,
  wanting,
} from '@battigia/dev/scenario.js';
import { HOLD_DURATION, HOUR } from '@battigia/rules';
import { sql } from 'kysely';
import { settlePayment } from '../../src/modules/payments/settle-payment.js';
import { createTurns } from '../../src/take-turns.js';
import { NO_MONEY, assertHas, assertRefused, onPlan } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const DATE = '2027-07-14';
const PAID = { ...NO_MONEY, capturedCents: 2500 };

const server = await startTestServer();
const { gateway } = server;
let beach, anna;

beforeEach(async () => {
  [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
});

const loseWebhooks = () => gateway.addFault({ operation: 'webhook', fault: 'lost', times: 1000 });

test('exactly the day price reaches the beach’s payout account', async () => {
  const order = await book(server, anna, beach.spot('C4'), DATE);

  assertHas(order.bookings[0], { status: 'confirmed', amountCents: 2500, spotLabel: 'C4' });
  assert.deepEqual(moneyOf(server, beach), PAID);
  assert.equal((await onPlan(beach, 'C4', DATE)).state, 'taken');
});

test('the held price is charged, though it is raised before the card page opens', async () => {
  const { bookings } = await ok(anna.post('/bookings', wanting(beach.spot('A1'), DATE)));
  const spots = beach.spots.map((spot) => ({ ...spot, dayPriceCents: 9900 }));
  await ok(beach.owner.put(`/establishments/${beach.id}/layout`, { spots }));

  const path = `/bookings/${bookings[0].id}`;
  const { url } = await ok(anna.post(`${path}/checkout`));
  await gateway.enterCard({ url, number: PAYING_CARD });
  await server.settle();

  assertHas(await ok(anna.get(path)), { status: 'confirmed', amountCents: 2500 });
  assert.deepEqual(moneyOf(server, beach), PAID);
});

for (const [field, value] of Object.entries({
  id: 'pay_another',
  payoutAccount: 'pro_another',
  currency: 'USD',
  amountCents: 2499,
})) {
  test(`an authorisation reported with another ${field} is voided`, async (t) => {
    const { cardProcessor } = server.app.services;
    const { findCharge } = cardProcessor;
    t.mock.method(cardProcessor, 'findCharge', async (id) => ({
      ...(await findCharge(id)),
      [field]: value,
    }));
    const { url, pay } = await checkOut(anna, beach.spot('A1'), DATE);
    await gateway.enterCard({ url, number: PAYING_CARD });

    await assertRefused(pay(), 402, 'payment_refused', { reason: 'wrong_amount' });
    await server.settle();
    assert.deepEqual(moneyOf(server, beach), NO_MONEY);
  });
}

test('several spots and days are one charge', async () => {
  const order = await book(server, anna, beach.spots.slice(0, 2), [
    DATE,
    '2027-07-15',
    '2027-07-17',
  ]);

  assert.deepEqual(
    order.bookings.map((booking) => booking.status),
    Array(6).fill('confirmed'),
  );
  const payments = gateway.payments().filter((each) => each.payoutAccount === beach.payoutAccount);
  assert.deepEqual(
    payments.map((payment) => payment.capturedCents),
    [15_000],
  );
});

test('an order has one card page, however often it is asked for', async () => {
  const hold = await ok(anna.post('/bookings', wanting(beach.spot('A1'), DATE)));
  const ask = () => ok(anna.post(`/bookings/${hold.bookings[0].id}/checkout`));

  const pages = [...(await Promise.all([ask(), ask(), ask()])), await ask()];

  assert.equal(new Set(pages.map((page) => page.url)).size, 1);
});

test('paying is pending until a card is entered and the bank is satisfied', async () => {
  const { url, pay } = await checkOut(anna, beach.spot('A1'), DATE);
  assertHas(await pay(), { status: 202, body: { status: 'pending', stage: 'awaiting_card' } });

  await gateway.enterCard({ url, number: '4000000000003220' });
  assertHas(await pay(), { status: 202, body: { status: 'pending', stage: 'three_d_secure' } });

  await gateway.finishChallenge({ url, passed: true });
  assertHas(await pay(), { status: 200, body: { status: 'confirmed' } });
});

for (const [number, reason] of [
  ['4000000000000002', 'declined'],
  ['4000000000009995', 'insufficient_funds'],
]) {
  test(`a card refused as ${reason} frees the spot, and a second card works`, async () => {
    const { url, pay } = await checkOut(anna, beach.spot('A1'), DATE);
    await gateway.enterCard({ url, number });

    await assertRefused(pay(), 402, 'payment_refused', { reason });
    assert.deepEqual(moneyOf(server, beach), NO_MONEY);
    assert.deepEqual((await ok(anna.get('/bookings'))).items, []);

    await book(server, anna, beach.spot('A1'), DATE);
    assert.deepEqual(moneyOf(server, beach), PAID);
  });
}

test('an authorisation seen in the hold’s last moment is captured', async () => {
  loseWebhooks();
  const { url, pay } = await checkOut(anna, beach.spot('A1'), DATE);
  await gateway.enterCard({ url, number: PAYING_CARD });
  server.advance(HOLD_DURATION - 1);

  assert.equal((await pay()).status, 200);
});

test('an authorisation seen once the hold is over is voided', async () => {
  loseWebhooks();
  const { url, pay } = await checkOut(anna, beach.spot('A1'), DATE);
  await gateway.enterCard({ url, number: PAYING_CARD });
  server.advance(HOLD_DURATION);

  await assertRefused(pay(), 410, 'hold_expired');
  assert.deepEqual(moneyOf(server, beach), NO_MONEY);
});

test('a beach that is suspended during a hold gets no money', async () => {
  const { url, pay } = await checkOut(anna, beach.spot('A1'), DATE);
  const operator = await signInOperator(server);
  await ok(operator.delete(`/establishments/${beach.id}/approval`));
  await gateway.enterCard({ url, number: PAYING_CARD });

  await assertRefused(pay(), 402, 'payment_refused', { reason: 'not_completed' });
  await server.settle();
  assert.deepEqual(moneyOf(server, beach), NO_MONEY);
});

test('a capturing order neither expires nor can be abandoned', async () => {
  gateway.addFault({ operation: 'capture', fault: 'error', times: 1000 });
  const { url, pay, orderId, bookings } = await checkOut(anna, beach.spot('A1'), DATE);
  await gateway.enterCard({ url, number: PAYING_CARD });
  assertHas((await pay()).body, { stage: 'checking' });

  await server.pass(2 * HOLD_DURATION);
  assertHas(await ok(anna.post(`/orders/${orderId}/abandon`)), { status: 'capturing' });
  await assertRefused(anna.post(`/bookings/${bookings[0].id}/cancel`), 422, 'payment_in_progress');
  assert.equal((await onPlan(beach, 'A1', DATE)).state, 'taken');

  gateway.clearFaults();
  await server.pass(HOUR);
  assertHas(await ok(anna.get(`/orders/${orderId}`)), { status: 'confirmed' });
  assert.deepEqual(moneyOf(server, beach), PAID);
});

test('eight servers that settle one payment at once confirm it once', async () => {
  loseWebhooks();
  const { url } = await checkOut(anna, beach.spot('A1'), DATE);
  await gateway.enterCard({ url, number: PAYING_CARD });
  const { id } = gateway.payments().find((each) => each.payoutAccount === beach.payoutAccount);

  const anotherServer = () => ({ ...server.app.services, takeTurns: createTurns() });
  await Promise.all(Array.from({ length: 8 }, () => settlePayment(anotherServer(), id)));
  await server.settle();

  assert.deepEqual(moneyOf(server, beach), PAID);
  assert.equal(server.inbox.list(anna.email).length, 1);
});

test('no database connection is held while the gateway answers', async (t) => {
  const { cardProcessor } = server.app.services;
  const openTransactions = [];
  for (const call of ['openCharge', 'findCharge', 'capture', 'findRefund', 'refund']) {
    const original = cardProcessor[call];
    t.mock.method(cardProcessor, call, async (...args) => {
      const { rows } = await sql`
        select count(*) from pg_stat_activity
        where datname = current_database() and state = 'idle in transaction'
      `.execute(server.db);
      openTransactions.push(`${call}: ${rows[0].count}`);
      return original(...args);
    });
  }
  loseWebhooks();

  const order = await book(server, anna, beach.spot('A1'), DATE);
  await ok(anna.post(`/orders/${order.id}/cancel`));
  await server.settle();

  assert.deepEqual(openTransactions, [
    'openCharge: 0',
    'findCharge: 0',
    'capture: 0',
    'findRefund: 0',
    'refund: 0',
  ]);
});
