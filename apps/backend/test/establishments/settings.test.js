import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  book,
  ok,
  openBeach,
  sellAtDesk,
  seasonOf,
  signIn,
  signInOperator,
  subscribe,
} from '@battigia/dev/scenario.js';
import { assertHas, assertRefused, onPlan } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const anna = await signIn(server);
let beach;

beforeEach(async () => (beach = await openBeach(server)));

const at = (path) => `/establishments/${beach.id}/${path}`;
const save = async (changes) =>
  beach.owner.put(at('settings'), { ...(await ok(beach.owner.get(at('settings')))), ...changes });

test('travellers see the details that the owner saves, and not the payout account', async () => {
  const details = {
    description: 'Quiet.\nShady.',
    openingHours: '8–19',
    amenities: ['bar', 'dogs'],
  };
  assertHas(await ok(save({ ...details, phone: ' ', creditPercent: 30 })), {
    creditPercent: 30,
    status: 'active',
  });
  assertHas(await ok(anna.get(`/establishments/${beach.id}`)), {
    ...details,
    phone: null,
    payoutAccount: undefined,
  });
});

test('the season cannot be shortened over a booking', async () => {
  await book(server, anna, beach.spot('A1'), '2027-08-20');
  const { body } = await save({ seasonEnd: '2027-08-19' });
  assertHas(body.inTheWay[0], { kind: 'booking', spotLabel: 'A1', from: '2027-08-20' });
  await ok(save({ seasonEnd: '2027-08-20' }));
});

test('a request cannot be confirmed once the season no longer covers it', async () => {
  const { id } = await ok(anna.post('/subscriptions', seasonOf(beach, 'B7')));
  await ok(save({ seasonEnd: '2027-08-19' }));

  const decision = beach.owner.post(`/subscriptions/${id}/decision`, { decision: 'confirm' });
  await assertRefused(decision, 422, 'outside_season');
});

test('spots can be blocked unless they are in use, and unblocked', async () => {
  await subscribe(anna, beach, 'B7');
  const block = (labels) =>
    beach.owner.post(at('blocks'), {
      spotIds: labels.map((label) => beach.spot(label).id),
      from: '2027-07-14',
      to: '2027-07-15',
      reason: 'Party',
    });
  await assertRefused(block(['A1', 'B7']), 422, 'spots_in_use');

  await ok(block(['A1', 'A2']));
  const { items } = await ok(beach.owner.get(at('blocks')));
  assert.deepEqual(
    items.map((each) => each.spotLabels),
    [['A1', 'A2']],
  );
  assertHas(await onPlan(beach, 'A2', '2027-07-15'), { state: 'taken' });

  await ok(beach.owner.delete(at(`blocks/${items[0].id}`)));
  assertHas(await onPlan(beach, 'A2', '2027-07-15'), { state: 'free' });
});

test('price periods may not clash, and the calendar shows what the traveller pays', async () => {
  const august = {
    name: 'August',
    from: '2027-08-01',
    to: '2027-08-31',
    rowPricesCents: [4000, null, 3000],
  };
  const { id } = await ok(beach.owner.post(at('price-periods'), august));
  await assertRefused(
    beach.owner.post(at('price-periods'), { ...august, from: '2027-08-31' }),
    422,
    'periods_clash',
  );
  await ok(beach.owner.put(at(`price-periods/${id}`), { ...august, to: '2027-08-30' }));

  const { days } = await ok(beach.owner.get(at('prices?from=2027-08-30&to=2027-08-31')));
  assert.deepEqual(
    days.map((day) => day.rows.map((row) => row.lowestCents)),
    [
      [4000, 2500, 3000],
      [2500, 2500, 2500],
    ],
  );
  assertHas(await onPlan(beach, 'A1', '2027-08-30'), { priceCents: 4000 });

  await ok(beach.owner.delete(at(`price-periods/${id}`)));
  assertHas(await onPlan(beach, 'A1', '2027-08-30'), { priceCents: 2500 });
});

test('a role granted by address is there at sign-in, and the last owner cannot leave', async () => {
  const grant = (email, role) => beach.owner.put(at('staff'), { email, role });
  await ok(grant('Sara@Example.com', 'manager'));
  const sara = await signIn(server, { email: 'sara@example.com' });
  assertHas(sara.roles[0], { establishmentId: beach.id, role: 'manager' });

  await assertRefused(grant(beach.owner.email, 'staff'), 422, 'last_owner');
  await assertRefused(beach.owner.delete(at(`staff/${beach.owner.id}`)), 422, 'last_owner');
  await assertRefused(sara.delete(at(`staff/${beach.owner.id}`)), 403, 'forbidden');

  await ok(beach.owner.delete(at(`staff/${sara.id}`)));
  await assertRefused(sara.get(at('day')), 404, 'not_found');
  const [latest] = (await ok(beach.owner.get(at('changes')))).items;
  assertHas(latest, {
    action: 'role_removed',
    actorName: 'Marco Bianchi',
    subjectEmail: sara.email,
    details: { role: 'manager' },
  });
});

test('a suspended beach sells nothing online, and carries on at the desk', async () => {
  const operator = await signInOperator(server);
  await ok(operator.delete(at('approval')));

  await assertRefused(anna.get(at('spots')), 404, 'not_found');
  await ok(sellAtDesk(beach, beach.spot('A1'), '2027-07-10'));
  const { items } = await ok(operator.get('/network?status=suspended&q=VIAREGGIO'));
  assert.deepEqual(
    items.map(({ id, ownerEmails }) => [id, ownerEmails]),
    [[beach.id, [beach.owner.email]]],
  );
});

test('the operator finds an establishment by the beginnings of its words', async () => {
  const operator = await signInOperator(server);
  const { id } = await openBeach(server, { name: 'Lido dell’Oblò', town: 'Cefalù' });
  const find = async (q) =>
    (await ok(operator.get(`/network?${new URLSearchParams({ q })}`))).items.map((item) => item.id);

  for (const typed of ['oblo', "DELL'OBL", 'cefalu lido'])
    assert.deepEqual(await find(typed), [id]);
  for (const typed of ['oblo rimini', '&!:*']) assert.deepEqual(await find(typed), []);
});
