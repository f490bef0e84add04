import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { DAY, HOUR } from '@battigia/rules';
import { setUpGateway } from './gateway-setup.js';

async function receiveWebhooks(t, gateway, statusCode = 200) {
  const received = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    const hmac = createHmac('sha512', gateway.settings.GATEWAY_WEBHOOK_KEY).update(body);
    const signed = request.headers['x-webhook-signature-512'] === hmac.digest('hex');
    received.push({ body, label: signed ? JSON.parse(body).event_type : 'not signed' });
    response.writeHead(statusCode).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  gateway.sendWebhooksTo(`http://127.0.0.1:${server.address().port}`);
  return received;
}

const ARRIVALS = {
  early: ['payment_authorized', 'payment_succeeded'],
  lost: ['payment_succeeded'],
  error: ['payment_succeeded', 'payment_authorized'],
  late: ['payment_succeeded', 'payment_authorized'],
  reordered: ['payment_succeeded', 'payment_authorized'],
  doubled: ['payment_authorized', 'payment_authorized', 'payment_succeeded'],
  unsigned: ['not signed', 'payment_succeeded'],
  wrongly_signed: ['not signed', 'payment_succeeded'],
  unknown_type: ['something_new', 'payment_succeeded'],
};

for (const [fault, expected] of Object.entries(ARRIVALS)) {
  test(`the first of two webhooks has the fault ${fault}`, async (t) => {
    const { gateway, open, pass } = await setUpGateway(t);
    const received = await receiveWebhooks(t, gateway);
    gateway.addFault({ operation: 'webhook', fault });
    const payment = await open();
    for (const step of [payment.enterCard, payment.capture]) {
      await step();
      await gateway.idle();
    }
    await pass(HOUR);
    assert.deepEqual(
      received.map(({ label }) => label),
      expected,
    );
  });
}

test('a refused webhook is sent 16 more times, byte for byte', async (t) => {
  const { gateway, open, pass } = await setUpGateway(t);
  const received = await receiveWebhooks(t, gateway, 500);
  await (await open()).enterCard();
  for (let day = 0; day < 20; day += 1) await pass(DAY);
  assert.deepEqual(received, Array(17).fill(received[0]));
});
