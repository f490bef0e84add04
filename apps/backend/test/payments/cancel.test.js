import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { book, moneyOf, ok, openBeach, signIn, signInOperator } from '@battigia/dev/scenario.js';
import { DAY, HOUR, datesFrom } from '@battigia/rules';
import { assertHas, assertRefused, onPlan, times } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const DATE = '2027-07-14';

const server = await startTestServer();
let beach, anna;

beforeEach(async () => {
  [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
});

const stay = (dates) => book(server, anna, beach.spot('A1'), dates);
const cancel = (booking) => anna.post(`/bookings/${booking.id}/cancel`);
const read = (booking) => ok(anna.get(`/bookings/${booking.id}`));
const refunded = () => moneyOf(server, beach).refundedCents;

test('cancelling frees the spot at once and refunds in full', async () => {
  const [booking] = (await stay(DATE)).bookings;

  assertHas(await ok(cancel(booking)), { status: 'cancelled', refundStatus: 'pending' });
  assert.equal((await onPlan(beach, 'A1', DATE)).state, 'free');

  await server.settle();
  assertHas(await read(booking), { refundStatus: 'done' });
  assert.equal(refunded(), 2500);
});

test('one day of a stay, cancelled many times at once, is refunded once', async () => {
  const [first, second] = (await stay(datesFrom(DATE, '2027-07-20'))).bookings;
  await times(8, () => ok(cancel(first)));
  await server.settle();

  assert.equal(refunded(), 2500);
  assertHas(await read(second), { status: 'confirmed', refundStatus: null });
});

test('the refund is the price paid, whatever the spot costs by then', async () => {
  const [booking] = (await stay(DATE)).bookings;
  const spots = beach.spots.map((spot) => ({ ...spot, dayPriceCents: 1000 }));
  await ok(beach.owner.put(`/establishments/${beach.id}/layout`, { spots }));

  await ok(cancel(booking));
  await server.settle();
  assert.equal(refunded(), 2500);
});

test('17:59:59 on the day before is in time, and 18:00:00 is not', async () => {
  const { bookings } = await book(server, anna, beach.spots.slice(0, 2), DATE);
  assert.equal(bookings[0].cancellableUntil, '2027-07-13T16:00:00.000Z');

  server.clock.set('2027-07-13T15:59:59.999Z');
  await ok(cancel(bookings[0]));
  server.advance(1);
  await assertRefused(cancel(bookings[1]), 422, 'too_late');
});

test('cancelling an order takes what still can be, and a named set is all or nothing', async () => {
  const order = await stay(['2027-07-10', '2027-07-11', '2027-07-12']);
  const cancelOrder = (body) => anna.post(`/orders/${order.id}/cancel`, body);

  const bookingIds = order.bookings.map((booking) => booking.id);
  await assertRefused(cancelOrder({ bookingIds }), 422, 'too_late');

  const { bookings } = await ok(cancelOrder());
  assert.deepEqual(
    bookings.map((booking) => booking.status),
    ['confirmed', 'cancelled', 'cancelled'],
  );
  await server.settle();
  assert.equal(refunded(), 5000);
});

test('a stay cancelled day by day is refunded whole, though the gateway allows 11 refunds', async () => {
  const { bookings } = await stay(datesFrom(DATE, '2027-07-28'));
  for (const booking of bookings.slice(1)) {
    await ok(cancel(booking));
    await server.settle();
  }
  assert.equal(refunded(), 9 * 2500);
  assertHas(await read(bookings.at(-1)), { refundStatus: 'pending', refundDeferred: true });

  await server.pass(5 * DAY);
  assert.equal(refunded(), 14 * 2500);
  assertHas(await read(bookings.at(-1)), { refundStatus: 'done', refundDeferred: false });
});

test('a refund refused three times waits for the operator, whose retry sends it', async () => {
  const [booking] = (await stay(DATE)).bookings;
  server.gateway.addFault({ operation: 'refund', fault: 'refused', times: 3 });
  await ok(cancel(booking));
  for (const pause of [0, HOUR, DAY, 10 * DAY]) await server.pass(pause);
  assertHas(await read(booking), { refundStatus: 'failed' });

  const operator = await signInOperator(server);
  const [problem] = (await ok(operator.get('/payment-problems'))).items;
  assertHas(problem, { reason: 'refund_failed', amountCents: 2500, establishmentName: beach.name });

  assert.deepEqual(await ok(operator.post(`/payment-problems/${problem.id}/retry`)), {
    resolved: true,
  });
  assertHas(await read(booking), { refundStatus: 'done' });
  assert.equal(refunded(), 2500);
});
