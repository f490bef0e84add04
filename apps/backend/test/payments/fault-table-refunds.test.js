import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@battigia/rules';
import { assertHas } from '../support/checks.js';
import { BOOKED, PRICE, startFaultTable } from '../support/fault-table.js';

const { server, arm, hold, testBothWays } = await startFaultTable();
const { gateway } = server;

const OWED = { ...BOOKED, booking: 'cancelled', spot: 'free', refund: 'pending', mails: 2 };
const FAILED = { ...OWED, refund: 'failed', problems: ['refund_failed'] };
const REFUNDED = { ...OWED, refund: 'done', refundedCents: PRICE };

// The fault, the state at once, the ending, and the refunds that the gateway then has.
const ENDINGS = [
  ['refund lost', REFUNDED, REFUNDED, ['succeeded']],
  ['refund error', OWED, REFUNDED, ['succeeded']],
  ['retrieve_refund bad_gateway', OWED, REFUNDED, ['succeeded']],
  ['refund settles_later', OWED, REFUNDED, ['succeeded']],
  ['refund fails_later', OWED, REFUNDED, ['failed', 'succeeded']],
  ['refund review_later', OWED, { ...OWED, problems: ['refund_unsettled'] }, ['review']],
  ['refund refused', FAILED, REFUNDED, ['failed', 'succeeded']],
  ['refund processor_unreachable', OWED, REFUNDED, ['succeeded']],
];

function refundsAtGateway() {
  const { id } = gateway.payments().at(-1);
  return gateway.refunds().filter((refund) => refund.paymentId === id);
}

async function paid(sale) {
  await sale.enterCard();
  await server.pass(MINUTE);
  return sale;
}

async function cancel(sale) {
  await sale.cancel();
  await server.settle();
  return sale.state();
}

for (const [fault, atOnce, ending, statuses] of ENDINGS) {
  testBothWays(`${fault} ends ${ending.refund}`, async (sale) => {
    arm(fault);
    assert.deepEqual(await cancel(await paid(sale)), atOnce);
    assert.deepEqual(await sale.ending(), ending);
    assert.deepEqual(
      refundsAtGateway().map((refund) => refund.status),
      statuses,
    );
  });
}

testBothWays(
  'a refund that stays pending alerts the operator and is not replaced',
  async (sale) => {
    arm('refund stuck');
    await cancel(await paid(sale));
    await server.pass(3 * DAY);
    assert.deepEqual(await sale.state(), { ...OWED, problems: ['refund_unsettled'] });

    gateway.setRefundStatus({ id: refundsAtGateway()[0].id, status: 'succeeded' });
    assert.deepEqual(await sale.ending(), REFUNDED);
    assert.equal(refundsAtGateway().length, 1);
  },
);

test('a refund that the processor always refuses is left to the operator', async () => {
  const sale = await paid(await hold());
  arm('refund refused', Infinity);
  await cancel(sale);
  assert.deepEqual(await sale.ending(), FAILED);
});

test('a refund that the gateway rules out, as after a dispute, shows as failed', async () => {
  const sale = await paid(await hold());
  gateway.openDispute({ url: await sale.cardPage() });
  await cancel(sale);
  assertHas(await sale.ending(), { refund: 'failed', problems: ['dispute', 'refund_failed'] });
});
