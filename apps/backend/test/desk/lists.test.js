import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, ok, openBeach, sellAtDesk, signIn } from '@battigia/dev/scenario.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const beach = await openBeach(server);
const online = await book(server, await signIn(server), beach.spot('A1'), [
  '2027-07-10',
  '2027-07-12',
]);
await ok(sellAtDesk(beach, beach.spot('B2'), '2027-07-11', { customerName: 'Niccolò D’Amico' }));

const read = (path) => ok(beach.owner.get(`/establishments/${beach.id}/${path}`));

test('bookings are found by name, code, date and way of paying', async () => {
  const find = async (query) =>
    (await read(`bookings?${query}`)).items.map((each) => each.date.slice(-2));
  assert.deepEqual(await find(''), ['11', '12', '10']);
  assert.deepEqual(await find("q=d'amico+NICCOLO"), ['11']);
  assert.deepEqual(await find(`q=${online.bookings[1].shortCode.toLowerCase()}`), ['12']);
  assert.deepEqual(await find('paidWith=online&from=2027-07-11'), ['12']);
  assert.deepEqual(await find('status=cancelled'), []);
});

test('the occupancy shows each spot day by day', async () => {
  const { spots } = await read('occupancy?from=2027-07-09&to=2027-07-12');
  assert.deepEqual(spots[0].states, ['not_on_sale', 'booked', 'free', 'booked']);
});
