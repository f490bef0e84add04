import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@battigia/rules';
import { assertHas } from '../support/checks.js';
import { BOOKED, NEITHER, PRICE, startFaultTable } from '../support/fault-table.js';

const { server, hold, testBothWays } = await startFaultTable();
const { gateway } = server;

const HALF = PRICE / 2;
const ALERT = { ...NEITHER, problems: ['unexpected_status'] };
const HALF_TAKEN = { ...ALERT, authorisedCents: HALF, capturedCents: HALF };

// The status that a held order's payment takes, the ending, and the status that it is left in.
const STATUSES = [
  ['requires_payment_method', NEITHER, 'cancelled'],
  ['requires_confirmation', NEITHER, 'cancelled'],
  ['requires_customer_action', NEITHER, 'cancelled'],
  ['processing', { ...NEITHER, problems: ['unsettled'] }],
  ['requires_capture', BOOKED, 'succeeded'],
  ['succeeded', BOOKED],
  ['failed', NEITHER],
  ['cancelled', NEITHER],
  ['expired', NEITHER],
  ['cancelled_post_capture', NEITHER],
  ['requires_merchant_action', { ...ALERT, authorisedCents: PRICE }],
  ['review', ALERT],
  ['conflicted', { ...ALERT, authorisedCents: PRICE }],
  [
    'partially_captured',
    { ...NEITHER, capturedCents: HALF, refundedCents: HALF, problems: ['wrong_capture'] },
  ],
  ['partially_captured_and_capturable', HALF_TAKEN],
  ['partially_authorized_and_requires_capture', { ...ALERT, authorisedCents: HALF }],
  ['partially_captured_and_processing', HALF_TAKEN],
  ['not_invented_yet', ALERT],
];

const setStatus = async (sale, status) => gateway.setStatus({ url: await sale.cardPage(), status });

for (const [status, ending, leftAs = status] of STATUSES) {
  test(`a hold whose payment is ${status} ends ${ending.booking}`, async () => {
    const sale = await hold();
    await setStatus(sale, status);

    assert.deepEqual(await sale.ending(), ending);
    assert.equal(gateway.payments().at(-1).status, leftAs);
  });
}

for (const status of ['expired', 'cancelled_post_capture']) {
  testBothWays(`a confirmed payment that becomes ${status} alerts the operator`, async (sale) => {
    await sale.enterCard();
    await server.pass(MINUTE);
    await setStatus(sale, status);

    assertHas(await sale.ending(), { booking: 'confirmed', problems: ALERT.problems });
  });
}

testBothWays('a fraud review that clears in time confirms and ends its alert', async (sale) => {
  await setStatus(sale, 'requires_merchant_action');
  await server.pass(MINUTE);
  assertHas(await sale.state(), { booking: 'held', problems: ALERT.problems });

  await setStatus(sale, 'requires_capture');
  assert.deepEqual(await sale.ending(), BOOKED);
});
