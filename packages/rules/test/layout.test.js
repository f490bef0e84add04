import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as rules from '../src/index.js';

const seeded = { seed: 815, numRuns: 300 };

function beach(rows, columns, hasWalkway = false) {
  const details = { loungers: 2, dayPriceCents: 2500, soldOnline: true };
  return rules
    .firstLayout({ rows, columns, hasWalkway })
    .map((spot) => ({ ...spot, ...details, id: `saved ${spot.label}` }));
}

const draftOf = (spots) => rules.startDraft({ version: 1, spots });
const ids = (...labels) => new Set(labels.map((label) => `saved ${label}`));
const labelsOf = (spots) => rules.inReadingOrder(spots).map((spot) => spot.label);
const assertDistinct = (spots, keyOf) => assert.equal(new Set(spots.map(keyOf)).size, spots.length);

const upTo = (max, min = 1) => fc.integer({ min, max });
const anyBeach = fc.tuple(upTo(5), upTo(9), fc.boolean()).map((size) => beach(...size));
const anyPlace = fc.record({ row: upTo(7), col: upTo(11) });
const anyAxis = fc.constantFrom('row', 'col');
const anyArea = fc.tuple(anyPlace, anyPlace).map((corners) => rules.areaBetween(...corners));

const editWith = (edit, ...inputs) =>
  fc.tuple(...inputs).map((values) => (spots) => edit(spots, ...values));
const inArea = (edit) => (spots, area, value) =>
  edit(spots, rules.idsOf(rules.spotsInArea(spots, area)), value);

const anyEdits = fc.array(
  fc.oneof(
    editWith(rules.addSpots, anyArea.map(rules.placesInArea)),
    editWith(inArea(rules.removeSpots), anyArea),
    editWith(
      inArea(rules.moveSpots),
      anyArea,
      fc.record({ down: upTo(3, -3), across: upTo(3, -3) }),
    ),
    editWith(inArea(rules.changeSpots), anyArea, fc.record({ loungers: upTo(4) })),
    editWith(rules.openWalkway, anyAxis, upTo(9)),
    editWith(rules.closeWalkway, anyAxis, upTo(9)),
    editWith(rules.insertLine, anyAxis, upTo(9), fc.constantFrom('before', 'after')),
    editWith(rules.spreadOnline, upTo(100, 0), fc.constant(new Set())),
  ),
  { maxLength: 12 },
);

const applyAll = (draft, edits) =>
  edits.reduce((current, edit) => rules.editDraft(current, edit) ?? current, draft);

test('no edit gives two spots one place, id or label, or takes a spot off the plan', () => {
  const property = fc.property(anyBeach, anyEdits, (saved, edits) => {
    const { spots } = applyAll(draftOf(saved), edits);
    assertDistinct(spots, rules.placeKey);
    assertDistinct(spots, (spot) => spot.id);
    assert.deepEqual(rules.spotsSharingLabel(spots), []);
    for (const spot of spots) rules.layoutSpotField.parse(spot);
  });
  fc.assert(property, seeded);
});

test('undo restores each earlier plan, and redo each later one', () => {
  const property = fc.property(anyBeach, anyEdits, (saved, edits) => {
    let draft = draftOf(saved);
    const plans = [saved];
    for (const edit of edits) {
      draft = applyAll(draft, [edit]);
      if (draft.spots !== plans.at(-1)) plans.push(draft.spots);
    }
    for (const plan of structuredClone(plans).reverse()) {
      assert.deepEqual(draft.spots, plan);
      draft = rules.undoDraft(draft);
    }
    for (const plan of plans) {
      assert.deepEqual(draft.spots, plan);
      draft = rules.redoDraft(draft);
    }
  });
  fc.assert(property, seeded);
});

test('a percentage is met in all, and by every row to within one spot', () => {
  const property = fc.property(anyBeach, anyEdits, upTo(100, 0), (saved, edits, percent) => {
    const spots = rules.spreadOnline(applyAll(draftOf(saved), edits).spots, percent, new Set());
    const missedBy = (some) =>
      Math.abs(some.filter((spot) => spot.soldOnline).length - (some.length * percent) / 100);
    assert.ok(missedBy(spots) <= 0.5);
    for (const row of rules.layoutRows(spots)) assert.ok(missedBy(row.spots) < 1);
  });
  fc.assert(property, seeded);
});

test('a percentage is met by the other spots, and leaves subscribers’ as they are', () => {
  const property = fc.property(anyBeach, upTo(99, 0), (saved, percent) => {
    const { spots } = draftOf(saved);
    const subscribed = spots.filter((_, index) => index % 3 === 0);
    const ids = rules.idsOf(subscribed);
    const spread = rules.spreadOnline(spots, percent, ids);
    const others = rules.removeSpots(spread, ids);
    const online = others.filter((spot) => spot.soldOnline);
    assert.ok(rules.isSameLayout(subscribed, rules.removeSpots(spread, rules.idsOf(others))));
    assert.equal(online.length, Math.round((others.length * percent) / 100));
  });
  fc.assert(property, seeded);
});

