import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  book,
  grid,
  hire,
  moneyOf,
  ok,
  openBeach,
  sellAtDesk,
  signIn,
  subscribe,
  wanting,
} from '@battigia/dev/scenario.js';
import { MINUTE } from '@battigia/rules';
import {
  assertHas,
  assertRefused,
  countStatuses,
  latestNotification,
  onPlan,
} from '../support/checks.js';
import { slowDownWrites } from '../support/races.js';
import { startTestServer } from '../support/server.js';

const [TODAY, TOMORROW] = ['2027-07-10', '2027-07-11'];

const server = await startTestServer();
let beach, anna;

beforeEach(async () => {
  const spots = grid().map((spot) => ({
    ...spot,
    soldOnline: spot.row < 3,
    dayPriceCents: 4000 - 1000 * spot.row,
  }));
  [beach, anna] = await Promise.all([openBeach(server, { spots }), signIn(server)]);
});

const sell = (label, dates, details) => sellAtDesk(beach, beach.spot(label), dates, details);
const read = (path) => ok(beach.owner.get(`/establishments/${beach.id}/${path}`));
const change = (orderId, action, body) =>
  beach.owner.post(`/establishments/${beach.id}/orders/${orderId}/${action}`, body);
const move = ({ id, orderId }, label) =>
  change(orderId, 'move', { bookingIds: [id], spotId: beach.spot(label).id });
const cancel = ({ id, orderId }) =>
  change(orderId, 'cancel', { bookingIds: [id], reason: 'Broken umbrella' });

test('the desk sells spots that are not online, also before the beach is approved', async () => {
  assertHas((await ok(sell('C1', TODAY))).bookings[0], { status: 'confirmed', amountCents: 1000 });
  await assertRefused(sell('C1', TODAY), 409, 'spot_taken');

  const newcomer = await openBeach(server, { approved: false });
  await ok(sellAtDesk(newcomer, newcomer.spot('A1'), TODAY));
  await assertRefused(sellAtDesk(newcomer, beach.spot('A1'), TODAY), 422, 'not_bookable', {
    reason: 'unknown_spot',
  });
});

test('a desk sale racing an online hold gives one winner', async (t) => {
  await slowDownWrites(t, server, 'bookings');
  const replies = await Promise.all([
    sell('A1', TODAY),
    anna.post('/bookings', wanting(beach.spot('A1'), TODAY)),
  ]);
  assert.deepEqual(countStatuses(replies), { 201: 1, 409: 1 });
});

test('a move keeps price and code, and resold days and credit follow it there and back', async () => {
  const [b1, b2] = [
    await subscribe(await signIn(server), beach, 'B1'),
    await subscribe(await signIn(server), beach, 'B2'),
  ];
  const balances = async () => [(await b1.credit()).balanceCents, (await b2.credit()).balanceCents];
  const [booking] = (await book(server, anna, beach.spot('A1'), TOMORROW)).bookings;
  await assertRefused(move(booking, 'B1'), 422, 'not_bookable');
  for (const subscription of [b1, b2]) await ok(subscription.release(TOMORROW));

  for (const [label, expected] of [
    ['B1', [1500, 0]],
    ['B2', [0, 1500]],
    ['B1', [1500, 0]],
  ]) {
    await ok(move(booking, label));
    assert.deepEqual(await balances(), expected);
    assertHas(await read(`day?date=${TOMORROW}`), { creditEarnedCents: 1500 });
  }

  assertHas(await ok(anna.get(`/bookings/${booking.id}`)), {
    spotLabel: 'B1',
    amountCents: 3000,
    qr: booking.qr,
  });
  assert.equal((await onPlan(beach, 'B2', TOMORROW)).state, 'free');
  assertHas(await latestNotification(anna), { title: 'Your spot is now B1' });
  await server.settle();
  assert.ok(server.inbox.list(anna.email).some(({ subject }) => subject.endsWith('is now B1')));
});

test('the beach cancels past the deadline, refunds, and tells the traveller why', async () => {
  const [booking] = (await book(server, anna, beach.spot('A1'), TODAY)).bookings;
  server.advance(MINUTE);
  const { history } = await ok(cancel(booking));
  await server.settle();

  assertHas(moneyOf(server, beach), { refundedCents: 3000 });
  assert.match(
    (await latestNotification(anna)).body,
    /You get €30.00 back. The reason: Broken umbrella/,
  );
  assert.deepEqual(
    history.map((entry) => `${entry.actorName} ${entry.action}`),
    ['Anna Rossi booked_online', 'Marco Bianchi bookings_cancelled'],
  );
});

