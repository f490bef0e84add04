import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { book, grid, ok, openBeach, signIn, wanting } from '@battigia/dev/scenario.js';
import { assertHas, assertRefused, onPlan } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
let beach, anna;

beforeEach(async () => {
  const spots = grid({ rows: 2, cols: 2 }).map((spot) => ({
    ...spot,
    soldOnline: spot.label !== 'B2',
  }));
  [beach, anna] = await Promise.all([openBeach(server, { spots }), signIn(server)]);
});

const read = (path) => ok(anna.get(`/establishments/${beach.id}/${path}`));
const insert = (table, row) =>
  server.db
    .insertInto(table)
    .values({ establishmentId: beach.id, ...row })
    .execute();

test('a stay’s plan offers what is free on every date, at the sum of its prices', async () => {
  await book(server, anna, beach.spot('A2'), '2027-07-15');
  const { spots } = await read('stay-spots?dates=2027-07-14,2027-07-15');

  assert.deepEqual(
    spots.map((spot) => `${spot.label} ${spot.state} ${spot.priceCents}`),
    ['A1 free 5000', 'A2 taken 5000', 'B1 free 5000', 'B2 not_online 5000'],
  );
});

test('a spot has one price on a date: the weekend’s, the period’s or its own', async () => {
  const august = { startsOn: '2027-08-01', endsOn: '2027-08-31' };
  await insert('pricePeriods', { ...august, name: 'August', rowPricesCents: [4000] });
  await insert('pricePeriods', {
    ...august,
    name: 'Weekends',
    rowPricesCents: [4500],
    weekendsOnly: true,
  });
  const dates = ['2027-07-31', '2027-08-01', '2027-08-02'];

  const { days } = await read(
    `availability?spotIds=${beach.spot('A1').id}&from=${dates[0]}&to=${dates[2]}`,
  );
  assert.deepEqual(
    days.map((day) => day.offers[0].priceCents),
    [2500, 4500, 4000],
  );
  assert.equal((await onPlan(beach, 'B1', dates[2])).priceCents, 2500);

  const { bookings } = await ok(
    anna.post('/bookings', { ...wanting(beach.spot('A1'), dates), totalCents: 11_000 }),
  );
  assert.deepEqual(
    bookings.map((booking) => booking.amountCents),
    [2500, 4500, 4000],
  );
});

test('blocked spots and closed days are neither shown as free nor held', async () => {
  const a1 = beach.spot('A1');
  await insert('spotBlocks', {
    spotId: a1.id,
    startsOn: '2027-07-14',
    endsOn: '2027-07-14',
    reason: 'Repair',
  });
  await insert('closures', { date: '2027-07-15', reason: 'Storm', createdAt: server.clock.now() });

  for (const [date, reason] of [
    ['2027-07-14', 'unavailable'],
    ['2027-07-15', 'closed'],
  ]) {
    assert.equal((await onPlan(beach, 'A1', date)).state, 'taken');
    await assertRefused(anna.post('/bookings', wanting(a1, date)), 422, 'not_bookable', { reason });
  }
  assert.equal((await onPlan(beach, 'A1', '2027-07-16')).state, 'free');
});

test('today is read in the beach’s own time zone', async () => {
  beach = await openBeach(server, { timeZone: 'Pacific/Honolulu' });
  assertHas(await read('spots'), { date: '2027-07-09', dayState: 'open' });
  assertHas(await read('spots?date=2027-07-08'), { dayState: 'past' });
});
