import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  book,
  checkOut,
  grid,
  ok,
  openBeach,
  PAYING_CARD,
  signIn,
  subscribe,
  wanting,
} from '@battigia/dev/scenario.js';
import { HOLD_DURATION, addDays } from '@battigia/rules';
import { assertHas, assertRefused, latestNotification, onPlan } from '../support/checks.js';
import { slowDownWrites } from '../support/races.js';
import { startTestServer } from '../support/server.js';

// The beach's clocks decide, wherever the server stands.
process.env.TZ = 'Pacific/Auckland';

const DATE = '2027-07-13';

const server = await startTestServer();
let beach, carlo, anna, b7;

beforeEach(async () => {
  beach = await openBeach(server, {
    spots: grid({ dayPriceCents: 2501 }),
    seasonEnd: '2028-04-30',
  });
  [carlo, anna] = await Promise.all([signIn(server), signIn(server)]);
  b7 = await subscribe(carlo, beach, 'B7');
});

const hold = (who = anna) => who.post('/bookings', wanting(beach.spot('B7'), DATE));
const stateOnPlan = async () => (await onPlan(beach, 'B7', DATE)).state;

async function day(date = DATE) {
  const { days } = await ok(carlo.get(`/subscriptions/${b7.id}/days`));
  return days.find((each) => each.date === date);
}

async function resell() {
  await ok(b7.release(DATE));
  return book(server, anna, beach.spot('B7'), DATE);
}

test('a released day is on sale until it is taken back', async () => {
  assertHas(await day(), { state: 'own', lockReason: null, creditCents: 1251 });
  await ok(b7.release(DATE));
  assert.deepEqual([(await day()).state, await stateOnPlan()], ['released', 'free']);
  await ok(b7.takeBack(DATE));
  assert.deepEqual([(await day()).state, await stateOnPlan()], ['own', 'taken']);
});

test('a resale earns half the price, rounded up, and locks the day', async () => {
  assertHas((await resell()).bookings[0], { source: 'resale' });

  assertHas(await day(), { state: 'resold', creditCents: 1251 });
  assertHas(await b7.credit(), { balanceCents: 1251, owedCents: 0 });
  assertHas(await latestNotification(carlo), { type: 'day_resold', title: 'You earned €12.51' });
  assertHas(await latestNotification(beach.owner), {
    type: 'booking_received',
    body: 'B7 · Tuesday 13 July · €25.01',
  });
  await assertRefused(b7.takeBack(DATE), 422, 'day_resold');
});

test('cancelling a resale puts the day back on sale and reverses its credit', async () => {
  await ok(anna.post(`/orders/${(await resell()).id}/cancel`));

  assert.deepEqual([(await day()).state, await stateOnPlan()], ['released', 'free']);
  const { balanceCents, entries } = await b7.credit();
  assert.equal(balanceCents, 0);
  assert.deepEqual(
    entries.map((entry) => `${entry.kind} ${entry.amountCents}`),
    ['earned -1251', 'earned 1251'],
  );
});

test('the percentage at the time of the hold counts, and 0 writes no entry', async () => {
  const setPercent = (creditPercent) =>
    server.db
      .updateTable('establishments')
      .set({ creditPercent })
      .where('id', '=', beach.id)
      .execute();
  await ok(b7.release(DATE));
  await setPercent(0);
  const { url, pay } = await checkOut(anna, beach.spot('B7'), DATE);
  await setPercent(80);
  await server.gateway.enterCard({ url, number: PAYING_CARD });
  await ok(pay());

  assertHas(await day(), { state: 'resold', creditCents: 0 });
  assertHas(await b7.credit(), { entries: [] });
});

test('a day cannot be taken back while someone is paying for it', async () => {
  await ok(b7.release(DATE));
  await ok(hold());
  await assertRefused(b7.takeBack(DATE), 422, 'day_held', {
    message: 'Someone is paying for this day',
  });

  server.advance(HOLD_DURATION);
  await ok(b7.takeBack(DATE));
});

test('a withdrawal and a hold never both win', async (t) => {
  await ok(b7.release(DATE));
  await slowDownWrites(t, server, 'released_days');
  await slowDownWrites(t, server, 'bookings');

  const replies = await Promise.all([hold(), b7.takeBack(DATE)]);
  assert.equal(replies.filter(({ status }) => status < 300).length, 1);
});

test('subscribers are offered to take their own day back, not to book it', async () => {
  await ok(b7.release(DATE));
  await assertRefused(hold(carlo), 422, 'not_bookable', {
    reason: 'own_day',
    subscriptionId: b7.id,
  });
});

test('a range is released whole or not at all', async () => {
  await assertRefused(b7.release(['2027-07-10', DATE]), 422, 'too_late', { date: '2027-07-10' });
  await assertRefused(b7.release([DATE, '2028-05-01']), 422, 'outside_season');
  assertHas(await day(), { state: 'own' });
});

test('ending a subscription frees its spot; resold days and credit stand', async () => {
  await resell();
  assertHas(await ok(beach.owner.post(`/subscriptions/${b7.id}/end`)), {
    status: 'ended',
    balanceCents: 1251,
  });

  assertHas(await day(), { state: 'resold' });
  const later = await book(server, anna, beach.spot('B7'), '2027-07-20');
  assertHas(later.bookings[0], { source: 'direct' });
  await assertRefused(b7.release('2027-07-21'), 422, 'day_locked');
});

for (const [date, at8, at18] of [
  ['2027-10-31', '2027-10-31T07:00:00Z', '2027-10-31T17:00:00Z'],
  ['2028-03-26', '2028-03-26T06:00:00Z', '2028-03-26T16:00:00Z'],
]) {
  test(`08:00 and 18:00 are the cut-offs on ${date}, when the clocks change`, async () => {
    server.clock.set(Date.parse(at8) - 1);
    [carlo, anna] = await Promise.all([signIn(server, { email: carlo.email }), signIn(server)]);
    const setDay = (released) =>
      carlo.put('/released-days', { subscriptionId: b7.id, dates: [date], released });
    await ok(setDay(true));
    server.advance(1);
    await assertRefused(setDay(false), 422, 'too_late');
    assertHas(await day(date), { state: 'locked', isOnSale: true });
    await book(server, anna, beach.spot('B7'), date);

    const { bookings } = await book(server, anna, beach.spots.slice(0, 2), addDays(date, 1));
    server.clock.set(Date.parse(at18) - 1);
    await ok(anna.post(`/bookings/${bookings[0].id}/cancel`));
    server.advance(1);
    await assertRefused(anna.post(`/bookings/${bookings[1].id}/cancel`), 422, 'too_late');
  });
}
