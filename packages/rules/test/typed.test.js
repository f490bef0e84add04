import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  LANGUAGES,
  addDays,
  firstLayout,
  formatDate,
  formatPosition,
  layOutPlan,
  readDate,
  readPosition,
  spotBeside,
} from '../src/index.js';

const seeded = { seed: 815, numRuns: 300 };
const rounded = ({ lat, lng }) => [lat, lng].map((degrees) => Number(degrees?.toFixed(4)));

test('dates are read day first, as people type them', () => {
  const spellings = [
    '1/6/2027',
    '01.06.27',
    '1-6-27',
    '010627',
    '01062027',
    '1/6',
    '1 giu 2027',
    '1° giugno',
    '1st June 2027',
    'martedì 1 giugno 2027',
    '2027-06-01',
  ];
  for (const typed of spellings) assert.equal(readDate(typed, '2027'), '2027-06-01', typed);
});

test('what is no date is not guessed at', () => {
  for (const typed of [
    '',
    '1',
    '31/9/2027',
    '29/2/2027',
    '6/13/2027',
    '1/6/202',
    '1 ma 2027',
    'June 2027',
    'soon',
  ]) {
    assert.equal(readDate(typed, '2027'), null, typed);
  }
});

test('a date reads back as it is shown, in every language', () => {
  const readsBack = (days, language) => {
    const date = addDays('2026-01-01', days);
    assert.equal(readDate(formatDate(date, language, 'dayMonthYear')), date);
  };
  fc.assert(fc.property(fc.nat(1500), fc.constantFrom(...LANGUAGES), readsBack), seeded);
});

test('positions are read as people copy them', () => {
  const spellings = [
    '43.86, 10.24',
    '43.86,10.24',
    '43,86 10,24',
    '43,86; 10,24',
    '43,86,10,24',
    '(43.86, 10.24)',
    'Lat. 43.86 Long. 10.24',
    `43°51'36"N 10°14'24"E`,
    `43° 51,6′ N, 10° 14′ 24″ E`,
    'N 43 51.6 E 10 14.4',
    '10.24 E 43.86 N',
    'https://www.google.com/maps/place/Bagno/@43.9,10.1,15z/data=!4m6!3d43.86!4d10.24',
    'https://www.google.it/maps/@43.86,10.24,17z',
    'https://maps.apple.com/?ll=43.86%2C10.24&q=Bagno',
    'https://www.openstreetmap.org/?mlat=43.86&mlon=10.24#map=12/43.9/10.1',
    'openstreetmap.org/#map=17/43.86/10.24',
    'geo:43.86,10.24',
  ];
  for (const typed of spellings)
    assert.deepEqual(rounded(readPosition(typed)), [43.86, 10.24], typed);
  assert.deepEqual(rounded(readPosition(`36°30'N 4°54'O`)), [36.5, -4.9]);
  assert.deepEqual(rounded(readPosition('-22.97, -43.18')), [-22.97, -43.18]);
});

test('a doubtful position gets a reason instead of a guess', () => {
  const problems = {
    ' ': 'empty',
    '43,10': 'ambiguous',
    '43,86,10': 'ambiguous',
    '43 86 10 24': 'ambiguous',
    '43.86 10.24 12.5': 'ambiguous',
    '10.24, 43.86': 'swapped',
    '143.86, 10.24': 'unreadable',
    '43.86 N 10.24 N': 'unreadable',
    "43°86'N 10°24'E": 'unreadable',
    'Via Roma 4': 'unreadable',
    'https://maps.app.goo.gl/a1.5B2.5': 'link',
  };
  for (const [typed, problem] of Object.entries(problems))
    assert.deepEqual(readPosition(typed), { problem }, typed);
});

test('a position reads back as it is shown, anywhere on earth', () => {
  const upTo = (degrees) =>
    fc.integer({ min: -degrees * 1e4, max: degrees * 1e4 }).map((steps) => steps / 1e4);
  const readsBack = (lat, lng) =>
    assert.deepEqual(rounded(readPosition(formatPosition({ lat, lng }))), [lat, lng]);
  fc.assert(fc.property(upTo(90), upTo(180), readsBack), seeded);
});

test('labels run on across a first layout’s walkway, and so do the arrow keys', () => {
  const spots = firstLayout({ rows: 2, columns: 3, hasWalkway: true });
  assert.deepEqual(
    spots.map(({ label, col }) => `${label}@${col}`),
    ['A1@1', 'A2@2', 'A3@4', 'B1@1', 'B2@2', 'B3@4'],
  );

  const plan = layOutPlan(spots, { spotWidth: 1, rowHeight: () => 1, walkwaySize: 1 });
  const steps = [{ across: 1 }, { across: -1 }, { down: 1 }, { down: -1 }];
  assert.deepEqual(
    steps.map((step) => spotBeside(plan, spots[1], step)?.label),
    ['A3', 'A1', 'B2', undefined],
  );
});