test('the day’s close tells online, cash, card, unpaid, refunds and credit apart', async () => {
  const b1 = await subscribe(await signIn(server, { name: 'Carlo Neri' }), beach, 'B1');
  await ok(b1.release(TOMORROW));
  await ok(sell('B1', TOMORROW));
  const sara = await hire(server, beach, 'staff');
  await ok(
    sara.post('/redeem', {
      establishmentId: beach.id,
      code: (await b1.newCode()).qr,
      amountCents: 745,
    }),
  );

  await book(server, anna, beach.spot('A1'), TODAY);
  await ok(sell('B2', TODAY));
  await ok(sell('C1', TODAY, { paidWith: 'later' }));
  const [repaid] = (await ok(sell('C2', TODAY))).bookings;
  await ok(cancel(repaid));
  await ok(change(repaid.orderId, 'hand-back', { bookingIds: [repaid.id], paidWith: 'cash' }));
  const byPhone = await ok(
    sellAtDesk(beach, ['C3', 'C4'].map(beach.spot), TODAY, { paidWith: 'later' }),
  );
  assertHas(await ok(cancel(byPhone.bookings[0])), { dueCents: 1000 });
  assertHas(await ok(change(byPhone.orderId, 'payment', { paidWith: 'card' })), { dueCents: 0 });
  await assertRefused(change(byPhone.orderId, 'payment', { paidWith: 'cash' }), 422, 'nothing_due');

  const close = await read('day-close');
  assertHas(close, {
    takingsCents: 6000,
    onlineCents: 3000,
    cashCents: 2000,
    cardCents: 1000,
    unpaidCents: 1000,
    refundsCents: 1000,
  });
  assert.deepEqual(close.till, [
    { paidWith: 'cash', takenCents: 5000, returnedCents: 1000 },
    { paidWith: 'card', takenCents: 1000, returnedCents: 0 },
  ]);
  assertHas(close.redemptions[0], {
    amountCents: 745,
    customerName: 'Carlo Neri',
    takenBy: 'Sara Conti',
  });
});

test('the day’s list, plan and week agree', async () => {
  await subscribe(await signIn(server), beach, 'A3');
  await ok((await subscribe(await signIn(server), beach, 'A4')).release(TOMORROW));
  await ok(sell('A1', TOMORROW, { customerName: '<b>x</b>' }));
  await ok(anna.post('/bookings', wanting(beach.spot('A2'), TOMORROW)));

  const day = await read(`day?date=${TOMORROW}`);
  assertHas(day, { spots: 24, freeSpots: 21, occupiedSpots: 3, takingsCents: 3000 });
  assert.deepEqual(
    day.bookings.map((booking) => booking.customerName),
    ['<b>x</b>'],
  );

  const { spots } = await read(`day-plan?date=${TOMORROW}`);
  assert.deepEqual(
    spots.slice(0, 5).map(({ state }) => state),
    ['to_arrive', 'paying', 'season', 'released', 'vacant'],
  );
  assertHas((await read('week')).days[1], { date: TOMORROW, bookedSpots: 2, seasonSpots: 1 });
});

test('the role staff sees today’s guests and no other day’s', async () => {
  const sara = await hire(server, beach, 'staff');
  const order = await book(server, anna, beach.spot('A1'), TOMORROW);

  for (const view of ['day', 'day-plan']) {
    const readOn = (date) => sara.get(`/establishments/${beach.id}/${view}?date=${date}`);
    await ok(readOn(TODAY));
    await assertRefused(readOn(TOMORROW), 403, 'forbidden');
  }
  await assertRefused(sara.get(`/establishments/${beach.id}/orders/${order.id}`), 403, 'forbidden');
});

test('another beach’s order cannot be reached through one’s own', async () => {
  const other = await openBeach(server);
  const [booking] = (await book(server, anna, other.spot('A1'), TODAY)).bookings;

  await assertRefused(
    beach.owner.get(`/establishments/${beach.id}/orders/${booking.orderId}`),
    404,
    'not_found',
  );
  await assertRefused(cancel(booking), 404, 'not_found');
  await assertRefused(move(booking, 'A2'), 404, 'not_found');
});

test('a walk-in arrives with the sale, for today only, and the plan leads to that sale', async () => {
  const stay = await ok(sell('A1', [TODAY, TOMORROW], { arrived: true }));
  const later = await ok(sell('A2', TOMORROW, { arrived: true }));

  const statuses = [...stay.bookings, ...later.bookings].map((booking) => booking.status);
  assert.deepEqual(statuses, ['checked_in', 'confirmed', 'confirmed']);
  const { spots } = await read(`day-plan?date=${TODAY}`);
  assertHas(spots[0], { state: 'arrived', orderId: stay.orderId });
});
