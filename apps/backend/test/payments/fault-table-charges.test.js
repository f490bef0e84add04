import assert from 'node:assert/strict';
import { HOLD_DURATION, MINUTE } from '@battigia/rules';
import { assertHas, assertRefused } from '../support/checks.js';
import { BOOKED, NEITHER, PRICE, startFaultTable } from '../support/fault-table.js';

const { server, arm, testBothWays } = await startFaultTable();

const STILL_RESERVED = { ...NEITHER, authorisedCents: PRICE, problems: ['funds_may_be_reserved'] };

const ENDINGS = [
  [['card declined'], NEITHER],
  [['card page_abandoned'], NEITHER],
  [['card challenge_abandoned'], NEITHER],
  [['card page_closed'], BOOKED],
  [['card authorised_late'], NEITHER],
  [['card authorised_after_cancel'], NEITHER],
  [['card captured_without_us'], BOOKED],
  [['card stale'], BOOKED],
  [['card settles_later'], BOOKED],
  [['card fails_later'], NEITHER],
  [['card processor_timeout'], BOOKED],
  [['card conflicted'], { ...STILL_RESERVED, problems: ['unexpected_status'] }],
  [['capture refused'], STILL_RESERVED],
  [['capture fails_later'], STILL_RESERVED],
  [['capture processor_timeout'], BOOKED],
  [['capture throttled'], BOOKED],
  [['capture lost'], BOOKED],
  [['capture fails_afterwards'], { ...BOOKED, capturedCents: 0, problems: ['unexpected_status'] }],
  [['card authorised_late', 'cancel refused'], STILL_RESERVED],
  [['card authorised_late', 'cancel settles_later'], NEITHER],
  [['card authorised_late', 'cancel fails_later'], STILL_RESERVED],
  [['card authorised_late', 'cancel processor_timeout'], NEITHER],
  [['card authorised_late', 'cancel lost'], NEITHER],
];

for (const [faults, ending] of ENDINGS) {
  testBothWays(`${faults.join(' and ')} ends ${ending.booking}`, async (sale) => {
    for (const fault of faults) arm(fault);
    await sale.enterCard();
    assert.deepEqual(await sale.ending(), ending);
  });
}

for (const [fault, reason] of [
  ['card challenge_failed', 'authentication_failed'],
  ['card surcharged', 'wrong_amount'],
]) {
  testBothWays(`${fault} is refused as ${reason}`, async (sale) => {
    arm(fault);
    await sale.enterCard();
    await assertRefused(sale.pay(), 402, 'payment_refused', { reason });
    assert.deepEqual(await sale.ending(), NEITHER);
  });
}

testBothWays('a slow capture keeps the spot past the end of the hold', async (sale) => {
  arm('capture settles_later');
  server.advance(HOLD_DURATION - 1);
  await sale.enterCard();
  assertHas(await sale.pay(), { status: 202, body: { status: 'pending', stage: 'checking' } });

  await server.pass(1);
  assertHas(await sale.state(), { booking: 'held', spot: 'taken' });
  assert.deepEqual(await sale.ending(), BOOKED);
});

testBothWays('money captured without us after the hold has ended is refunded', async (sale) => {
  arm('card captured_without_us');
  // A card page lasts at least a minute, so one opened this late outlives the hold.
  server.advance(HOLD_DURATION - 1);
  const url = await sale.cardPage();
  server.advance(1);
  await server.gateway.enterCard({ url });

  assert.deepEqual(await sale.ending(), { ...NEITHER, capturedCents: PRICE, refundedCents: PRICE });
});

testBothWays('3-D Secure that is passed after the sheet was closed is voided', async (sale) => {
  const { nextUrl } = await sale.enterCard('4000000000003220');
  await sale.cancel();
  await server.pass(MINUTE);
  const answer = await server.gateway.finishChallenge({ url: nextUrl, passed: true });

  assert.equal(answer.status, 'requires_capture');
  assert.deepEqual(await sale.ending(), NEITHER);
});
