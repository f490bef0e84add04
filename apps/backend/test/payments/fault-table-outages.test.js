import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, HOLD_DURATION, MINUTE } from '@battigia/rules';
import { assertHas, assertRefused } from '../support/checks.js';
import { BOOKED, NEITHER, PRICE, startFaultTable } from '../support/fault-table.js';

const { server, arm, hold } = await startFaultTable();
const { gateway } = server;

const TROUBLES = ['unreachable', 'wrong_key', 'rate_limited', 'error', 'locked', 'bad_gateway'];
const CHECKING = { status: 202, body: { status: 'pending', stage: 'checking' } };

const countCalls = (operation) => gateway.calls().filter((call) => call === operation).length;

for (const trouble of TROUBLES) {
  test(`${trouble} at each step delays the booking and is no refusal`, async () => {
    const sale = await hold();
    arm('webhook lost', Infinity);
    arm(`create ${trouble}`);
    await assertRefused(sale.checkOut(), 503, 'gateway_unavailable');
    await sale.enterCard();

    arm(`retrieve ${trouble}`);
    assertHas(await sale.pay(), CHECKING);
    arm(`capture ${trouble}`, 5);
    assert.deepEqual(await sale.ending(), BOOKED);
  });

  test(`a void that meets ${trouble} is sent again`, async () => {
    const sale = await hold();
    arm('card authorised_late');
    arm(`cancel ${trouble}`);
    await sale.enterCard();
    assert.deepEqual(await sale.ending(), NEITHER);
  });
}

test('a gateway that hangs at each step is given up on and asked again', async (t) => {
  const sale = await hold();
  arm('webhook lost', Infinity);
  let deadline;
  t.mock.method(AbortSignal, 'timeout', () => (deadline = new AbortController()).signal);

  async function timingOut(operation, call) {
    arm(`${operation} hang`);
    const answer = call();
    while (gateway.faults().some(({ fault }) => fault === 'hang')) await nextTurn();
    deadline.abort();
    return answer;
  }

  await assertRefused(timingOut('create', sale.checkOut), 503, 'gateway_unavailable');
  await sale.enterCard();
  assertHas(await timingOut('retrieve', sale.pay), CHECKING);
  await timingOut('capture', sale.pay);
  assert.deepEqual(await sale.ending(), BOOKED);
});

for (const fault of ['lost', 'slow']) {
  test(`a create and a capture whose answers are ${fault} are not sent again`, async () => {
    const sale = await hold();
    const before = countCalls('create') + countCalls('capture');
    arm(`create ${fault}`);
    arm(`capture ${fault}`);
    await sale.enterCard();

    assert.deepEqual(await sale.ending(), BOOKED);
    assert.equal(countCalls('create') + countCalls('capture'), before + 2);
  });
}

for (const fault of ['unknown_profile', 'no_connector']) {
  test(`${fault} frees the spot and alerts the operator`, async () => {
    const sale = await hold();
    arm(`create ${fault}`);

    await assertRefused(sale.checkOut(), 422, 'payments_unavailable');
    assert.deepEqual(await sale.ending(), { ...NEITHER, problems: ['payout_account_unusable'] });
  });
}

test('an outage of a day alerts the operator, and the money is freed when it ends', async () => {
  const sale = await hold();
  arm('retrieve bad_gateway', Infinity);
  await sale.enterCard();
  assertHas(await sale.ending(), { authorisedCents: PRICE, problems: ['unsettled'] });

  gateway.clearFaults();
  assert.deepEqual(await sale.ending(), NEITHER);
});

test('a failed last look at a settled payment alerts nobody', async () => {
  const sale = await hold();
  await sale.enterCard();
  await server.pass(MINUTE);
  arm('retrieve error');
  await server.pass(DAY);

  assert.deepEqual(await sale.state(), BOOKED);
});

test('a card that slips in before a void, which is then refused, alerts the operator', async (t) => {
  const { cardProcessor } = server.app.services;
  const sale = await hold();
  const url = await sale.cardPage();
  const voidCharge = cardProcessor.void;
  t.mock.method(cardProcessor, 'void', (id) => {
    gateway.setStatus({ url, status: 'requires_capture' });
    return voidCharge(id);
  });
  arm('cancel refused');
  await server.pass(HOLD_DURATION);

  assertHas(await sale.ending(), { authorisedCents: PRICE, problems: ['funds_may_be_reserved'] });
});
