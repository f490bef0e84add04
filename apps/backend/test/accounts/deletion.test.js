import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  PAYING_CARD,
  book,
  checkOut,
  hire,
  moneyOf,
  ok,
  openBeach,
  seasonOf,
  sellAtDesk,
  signIn,
  signInOperator,
  subscribe,
  wanting,
} from '@battigia/dev/scenario.js';
import { MINUTE } from '@battigia/rules';
import { sql } from 'kysely';
import { assertHas, assertRefused, latestNotification, onPlan } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const [TODAY, LATER] = ['2027-07-10', '2027-07-20'];

const server = await startTestServer();

async function dumpDatabase() {
  const { rows } =
    await sql`select schema_to_xml('public', false, false, '')::text as dump`.execute(server.db);
  return rows[0].dump;
}

/** Zelinda books, subscribes, earns and spends, works at the desk, and is named by colleagues. */
async function leaveManyTraces(beach) {
  const { owner, id: establishmentId } = beach;
  const zelinda = await hire(server, beach, 'manager', {
    name: 'Zelinda Quaglia',
    email: 'zelinda@example.com',
  });
  await server.db
    .updateTable('profiles')
    .set({ phone: '+393479876543' })
    .where('id', '=', zelinda.id)
    .execute();
  await ok(zelinda.post('/auth/code', { email: zelinda.email }));

  const b7 = await subscribe(zelinda, beach, 'B7');
  await ok(b7.release(LATER));
  await ok(sellAtDesk(beach, beach.spot('B7'), LATER, { by: zelinda }));
  const debit = { establishmentId, code: (await b7.newCode()).qr, amountCents: 250 };
  await ok(owner.post('/redeem', debit, { 'idempotency-key': 'lunch' }));
  const holder = {
    holderName: 'Quaglia Z.',
    holderEmail: zelinda.email,
    holderPhone: '3479876543',
  };
  await ok(
    owner.post(`/establishments/${establishmentId}/subscriptions`, {
      ...seasonOf(beach, 'B8'),
      ...holder,
    }),
  );

  const { id, bookings } = await book(server, zelinda, beach.spots.slice(0, 2), [TODAY, LATER]);
  const cancellation = { bookingIds: [bookings[0].id], reason: 'Zelinda phoned' };
  await ok(owner.post(`/establishments/${establishmentId}/orders/${id}/cancel`, cancellation));
  await ok(
    zelinda.post('/bookings', wanting(beach.spot('C1'), LATER), { 'idempotency-key': 'hold' }),
  );
  return zelinda;
}

test('deleting an account does what it listed, leaves no trace, and keeps the totals', async () => {
  const beach = await openBeach(server);
  const zelinda = await leaveManyTraces(beach);
  const trace = /zelinda|quaglia|3479876543/i;
  assert.ok(trace.test(await dumpDatabase()));

  const data = await ok(zelinda.get('/me/data'));
  assert.deepEqual(
    [data.bookings.length, data.subscriptions.length, data.credit.length],
    [5, 2, 2],
  );
  assert.deepEqual(await ok(zelinda.get('/me/deletion')), {
    soleOwnerOf: [],
    refundedBookings: 2,
    refundCents: 5000,
    lostBookings: 1,
    endedSubscriptions: 2,
    forfeitedCreditCents: 1000,
  });

  assert.equal((await zelinda.delete('/me')).status, 204);

  assert.equal((await dumpDatabase()).match(trace)?.[0], undefined);
  await assertRefused(zelinda.get('/me'), 401, 'signed_out');
  await server.settle();
  assertHas(moneyOf(server, beach), { capturedCents: 10_000, refundedCents: 7500 });
  const close = await ok(beach.owner.get(`/establishments/${beach.id}/day-close`));
  assertHas(close, { takingsCents: 2500, refundsCents: 2500, creditRedeemedCents: 250 });
  const states = await Promise.all(
    ['A1', 'B7', 'B8', 'C1'].map((label) => onPlan(beach, label, LATER)),
  );
  assert.deepEqual(
    states.map(({ state }) => state),
    ['free', 'taken', 'free', 'free'],
  );
});

