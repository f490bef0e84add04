import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createScratchDatabase } from '@battigia/dev/databases.js';
import { reservePort } from '@battigia/dev/ports.js';
import { caller, grid, ok, openBeach, signIn, subscribe, wanting } from '@battigia/dev/scenario.js';
import { DAY } from '@battigia/rules';
import { sql } from 'kysely';
import { buildApp } from '../src/app.js';
import { refuseUnsafeSettings } from '../src/production/unsafe-settings.js';
import { assertHas, countStatuses, times } from './support/checks.js';
import { startProcess } from './support/process.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();

test('an unsafe setting or an unreachable database stops the start by name', async (t) => {
  const unsafe = {
    gatewayUrl: 'http://pay.example',
    smtpUrl: 'smtp://mail.example',
    appSecret: 'x'.repeat(32),
  };
  assert.throws(
    () => refuseUnsafeSettings({ ...server.config, ...unsafe }),
    /GATEWAY_URL:.*\n.*SMTP_URL:.*\n.*APP_SECRET:/,
  );

  const DATABASE_URL = `${server.settings.DATABASE_URL}_missing`;
  await assert.rejects(
    startProcess(t, { ...server.settings, DATABASE_URL }),
    /DATABASE_URL: database .* does not exist/,
  );
});

test('two servers start together on an empty database, and share its limits', async (t) => {
  const database = await createScratchDatabase();
  const servers = await times(2, () =>
    startProcess(t, { ...server.settings, DATABASE_URL: database.url }),
  );
  t.after(database.drop);

  const ask = (index) =>
    caller(servers[index % 2]).post('/auth/code', { email: 'anna@example.com' });
  assert.deepEqual(countStatuses(await times(8, ask)), { 204: 5, 429: 3 });
});

test('metrics have a port of their own, and shutdown finishes a request under way', async (t) => {
  server.clock.set(Date.now());
  const [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
  const { port, release } = await reservePort(0, '127.0.0.1');
  await release();
  const production = await startProcess(t, { ...server.settings, METRICS_PORT: port });
  const { get, post } = caller(production, anna.token);
  const { bookings } = await ok(post('/bookings', wanting(beach.spot('A1'), beach.seasonEnd)));

  assert.equal((await get('/metrics')).status, 404);
  const figures = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  assert.match(
    figures,
    /battigia_request_seconds_count{method="POST",route="\/bookings",status="201"} 1/,
  );

  server.gateway.addFault({ operation: 'create', fault: 'slow', delayMs: 500 });
  const checkout = post(`/bookings/${bookings[0].id}/checkout`);
  while (server.gateway.faults().length > 0) await setImmediate();
  assert.deepEqual([await production.stop(), (await checkout).status], [0, 200]);
});

test('a forwarded address is believed only from a trusted proxy', async (t) => {
  const { services } = server.app;
  const proxied = await buildApp({
    ...services,
    config: { ...services.config, trustedProxies: ['127.0.0.1'] },
  });
  t.after(() => proxied.close());

  async function callersSeenBy(app) {
    await server.db.deleteFrom('signInCodes').execute();
    for (const forwarded of ['192.0.2.1', '192.0.2.2']) {
      const headers = { 'x-forwarded-for': forwarded };
      await app.inject({
        method: 'POST',
        url: '/auth/code',
        headers,
        body: { email: 'bo@example.com' },
      });
    }
    return (await server.db.selectFrom('signInCodes').select('ipHash').distinct().execute()).length;
  }
  assert.deepEqual([await callersSeenBy(server.app), await callersSeenBy(proxied)], [1, 2]);
});

test('replies are compressed, never cached, and readable only by allowed sites', async () => {
  const beach = await openBeach(server, { spots: grid({ rows: 10, cols: 10 }) });
  const headersFor = async (origin) =>
    Object.fromEntries(
      (await beach.owner.get(`/establishments/${beach.id}/spots`, undefined, { origin })).headers,
    );

  const foreign = await headersFor('https://elsewhere.example');
  assertHas(foreign, {
    'access-control-allow-origin': undefined,
    'cache-control': 'no-store',
    'content-encoding': 'gzip',
    'x-content-type-options': 'nosniff',
  });
  assert.match(foreign['x-request-id'], /^[\da-f-]{36}$/);
  assertHas(await headersFor(server.apiUrl), { 'access-control-allow-origin': server.apiUrl });
});

test('old codes, tokens and stored replies are cleared out', async () => {
  const [beach, carlo] = await Promise.all([openBeach(server), signIn(server)]);
  await ok(carlo.post('/auth/code', { email: carlo.email }));
  await ok(
    carlo.post('/bookings', wanting(beach.spot('A1'), beach.seasonEnd), { 'idempotency-key': 'k' }),
  );
  await (await subscribe(carlo, beach, 'B7')).newCode();
  const hasRows = async (table) =>
    (await sql`select from ${sql.table(table)}`.execute(server.db)).rows.length > 0;
  const remaining = () =>
    Promise.all(['signInCodes', 'idempotencyKeys', 'redeemTokens', 'sessions'].map(hasRows));

  await server.pass(DAY / 2);
  assert.deepEqual(await remaining(), [true, true, true, true]);
  await server.pass(DAY);
  assert.deepEqual(await remaining(), [false, false, false, true]);
  await server.pass(3650 * DAY);
  assert.deepEqual(await remaining(), [false, false, false, false]);
});
