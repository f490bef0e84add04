import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@battigia/rules';
import { setUpGateway } from './gateway-setup.js';

async function capturedPayment(open) {
  const payment = await open();
  await payment.enterCard();
  await payment.capture();
  return payment;
}

test('create enforces the rules of the gateway', async (t) => {
  const { create, gateway } = await setUpGateway(t);
  const names = ['<b>x</b>', 'A; B', 'A -- B', 'Union Select', 'alert (1)', 'only=', '%3C'];
  const cases = [
    [{ amount: undefined }, '400 IR_04'],
    [{ amount: '25' }, '400 IR_06'],
    [{ tip: 1 }, '400 IR_06'],
    [{ amount: 1_000_000_000 }, '400 IR_16'],
    [{ confirm: true }, '422 IR_06'],
    [{ session_expiry: 59 }, '422 IR_06'],
    [{ return_url: undefined }, '422 IR_06'],
    [{ description: 'x'.repeat(256) }, '422 IR_06'],
    [{ allowed_payment_method_types: ['paypal'] }, '400 IR_39'],
    [{ profile_id: 'nobody' }, '404 HE_02'],
    ...names.map((name) => [{ payment_link_config: { seller_name: name } }, '422 IR_06']),
  ];
  for (const [changes, refusal] of cases) {
    assert.equal((await create(changes)).refusal, refusal, JSON.stringify(changes));
  }
  assert.deepEqual(gateway.payments(), []);
  assert.equal((await create({ tip: 1 })).error.error_type, 'invalid_request');
});

test('a wrong key, merchant, path, method or id is refused', async (t) => {
  const { call, create } = await setUpGateway(t);
  assert.equal((await create({}, { 'api-key': 'wrong' })).refusal, '401 IR_01');
  assert.equal((await call('/account/other/connectors')).refusal, '401 IR_01');
  assert.equal((await call('/nothing')).refusal, '404 IR_02');
  assert.equal((await call('/refunds')).refusal, '405 IR_03');
  assert.equal((await call('/payments/pay_unknown')).refusal, '404 HE_02');
});

test('a repeated write is an error and never replays the answer', async (t) => {
  const { create, open } = await setUpGateway(t);
  const payment = await capturedPayment(open);
  assert.equal((await create({ payment_id: payment.id })).refusal, '400 HE_01');
  assert.equal((await payment.capture()).refusal, '400 IR_14');
  assert.equal((await payment.cancel()).refusal, '400 IR_16');

  for (const [amount, refusal] of [
    [500, '400 HE_01'],
    [2000, '400 IR_13'],
  ]) {
    const refund = { refund_id: `ref_${amount}`, amount };
    assert.equal((await payment.refund(refund)).status, 'succeeded');
    assert.equal((await payment.refund(refund)).refusal, refusal);
  }
});

test('money is reserved by the card, bounds the capture and is freed by a void', async (t) => {
  const { gateway, open } = await setUpGateway(t);
  const payment = await open();
  await payment.enterCard();
  assert.equal(gateway.payments()[0].authorisedCents, 2500);
  assert.equal((await payment.capture({ amount_to_capture: 2501 })).refusal, '422 IR_06');
  assert.equal((await payment.capture({ amount_to_capture: 0 })).refusal, '422 IR_05');
  assert.equal((await payment.refund({ amount: 1 })).refusal, '400 IR_14');
  assert.equal((await payment.cancel()).status, 'cancelled');
  assert.equal(gateway.payments()[0].authorisedCents, 0);
});

test('the twelfth refund is refused, counting failed ones, and so is one after a year', async (t) => {
  const { gateway, open, pass } = await setUpGateway(t);
  const payment = await capturedPayment(open);
  gateway.addFault({ operation: 'refund', fault: 'refused' });
  for (let count = 0; count < 11; count += 1) await payment.refund({ amount: 100 });
  assert.equal((await payment.refund({ amount: 100 })).refusal, '400 IR_12');
  assert.equal(gateway.payments()[0].refundedCents, 1000);

  const old = await capturedPayment(open);
  await pass(366 * DAY);
  assert.equal((await old.refund({ amount: 100 })).refusal, '422 IR_05');
});

test('an error does nothing, and a lost answer hides what was done', async (t) => {
  const { gateway, open } = await setUpGateway(t);
  const payment = await open();
  await payment.enterCard();
  gateway.addFault({ operation: 'capture', fault: 'error' });
  gateway.addFault({ operation: 'capture', fault: 'lost', times: 2 });

  assert.equal((await payment.capture()).refusal, '500 HE_00');
  assert.equal((await payment.retrieve()).status, 'requires_capture');
  await assert.rejects(payment.capture());
  assert.equal((await payment.retrieve()).status, 'succeeded');
  assert.deepEqual(gateway.faults(), [{ operation: 'capture', fault: 'lost', times: 1 }]);
  assert.throws(() => gateway.addFault({ operation: 'card', fault: 'lost' }), /no fault "lost"/);
});

test('what settles later goes by the clock, and a stale record needs a sync', async (t) => {
  const { gateway, open, pass } = await setUpGateway(t);
  gateway.addFault({ operation: 'card', fault: 'stale' });
  gateway.addFault({ operation: 'capture', fault: 'processor_timeout' });
  const payment = await open();
  await payment.enterCard();
  assert.equal((await payment.retrieve()).status, 'processing');
  assert.equal((await payment.retrieve('?force_sync=true')).status, 'requires_capture');

  const { status, error_code: code } = await payment.capture();
  assert.deepEqual([status, code], ['processing', 'TIMEOUT']);
  await pass(MINUTE);
  assert.equal((await payment.retrieve()).amount_received, 2500);
});
