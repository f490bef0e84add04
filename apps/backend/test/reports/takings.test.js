import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  book,
  grid,
  moneyOf,
  ok,
  openBeach,
  sellAtDesk,
  signIn,
  subscribe,
} from '@battigia/dev/scenario.js';
import { HOUR, datesFrom, sumCents } from '@battigia/rules';
import Papa from 'papaparse';
import { assertHas, assertRefused } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const DATES = datesFrom('2027-07-10', '2027-07-16');
const [TODAY, , , , WEDNESDAY, THURSDAY, FRIDAY] = DATES;
const RANGE = `from=${TODAY}&to=${FRIDAY}`;

const server = await startTestServer();
let beach, owner;

beforeEach(async () => {
  beach = await openBeach(server, { spots: grid({ dayPriceCents: 2501 }) });
  owner = beach.owner;
});

const at = (path) => `/establishments/${beach.id}/${path}`;
const read = (path) => ok(owner.get(at(path)));
const sell = (label, dates, details) => ok(sellAtDesk(beach, beach.spot(label), dates, details));
const exported = async (path) =>
  Papa.parse(await read(path), { header: true, skipEmptyLines: true }).data;
const totalOf = (rows) => sumCents(rows.map((row) => Math.round(row['Amount (EUR)'] * 100)));

async function liveABusyWeek() {
  const [anna, leaver, carlo] = await Promise.all(
    ['Anna', 'Lia', 'Carlo'].map((name) => signIn(server, { name })),
  );
  const [kept, owing, forfeited] = [
    await subscribe(carlo, beach, 'B1'),
    await subscribe(carlo, beach, 'B2'),
    await subscribe(leaver, beach, 'B3'),
  ];
  for (const subscription of [kept, owing, forfeited])
    await ok(subscription.release([WEDNESDAY, FRIDAY]));

  const stay = await book(server, anna, beach.spot('A1'), [WEDNESDAY, THURSDAY, FRIDAY]);
  await ok(anna.post(`/bookings/${stay.bookings[1].id}/cancel`));
  await book(server, anna, [beach.spot('B1'), beach.spot('B3')], WEDNESDAY);
  await book(server, leaver, beach.spot('A2'), [TODAY, THURSDAY]);
  await sell('B2', FRIDAY);
  await sell('A3', [THURSDAY, FRIDAY], { paidWith: 'later' });
  await sell('A5', WEDNESDAY);
  const late = await sell('A4', [WEDNESDAY, THURSDAY], { paidWith: 'later' });
  await ok(
    owner.post(at(`orders/${late.orderId}/cancel`), {
      bookingIds: [late.bookings[0].id],
      reason: 'Ill',
    }),
  );
  await ok(owner.post(at(`orders/${late.orderId}/payment`), { paidWith: 'card' }));

  await ok(owner.post(at(`subscriptions/${owing.id}/redeem`), { amountCents: 300 }));
  await ok(owner.put(at(`closures/${FRIDAY}`), { reason: 'Storm' }));
  await ok(leaver.delete('/me'));
  await server.settle();
  await server.pass(HOUR);
}

test('the screen, the exports, each day’s close and the gateway agree to the cent', async () => {
  await liveABusyWeek();
  const { totals, days } = await read(`takings?${RANGE}`);
  assert.deepEqual(totals, {
    takingsCents: 6 * 2501,
    onlineCents: 4 * 2501,
    cashCents: 2501,
    cardCents: 2501,
    resaleCents: 2 * 2501,
    unpaidCents: 2501,
    refundsCents: 4 * 2501,
    owedRefundsCents: 2501,
    pendingRefundsCents: 0,
    failedRefundsCents: 0,
    creditEarnedCents: 2 * 1251,
    creditSpentCents: 300,
  });

  const rows = await exported(`takings.csv?${RANGE}`);
  for (const day of days) {
    const close = await read(`day-close?date=${day.date}`);
    const { takingsCents, onlineCents, cashCents, cardCents, unpaidCents, refundsCents } = close;
    assertHas(day, { takingsCents, onlineCents, cashCents, cardCents, unpaidCents, refundsCents });
    assertHas(day, { creditSpentCents: close.creditRedeemedCents, isOpen: day.date !== FRIDAY });
    assert.equal(
      day.bookedSpots + day.seasonSpots,
      (await read(`day?date=${day.date}`)).occupiedSpots,
    );
    assert.equal(totalOf(rows.filter((row) => row.Date === day.date)), takingsCents);
  }

  const online = (type) =>
    totalOf(rows.filter((row) => row['Paid with'] === 'Online' && row.Type === type));
  assertHas(moneyOf(server, beach), {
    capturedCents: online('Payment'),
    refundedCents: -online('Refund'),
  });
  assert.deepEqual(
    new Set(rows.map((row) => row.Customer)),
    new Set(['Anna', 'Luca Neri', 'Deleted account']),
  );

  assert.deepEqual((await read('balances')).credit, {
    outstandingCents: 1251,
    forfeitedCents: 1251,
    owedCents: 300,
  });
  assert.equal(totalOf(await exported(`credit.csv?${RANGE}`)), 2 * 1251 - 300);
});

