import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { grid, ok, openBeach, signIn, wanting } from '@battigia/dev/scenario.js';
import { DAY, HOLD_DURATION, datesFrom } from '@battigia/rules';
import { sql } from 'kysely';
import { assertHas, assertRefused, countStatuses, onPlan, times } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const DATE = '2027-07-14';

const server = await startTestServer();
let beach, anna, bruno;

beforeEach(async () => {
  const spots = grid().map((spot) => ({ ...spot, soldOnline: spot.label !== 'C8' }));
  [beach, anna, bruno] = await Promise.all([
    openBeach(server, { spots }),
    signIn(server),
    signIn(server),
  ]);
});

const hold = (traveller, labels, dates = DATE, headers) =>
  traveller.post('/bookings', wanting([labels].flat().map(beach.spot), dates), headers);
const stateOf = async (label, date = DATE) => (await onPlan(beach, label, date)).state;

test('of 100 simultaneous holds on one spot, one wins and 99 get 409', async () => {
  const travellers = await times(100, () => signIn(server));
  const replies = await Promise.all(travellers.map((traveller) => hold(traveller, 'A1')));
  assert.deepEqual(countStatuses(replies), { 201: 1, 409: 99 });
});

test('orders that want the same spots in opposite order do not deadlock', async () => {
  const travellers = await times(20, () => signIn(server));
  const labels = ['A1', 'A2', 'A3', 'A4'];
  const replies = await times(20, (index) =>
    hold(travellers[index], index % 2 ? labels : labels.toReversed()),
  );
  assert.deepEqual(countStatuses(replies), { 201: 1, 409: 19 });
});

test('a hold counts as expired after ten minutes, before any job has run', async () => {
  const { bookings, expiresAt } = await ok(hold(anna, 'A1'));
  const status = async () => (await ok(anna.get(`/bookings/${bookings[0].id}`))).status;
  assert.equal(expiresAt, '2027-07-10T08:10:00.000Z');

  server.advance(HOLD_DURATION - 1);
  assert.deepEqual([await status(), await stateOf('A1')], ['held', 'taken']);

  server.advance(1);
  assert.deepEqual([await status(), await stateOf('A1')], ['expired', 'free']);
  await ok(hold(bruno, 'A1'));
});

test('an order is all or nothing, and its refusal names the spot and day', async () => {
  await ok(hold(bruno, 'A2', '2027-07-15'));

  const details = { spotLabel: 'A2', date: '2027-07-15', ownOrderId: null };
  await assertRefused(hold(anna, ['A1', 'A2'], [DATE, '2027-07-15']), 409, 'spot_taken', details);
  assert.deepEqual([await stateOf('A1'), await stateOf('A2')], ['free', 'free']);
});

test('travellers are told when the spot is already their own', async () => {
  const { orderId } = await ok(hold(anna, 'A1'));
  await assertRefused(hold(anna, 'A1'), 409, 'spot_taken', { ownOrderId: orderId });
});

test('what is not on sale is refused with the reason', async () => {
  const refusedAs = (reason, call) => assertRefused(call, 422, 'not_bookable', { reason });
  const holdSpots = (spots) => anna.post('/bookings', wanting(spots, DATE));
  const other = await openBeach(server, { approved: false });

  await refusedAs('past', hold(anna, 'A1', '2027-07-09'));
  await refusedAs('out_of_season', hold(anna, 'A1', '2027-12-25'));
  await refusedAs('not_online', hold(anna, 'C8'));
  await refusedAs('not_online', holdSpots(other.spot('A1')));
  await refusedAs('unknown_spot', holdSpots({ id: randomUUID(), dayPriceCents: 2500 }));
  await refusedAs('several_establishments', holdSpots([beach.spot('A1'), other.spot('A1')]));
  assert.deepEqual((await ok(anna.get('/orders'))).items, []);
});

test('today can be booked until the beach’s midnight', async () => {
  server.clock.set('2027-07-10T21:59:59Z');
  await ok(hold(anna, 'A1', '2027-07-10'));
  server.clock.set('2027-07-10T22:00:00Z');
  await assertRefused(hold(anna, 'A2', '2027-07-10'), 422, 'not_bookable', { reason: 'past' });
});

