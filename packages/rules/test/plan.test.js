import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { layOutPlan, rowName, rowPrice, rowsWithin, spotCentre } from '../src/index.js';

const sizes = { spotWidth: 50, rowHeight: () => 60, walkwaySize: 20 };
const spotAt = ([row, col]) => ({ id: `${row}:${col}`, row, col });
const anyNumber = fc.integer({ min: 1, max: 25 });
const anySpots = fc
  .uniqueArray(fc.tuple(anyNumber, anyNumber), { selector: String, minLength: 1, size: 'medium' })
  .map((positions) => positions.map(spotAt));

test('a run of empty columns or rows is one walkway, and empty edges take no room', () => {
  const plan = layOutPlan([spotAt([2, 3]), spotAt([2, 4]), spotAt([5, 900])], sizes);

  assert.deepEqual(plan.walkwaysToSea, [100]);
  assert.deepEqual(plan.walkwaysAlongSea, [60]);
  assert.deepEqual([plan.width, plan.height], [170, 140]);
  assert.deepEqual(spotCentre(plan, '5:900'), { x: 145, y: 110 });
  assert.equal(spotCentre(plan, 'retired'), null);
});

test('every spot has a full-size place of its own inside the plan', () => {
  const property = fc.property(anySpots, (spots) => {
    const plan = layOutPlan(spots, sizes);
    for (const spot of spots) {
      const { x, y } = spotCentre(plan, spot.id);
      const area = { left: x - 25, right: x + 25, top: y - 30, bottom: y + 30 };
      const found = rowsWithin(plan, area).flatMap((row) => row.places.map((place) => place.spot));
      assert.deepEqual(found, [spot]);
      assert.ok(area.left >= 0 && area.right <= plan.width);
      assert.ok(area.top >= 0 && area.bottom <= plan.height);
    }
  });
  fc.assert(property, { seed: 815, numRuns: 200 });
});

test('a row is named after its labels, or numbered when they share no letters', () => {
  const nameOf = (...labels) => rowName(labels.map((label) => ({ label, row: 4 })));

  assert.equal(nameOf('C1', 'C12'), 'C');
  assert.equal(nameOf('401', '402'), '4');
  assert.equal(nameOf('C1', 'Gazebo 2'), '4');
});

test("a row's price ignores spots that are not sold online and owns up to being mixed", () => {
  const free = { state: 'free', priceCents: 2500 };
  const dearer = { state: 'taken', priceCents: 4000 };
  const offline = { state: 'not_online', priceCents: 1000 };

  assert.deepEqual(rowPrice([free, offline]), { fromCents: 2500, isMixed: false });
  assert.deepEqual(rowPrice([dearer, free]), { fromCents: 2500, isMixed: true });
  assert.equal(rowPrice([offline]), null);
});
