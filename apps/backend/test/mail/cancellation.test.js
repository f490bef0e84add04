import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { book, ok, openBeach, signIn } from '@battigia/dev/scenario.js';
import { HOUR, MINUTE, datesFrom } from '@battigia/rules';
import { inTransaction } from '../../src/db/database.js';
import { lockOrder } from '../../src/modules/bookings/lock-order.js';
import { cancelAndRefund } from '../../src/modules/payments/cancel-bookings.js';
import { startTestServer } from '../support/server.js';
import {
  assertNeverSays,
  assertSays,
  attachedCalendar,
  newestMail,
  scanPictures,
} from './reading.js';

const DATES = datesFrom('2027-07-14', '2027-07-16');

const server = await startTestServer();
let beach, anna, order;

beforeEach(async () => {
  [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
  order = await book(server, anna, beach.spot('A1'), DATES);
  await server.settle();
});

const cancel = ({ id }, bookingIds) => ok(anna.post(`/orders/${id}/cancel`, { bookingIds }));

/** Does something while no mail can leave for an hour, and gives what arrives afterwards. */
async function duringOutage(act) {
  const earlier = server.inbox.list(anna.email).length;
  server.inbox.setDown(true);
  try {
    await act();
    for (const pause of [0, MINUTE, HOUR]) await server.pass(pause);
    assert.equal(server.inbox.list(anna.email).length, earlier);
  } finally {
    server.inbox.setDown(false);
  }
  for (const pause of [5 * MINUTE, HOUR]) await server.pass(pause);
  const arrived = server.inbox.list(anna.email).slice(0, -earlier);
  return arrived.sort((a, b) => a.subject.localeCompare(b.subject));
}

test('a whole cancellation names the days and the refund, and has no pass', async () => {
  await cancel(order);
  const mail = await newestMail(server, anna);

  assert.equal(mail.subject, `Your booking at ${beach.name} is cancelled`);
  assertSays(mail, 'Spot A1 · 14–16 Jul', '3 days × €25.00', '€75.00 goes back to the card');
  assertNeverSays(mail, /Still booked|reason/);
  assert.deepEqual(scanPictures(mail), []);
});

test('a part cancellation says what still stands, with a code that still works', async () => {
  const [first, second] = order.bookings;
  await ok(anna.patch('/me', { language: 'it' }));
  await cancel(order, [first.id]);
  const mail = await newestMail(server, anna);

  assert.equal(mail.subject, `Una parte della tua prenotazione da ${beach.name} è annullata`);
  assertSays(mail, 'Posto A1 · Mer 14 lug', '25,00 € torna sulla carta', 'Posto A1 15–16 lug');
  assert.deepEqual(scanPictures(mail), [second.qr]);
});

test('when the beach cancels, its reason is given as text', async () => {
  const reason = 'Storm <b>warning</b> & high waves';
  await inTransaction(server.app.services, async (tx) =>
    cancelAndRefund(tx, await lockOrder(tx, order.id), order.bookings, { reason }),
  );
  const mail = await newestMail(server, anna);

  assertSays(mail, 'the beach had to cancel', reason, '€75.00 goes back');
  assertNeverSays(mail, /As you asked/);
});

test('a mail outage delays a confirmation and a cancellation, and each arrives once', async () => {
  let stay;
  const [cancellation, confirmation, ...others] = await duringOutage(async () => {
    stay = await book(server, anna, beach.spot('A2'), DATES);
    await cancel(stay, [stay.bookings[0].id]);
  });

  assert.deepEqual(others, []);
  assertSays(cancellation, 'Spot A2 · Wed 14 Jul', '€25.00 goes back');
  assertSays(confirmation, 'has changed since you paid', 'Spot A2 15–16 Jul', '€75.00');
  assert.deepEqual(scanPictures(confirmation), [stay.bookings[1].qr]);
});

test('a booking cancelled before its confirmation leaves gets a receipt and no pass', async () => {
  const [, receipt] = await duringOutage(async () => {
    await cancel(await book(server, anna, beach.spot('A2'), DATES));
  });

  assert.equal(receipt.subject, `Your receipt from ${beach.name}`);
  assertSays(receipt, 'has changed since you paid', '€75.00');
  assert.deepEqual(scanPictures(receipt), []);
  assert.equal(attachedCalendar(receipt), undefined);
});

test('a refund that is known to have failed is not promised, and the beach can be rung', async () => {
  const phone = '+39 000 123 4567';
  await server.db.updateTable('establishments').set({ phone }).where('id', '=', beach.id).execute();
  server.gateway.addFault({ operation: 'refund', fault: 'refused', times: 3 });
  const [mail] = await duringOutage(() => cancel(order));

  assertSays(mail, 'The refund did not go through', '€75.00 could not be sent', phone);
  assertNeverSays(mail, /goes back/);
});
