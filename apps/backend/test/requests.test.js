import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { caller, ok, signIn } from '@battigia/dev/scenario.js';
import { assertRefused } from './support/checks.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
const anna = await signIn(server);

test('a malformed request is answered with the field and the fault', async () => {
  const malformed = (call, message) => assertRefused(call, 400, 'bad_request', { message });
  const item = { spotId: anna.id, date: '2027-07-14' };
  const hold = (items) => anna.post('/bookings', { items, totalCents: 2500 });

  await malformed(hold([]), 'items: must name a spot and a date');
  await malformed(hold([item, item]), 'items: must not name a spot twice for one date');
  await malformed(
    hold([{ ...item, date: '2027-02-30' }]),
    'items.0.date: must be a real date, written YYYY-MM-DD',
  );
  await malformed(anna.get('/bookings/seven'), 'id: must be an id');
  await malformed(anna.get('/bookings?limit=101'), 'limit: must be at most 100');
  await malformed(
    anna.patch('/me', { displayName: 'a\0' }),
    'displayName: must not contain control characters',
  );
});

test('broken JSON, a huge body and an unknown route get the usual error shape', async () => {
  const headers = { 'content-type': 'application/json' };
  const broken = await server.app.inject({
    method: 'POST',
    url: '/auth/code',
    headers,
    body: '{"e',
  });
  assert.deepEqual([broken.statusCode, broken.json().code], [400, 'bad_request']);

  const body = { email: 'a'.repeat(2 ** 20) };
  const huge = await server.app.inject({ method: 'POST', url: '/auth/code', body });
  assert.deepEqual(huge.json(), { code: 'too_large', message: 'The body must be at most 1 MB' });

  await assertRefused(anna.get('/nowhere'), 404, 'not_found');
});

test('a blank filter counts as left out', async () => {
  assert.deepEqual((await ok(anna.get('/establishments?q=&date=&cursor=&limit='))).items, []);
});

test('health needs no sign-in', async () => {
  assert.deepEqual(await ok(caller(server).get('/health')), { status: 'ok' });
});

test('docs/openapi.json describes the routes as they are (npm run openapi rewrites it)', async () => {
  const committed = readFileSync(new URL('../../../docs/openapi.json', import.meta.url), 'utf8');
  assert.deepEqual(await ok(anna.get('/openapi.json')), JSON.parse(committed));
});
