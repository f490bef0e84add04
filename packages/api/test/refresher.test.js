import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { QueryClient, QueryObserver } from '@tanstack/query-core';
import { createApi, createConnection, queryKeys } from '../src/index.js';

const DATE = '2027-07-14';
const CUE = { type: 'plan_changed', establishmentId: 'ponentino', date: DATE };

/** An open plan, on a server that takes `latency` to send what it read when it was asked. */
function watchPlan(t, latency) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const server = { version: 0, fetches: 0, dropping: 0 };

  async function adapter(config) {
    if (server.dropping-- > 0) throw Object.assign(new Error(), { code: 'ERR_NETWORK', config });
    const data = { version: server.version };
    if (config.url !== '/health') server.fetches++;
    await new Promise((resolve) => setTimeout(resolve, latency));
    return { status: 200, headers: {}, data, config };
  }

  const account = { baseUrl: 'https://battigia.test', getToken: () => 'secret' };
  const api = createApi({ ...account, adapter, getLanguage: () => 'en' });
  const queryClient = new QueryClient();
  const plan = new QueryObserver(queryClient, {
    queryKey: queryKeys.plan('ponentino', DATE),
    queryFn: () => api.establishments.plan('ponentino', DATE),
  });
  t.after(plan.subscribe(() => {}));

  return {
    ...createConnection({ ...account, api, queryClient }),
    server,
    shown: () => plan.getCurrentResult().data?.version,
    async pass(milliseconds) {
      for (let passed = 0; passed < milliseconds; passed += 10) {
        await setImmediate();
        t.mock.timers.tick(10);
      }
    },
  };
}

async function sell({ server, cues, pass }, { times, every }) {
  for (let sale = 0; sale < times; sale++) {
    server.version++;
    cues.set({ ...CUE });
    await pass(every);
  }
}

test('a burst of 100 cues causes a few refetches, and the last of them is fresh', async (t) => {
  const plan = watchPlan(t, 100);
  await plan.pass(200);
  await sell(plan, { times: 100, every: 20 });
  await plan.pass(5000);

  assert.equal(plan.shown(), 100);
  assert.ok(plan.server.fetches <= 5, `${plan.server.fetches} fetches`);
});

test('cues that come faster than answers never starve the screen', async (t) => {
  const plan = watchPlan(t, 2000);
  await sell(plan, { times: 100, every: 100 });
  assert.ok(plan.shown() > 50, `it shows version ${plan.shown()}`);
});

test('a fetch that was under way when the cue came does not count as fresh', async (t) => {
  const plan = watchPlan(t, 500);
  await plan.pass(100);
  await sell(plan, { times: 1, every: 2000 });
  assert.equal(plan.shown(), 1);
});

test('cues for another day or beach, or of an unknown kind, fetch nothing', async (t) => {
  const { cues, server, pass } = watchPlan(t, 10);
  await pass(100);
  cues.set({ ...CUE, date: '2027-07-15' });
  cues.set({ ...CUE, establishmentId: 'tamerici' });
  cues.set({ type: 'tide_changed' });
  await pass(2000);
  assert.equal(server.fetches, 1);
});

test('one lost call is not offline; an outage is, keeps the data and ends by itself', async (t) => {
  const plan = watchPlan(t, 10);
  const state = () => [plan.reachability.isReachable.get(), plan.shown()];
  await plan.pass(100);

  plan.server.dropping = 1;
  await sell(plan, { times: 1, every: 1000 });
  assert.deepEqual(state(), [true, 0]);

  plan.server.dropping = Infinity;
  await sell(plan, { times: 1, every: 30_000 });
  assert.deepEqual(state(), [false, 0]);

  plan.server.dropping = 0;
  await plan.pass(11_000);
  assert.deepEqual(state(), [true, 2]);
});
