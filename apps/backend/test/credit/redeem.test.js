import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { book, grid, hire, ok, openBeach, signIn, subscribe } from '@battigia/dev/scenario.js';
import { MINUTE } from '@battigia/rules';
import {
  assertHas,
  assertRefused,
  countStatuses,
  latestNotification,
  times,
} from '../support/checks.js';
import { slowDownWrites } from '../support/races.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
let beach, carlo, anna, b7, resale, token;

async function resell(date) {
  await ok(b7.release(date));
  return book(server, anna, beach.spot('B7'), date);
}

beforeEach(async () => {
  beach = await openBeach(server, { spots: grid({ dayPriceCents: 3000 }) });
  [carlo, anna] = await Promise.all([signIn(server, { name: 'Carlo Neri' }), signIn(server)]);
  b7 = await subscribe(carlo, beach, 'B7');
  resale = await resell('2027-07-13');
  token = await b7.newCode();
});

const preview = (code, at = beach) =>
  at.owner.post('/redeem/preview', { establishmentId: at.id, code });
const redeem = (amountCents, headers) =>
  beach.owner.post('/redeem', { establishmentId: beach.id, code: token.qr, amountCents }, headers);
const assertNotValid = (call) =>
  assertRefused(call, 422, 'code_not_valid', { message: 'Code not valid here' });

test('a scan previews, and confirming debits and uses the code up', async () => {
  const customer = {
    customerName: 'Carlo Neri',
    spotLabel: 'B7',
    balanceCents: 1500,
    cancellableCents: 1500,
  };
  assertHas(await ok(preview(token.qr)), customer);
  assertHas(await ok(preview(` ${token.shortCode.toLowerCase().replace(/.../, '$& ')}`)), customer);

  assertHas(await ok(redeem(1000)), { balanceCents: 500 });
  assertHas((await b7.credit()).entries[0], { kind: 'spent', amountCents: 1000 });
  await assertNotValid(redeem(100));

  const receipt = { used: true, amountCents: 1000, balanceCents: 500 };
  assertHas(await ok(carlo.get(`/redeem-tokens/${token.id}`)), receipt);
  assertHas(
    await ok(beach.owner.get(`/establishments/${beach.id}/redeem-tokens/${token.id}`)),
    receipt,
  );
});

test('a refused amount changes nothing and leaves the code usable', async () => {
  await assertRefused(redeem(1501), 422, 'balance_too_low', { balanceCents: 1500 });
  await assertRefused(redeem(Number.MAX_SAFE_INTEGER), 422, 'balance_too_low');
  for (const amount of [0, -5, 1.5]) await assertRefused(redeem(amount), 400, 'bad_request');
  assertHas(await ok(redeem(1500)), { balanceCents: 0 });
});

test('foreign, unknown, forged, replaced and expired codes get the same answer', async () => {
  await assertNotValid(preview(token.qr, await openBeach(server)));
  for (const code of [
    'https://example.com/menu',
    '',
    '\0',
    `${token.qr}X`,
    resale.bookings[0].qr,
  ]) {
    await assertNotValid(preview(code));
  }

  const newer = await b7.newCode();
  await assertNotValid(preview(token.qr));
  server.advance(2 * MINUTE - 1);
  await ok(preview(newer.qr));
  server.advance(1);
  await assertNotValid(preview(newer.qr));
});

test('30 wrong codes in a minute pause that account’s scans', async () => {
  await times(30, () => assertNotValid(preview('ZZZZZZ')));
  await assertRefused(preview(token.qr), 429, 'too_many_requests');
  server.advance(MINUTE);
  await ok(preview(token.qr));
});

test('ten tills on one code make one debit', async (t) => {
  const tills = await times(10, () => hire(server, beach, 'staff'));
  const debit = { establishmentId: beach.id, code: token.qr, amountCents: 100 };
  await slowDownWrites(t, server, 'credit_entries');

  const replies = await Promise.all(tills.map((till) => till.post('/redeem', debit)));
  assert.deepEqual(countStatuses(replies), { 200: 1, 422: 9 });
  assertHas(await b7.credit(), { balanceCents: 1400 });
});

test('a redeem repeated under its key gives the first answer and debits once', async () => {
  const answers = await times(3, () => ok(redeem(400, { 'idempotency-key': 'lunch' })));
  assert.deepEqual(
    answers.map((answer) => answer.balanceCents),
    [1100, 1100, 1100],
  );
  assertHas(await b7.credit(), { balanceCents: 1100 });
});

test('reversing spent credit leaves it owed, and later earnings repay it first', async () => {
  await ok(redeem(1000));
  await ok(anna.post(`/orders/${resale.id}/cancel`));
  assertHas(await b7.credit(), { balanceCents: 0, owedCents: 1000 });
  assertHas(await latestNotification(beach.owner), { type: 'credit_owed' });

  await resell('2027-07-14');
  assertHas(await b7.credit(), { balanceCents: 500, owedCents: 0 });
});

test('a cancellation racing a redeem leaves a true ledger', async (t) => {
  await slowDownWrites(t, server, 'credit_entries');
  const [redeemed] = await Promise.all([
    redeem(1000),
    ok(anna.post(`/orders/${resale.id}/cancel`)),
  ]);

  const { balanceCents, owedCents } = await b7.credit();
  const told = (await latestNotification(beach.owner)).type === 'credit_owed';
  const outcome = { status: redeemed.status, balanceCents, owedCents, told };
  const spentFirst = { status: 200, balanceCents: 0, owedCents: 1000, told: true };
  const cancelledFirst = { status: 422, balanceCents: 0, owedCents: 0, told: false };
  assert.deepEqual(outcome, redeemed.status === 200 ? spentFirst : cancelledFirst);
});

test('the database refuses to edit the ledger', async () => {
  await assert.rejects(server.db.deleteFrom('creditEntries').execute(), /append-only/);
  await assert.rejects(
    server.db.updateTable('creditEntries').set({ amountCents: 1 }).execute(),
    /append-only/,
  );
});
