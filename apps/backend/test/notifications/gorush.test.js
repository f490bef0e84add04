import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Fastify from 'fastify';
import { createGorush } from '../../src/adapters/gorush.js';

const MESSAGE = { token: 'c0ffee42', title: 'Hello', body: 'From the beach', data: { id: 'n-1' } };

const relay = Fastify();
let received, answer;
relay.post('/api/push', ({ body }, reply) => {
  [received] = body.notifications;
  const { status = 200, ...fields } = answer;
  return reply.status(status).send({ success: 'ok', counts: 1, logs: [], ...fields });
});
const gorushUrl = await relay.listen({ host: '127.0.0.1', port: 0 });
after(() => relay.close());

function send(platform, relayAnswer = {}) {
  answer = relayAnswer;
  return createGorush({ gorushUrl, iosBundleId: 'it.battigia.app' }).send({ ...MESSAGE, platform });
}

const failing = (error) => ({ logs: [{ type: 'failed-push', token: '**ff**', error }] });

test('iOS gets the app’s topic, and Android none, as there it would broadcast', async () => {
  assert.equal(await send('ios'), true);
  assert.deepEqual([received.platform, received.topic], [1, 'it.battigia.app']);

  assert.equal(await send('android'), true);
  assert.deepEqual([received.platform, received.topic], [2, undefined]);
  assert.deepEqual([received.tokens, received.message], [['c0ffee42'], 'From the beach']);
  assert.deepEqual(received.data, { body: MESSAGE.data });
});

test('a 200 whose logs name a dead token says so', async () => {
  assert.equal(await send('ios', failing('Unregistered')), false);
  assert.equal(await send('ios', failing('BadDeviceToken')), false);
  assert.equal(await send('android', failing('Requested entity was not found.')), false);
});

test('any other failure is worth another try, and its error leaves the token out', async () => {
  await assert.rejects(send('ios', failing('ExpiredProviderToken')), /ExpiredProviderToken/);
  await assert.rejects(send('ios', failing('Post "/3/device/c0ffee42": EOF')), /device\/<token>/);
  await assert.rejects(send('android', { counts: 0 }), /android turned off/);
  await assert.rejects(send('android', { status: 502 }), /HTTP 502/);
});
