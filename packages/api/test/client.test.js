import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import axios from 'axios';
import { createApi } from '../src/index.js';

/** A client of a server that answers every request with `answer(reply)`. */
async function connect(t, answer, options) {
  const requests = [];
  const server = createServer((request, reply) => {
    requests.push(request);
    answer(reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());

  const onSignedOut = t.mock.fn();
  const api = createApi({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => 'secret',
    getLanguage: () => 'it',
    onSignedOut,
    ...options,
  });
  return { api, requests, signOuts: () => onSignedOut.mock.callCount() };
}

const json = (status, body, headers) => (reply) =>
  reply.writeHead(status, headers).end(JSON.stringify(body));

const hold = (api) => api.bookings.hold({ items: [], totalCents: 2500 }, 'key-1');

test('a call carries the token, language and idempotency key, and gives the body', async (t) => {
  const { api, requests } = await connect(t, json(201, { orderId: 'o1' }));

  assert.deepEqual(await hold(api), { orderId: 'o1' });
  const [{ headers }] = requests;
  assert.equal(headers.authorization, 'Bearer secret');
  assert.equal(headers['accept-language'], 'it');
  assert.equal(headers['idempotency-key'], 'key-1');
});

test('a search leaves out empty filters and keeps its text as text', async (t) => {
  const { api, requests } = await connect(t, json(200, {}), { getToken: () => null });

  await api.establishments.search({ q: 'sole & mare=1', date: null, cursor: null });
  const { searchParams } = new URL(requests[0].url, 'http://battigia.test');
  assert.deepEqual([...searchParams], [['q', 'sole & mare=1']]);
  assert.equal(requests[0].headers.authorization, undefined);
});

test('a refusal keeps its code and details', async (t) => {
  const { api } = await connect(t, json(409, { code: 'spot_taken', spotLabel: 'C4' }));

  const refusal = { code: 'spot_taken', details: { spotLabel: 'C4' }, isRefusal: true };
  await assert.rejects(hold(api), refusal);
});

const UNCERTAIN_ENDS = {
  server_error: (reply) => reply.writeHead(502).end('<h1>Bad gateway</h1>'),
  unreachable: (reply) => reply.destroy(),
};

for (const [code, answer] of Object.entries(UNCERTAIN_ENDS)) {
  test(`${code} is no refusal, is not repeated and signs nobody out`, async (t) => {
    const { api, requests, signOuts } = await connect(t, answer);

    await assert.rejects(hold(api), { code, isRefusal: false });
    assert.equal(requests.length, 1);
    assert.equal(signOuts(), 0);
  });
}

test('a call that gets no answer times out after 15 seconds', async (t) => {
  const adapter = t.mock.fn((request) => axios.getAdapter('http')({ ...request, timeout: 1 }));
  const { api } = await connect(t, () => {}, { adapter });

  await assert.rejects(hold(api), { code: 'timeout', isRefusal: false });
  assert.equal(adapter.mock.calls[0].arguments[0].timeout, 15_000);
});

test('a 401 signs out', async (t) => {
  const { api, signOuts } = await connect(t, json(401, { code: 'signed_out' }));

  await assert.rejects(api.accounts.me(), { code: 'signed_out' });
  assert.equal(signOuts(), 1);
});

test('a late 401 for an earlier sign-in leaves the present one alone', async (t) => {
  let token = 'earlier';
  function signInAgainThenRefuse(reply) {
    token = 'present';
    json(401, { code: 'signed_out' })(reply);
  }
  const { api, signOuts } = await connect(t, signInAgainThenRefuse, { getToken: () => token });

  await assert.rejects(api.accounts.me(), { code: 'signed_out' });
  assert.equal(signOuts(), 0);
});

test('the time runs on from the server’s clock, not the device’s', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2001-01-01') });
  const { api } = await connect(t, json(200, {}, { 'X-Server-Time': '2031-07-14T08:00:00Z' }));

  await api.accounts.me();
  t.mock.timers.tick(90_000);
  assert.equal(api.serverNow().toISOString(), '2031-07-14T08:01:30.000Z');
});
