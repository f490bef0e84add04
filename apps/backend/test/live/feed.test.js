import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { beforeEach, test } from 'node:test';
import { book, checkOut, hire, ok, openBeach, sellAtDesk, signIn } from '@battigia/dev/scenario.js';
import { sql } from 'kysely';
import WebSocket from 'ws';
import { startProcess } from '../support/process.js';
import { startTestServer } from '../support/server.js';

const TODAY = '2027-07-10';

const server = await startTestServer();
let beach, anna;

beforeEach(async () => {
  [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
  await server.settle();
});

async function connect(t, { token }, { apiUrl } = server) {
  const socket = new WebSocket(`${apiUrl}/live`);
  t.after(() => socket.terminate());
  const messages = on(socket, 'message');
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token, establishmentId: beach.id }));

  /** All messages up to and including the first of this type. */
  async function until(type) {
    const heard = [];
    while (heard.at(-1)?.type !== type) heard.push(JSON.parse((await messages.next()).value[0]));
    return heard;
  }
  return { until, closed };
}

async function listen(...args) {
  const connection = await connect(...args);
  await connection.until('ready');
  return connection;
}

test('staff hear of an arrival; a traveller watching the beach hears only of its plan', async (t) => {
  const [booking] = (await ok(sellAtDesk(beach, beach.spot('A1'), TODAY))).bookings;
  await server.settle();
  const [owner, traveller] = [await listen(t, beach.owner), await listen(t, anna)];

  await ok(beach.owner.post('/check-ins', { establishmentId: beach.id, code: booking.qr }));
  await ok(sellAtDesk(beach, beach.spot('A2'), TODAY));

  const day = { establishmentId: beach.id, date: TODAY };
  const planChanged = { type: 'plan_changed', ...day };
  assert.deepEqual(await owner.until('plan_changed'), [
    { type: 'desk_changed', ...day },
    planChanged,
  ]);
  assert.deepEqual(await traveller.until('plan_changed'), [planChanged]);
});

test('a hold changes the plan before it is paid', async (t) => {
  const owner = await listen(t, beach.owner);
  await checkOut(anna, beach.spot('A1'), TODAY);
  assert.equal((await owner.until('plan_changed')).at(-1).date, TODAY);
});

test('removing a role takes effect on an open connection', async (t) => {
  const [booking] = (await ok(sellAtDesk(beach, beach.spot('A1'), TODAY))).bookings;
  await server.settle();
  const sara = await hire(server, beach, 'staff');
  const connection = await listen(t, sara);

  await ok(beach.owner.delete(`/establishments/${beach.id}/staff/${sara.id}`));
  await connection.until('ready');
  await ok(beach.owner.post('/check-ins', { establishmentId: beach.id, code: booking.qr }));
  await ok(sellAtDesk(beach, beach.spot('A2'), TODAY));

  assert.equal((await connection.until('plan_changed')).length, 1);
});

test('an unknown token is refused, and signing out ends an open connection', async (t) => {
  assert.equal(await (await connect(t, { token: 'unknown' })).closed, 4401);

  const { closed } = await listen(t, anna);
  await ok(anna.delete('/me/session'));
  assert.equal(await closed, 4401);
});

test('when cues may have been missed, clients are sent to reconnect, and then hear again', async (t) => {
  const { closed } = await listen(t, anna);
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'battigia live'
  `.execute(server.db);
  assert.equal(await closed, 1013);

  const again = await listen(t, anna);
  const order = await book(server, anna, beach.spot('A1'), TODAY);
  assert.equal((await again.until('order_changed')).at(-1).orderId, order.id);
});

test('a booking made on one server process reaches a manager connected to another', async (t) => {
  // The second process runs on the real clock, so this one has to agree with it.
  server.clock.set(Date.now());
  [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
  const manager = await listen(t, beach.owner, await startProcess(t, server.settings));

  await book(server, anna, beach.spot('A1'), beach.seasonEnd);

  const { notificationId } = (await manager.until('notification')).at(-1);
  const [notification] = (await ok(beach.owner.get('/notifications'))).items;
  assert.deepEqual([notification.id, notification.type], [notificationId, 'booking_received']);
});