test('a total other than the true one holds nothing and gives the new price', async () => {
  const stale = { ...wanting(beach.spot('A1'), DATE), totalCents: 2000 };
  await assertRefused(anna.post('/bookings', stale), 422, 'price_changed', { totalCents: 2500 });
  assert.equal(await stateOf('A1'), 'free');
});

test('an order has at most 6 spots and 31 dates', async () => {
  const six = ['A1', 'A2', 'A3', 'A4', 'A5', 'A6'];
  const august = datesFrom('2027-08-01', '2027-08-31');
  await assertRefused(hold(anna, [...six, 'A7']), 422, 'order_too_large');
  await assertRefused(hold(anna, 'A1', [DATE, ...august]), 422, 'order_too_large');

  const { bookings, totalCents } = await ok(hold(anna, six, august));
  assert.deepEqual([bookings.length, totalCents], [186, 465_000]);
});

test('an account has at most 3 live holds, however fast it asks', async () => {
  const replies = await times(8, (index) => hold(anna, `B${index + 1}`));
  assert.deepEqual(countStatuses(replies), { 201: 3, 422: 5 });
  await assertRefused(hold(anna, 'A1'), 422, 'too_many_holds', { reason: 'live' });
});

test('an account may let 20 holds lapse in a day', async () => {
  for (let lapsed = 0; lapsed < 20; lapsed += 1) {
    await ok(hold(anna, 'A1'));
    server.advance(HOLD_DURATION);
  }
  await assertRefused(hold(anna, 'A1'), 422, 'too_many_holds', { reason: 'lapsed' });
  server.advance(DAY);
  await ok(hold(anna, 'A1'));
});

test('cancelling a held booking releases its whole order', async () => {
  const { bookings } = await ok(hold(anna, ['A1', 'A2']));
  assertHas(await ok(anna.post(`/bookings/${bookings[0].id}/cancel`)), { status: 'expired' });
  assert.equal(await stateOf('A2'), 'free');
});

test('the same Idempotency-Key and body give the first answer again', async () => {
  const key = { 'idempotency-key': 'first' };
  const answers = await times(5, () => ok(hold(anna, 'A1', DATE, key)));
  for (const answer of answers) assert.deepEqual(answer, answers[0]);

  await assertRefused(hold(anna, 'A2', DATE, key), 422, 'idempotency_key_reused');
  await assertRefused(hold(bruno, 'A1', DATE, key), 409, 'spot_taken');

  server.advance(DAY - 1);
  await assertRefused(hold(bruno, 'A1', DATE, key), 409, 'spot_taken');
  server.advance(1);
  await ok(hold(bruno, 'A1', DATE, key));
});

test('a repeated hold gets its first answer even while the spot is locked', async () => {
  const key = { 'idempotency-key': 'repeated' };
  const first = await ok(hold(anna, 'A1', DATE, key));

  await server.db.transaction().execute(async (db) => {
    await sql`select from spots where id = ${beach.spot('A1').id} for update`.execute(db);
    assert.deepEqual(await ok(hold(anna, 'A1', DATE, key)), first);
  });
});

test('a key used for another hold holds nothing', async () => {
  const key = { 'idempotency-key': 'reused' };
  const replies = await times(3, (index) => hold(anna, `A${index + 1}`, DATE, key));

  assert.deepEqual(countStatuses(replies), { 201: 1, 422: 2 });
  const states = await Promise.all(['A1', 'A2', 'A3'].map((label) => stateOf(label)));
  assert.deepEqual(states.toSorted(), ['free', 'free', 'taken']);
});

test('a booking whose short code is taken draws another', async (t) => {
  await sql`
    create sequence draws;
    create function clash() returns trigger language plpgsql as $$ begin
      if nextval('draws') in (1, 2, 5) then new.short_code = 'AAAAAA'; end if;
      return new;
    end $$;
    create trigger clash before insert on bookings for each row execute function clash()
  `.execute(server.db);
  t.after(() => sql`drop function clash cascade`.execute(server.db));

  await ok(hold(bruno, 'B1'));
  const { bookings } = await ok(hold(anna, ['A1', 'A2', 'A3']));

  assert.deepEqual(
    bookings.map(({ spotLabel }) => spotLabel),
    ['A1', 'A2', 'A3'],
  );
  assert.ok(bookings.every(({ shortCode }) => shortCode !== 'AAAAAA'));
});
