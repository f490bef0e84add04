import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { ok, openBeach, seasonOf, sellAtDesk, signIn, subscribe } from '@battigia/dev/scenario.js';
import { DAY } from '@battigia/rules';
import { assertHas, assertRefused } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const DATE = '2027-07-14';

const server = await startTestServer();
let beach, owner;

beforeEach(async () => {
  beach = await openBeach(server);
  owner = beach.owner;
});

const at = (path) => `/establishments/${beach.id}/${path}`;
const add = (label, holder) =>
  owner.post(at('subscriptions'), {
    ...seasonOf(beach, label),
    holderName: 'Niccolò Rè',
    ...holder,
  });

test('staff release and redeem for a subscriber without the app, on the record', async () => {
  const { id } = await ok(add('B7'));
  await assertRefused(add('b7'), 422, 'spot_subscribed');
  await ok(owner.put(at(`subscriptions/${id}/released-days`), { dates: [DATE], released: true }));
  await ok(sellAtDesk(beach, beach.spot('B7'), DATE));

  assertHas(await ok(owner.post(at(`subscriptions/${id}/redeem`), { amountCents: 250 })), {
    balanceCents: 1000,
  });
  const { items } = await ok(owner.get(at('changes?limit=4')));
  assert.deepEqual(
    items.map(({ action }) => action),
    ['credit_redeemed', 'desk_sale', 'days_released', 'subscription_added'],
  );
  assertHas((await ok(owner.get(at('subscriptions?q=re+nicco')))).items[0], {
    id,
    balanceCents: 1000,
  });
});

test('a subscription follows the e-mail address that staff give it', async () => {
  const { id } = await ok(add('B7', { holderEmail: 'Typo@Example.com' }));
  await ok(
    owner.put(at(`subscriptions/${id}/holder`), {
      holderName: 'Niccolò Rè',
      holderEmail: 'right@example.com',
    }),
  );

  const idsOf = async (email) =>
    (await ok((await signIn(server, { email })).get('/subscriptions'))).items.map(
      (each) => each.id,
    );
  assert.deepEqual([await idsOf('typo@example.com'), await idsOf('right@example.com')], [[], [id]]);
});

test('an earlier holder’s code no longer spends the credit', async () => {
  const stranger = await signIn(server);
  const { id } = await ok(add('B7', { holderEmail: stranger.email }));
  await ok(owner.put(at(`subscriptions/${id}/released-days`), { dates: [DATE], released: true }));
  await ok(sellAtDesk(beach, beach.spot('B7'), DATE));
  const { qr } = await ok(stranger.post('/redeem-tokens', { subscriptionId: id }));

  await ok(owner.put(at(`subscriptions/${id}/holder`), { holderName: 'Niccolò Rè' }));

  const debit = { establishmentId: beach.id, code: qr, amountCents: 100 };
  await assertRefused(owner.post('/redeem', debit), 422, 'code_not_valid');
  assertHas((await ok(owner.get(at('subscriptions')))).items[0], { holderEmail: null });
});

test('another beach’s subscription cannot be reached through one’s own', async () => {
  const { id } = await subscribe(await signIn(server), await openBeach(server), 'B7');
  await assertRefused(owner.get(at(`subscriptions/${id}/credit`)), 404, 'not_found');
  await assertRefused(
    owner.post(at(`subscriptions/${id}/redeem`), { amountCents: 1 }),
    404,
    'not_found',
  );
});

test('last season’s subscriptions are renewed in one step, and only once', async () => {
  const carlo = await signIn(server);
  await subscribe(carlo, beach, 'A1');
  await ok(add('B7', { seasonStart: '2027-08-01', seasonEnd: '2027-08-31' }));
  server.advance(80 * DAY);
  const settings = await ok(owner.get(at('settings')));
  await ok(
    owner.put(at('settings'), { ...settings, seasonStart: '2028-06-15', seasonEnd: '2028-09-01' }),
  );

  const { items } = await ok(owner.get(at('renewals')));
  assert.deepEqual(
    items.map((each) => `${each.spotLabel} ${each.seasonStart} ${each.seasonEnd}`),
    ['A1 2028-06-15 2028-09-01', 'B7 2028-08-01 2028-08-31'],
  );
  const renew = () =>
    ok(owner.post(at('renewals'), { subscriptionIds: items.map(({ id }) => id) }));
  assert.deepEqual([await renew(), await renew()], [{ renewed: 2 }, { renewed: 0 }]);
  assert.deepEqual(
    (await ok(carlo.get('/subscriptions'))).items.map(({ status }) => status),
    ['confirmed', 'ended'],
  );
});

test('the list can follow the plan, page by page, and is counted by status', async () => {
  for (const label of ['B2', 'A8', 'C1']) await ok(add(label));
  await ok((await signIn(server)).post('/subscriptions', seasonOf(beach, 'A1')));

  const first = await ok(owner.get(at('subscriptions?order=spot&limit=2')));
  const rest = await ok(owner.get(at(`subscriptions?order=spot&cursor=${first.nextCursor}`)));
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ spotLabel }) => spotLabel),
    ['A1', 'A8', 'B2', 'C1'],
  );
  assertHas(await ok(owner.get(at('subscriptions/counts'))), {
    pending: 1,
    confirmed: 3,
    ended: 0,
  });
});
