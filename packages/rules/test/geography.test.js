import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  coarsePosition,
  distanceKm,
  formatDistance,
  nearestFirst,
  roundedOut,
} from '../src/index.js';

const SEEDED = { seed: 7, numRuns: 200 };

const around = (degrees) =>
  fc.integer({ min: -5000, max: 5000 }).map((step) => degrees + step / 100_000);
const nearViareggio = { lat: around(43.87), lng: around(10.24) };
const position = fc.record(nearViareggio);
const beaches = fc.array(fc.record({ ...nearViareggio, matchGrade: fc.nat(1) }), {
  minLength: 20,
  maxLength: 40,
});

test('Rome is 477 km from Milan', () => {
  assert.equal(
    Math.round(distanceKm({ lat: 41.9028, lng: 12.4964 }, { lat: 45.4642, lng: 9.19 })),
    477,
  );
});

test('a coarse position is in round figures, and under a kilometre and a half off', () => {
  const check = (exact) => {
    const coarse = coarsePosition(exact);
    assert.match(`${coarse.lat},${coarse.lng}`, /^\d+\.\d[2468]?,\d+\.\d[2468]?$/);
    assert.ok(distanceKm(exact, coarse) < 1.5);
  };
  fc.assert(fc.property(position, check), SEEDED);
});

test('wherever a page ends, what is shown is the start of the true order', () => {
  const check = (all, exact, loaded) => {
    const fromServer = nearestFirst(all, coarsePosition(exact), { hasMore: false });
    const shown = nearestFirst(fromServer.slice(0, loaded), exact, { hasMore: true });
    const whole = nearestFirst(fromServer, exact, { hasMore: false });
    assert.deepEqual(shown, whole.slice(0, shown.length));
  };
  fc.assert(fc.property(beaches, position, fc.nat(40), check), SEEDED);
});

test('an area is rounded outwards, the same after a nudge, and stays on the globe', () => {
  const view = { south: 43.81, west: 10.2, north: 43.93, east: 10.29 };
  assert.deepEqual(roundedOut(view), {
    south: 43.796875,
    west: 10.1875,
    north: 43.9375,
    east: 10.296875,
  });
  assert.deepEqual(roundedOut({ ...view, west: 10.201, east: 10.291 }), roundedOut(view));
  assert.deepEqual(roundedOut({ south: -89, west: -300, north: 89, east: 300 }), {
    south: -90,
    west: -180,
    north: 90,
    east: 180,
  });
});

test('distances follow the language', () => {
  const spelt = (language) =>
    [0.01, 0.34, 0.96, 1.24, 48.4].map((km) => formatDistance(km, language).replace(/\s/, ' '));
  assert.deepEqual(spelt('en'), ['100 m', '300 m', '1 km', '1.2 km', '48 km']);
  assert.equal(spelt('it')[3], '1,2 km');
});
