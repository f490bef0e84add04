import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, ok, openBeach, signIn, wanting } from '@battigia/dev/scenario.js';
import { DAY } from '@battigia/rules';
import { assertRefused } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const beach = await openBeach(server);

test('history is newest first, with holds that ran out but none that were abandoned', async () => {
  const anna = await signIn(server);
  const hold = (label) => ok(anna.post('/bookings', wanting(beach.spot(label), '2027-07-20')));
  await book(server, anna, beach.spot('A1'), '2027-07-10');
  await book(server, anna, beach.spot('A2'), '2027-07-11');
  await hold('A3');
  await ok(anna.post(`/orders/${(await hold('A4')).orderId}/abandon`));
  await server.pass(DAY);
  await hold('A5');

  const spotsOf = async (when) => {
    const { items } = await ok(anna.get(`/orders?when=${when}`));
    return items.map((order) => `${order.bookings[0].spotLabel} ${order.status}`);
  };
  assert.deepEqual(await spotsOf('paying'), ['A5 held']);
  assert.deepEqual(await spotsOf('upcoming'), ['A2 confirmed']);
  assert.deepEqual(await spotsOf('past'), ['A3 expired', 'A1 confirmed']);

  const first = await ok(anna.get('/bookings?limit=3'));
  const second = await ok(anna.get(`/bookings?limit=3&cursor=${first.nextCursor}`));
  const labels = [first, second].map((page) => page.items.map((booking) => booking.spotLabel));
  assert.deepEqual(labels, [['A5', 'A3', 'A2'], ['A1']]);
  assert.equal(second.nextCursor, null);
});

test('someone else’s booking or order answers 404', async () => {
  const order = await book(server, await signIn(server), beach.spot('B1'), '2027-07-20');
  const [ofOrder, ofBooking] = [`/orders/${order.id}`, `/bookings/${order.bookings[0].id}`];
  const { get, post } = await signIn(server);

  const calls = [
    ...[ofOrder, ofBooking, `${ofOrder}/calendar.ics`].map((path) => get(path)),
    ...['cancel', 'abandon'].map((action) => post(`${ofOrder}/${action}`)),
    ...['cancel', 'checkout', 'pay'].map((action) => post(`${ofBooking}/${action}`)),
  ];
  for (const call of calls) await assertRefused(call, 404, 'not_found');
});
