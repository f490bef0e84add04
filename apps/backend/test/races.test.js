import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  hire,
  ok,
  openBeach,
  seasonOf,
  sellAtDesk,
  signIn,
  subscribe,
  wanting,
} from '@battigia/dev/scenario.js';
import { sql } from 'kysely';
import { countStatuses, times } from './support/checks.js';
import { slowDownWrites } from './support/races.js';
import { startTestServer } from './support/server.js';

const DATES = ['2027-07-20', '2027-07-21'];

const server = await startTestServer();
let beach, anna;

beforeEach(async () => {
  [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
});

async function untilWaiting(count) {
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  while ((await waiting.execute(server.db)).rows.length < count) await nextTurn();
}

/** Holds a deletion up at its last statement until `call` has run into it. Gives both statuses. */
async function duringDeletion(account, call) {
  const replies = [];
  await server.db.transaction().execute(async (db) => {
    await sql`select from sessions where user_id = ${account.id} for key share`.execute(db);
    for (const request of [() => account.delete('/me'), call]) {
      replies.push(request());
      await untilWaiting(replies.length);
    }
  });
  return (await Promise.all(replies)).map(({ status }) => status);
}

test('a request that meets its own account’s deletion is signed out', async () => {
  const holdSpot = () => anna.post('/bookings', wanting(beach.spot('A1'), DATES));
  assert.deepEqual(await duringDeletion(anna, holdSpot), [204, 401]);
});

test('a change to a profile that is being deleted is signed out', async () => {
  const rename = () => anna.patch('/me', { displayName: 'Anna Verdi' });
  assert.deepEqual(await duringDeletion(anna, rename), [204, 401]);
});

test('a manager’s deletion does not fail the request that would notify them', async () => {
  const manager = await hire(server, beach, 'manager');
  const register = () => anna.post('/subscriptions', seasonOf(beach, 'B7'));
  assert.deepEqual(await duringDeletion(manager, register), [204, 201]);
});

test('two guests can be moved at once onto each other’s subscribers’ spots', async (t) => {
  const spots = [beach.spot('B7'), beach.spot('B8')];
  const moves = [];
  for (const [index, spot] of spots.entries()) {
    await ok((await subscribe(anna, beach, spot.label)).release(DATES));
    const { orderId, bookings } = await ok(sellAtDesk(beach, spot, DATES[index]));
    const move = { bookingIds: [bookings[0].id], spotId: spots[1 - index].id };
    moves.push([`/establishments/${beach.id}/orders/${orderId}/move`, move]);
  }
  await slowDownWrites(t, server, 'released_days');

  const replies = await Promise.all(moves.map((move) => beach.owner.post(...move)));
  assert.deepEqual(countStatuses(replies), { 200: 2 });
});

test('requests sent together do not pass the limit on waiting subscriptions', async (t) => {
  const register = (index) =>
    anna.post('/subscriptions', seasonOf(beach, beach.spots[index].label));
  await times(9, register);
  await slowDownWrites(t, server, 'notifications');

  assert.deepEqual(countStatuses(await times(4, register)), { 201: 1, 422: 3 });
});

test('wrong codes sent together do not pass the limit on scans', async () => {
  const guess = () =>
    beach.owner.post('/redeem/preview', { establishmentId: beach.id, code: 'ABCDEF' });
  assert.deepEqual(countStatuses(await times(50, guess)), { 422: 30, 429: 20 });
});
