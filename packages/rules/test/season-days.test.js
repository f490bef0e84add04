import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  applyDayChanges,
  datesFrom,
  earningRange,
  firstChangeableDate,
  lockDaysBefore,
  periodChoices,
} from '../src/index.js';

const july = (day) => `2027-07-${day}`;

const day = (number, state, lockReason = null, creditCents = 1500) => ({
  date: july(number),
  state,
  lockReason,
  creditCents,
  isOnSale: state === 'released',
});

const DAYS = [
  day(10, 'resold', 'resold', 9900),
  day(11, 'own', null, 1250),
  day(12, 'released'),
  day(13, 'released', 'being_paid'),
  day(14, 'own', null, 2000),
];

test('today can change until the beach’s clocks strike 08:00, on clock-change days too', () => {
  const cases = {
    '2027-03-28T05:59:59Z': '2027-03-28',
    '2027-03-28T06:00:00Z': '2027-03-29',
    '2027-10-30T22:00:00Z': '2027-10-31',
    '2027-10-31T06:59:59Z': '2027-10-31',
    '2027-10-31T07:00:00Z': '2027-11-01',
  };
  for (const [now, date] of Object.entries(cases)) {
    assert.equal(firstChangeableDate(new Date(now), 'Europe/Rome'), date, now);
  }
});

test('a passed cut-off locks every earlier day but a resold one', () => {
  const states = lockDaysBefore(DAYS, july(14)).map(({ state }) => state);
  assert.deepEqual(states, ['resold', 'locked', 'locked', 'locked', 'own']);
});

test('unsaved changes look as they will once saved one by one, and spare locked days', () => {
  const change = fc.record({
    dates: fc.subarray(DAYS.map(({ date }) => date)),
    released: fc.boolean(),
  });
  const locked = (days) => days.filter(({ lockReason }) => lockReason);
  const property = fc.property(fc.array(change), (changes) => {
    const shown = applyDayChanges(DAYS, changes);
    const saved = changes.reduce((days, one) => applyDayChanges(days, [one]), DAYS);
    assert.deepEqual(shown, saved);
    assert.deepEqual(locked(shown), locked(DAYS));
  });
  fc.assert(property, { seed: 8 });
});

test('only days that can still change say what a day earns', () => {
  assert.deepEqual(earningRange(DAYS), { leastCents: 1250, mostCents: 2000 });
  assert.equal(earningRange(lockDaysBefore(DAYS, july(15))), null);
});

test('a period leaves out locked days, and is no longer than one request takes', () => {
  assert.deepEqual(periodChoices(DAYS, { first: july(11), last: july(14) }), {
    toRelease: [july(11), july(14)],
    toTakeBack: [july(12)],
    lockedCount: 1,
    creditCents: 3250,
  });

  const [first, last] = ['2027-01-01', '2028-12-31'];
  const twoYears = datesFrom(first, last).map((date) => ({ ...DAYS[1], date }));
  assert.equal(periodChoices(twoYears, { first, last }).toRelease.length, 366);
});
