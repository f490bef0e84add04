import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  cancellationChoices,
  coversExactly,
  hasLiveCode,
  leadingBooking,
  refundState,
  stayState,
} from '../src/index.js';

const booking = (day, status) => ({
  id: day,
  spotId: 'c4',
  date: `2027-07-${day}`,
  status,
  cancellableUntil: `2027-07-${day - 1}T16:00:00Z`,
});
const bookings = [
  booking(14, 'checked_in'),
  booking(15, 'cancelled'),
  booking(16, 'confirmed'),
  booking(17, 'cancelled'),
];

test("a pass opens on today's code, else the next, else the last day that was kept", () => {
  const opensOn = (today) => leadingBooking({ bookings, today }).date;

  assert.equal(opensOn('2027-07-14'), '2027-07-14');
  assert.equal(opensOn('2027-07-15'), '2027-07-16');
  assert.equal(opensOn('2027-08-01'), '2027-07-16');
});

test('a cancelled day reads as a cancelled booking only when nothing of the stay is left', () => {
  assert.equal(stayState(bookings, bookings[1], '2027-07-14'), 'part_cancelled');
  assert.equal(stayState(bookings, bookings[2], '2027-07-14'), 'confirmed');
  assert.equal(stayState(bookings, bookings[3], '2027-07-17'), 'cancelled');
});

test('cancelled, unpaid and past bookings have no live code', () => {
  const all = [...bookings, booking(18, 'held'), booking(19, 'expired')];
  const live = all.filter((each) => hasLiveCode(each, '2027-07-15'));

  assert.deepEqual(live, [bookings[2]]);
});

test('only confirmed bookings can be cancelled, and only before their deadline', () => {
  const cancellableAt = (now) =>
    cancellationChoices(bookings, bookings[0], now).flatMap((choice) => choice.bookings);

  assert.deepEqual(cancellableAt('2027-07-01T00:00:00Z'), [bookings[2]]);
  assert.deepEqual(cancellableAt('2027-07-15T15:59:59Z'), [bookings[2]]);
  assert.deepEqual(cancellableAt('2027-07-15T16:00:00Z'), []);
});

test('an order matches a stay in any order, but not in part', () => {
  assert.equal(coversExactly(bookings, bookings.toReversed()), true);
  assert.equal(coversExactly(bookings, bookings.slice(1)), false);
});

test('a refund is deferred only while it is pending', () => {
  assert.equal(refundState({ refundStatus: 'pending', refundDeferred: true }), 'deferred');
  assert.equal(refundState({ refundStatus: 'done', refundDeferred: true }), 'done');
});

test('a pass offers to cancel its booking, its day, its spot or everything, each once', () => {
  const stay = ['c4', 'c5'].flatMap((spotId) =>
    [14, 15].map((day) => ({ ...booking(day, 'confirmed'), spotId, id: `${spotId} ${day}` })),
  );
  const offered = (among, now) =>
    cancellationChoices(among, stay[0], now).map((each) => `${each.scope} ${each.bookings.length}`);

  assert.deepEqual(offered(stay, '2027-07-01'), ['booking 1', 'day 2', 'spot 2', 'all 4']);
  assert.deepEqual(offered(stay.slice(0, 1), '2027-07-01'), ['booking 1']);
  assert.deepEqual(offered(stay, '2027-07-14'), ['spot 1', 'all 2']);
  assert.deepEqual(offered(stay, '2027-07-15'), []);
});
