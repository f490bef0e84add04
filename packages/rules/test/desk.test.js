import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  arrivesWithSale,
  bookingActions,
  canSellSpot,
  closureImpact,
  deskCancellationChoices,
  moveChoices,
  paidCents,
  stateRuns,
} from '../src/index.js';

const today = '2027-08-15';

const booking = (spotId, day, status = 'confirmed') => ({
  id: `${spotId}/${day}`,
  spotId,
  date: `2027-08-${day}`,
  status,
  amountCents: 2500,
  isPaid: true,
});

const SALE = [
  booking('A1', 14, 'checked_in'),
  booking('A1', 15, 'checked_in'),
  booking('A2', 15),
  booking('A1', 16),
  booking('A1', 17, 'cancelled'),
];
const [past, arrived, expected, coming, cancelled] = SALE;

const actionsOn = (shown, role) => bookingActions(shown, { bookings: SALE, today, role });

const allowed = (shown, role) =>
  Object.entries(actionsOn(shown, role)).flatMap(([action, may]) => (may === true ? action : []));

const byScope = (choices) =>
  Object.fromEntries(choices.map(({ scope, bookings }) => [scope, bookings]));

test('what may be done follows the role, the status and the date', () => {
  assert.deepEqual(allowed(expected, 'staff'), ['canCheckIn']);
  assert.deepEqual(allowed(coming, 'staff'), []);
  assert.deepEqual(allowed(arrived, 'manager'), ['canUndoCheckIn', 'canMove', 'canCancel']);
  assert.deepEqual(allowed(coming, 'owner'), ['canMove', 'canCancel']);
  assert.deepEqual(allowed(past, 'owner'), ['canCancel']);
  assert.deepEqual(allowed(cancelled, 'owner'), []);
});

test('once one spot has arrived, the party’s others for today are offered', () => {
  assert.deepEqual(actionsOn(arrived, 'staff').companions, [expected]);
  assert.deepEqual(actionsOn(expected, 'staff').companions, []);
});

test('a move takes one day, or the days still kept on that spot', () => {
  assert.deepEqual(byScope(moveChoices(SALE, arrived)), {
    booking: [arrived],
    rest: [arrived, coming],
  });
  assert.deepEqual(byScope(moveChoices(SALE, coming)), { booking: [coming] });
});

test('cancelling a stay refunds days that are over only when asked from one of them', () => {
  const wholeStay = (shown) => byScope(deskCancellationChoices(SALE, shown, today)).all;
  assert.deepEqual(wholeStay(coming), [arrived, expected, coming]);
  assert.equal(paidCents(wholeStay(past)), 10_000);
  assert.equal(paidCents([{ ...coming, isPaid: false }]), 0);
});

test('the desk sells free and released spots on open days', () => {
  const states = ['vacant', 'paying', 'to_arrive', 'arrived', 'season', 'released', 'blocked'];
  const onSale = (dayState) => states.filter((state) => canSellSpot({ state }, dayState));
  assert.deepEqual([onSale('open'), onSale('closed')], [['vacant', 'released'], []]);
});

test('only someone who pays now for today arrives with the sale', () => {
  assert.equal(arrivesWithSale({ dates: [today, coming.date], paidWith: 'card' }, today), true);
  assert.equal(arrivesWithSale({ dates: [today], paidWith: 'later' }, today), false);
  assert.equal(arrivesWithSale({ dates: [coming.date], paidWith: 'cash' }, today), false);
});

test('equal days in a row make one run', () => {
  assert.deepEqual(stateRuns(['free', 'free', 'booked', 'free']), [
    { state: 'free', start: 0, length: 2 },
    { state: 'booked', start: 2, length: 1 },
    { state: 'free', start: 3, length: 1 },
  ]);
});

test('a closure waits for refunds under way, but not for failed or deferred ones', () => {
  const online = (orderId, refund) => ({ ...cancelled, orderId, paidWith: 'online', ...refund });
  const family = { ...expected, orderId: 'family', paidWith: 'cash' };
  const { online: travellers, ...impact } = closureImpact([
    family,
    online('sending', { refundStatus: 'pending' }),
    online('deferred', { refundStatus: 'pending', refundDeferred: true }),
    online('refused', { refundStatus: 'failed' }),
    family,
  ]);
  assert.equal(travellers.length, 3);
  assert.deepEqual(impact, {
    atDesk: [[family, family]],
    inTill: [[family, family]],
    standing: 2,
    settled: 2,
    failedCents: 2500,
  });
});
