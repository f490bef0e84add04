import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, signInOperator } from '@battigia/dev/scenario.js';
import { DAY, HOUR, MINUTE, SECOND } from '@battigia/rules';
import { sendRefund } from '../../src/modules/payments/send-refund.js';
import { assertHas, assertRefused } from '../support/checks.js';
import { BOOKED, PRICE, startFaultTable } from '../support/fault-table.js';

const { server, arm, hold } = await startFaultTable();
const { gateway, db } = server;
const { services } = server.app;

const latestPaymentId = () => gateway.payments().at(-1).id;

async function dismissLatest() {
  const operator = await signInOperator(server);
  const [problem] = (await ok(operator.get('/payment-problems'))).items;
  return operator.delete(`/payment-problems/${problem.id}`);
}

async function paid() {
  const sale = await hold();
  await sale.enterCard();
  await server.pass(MINUTE);
  return sale;
}

async function cancelledWith(...fault) {
  const sale = await paid();
  arm(...fault);
  await sale.cancel();
  await server.settle();
  return sale;
}

test('a dismissed problem stays away until the gateway says something new', async () => {
  const sale = await paid();
  const url = await sale.cardPage();
  gateway.setStatus({ url, status: 'review' });
  await server.settle();

  await ok(dismissLatest());
  assertHas(await sale.ending(), { problems: [] });

  gateway.setStatus({ url, status: 'cancelled_post_capture' });
  assertHas(await sale.ending(), { problems: ['unexpected_status'] });
});

test('a failed refund that was repaid by other means is neither owed nor sent', async () => {
  const sale = await cancelledWith('refund refused');
  await ok(dismissLatest());

  // Another server had already picked it up for its next try.
  const refunds = db.selectFrom('refunds').select('id').where('paymentId', '=', latestPaymentId());
  await sendRefund(services, (await refunds.executeTakeFirst()).id);

  assertHas(await sale.ending(), { refund: 'done', refundedCents: 0, problems: [] });
});

test('a failed refund cannot be dismissed while its next try is on its way', async () => {
  const sale = await cancelledWith('refund refused');
  arm('refund settles_later');
  await server.pass(HOUR);

  await assertRefused(dismissLatest(), 422, 'payment_in_progress');
  assertHas(await sale.ending(), { refundedCents: PRICE, problems: [] });
});

test('a refund that fails after days of waiting has one problem, not two', async () => {
  const sale = await cancelledWith('refund stuck');
  await server.pass(3 * DAY);
  gateway.setRefundStatus({ id: gateway.refunds().at(-1).id, status: 'failed' });
  await server.pass(30 * MINUTE);

  assertHas(await sale.state(), { problems: ['refund_failed'] });
});

test('a short outage delays an old refund by seconds, however long it has waited', async () => {
  const sale = await cancelledWith('refund settles_later');
  arm('webhook lost', Infinity);
  arm('retrieve_refund error', 2);
  for (const pause of [DAY, 2 * SECOND, 2 * SECOND]) await server.pass(pause);

  assertHas(await sale.state(), { refund: 'done' });
});

test('a short outage delays the void of an old hold by seconds', async () => {
  const sale = await hold();
  arm('webhook lost', Infinity);
  await sale.enterCard();
  arm('retrieve error', 3);
  await sale.cancel();
  for (const pause of [0, DAY, 2 * SECOND, 2 * SECOND]) await server.pass(pause);

  assertHas(await sale.state(), { authorisedCents: 0, problems: [] });
});

test('a gateway that says "too many requests" is not asked again at once', async () => {
  const sale = await hold();
  arm('webhook lost', Infinity);
  await sale.enterCard();
  arm('capture rate_limited', 3);

  const before = gateway.calls().length;
  await sale.pay();
  await server.pass(SECOND);
  assert.deepEqual(gateway.calls().slice(before), ['retrieve', 'capture']);
  assert.deepEqual(await sale.ending(), BOOKED);
});

test('news that reaches another server during a last look is still followed up', async (t) => {
  const sale = await hold();
  const url = await sale.cardPage();
  arm('webhook lost', Infinity);
  await sale.cancel();
  await server.settle();

  const { findCharge } = services.cardProcessor;
  async function findStaleCharge(id) {
    const charge = await findCharge(id);
    gateway.setStatus({ url, status: 'requires_capture' });
    const cue = { nextTryAt: server.clock.now() };
    await db.updateTable('payments').set(cue).where('id', '=', id).execute();
    return charge;
  }
  t.mock.method(services.cardProcessor, 'findCharge', findStaleCharge, { times: 1 });
  await server.pass(DAY);

  assertHas(await sale.ending(), { authorisedCents: 0 });
});

test('a capture that names no amount goes to the operator', async (t) => {
  const sale = await hold();
  const { capture, findCharge } = services.cardProcessor;
  for (const [name, call] of Object.entries({ capture, findCharge })) {
    const withoutAmount = async (...request) => ({ ...(await call(...request)), capturedCents: 0 });
    t.mock.method(services.cardProcessor, name, withoutAmount);
  }
  await sale.enterCard();

  assertHas(await sale.ending(), { spot: 'taken', problems: ['unexpected_status'] });
});