test('a refund shows as pending, then failed, until the gateway has made it', async () => {
  const anna = await signIn(server);
  const { id } = await book(server, anna, beach.spot('A1'), FRIDAY);
  server.gateway.addFault({ operation: 'refund', fault: 'fails_later', times: 1 });
  await ok(anna.post(`/orders/${id}/cancel`, {}));

  for (const status of ['pending', 'failed']) {
    await server.settle();
    assertHas((await read(`takings?${RANGE}`)).totals, {
      takingsCents: 0,
      [`${status}RefundsCents`]: 2501,
    });
    assertHas((await read('balances')).refunds.items[0], {
      status,
      customerName: 'Anna Rossi',
      amountCents: 2501,
    });
    await server.pass(HOUR);
  }
  assert.deepEqual((await read('balances')).refunds, {
    count: 0,
    failedCount: 0,
    owedCount: 0,
    totalCents: 0,
    items: [],
  });
});

test('an export suits the Excel asked for, and a formula in a name stays text', async () => {
  const { orderId, bookings } = await sell('A1', TODAY, { customerName: '=1+1' });
  await sell('A2', TODAY, { customerName: 'Rè;=2+2' });
  await ok(
    owner.post(at(`orders/${orderId}/cancel`), { bookingIds: [bookings[0].id], reason: 'Ill' }),
  );
  await ok(owner.patch('/me', { language: 'it' }));

  async function linesOf(query, headers) {
    const reply = await fetch(server.apiUrl + at(`takings.csv?${RANGE}${query}`), {
      headers: { authorization: `Bearer ${owner.token}`, ...headers },
    });
    return Buffer.from(await reply.arrayBuffer())
      .toString()
      .split('\r\n');
  }
  const english = await linesOf('');
  assert.match(english[0], /^\ufeffDate,Type,Customer,/);
  assert.equal(
    english[2],
    `2027-07-10,Refund,'=1+1,A1,-25.01,Cash,Direct,To hand back,2027-07-10 10:00,${orderId}`,
  );
  assert.match(english[3], /,"Rè;=2\+2",A2,25\.01,/);

  const italian = await linesOf('&language=it');
  assert.match(italian[2], /^2027-07-10;Rimborso;'=1\+1;A1;-25,01;Contanti;/);
  assert.deepEqual(await linesOf('', { 'accept-language': 'it-IT' }), italian);
  await assertRefused(owner.get(at(`takings.csv?from=${FRIDAY}&to=${TODAY}`)), 400, 'bad_request');
});

test('a ledger longer than one batch is exported whole', async () => {
  const subscription = await subscribe(await signIn(server), beach, 'B1');
  await ok(subscription.release(FRIDAY));
  await sell('B1', FRIDAY);
  const cent = {
    subscriptionId: subscription.id,
    establishmentId: beach.id,
    kind: 'spent',
    amountCents: 1,
    createdAt: server.clock.now(),
  };
  await server.db.insertInto('creditEntries').values(Array(1200).fill(cent)).execute();

  const rows = await exported(`credit.csv?${RANGE}`);
  assert.deepEqual([rows.length, totalOf(rows)], [1201, 51]);
});