test('two people’s edits combine into a plan whose places and ids the server accepts', () => {
  const property = fc.property(anyBeach, anyEdits, anyEdits, (saved, myEdits, theirEdits) => {
    const asSaved = (spot) =>
      rules.isDraftSpot(spot) ? { ...spot, id: `saved ${spot.id}` } : spot;
    const theirs = applyAll(draftOf(saved), theirEdits).spots.map(asSaved);
    const mine = applyAll(draftOf(saved), myEdits);

    const sent = rules.layoutToSave(rules.rebaseDraft(mine, { version: 2, spots: theirs }));
    assert.equal(sent.version, 2);
    assertDistinct(sent.spots, rules.placeKey);
    assert.ok(sent.spots.every(({ id }) => id === null || rules.idsOf(theirs).has(id)));
  });
  fc.assert(property, seeded);
});

test('combining keeps each side’s change to one spot', () => {
  const saved = beach(1, 2);
  const mine = applyAll(draftOf(saved), [
    (all) => rules.changeSpots(all, ids('A1'), { loungers: 4 }),
  ]);
  const theirs = [{ ...saved[0], dayPriceCents: 4000 }];
  assert.deepEqual(rules.rebaseDraft(mine, { version: 2, spots: theirs }).spots, [
    { ...saved[0], loungers: 4, dayPriceCents: 4000 },
  ]);
});

test('a value typed key by key is one step, and a slip leaves the plan as it was', () => {
  const start = draftOf(beach(1, 1));
  const type = (draft, dayPriceCents) =>
    rules.editDraft(draft, (all) => rules.changeSpots(all, ids('A1'), { dayPriceCents }), 'price');
  const typed = [100, 120, 125].reduce(type, start);
  assert.deepEqual(typed.past, [start.spots]);
  assert.equal(rules.editDraft(typed, (all) => all, 'price').spots, start.spots);
});

test('new spots are named in the plan’s own style, and walkways count for nothing', () => {
  const widened = rules.insertLine(beach(1, 2, true), 'col', 3, 'after');
  const grown = rules.insertLine(widened, 'row', 1, 'before');
  assert.deepEqual(labelsOf(grown), ['B1', 'B2', 'B3', 'A1', 'A2', 'A3']);
  const renamed = rules.labelByRow(rules.openWalkway(grown, 'row', 2), rules.idsOf(grown));
  assert.deepEqual(labelsOf(renamed), ['A1', 'A2', 'A3', 'B1', 'B2', 'B3']);

  const numbered = rules.labelInSequence(beach(1, 2), ids('A1', 'A2'), 101);
  assert.deepEqual(labelsOf(rules.insertLine(numbered, 'row', 1, 'after')), [
    '101',
    '102',
    '103',
    '104',
  ]);
});

test('one odd label does not cost a row its letter', () => {
  const spots = rules.changeSpots(beach(1, 3), ids('A3'), { label: '12bis' });
  assert.equal(rules.layoutRows(spots)[0].name, 'A');
  assert.equal(rules.addSpots(spots, [{ row: 1, col: 4 }]).at(-1).label, 'A3');
});

test('a plan does not grow past its limits', () => {
  assert.equal(rules.insertLine(beach(50, 100), 'row', 1, 'after'), null);
  assert.equal(rules.insertLine(beach(200, 1), 'row', 200, 'after'), null);
  assert.equal(rules.openWalkway(beach(200, 1), 'row', 2), null);
});

test('a period’s prices stay with their spots when rows are put in or closed up', () => {
  const anyRowEdit = fc.oneof(
    editWith(rules.openWalkway, fc.constant('row'), upTo(7)),
    editWith(rules.closeWalkway, fc.constant('row'), upTo(7)),
    editWith(rules.insertLine, fc.constant('row'), upTo(7), fc.constantFrom('before', 'after')),
    editWith(inArea(rules.removeSpots), anyArea),
  );
  const prices = [5000, 4000, null, 2000];
  const property = fc.property(anyBeach, fc.array(anyRowEdit), (saved, edits) => {
    const { spots } = applyAll(draftOf(saved), edits);
    const followed = rules.followRows(prices, rules.rowOrigins(saved, spots));
    for (const before of saved) {
      const after = spots.find(({ id }) => id === before.id);
      if (after) assert.equal(followed[after.row - 1] ?? null, prices[before.row - 1] ?? null);
    }
  });
  fc.assert(property, seeded);
});