test('a deletion waits for a payment that is being captured, and then refunds it', async () => {
  const [beach, anna] = [await openBeach(server), await signIn(server)];
  server.gateway.addFault({ operation: 'capture', fault: 'error', times: 1000 });
  const { url, pay } = await checkOut(anna, beach.spot('A1'), LATER);
  await server.gateway.enterCard({ url, number: PAYING_CARD });
  await pay();
  await assertRefused(anna.delete('/me'), 422, 'payment_in_progress');

  server.gateway.clearFaults();
  await server.pass(MINUTE);
  await ok(anna.delete('/me'));
  await server.settle();
  assertHas(moneyOf(server, beach), { capturedCents: 2500, refundedCents: 2500 });
});

test('a deleted account’s credit can be spent neither by its last code nor by staff', async () => {
  const [beach, carlo] = [await openBeach(server), await signIn(server)];
  const b7 = await subscribe(carlo, beach, 'B7');
  await ok(b7.release(LATER));
  await ok(sellAtDesk(beach, beach.spot('B7'), LATER));
  const debit = { establishmentId: beach.id, code: (await b7.newCode()).qr, amountCents: 100 };
  await ok(carlo.delete('/me'));

  await assertRefused(beach.owner.post('/redeem', debit), 422, 'code_not_valid');
  const onBehalf = `/establishments/${beach.id}/subscriptions/${b7.id}/redeem`;
  await assertRefused(beach.owner.post(onBehalf, debit), 422, 'credit_forfeited');
});

test('a sole owner has to hand the establishment over first', async () => {
  const beach = await openBeach(server);
  assertHas(await ok(beach.owner.get('/me/deletion')), {
    soleOwnerOf: [{ id: beach.id, name: beach.name }],
  });
  await assertRefused(beach.owner.delete('/me'), 422, 'last_owner');

  await hire(server, beach, 'owner');
  await ok(beach.owner.delete('/me'));
});

test('a sole owner with no successor hands over to the operator, which stops online sales', async () => {
  const beach = await openBeach(server);
  const shared = await openBeach(server, { owner: beach.owner });
  const partner = await hire(server, shared, 'owner');
  await book(server, partner, beach.spot('A1'), LATER);

  await ok(beach.owner.post('/me/hand-over'));
  await ok(beach.owner.delete('/me'));

  const operator = await signInOperator(server);
  assert.deepEqual(operator.roles, [
    { establishmentId: beach.id, establishmentName: beach.name, role: 'owner' },
  ]);
  assertHas(await latestNotification(operator), { title: `${beach.name} was handed to you` });
  assertHas((await ok(partner.get('/bookings'))).items[0], { status: 'confirmed' });
  const hold = (at) => partner.post('/bookings', wanting(at.spot('A2'), LATER));
  await assertRefused(hold(beach), 422, 'not_bookable');
  await ok(hold(shared));
});

test('the only operator has nobody to hand a beach to, and it stays on sale', async () => {
  const beach = await openBeach(server, { owner: await signInOperator(server) });
  await assertRefused(beach.owner.post('/me/hand-over'), 422, 'last_owner');
  assertHas(await onPlan(beach, 'A1', LATER), { state: 'free' });
});

test('signing out everywhere ends every sign-in', async () => {
  const phone = await signIn(server);
  const laptop = await signIn(server, { email: phone.email });
  await ok(phone.delete('/me/sessions'));
  await assertRefused(laptop.get('/me'), 401, 'signed_out');
});

test('what a deletion would lose is counted by each beach’s own date', async () => {
  const beach = await openBeach(server, { timeZone: 'Atlantic/Azores' });
  const anna = await signIn(server);
  await book(server, anna, beach.spot('A1'), TODAY);
  server.clock.set(`${TODAY}T22:30:00Z`);

  assertHas(await ok(anna.get('/me/deletion')), { lostBookings: 1 });
});
