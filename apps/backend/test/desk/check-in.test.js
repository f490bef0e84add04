import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  book,
  hire,
  ok,
  openBeach,
  sellAtDesk,
  signIn,
  subscribe,
  wanting,
} from '@battigia/dev/scenario.js';
import { DAY } from '@battigia/rules';
import { assertHas, assertRefused, countStatuses, times } from '../support/checks.js';
import { START, startTestServer } from '../support/server.js';

const [TODAY, TOMORROW] = ['2027-07-10', '2027-07-11'];

const server = await startTestServer();
let beach, anna, sara;

beforeEach(async () => {
  [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
  sara = await hire(server, beach, 'staff');
});

const booked = async (labels, dates) =>
  (await book(server, anna, [labels].flat().map(beach.spot), dates)).bookings;
const scan = (code, gate = sara) => gate.post('/check-ins', { establishmentId: beach.id, code });
const mark = ({ id, orderId }, arrived) =>
  sara.post(`/establishments/${beach.id}/orders/${orderId}/arrivals`, {
    bookingIds: [id],
    arrived,
  });

test('a code checks its guest in once, however many gates scan it', async () => {
  const [booking] = await booked('A1', TODAY);
  const gates = await times(5, () => hire(server, beach, 'staff'));
  const replies = await Promise.all(gates.map((gate) => scan(booking.qr, gate)));
  assert.deepEqual(countStatuses(replies), { 200: 1, 422: 4 });

  await assertRefused(scan(booking.shortCode), 422, 'already_checked_in', { checkedInAt: START });
  assertHas(await ok(anna.get(`/bookings/${booking.id}`)), { status: 'checked_in' });
});

test('each other case has its own answer, the first that applies', async () => {
  const credit = await (await subscribe(anna, beach, 'B7')).newCode();
  const [foreign] = (await book(server, anna, (await openBeach(server)).spot('A1'), TODAY))
    .bookings;
  const [cancelled, later] = await booked(['A2', 'A3'], '2027-07-20');
  await ok(anna.post(`/bookings/${cancelled.id}/cancel`));
  const [unpaid] = (await ok(anna.post('/bookings', wanting(beach.spot('A4'), TOMORROW)))).bookings;

  await assertRefused(scan(credit.qr), 422, 'credit_code');
  await assertRefused(scan(credit.shortCode), 422, 'credit_code');
  await assertRefused(scan(foreign.qr), 422, 'code_not_valid');
  await assertRefused(scan('WIFI:S:beach;;'), 422, 'code_not_valid');
  await assertRefused(scan(cancelled.qr), 422, 'booking_cancelled');
  await assertRefused(scan(unpaid.qr), 422, 'not_paid');
  await assertRefused(scan(later.qr), 422, 'wrong_day', { date: '2027-07-20' });
});

test('the code of any day of a stay finds today’s booking, and offers the family’s other spots', async () => {
  const [a1Today, a2Today, a1Tomorrow] = await booked(['A1', 'A2'], [TODAY, TOMORROW]);

  const arrival = await ok(scan(a1Tomorrow.qr));
  assertHas(arrival, { id: a1Today.id, status: 'checked_in', customerName: 'Anna Rossi' });
  assert.deepEqual(
    arrival.companions.map(({ id }) => id),
    [a2Today.id],
  );

  const { bookings } = await ok(mark(a2Today, true));
  assert.deepEqual(
    bookings.map(({ status }) => status),
    ['checked_in', 'checked_in', 'confirmed', 'confirmed'],
  );
});

test('a stay’s code still finds today’s booking after that day was moved', async () => {
  const [today, tomorrow] = await booked('A1', [TODAY, TOMORROW]);
  const move = { bookingIds: [today.id], spotId: beach.spot('C1').id };
  await ok(beach.owner.post(`/establishments/${beach.id}/orders/${today.orderId}/move`, move));

  assertHas(await ok(scan(tomorrow.qr)), { id: today.id, spotLabel: 'C1' });
});

test('a check-in can be undone on the same day only', async () => {
  const [booking] = await booked('A1', TODAY);
  await ok(scan(booking.qr));
  assertHas((await ok(mark(booking, false))).bookings[0], {
    status: 'confirmed',
    checkedInAt: null,
  });

  await ok(scan(booking.qr));
  server.advance(DAY);
  await assertRefused(mark(booking, false), 422, 'wrong_day');
  await assertRefused(scan(booking.qr), 422, 'wrong_day');
});

test('a check-in says what is still to pay for the whole stay', async () => {
  const [paid] = await booked('A1', TODAY);
  const sale = await ok(
    sellAtDesk(beach, beach.spot('A2'), [TODAY, TOMORROW], { paidWith: 'later' }),
  );

  assertHas(await ok(scan(paid.qr)), { dueCents: 0 });
  assertHas(await ok(scan(sale.bookings[0].shortCode)), { dueCents: 5000 });
});
