import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@battigia/rules';
import { ASKS_FOR_3DS, PAYS, setUpGateway } from './gateway-setup.js';

const pageAt = async (url) => (await fetch(url)).text();
const queryOf = (url) => Object.fromEntries(new URL(url).searchParams);

test('a card returns with the payment and its status, declined or not', async (t) => {
  const { open } = await setUpGateway(t);
  for (const [number, status, code] of [
    [PAYS, 'requires_capture', null],
    ['4000 0000 0000 0002', 'failed', 'card_declined'],
    ['4000000000009995', 'failed', 'insufficient_funds'],
    ['5555555555554444', 'failed', 'card_declined'],
  ]) {
    const payment = await open();
    const { nextUrl } = await payment.enterCard(number);
    assert.deepEqual(queryOf(nextUrl), { payment_id: payment.id, status });
    assert.equal((await payment.retrieve()).error_code, code);
    assert.equal((await payment.enterCard()).accepted, false);
    assert.doesNotMatch(await pageAt(payment.url), /<form/);
  }
});

test('3-D Secure shows texts as text and redirects to a signed return', async (t) => {
  const { open } = await setUpGateway(t);
  const payment = await open({ description: '<b>C4' });
  const { nextUrl } = await payment.enterCard(ASKS_FOR_3DS);
  assert.match(await pageAt(nextUrl), /&lt;b&gt;C4/);

  const body = new URLSearchParams({ answer: 'approve' });
  const { headers } = await fetch(nextUrl, { method: 'POST', body, redirect: 'manual' });
  const query = queryOf(headers.get('location'));
  assert.equal(query.status, 'requires_capture');
  assert.match(query.signature, /^[\da-f]{128}$/);
});

test('an expired link takes no card, but 3-D Secure under way can finish', async (t) => {
  const { gateway, open, pass } = await setUpGateway(t);
  const unpaid = await open({}, { 'accept-language': 'it' });
  const challenged = await open();
  await challenged.enterCard(ASKS_FOR_3DS);
  assert.match(await pageAt(unpaid.url), /Paga 25,00\s€/);

  await pass(10 * MINUTE);
  assert.equal((await unpaid.enterCard()).status, 'requires_payment_method');
  assert.match(await pageAt(unpaid.url), /Questo link è scaduto/);

  await challenged.cancel();
  await gateway.finishChallenge({ url: challenged.url, passed: true });
  assert.equal((await challenged.retrieve()).status, 'requires_capture');
});
