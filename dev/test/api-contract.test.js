import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, after } from '@battigia/rules';
import { book, checkOut, ok, seasonOf, subscribe, wanting } from '../scenario.js';
import { memoryWorld, realWorld, transcribe } from './contract-setup.js';
import { startTestStack } from './stack-setup.js';

const START = new Date('2027-07-10T08:00:00Z');
const DATE = '2027-07-20';
const DECLINED_CARD = '4000000000000002';

let now = START;
const wait = (milliseconds) => (now = after(now, milliseconds));
const stack = await startTestStack({ clock: { now: () => now } });

/** Both servers must pass the case, and give answers of the same status and shape all through it. */
function onBoth(name, play) {
  test(name, async (t) => {
    now = START;
    const real = await realWorld(stack);
    const worlds = { 'real server': real, 'in-memory API': await memoryWorld(real) };
    const transcripts = [];
    for (const [which, world] of Object.entries(worlds)) {
      now = START;
      await t.test(which, async () => transcripts.push(await transcribe(world, play)));
    }
    assert.deepEqual(transcripts[1], transcripts[0]);
  });
}

async function assertRefused(call, expected) {
  const { status, body } = await call;
  assert.equal(`${status} ${body.code}`, expected);
}

async function stateOfA1({ anna, beach }) {
  const { spots } = await ok(anna.get(`/establishments/${beach.id}/spots?date=${DATE}`));
  return spots.find(({ label }) => label === 'A1').state;
}

/** Anna has A1 for the season, and has earned €12.50 from a day that Bruno bought. */
async function earnCredit(world) {
  const { anna, bruno, beach } = world;
  const season = await subscribe(anna, beach, 'A1');
  await ok(season.release(DATE));
  const { bookings } = await book(world, bruno, beach.spot('A1'), DATE);
  const atTill = (path, { qr }, amountCents) =>
    beach.owner.post(path, { establishmentId: beach.id, code: qr, amountCents });
  return { season, resale: bookings[0], atTill };
}

onBoth('a spot is booked at its day price, and only once per date', async (world) => {
  const { anna, bruno, beach } = world;
  const spot = beach.spot('A1');
  const order = await book(world, anna, spot, DATE);

  assert.deepEqual([order.status, order.totalCents], ['confirmed', 2500]);
  assert.equal(await stateOfA1(world), 'taken');
  await assertRefused(bruno.post('/bookings', wanting(spot, DATE)), '409 spot_taken');
  await assertRefused(bruno.get(`/orders/${order.id}`), '404 not_found');
  assert.equal((await anna.post('/bookings', wanting(spot, DATE))).body.ownOrderId, order.id);
  assert.equal((await ok(anna.get('/orders?when=upcoming'))).items.length, 1);
});

onBoth('a hold ends at 10 minutes, and not before', async ({ anna, bruno, beach }) => {
  const wish = wanting(beach.spot('A1'), DATE);
  const { pay, orderId } = await checkOut(anna, beach.spot('A1'), DATE);

  wait(10 * MINUTE - 1);
  assert.equal((await pay()).status, 202);
  await assertRefused(bruno.post('/bookings', wish), '409 spot_taken');

  wait(1);
  await assertRefused(pay(), '410 hold_expired');
  assert.equal((await ok(anna.get(`/orders/${orderId}`))).endReason, 'ran_out');
  await ok(bruno.post('/bookings', wish));
});

onBoth('a declined card, a closed sheet and a bad request leave the spot free', async (world) => {
  const { anna, beach, gateway } = world;
  const spot = beach.spot('A1');
  const { url, pay } = await checkOut(anna, spot, DATE);
  await gateway.enterCard({ url, number: DECLINED_CARD });
  await assertRefused(pay(), '402 payment_refused');

  const { orderId } = await ok(anna.post('/bookings', wanting(spot, DATE)));
  await ok(anna.post(`/orders/${orderId}/abandon`));

  const cheaper = { ...wanting(spot, DATE), totalCents: 2400 };
  await assertRefused(anna.post('/bookings', cheaper), '422 price_changed');
  await assertRefused(anna.post('/bookings', wanting(spot, '2027-07-09')), '422 not_bookable');
  assert.equal(await stateOfA1(world), 'free');
});

