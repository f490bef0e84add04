import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { book, grid, ok, openBeach, seasonOf, signIn, subscribe } from '@battigia/dev/scenario.js';
import { DAY } from '@battigia/rules';
import {
  assertHas,
  assertRefused,
  countStatuses,
  latestNotification,
  onPlan,
  times,
} from '../support/checks.js';
import { slowDownWrites } from '../support/races.js';
import { startTestServer } from '../support/server.js';

const DATE = '2027-07-14';

const server = await startTestServer();
let beach, carlo;

beforeEach(async () => {
  const spots = grid().map((spot) => ({ ...spot, soldOnline: spot.label !== 'C8' }));
  [beach, carlo] = await Promise.all([
    openBeach(server, { spots, name: 'Bagno Onda' }),
    signIn(server),
  ]);
});

const request = (label, changes, who = carlo) =>
  who.post('/subscriptions', { ...seasonOf(beach, label), ...changes });
const decide = ({ id }, decision, more) =>
  beach.owner.post(`/subscriptions/${id}/decision`, { decision, ...more });
const stateOf = async (label) => (await onPlan(beach, label, DATE)).state;

test('a request blocks nothing until it is confirmed, and then its subscriber is told', async () => {
  const pending = await ok(request(' b 7'));
  assertHas(pending, { status: 'pending', spotLabel: 'B7' });
  assert.equal(await stateOf('B7'), 'free');
  await assertRefused(carlo.get(`/subscriptions/${pending.id}/days`), 422, 'not_confirmed');

  assertHas(await ok(decide(pending, 'confirm')), { status: 'confirmed' });
  assert.equal(await stateOf('B7'), 'taken');
  assertHas(await latestNotification(carlo), {
    type: 'subscription_confirmed',
    subscriptionId: pending.id,
  });
  await assertRefused(decide(pending, 'reject'), 422, 'already_decided');
  await assertRefused(carlo.delete(`/subscriptions/${pending.id}`), 422, 'already_decided');
});

test('an unknown spot and dates outside the season each get their own message', async () => {
  await assertRefused(request('Z9'), 422, 'unknown_spot');
  await assertRefused(request('B7', { seasonEnd: '2027-12-01' }), 422, 'outside_season');
  await assertRefused(request('B7', { seasonEnd: '2027-07-01' }), 422, 'dates_passed');
  await assertRefused(request('B7', { seasonEnd: '2027-01-01' }), 400, 'bad_request');
  assert.deepEqual((await ok(carlo.get('/subscriptions'))).items, []);
});

test('a rejected request shows the reason, in the reader’s language, and can be corrected or withdrawn', async () => {
  const { id } = await ok(request('B7'));
  await ok(carlo.patch('/me', { language: 'it' }));
  await ok(decide({ id }, 'reject', { reason: 'Hai il B6' }));
  assertHas(await latestNotification(carlo), {
    body: 'Bagno Onda non ha potuto confermare il posto B7: Hai il B6',
  });

  const corrected = await ok(carlo.put(`/subscriptions/${id}`, seasonOf(beach, 'B6')));
  assertHas(corrected, { id, status: 'pending', spotLabel: 'B6', rejectionReason: null });
  await ok(carlo.delete(`/subscriptions/${id}`));
  await assertRefused(carlo.get(`/subscriptions/${id}`), 404, 'not_found');
});

test('of four confirmations for one spot, one wins', async (t) => {
  const requests = await times(4, async () => ok(request('B7', {}, await signIn(server))));
  await slowDownWrites(t, server, 'subscriptions');

  const replies = await Promise.all(requests.map((each) => decide(each, 'confirm')));
  assert.deepEqual(countStatuses(replies), { 200: 1, 422: 3 });
  assert.equal(replies.find(({ status }) => status === 422).body.code, 'spot_subscribed');
});

test('July and August may have different subscribers, and July’s ends by itself', async () => {
  const july = await ok(request('B7', { seasonEnd: '2027-07-31' }));
  await ok(decide(july, 'confirm'));
  await ok(decide(await ok(request('B7', { seasonStart: '2027-08-01' })), 'confirm'));

  server.advance(22 * DAY);
  assertHas(await ok(carlo.get(`/subscriptions/${july.id}`)), { status: 'ended' });
});

test('the manager sees clashes first, and earlier bookings stand as locked days', async () => {
  await book(server, await signIn(server), beach.spot('B7'), DATE);
  const rival = await subscribe(await signIn(server, { name: 'Rita Gallo' }), beach, 'B8');
  const [booked] = [await ok(request('B7')), await ok(request('B8'))];

  const { items } = await ok(
    beach.owner.get(`/establishments/${beach.id}/subscriptions?status=pending`),
  );
  assertHas(items[0].rivals[0], { id: rival.id, customerName: 'Rita Gallo' });
  assertHas(items[1], { rivals: [], bookedDates: [DATE] });

  await ok(decide(booked, 'confirm'));
  const { days } = await ok(carlo.get(`/subscriptions/${booked.id}/days`));
  assertHas(
    days.find((day) => day.date === DATE),
    { state: 'locked', lockReason: 'booked' },
  );
});

test('a day on which the spot was blocked beforehand cannot be released', async () => {
  const block = { spotIds: [beach.spot('B7').id], from: DATE, to: DATE, reason: 'Repair' };
  await ok(beach.owner.post(`/establishments/${beach.id}/blocks`, block));

  const { release } = await subscribe(carlo, beach, 'B7');
  await assertRefused(release(DATE), 422, 'day_locked', { lockReason: 'closed' });
});

test('confirming can put the spot online', async () => {
  const pending = await ok(request('C8'));
  assertHas(pending, { soldOnline: false });
  assertHas(await ok(decide(pending, 'confirm', { putOnline: true })), { soldOnline: true });
});

test('someone else’s subscription and credit answer 404', async () => {
  const { id, newCode } = await subscribe(carlo, beach, 'B7');
  const token = await newCode();
  const stranger = await signIn(server);
  const calls = [
    stranger.get(`/subscriptions/${id}`),
    stranger.get(`/subscriptions/${id}/days`),
    stranger.put(`/subscriptions/${id}`, seasonOf(beach, 'B6')),
    stranger.delete(`/subscriptions/${id}`),
    stranger.put('/released-days', { subscriptionId: id, dates: [DATE], released: true }),
    stranger.get(`/credit/${id}`),
    stranger.post('/redeem-tokens', { subscriptionId: id }),
    stranger.get(`/redeem-tokens/${token.id}`),
  ];
  for (const call of calls) await assertRefused(call, 404, 'not_found');
});
