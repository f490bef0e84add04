import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  changedIds,
  countDay,
  daySearch,
  latestBookings,
  occupancyPercent,
  steadyRows,
} from '../src/index.js';

const DAY = [
  ['A10', 'Niccolò D’Angelo', 'K7M4QX', 'checked_in', true],
  ['A1', 'Jørgen Weiß', 'B7ZZZZ', 'confirmed', false],
  ['B7', 'Anna De Luca', 'HHH222', 'cancelled', false],
  ['C2', null, 'PPP333', 'confirmed', true],
  ['C3', 'Иван Петров', 'RRR444', 'confirmed', true],
].map(([spotLabel, customerName, shortCode, status, isPaid]) => ({
  id: spotLabel,
  spotLabel,
  customerName,
  shortCode,
  status,
  isPaid,
}));

const idsOf = (rows) => rows.map((row) => row.id);

test('a cancelled booking is counted apart, and is never unpaid', () => {
  assert.deepEqual(countDay(DAY), { all: 4, to_arrive: 3, arrived: 1, unpaid: 1, cancelled: 1 });
});

test('a search forgives case, accents, spaces and word order, and puts the exact spot first', () => {
  const search = daySearch(DAY);
  const found = {
    "NICCOLO d'angelo": ['A10'],
    'weiss jorgen': ['A1'],
    deluca: ['B7'],
    петров: ['C3'],
    ' b 7 ': ['B7'],
    'anna b7': ['B7'],
    a1: ['A1', 'A10'],
    'k7m 4q': ['A10'],
    'ppp-333': ['C2'],
    null: [],
    '': idsOf(DAY),
  };
  for (const [typed, ids] of Object.entries(found)) {
    assert.deepEqual(idsOf(search(typed)), ids, typed);
  }
});

test('whatever changes, shown rows keep their places and every wanted row is there once', () => {
  const later = DAY.map((booking) => ({ ...booking, isFresh: true }));
  const holdsStill = fc.property(fc.shuffledSubarray(DAY), fc.subarray(later), (shown, wanted) => {
    const rows = steadyRows(shown, wanted, later);
    const joined = idsOf(wanted).filter((id) => !idsOf(shown).includes(id));
    assert.deepEqual(idsOf(rows), [...idsOf(shown), ...joined]);
    assert.ok(rows.every((row) => row.isFresh));
  });
  fc.assert(holdsStill, { seed: 815 });
});

test('new and changed items are told from those that stayed as they were', () => {
  const later = [{ ...DAY[0] }, { ...DAY[1], status: 'checked_in' }, DAY[2]];
  assert.deepEqual(
    changedIds(DAY.slice(0, 2), later, (row) => row.status),
    ['A1', 'B7'],
  );
});

test('occupancy is 100% only when full, and 0% only when empty', () => {
  const percent = (spots, bookedSpots, seasonSpots = 0) =>
    occupancyPercent({ spots, bookedSpots, seasonSpots });
  assert.deepEqual(
    [percent(0, 0), percent(2000, 1), percent(8, 2, 2), percent(2000, 1999), percent(8, 5, 3)],
    [0, 1, 50, 99, 100],
  );
});

test('an arrival makes an old booking one of the latest', () => {
  const at = (hour) => `2027-08-15T${hour}:00:00Z`;
  const bookings = [
    { id: 'arrived', createdAt: at(10), checkedInAt: at(13) },
    { id: 'early', createdAt: at(11), checkedInAt: null },
    { id: 'late', createdAt: at(12), checkedInAt: null },
  ];
  assert.deepEqual(idsOf(latestBookings(bookings, 2)), ['arrived', 'late']);
});
