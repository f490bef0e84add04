import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  cancellationDeadline,
  dateAt,
  datesFrom,
  daysBetween,
  formatTime,
  hasPassed,
  isTimeZone,
} from '../src/index.js';

const anyDate = fc.integer({ min: 0, max: 3650 }).map((days) => addDays('2026-01-01', days));
const anyZone = fc.constantFrom(
  'Europe/Rome',
  'Atlantic/Canary',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);
const seeded = { seed: 815, numRuns: 300 };

test('the cancellation deadline is 18:00 on the day before, in any zone', () => {
  const property = fc.property(anyDate, anyZone, (date, zone) => {
    const deadline = cancellationDeadline(date, zone);
    assert.equal(dateAt(deadline, zone), addDays(date, -1));
    assert.equal(formatTime(deadline, zone), '18:00');
  });
  fc.assert(property, seeded);
});

test('the cancellation deadline follows both clock changes', () => {
  const inRome = (date) => cancellationDeadline(date, 'Europe/Rome').toISOString();
  assert.equal(inRome('2027-03-28'), '2027-03-27T17:00:00.000Z');
  assert.equal(inRome('2027-03-29'), '2027-03-28T16:00:00.000Z');
  assert.equal(inRome('2027-10-31'), '2027-10-30T16:00:00.000Z');
  assert.equal(inRome('2027-11-01'), '2027-10-31T17:00:00.000Z');
});

test('a cut-off is exclusive', () => {
  const deadline = '2027-07-13T16:00:00.000Z';
  assert.equal(hasPassed(deadline, new Date('2027-07-13T15:59:59.999Z')), false);
  assert.equal(hasPassed(deadline, new Date(deadline)), true);
});

test('the date changes at the beach’s midnight', () => {
  assert.equal(dateAt(new Date('2027-07-13T21:59:59Z'), 'Europe/Rome'), '2027-07-13');
  assert.equal(dateAt(new Date('2027-07-13T22:00:00Z'), 'Europe/Rome'), '2027-07-14');
});

test('a range holds each of its dates once, in order', () => {
  const property = fc.property(anyDate, fc.nat(400), (first, days) => {
    const dates = datesFrom(first, addDays(first, days));
    assert.deepEqual(dates, [...new Set(dates)].sort());
    assert.equal(dates.length, days + 1);
    assert.equal(daysBetween(first, dates.at(-1)), days);
  });
  fc.assert(property, seeded);
});

test('only named zones count as time zones', () => {
  assert.deepEqual(['Europe/Rome', 'UTC', '+02:00', 'CET', 'Europe/Atlantis'].filter(isTimeZone), [
    'Europe/Rome',
    'UTC',
  ]);
});
