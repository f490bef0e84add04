import assert from 'node:assert/strict';
import { test } from 'node:test';
import { caller, hire, openBeach, signIn, subscribe } from '@battigia/dev/scenario.js';
import { buildApp } from '../src/app.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();

const routes = Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, route]) => ({
    method,
    path,
    audience: route['x-audience'],
  })),
);

test('each route refuses a visitor, a stranger, another beach’s owner and a role too low', async () => {
  const beach = await openBeach(server);
  const subscription = await subscribe(await signIn(server), beach, 'B7');
  const people = {
    visitor: caller(server),
    stranger: await signIn(server),
    rival: (await openBeach(server)).owner,
    staff: await hire(server, beach, 'staff'),
    manager: await hire(server, beach, 'manager'),
    owner: beach.owner,
  };
  const outsiders = { visitor: 401, stranger: 404, rival: 404 };
  const refusals = {
    open: {},
    user: { visitor: 401 },
    staff: outsiders,
    manager: { ...outsiders, staff: 403 },
    owner: { ...outsiders, staff: 403, manager: 403 },
    operator: { visitor: 401, stranger: 403, rival: 403, owner: 403 },
  };

  for (const { method, path, audience } of routes) {
    const url = path.replace('{establishmentId}', beach.id).replace(/\{\w+\}/g, subscription.id);
    const body = method === 'get' ? undefined : { establishmentId: beach.id };
    for (const [who, expected] of Object.entries(refusals[audience])) {
      const { status } = await people[who][method](url, body);
      assert.equal(status, expected, `${method} ${path} answers the ${who} with ${status}`);
    }
  }
});

test('only these routes are open', () => {
  const open = routes.filter(({ audience }) => audience === 'open').map(({ path }) => path);
  assert.deepEqual(open.sort(), [
    '/auth/code',
    '/auth/options',
    '/auth/verify',
    '/gateway/return/{orderId}',
    '/gateway/webhook',
    '/health',
    '/photos/{id}',
  ]);
});

test('a route without a declared audience cannot be added', async (t) => {
  const app = await buildApp(server.app.services);
  t.after(() => app.close());
  assert.throws(() => app.get('/new', () => 'secret'), /GET \/new declares no audience/);
});