onBoth('a credit code works once, for 2 minutes, until the next one', async (world) => {
  const { anna, beach } = world;
  const { season, atTill } = await earnCredit(world);
  const replaced = await season.newCode();
  const code = await season.newCode();
  await assertRefused(atTill('/redeem', replaced, 100), '422 code_not_valid');

  wait(2 * MINUTE - 1);
  assert.equal((await ok(atTill('/redeem/preview', code))).customerName, 'Anna Rossi');
  assert.equal((await ok(atTill('/redeem', code, 1000))).balanceCents, 250);
  await assertRefused(atTill('/redeem', code, 100), '422 code_not_valid');
  assert.equal((await ok(anna.get(`/redeem-tokens/${code.id}`))).amountCents, 1000);
  await ok(beach.owner.get(`/establishments/${beach.id}/redeem-tokens/${code.id}`));

  const late = await season.newCode();
  wait(2 * MINUTE);
  await assertRefused(atTill('/redeem', late, 100), '422 code_not_valid');
  assert.equal((await season.credit()).balanceCents, 250);
});

onBoth('a balance never goes below 0', async (world) => {
  const { season, resale, atTill } = await earnCredit(world);
  const code = await season.newCode();
  await assertRefused(atTill('/redeem', code, 1251), '422 balance_too_low');
  await assertRefused(atTill('/redeem', code, -100), '400 bad_request');
  assert.equal((await ok(atTill('/redeem', code, 1250))).balanceCents, 0);

  await ok(world.bruno.post(`/bookings/${resale.id}/cancel`));
  const { balanceCents, owedCents } = await season.credit();
  assert.deepEqual({ balanceCents, owedCents }, { balanceCents: 0, owedCents: 1250 });
});

onBoth('a subscriber keeps the spot, and a resold day stays sold', async (world) => {
  const { anna, bruno, beach } = world;
  const { season } = await earnCredit(world);
  const ownDay = wanting(beach.spot('A1'), '2027-07-21');
  await assertRefused(bruno.post('/bookings', ownDay), '422 not_bookable');
  await assertRefused(season.takeBack(DATE), '422 day_resold');

  const { days } = await ok(anna.get(`/subscriptions/${season.id}/days`));
  assert.equal(days.find(({ date }) => date === DATE).state, 'resold');
  assert.equal((await ok(anna.get('/subscriptions'))).items[0].balanceCents, 1250);

  const { id } = await ok(bruno.post('/subscriptions', seasonOf(beach, 'A1')));
  const second = beach.owner.post(`/subscriptions/${id}/decision`, { decision: 'confirm' });
  await assertRefused(second, '422 spot_subscribed');
});

onBoth('a beach is found, read and kept as a favourite', async ({ anna, beach }) => {
  const { items } = await ok(anna.get(`/establishments?q=${beach.name}&date=${DATE}`));
  assert.deepEqual([items[0].freeSpots, items[0].priceFromCents], [24, 2500]);

  const read = (path) => ok(anna.get(`/establishments/${beach.id}/${path}`));
  assert.equal((await read(`stay-spots?dates=${DATE},2027-07-21`)).spots[0].priceCents, 5000);
  const { days } = await read(`availability?spotIds=${beach.spots[0].id}&from=${DATE}&to=${DATE}`);
  assert.equal(days[0].cancellableUntil, '2027-07-19T16:00:00.000Z');

  await ok(anna.put(`/favourites/${beach.id}`));
  assert.equal((await ok(anna.get('/favourites'))).items[0].id, beach.id);
  await ok(anna.delete(`/favourites/${beach.id}`));
  assert.deepEqual((await ok(anna.get('/favourites'))).items, []);
});

onBoth('a code signs in once, and leaving ends the sign-in', async ({ as, anna, codeSentTo }) => {
  const email = 'newcomer@battigia.test';
  await ok(as().post('/auth/code', { email }));
  const proof = { email, code: codeSentTo(email) };
  const newcomer = as((await ok(as().post('/auth/verify', proof))).token);
  await assertRefused(as().post('/auth/verify', proof), '422 code_invalid');
  assert.equal((await ok(newcomer.patch('/me', { displayName: 'Nina' }))).needsName, false);

  await ok(newcomer.delete('/me'));
  await assertRefused(newcomer.get('/me'), '401 signed_out');
  await ok(anna.delete('/me/session'));
  await assertRefused(anna.get('/me'), '401 signed_out');
});
