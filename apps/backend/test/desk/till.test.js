import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { book, hire, ok, openBeach, sellAtDesk, signIn } from '@battigia/dev/scenario.js';
import { HOUR, sumCents } from '@battigia/rules';
import fc from 'fast-check';
import { assertHas, assertRefused, countStatuses } from '../support/checks.js';
import { slowDownWrites } from '../support/races.js';
import { START, startTestServer } from '../support/server.js';

const DAYS = ['2027-07-10', '2027-07-11', '2027-07-12'];
const [TODAY, TOMORROW, STORM] = DAYS;
const PRICE = 2500;

const server = await startTestServer();
let beach;

beforeEach(async () => {
  beach = await openBeach(server);
});

const at = (path) => `/establishments/${beach.id}/${path}`;
const read = (path) => ok(beach.owner.get(at(path)));
const close = (date) => ok(beach.owner.put(at(`closures/${date}`), { reason: 'Storm' }));
const sell = async (label, dates, details) =>
  (await ok(sellAtDesk(beach, beach.spot(label), dates, details))).bookings;
const handBack = ({ id, orderId }, paidWith, person = beach.owner) =>
  person.post(at(`orders/${orderId}/hand-back`), { bookingIds: [id], paidWith });

async function tillOn(date) {
  const { till } = await read(`day-close?date=${date}`);
  return Object.fromEntries(
    till.map(({ paidWith, takenCents, returnedCents }) => [paidWith, takenCents - returnedCents]),
  );
}

test('a storm’s desk refund stays in the till until the day that staff hand it back', async () => {
  const guest = { customerName: 'Pia Galli', customerPhone: '333 1234567' };
  const [booking] = await sell('A1', [TODAY, TOMORROW], { ...guest, paidWith: 'card' });
  await close(TODAY);

  assert.deepEqual(await tillOn(TODAY), { cash: 0, card: 5000 });
  const { refunds } = await read('balances');
  assertHas(refunds, { count: 1, owedCount: 1, totalCents: 2500 });
  assertHas(refunds.items[0], { ...guest, status: 'owed', amountCents: 2500 });

  server.advance(24 * HOUR);
  const sheet = await ok(handBack(booking, 'cash', await hire(server, beach, 'staff')));

  assertHas(sheet.bookings[0], { refundStatus: 'done' });
  assertHas(sheet.history.at(-1), { action: 'refund_handed_back', actorName: 'Sara Conti' });
  assert.deepEqual(await tillOn(TODAY), { cash: 0, card: 5000 });
  assert.deepEqual(await tillOn(TOMORROW), { cash: -2500, card: 0 });
  assertHas((await read('balances')).refunds, { count: 0 });
  assert.match(
    await read(`takings.csv?from=${TODAY}&to=${TODAY}`),
    /Refund,Pia Galli,A1,-25\.00,Cash,Direct,Done,2027-07-11 10:00/,
  );
});

test('a refund is handed back once, however often and by whomever it is sent', async (t) => {
  const [booking] = await sell('A1', TODAY);
  await close(TODAY);
  await slowDownWrites(t, server, 'bookings');

  const ways = ['cash', 'cash', 'card', 'card'];
  const replies = await Promise.all(ways.map((way) => handBack(booking, way)));

  assert.deepEqual(countStatuses(replies), { 200: 2, 422: 2 });
  const { history } = await read(`orders/${booking.orderId}`);
  assert.equal(history.filter(({ action }) => action === 'refund_handed_back').length, 1);
});

test('the till owes nothing for what stands, was never paid or was paid online', async () => {
  const [standing] = await sell('A1', TOMORROW);
  const [unpaid] = await sell('A2', [TODAY, TOMORROW], { paidWith: 'later' });
  const [online] = (await book(server, await signIn(server), beach.spot('A3'), TODAY)).bookings;
  await close(TODAY);
  await ok(beach.owner.post(at(`orders/${unpaid.orderId}/payment`), { paidWith: 'cash' }));

  for (const booking of [standing, unpaid, online]) {
    await assertRefused(handBack(booking, 'cash'), 422, 'nothing_owed');
  }
  assertHas((await read('balances')).refunds, { owedCount: 0 });
});

test('whenever guests come for their money, each day’s close equals the drawer', async () => {
  const anyWay = fc.constantFrom('cash', 'card');
  const anyGuest = fc.record({
    paidWith: anyWay,
    repaidWith: anyWay,
    comesOn: fc.constantFrom(...DAYS, 'never'),
  });

  async function closesEqualDrawer(guests) {
    server.clock.set(START);
    beach = await openBeach(server);
    const drawer = Object.fromEntries(DAYS.map((date) => [date, { cash: 0, card: 0 }]));
    const sales = [];
    for (const [index, guest] of guests.entries()) {
      const [booking] = await sell(`A${index + 1}`, STORM, { paidWith: guest.paidWith });
      sales.push({ ...guest, booking });
      drawer[TODAY][guest.paidWith] += PRICE;
    }
    await close(STORM);

    const comingOn = (date) => sales.filter(({ comesOn }) => comesOn === date);
    for (const date of DAYS) {
      for (const { booking, repaidWith } of comingOn(date)) {
        await ok(handBack(booking, repaidWith));
        drawer[date][repaidWith] -= PRICE;
      }
      server.advance(24 * HOUR);
    }

    for (const date of DAYS) assert.deepEqual(await tillOn(date), drawer[date]);
    const totalCents = sumCents(comingOn('never').map(() => PRICE));
    assertHas((await read('balances')).refunds, { totalCents });
  }

  const anyGuests = fc.array(anyGuest, { minLength: 3, maxLength: 8 });
  await fc.assert(fc.asyncProperty(anyGuests, closesEqualDrawer), { seed: 815, numRuns: 6 });
});
