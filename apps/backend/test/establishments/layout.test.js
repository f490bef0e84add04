import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { book, grid, ok, openBeach, signIn, signInOperator } from '@battigia/dev/scenario.js';
import { DAY } from '@battigia/rules';
import { assertHas, assertRefused, onPlan } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const DATE = '2027-07-14';

const server = await startTestServer();
const anna = await signIn(server);
let beach;

beforeEach(async () => (beach = await openBeach(server, { spots: grid({ rows: 1, cols: 3 }) })));

const save = (spots, version) =>
  beach.owner.put(`/establishments/${beach.id}/layout`, { spots, version });

test('an establishment is hidden until the operator links a payout account that works', async () => {
  const { id, owner } = await openBeach(server, { approved: false });
  const operator = await signInOperator(server);
  const approve = (who, payoutAccount) =>
    who.post(`/establishments/${id}/approval`, { payoutAccount });
  assertHas((await ok(owner.get('/me'))).roles[0], { establishmentId: id, role: 'owner' });

  await assertRefused(approve(owner, 'pro_own'), 403, 'forbidden');
  await assertRefused(approve(operator, 'nobody'), 422, 'payout_account_unusable', {
    reason: 'unknown',
  });
  await assertRefused(anna.get(`/establishments/${id}/spots`), 404, 'not_found');

  await ok(approve(operator, 'pro_good'));
  assertHas(await ok(anna.get(`/establishments/${id}`)), {
    today: '2027-07-10',
    payoutAccount: undefined,
  });
});

test('spots keep their ids when they swap labels or are sent without ids', async () => {
  const [a1, a2, { id: a3Id, ...a3 }] = beach.spots;
  await ok(
    save([
      { ...a1, label: 'A2' },
      { ...a2, label: 'A1' },
      { ...a3, label: 'a 3' },
    ]),
  );

  assert.equal((await onPlan(beach, 'A2', DATE)).id, a1.id);
  assert.equal((await onPlan(beach, 'a 3', DATE)).id, a3Id);
});

test('a layout that contradicts itself is refused by name', async () => {
  const [a1, a2] = beach.spots;
  const foreign = (await openBeach(server)).spot('B1');

  await assertRefused(save([a1, { ...a2, label: 'a 1' }]), 422, 'duplicate_label');
  await assertRefused(save([a1, { ...a2, col: 1 }]), 422, 'duplicate_position', {
    spotLabel: 'A2',
  });
  await assertRefused(save([a1, { ...a2, id: a1.id }]), 422, 'unknown_spot');
  await assertRefused(save([a1, foreign]), 422, 'unknown_spot', { spotLabel: 'B1' });
  await assertRefused(save([{ ...a1, dayPriceCents: 99 }]), 400, 'bad_request', {
    message: 'spots.0.dayPriceCents: must be at least €1',
  });
});

test('a save over a newer one is refused', async () => {
  const { version } = await ok(save(beach.spots));
  await ok(save(beach.spots, version));
  await assertRefused(save(beach.spots, version), 422, 'layout_changed');
});

test('a booked spot cannot be removed until its day is over, and then keeps its history', async () => {
  const [booking] = (await book(server, anna, beach.spot('A1'), DATE)).bookings;
  const use = {
    kind: 'booking',
    id: booking.id,
    spotId: booking.spotId,
    spotLabel: 'A1',
    from: DATE,
    to: DATE,
  };
  await assertRefused(save(beach.spots.slice(1)), 422, 'spots_in_use', { inTheWay: [use] });

  server.advance(5 * DAY);
  await ok(save(beach.spots.slice(1)));
  assert.equal(await onPlan(beach, 'A1', '2027-07-20'), undefined);
  assertHas(await ok(anna.get(`/bookings/${booking.id}`)), { spotLabel: 'A1' });
});

test('a beach has at most 5,000 spots', async () => {
  assert.equal((await ok(save(grid({ rows: 50, cols: 100 })))).spots.length, 5000);
  await assertRefused(save(grid({ rows: 51, cols: 100 })), 400, 'bad_request', {
    message: 'spots: must have at most 5000 spots',
  });
});

test('a spot with a null id is new, and takes over no booking of a removed namesake', async () => {
  const [a1, a2, a3] = beach.spots;
  await book(server, anna, a1, DATE);

  await assertRefused(save([{ ...a1, id: null, row: 5 }, a2, a3]), 422, 'spots_in_use');
  const { spots } = await ok(save([a1, a2, { ...a3, id: null }]));
  assert.notEqual(spots[2].id, a3.id);
});

test('a period’s price follows its row when a new row is put in front', async () => {
  const period = { name: 'July', from: DATE, to: DATE, rowPricesCents: [4000] };
  await ok(beach.owner.post(`/establishments/${beach.id}/price-periods`, period));

  const inFront = { ...beach.spots[0], id: null, label: 'Z1', dayPriceCents: 6000 };
  await ok(save([inFront, ...beach.spots.map((spot) => ({ ...spot, row: 2 }))]));

  const { spots } = await ok(anna.get(`/establishments/${beach.id}/spots?date=${DATE}`));
  assert.deepEqual(
    spots.map((spot) => spot.priceCents),
    [6000, 4000, 4000, 4000],
  );
});
