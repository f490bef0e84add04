import assert from 'node:assert/strict';
import { test } from 'node:test';
import { occupancyOf, takingsRanges } from '../src/index.js';

test('the usual ranges follow the calendar, and a long season is cut to a year', () => {
  const ranges = takingsRanges({
    today: '2028-03-31',
    seasonStart: '2026-01-01',
    seasonEnd: '2030-01-01',
  });
  assert.deepEqual(ranges.lastMonth, { from: '2028-02-01', to: '2028-02-29' });
  assert.deepEqual(ranges.season, { from: '2027-04-01', to: '2028-03-31' });

  const summer = { seasonStart: '2027-06-01', seasonEnd: '2027-09-15' };
  for (const today of ['2027-01-07', '2029-01-07']) {
    assert.deepEqual(takingsRanges({ today, ...summer }).season, {
      from: '2027-06-01',
      to: '2027-09-15',
    });
  }
});

test('closed days do not count towards occupancy', () => {
  const day = { spots: 10, bookedSpots: 5, seasonSpots: 2, isOpen: true };
  const storm = { ...day, bookedSpots: 0, isOpen: false };
  assert.deepEqual(occupancyOf([day, storm]), { booked: 0.5, season: 0.2 });
  assert.deepEqual(occupancyOf([storm]), { booked: 0, season: 0 });
});
