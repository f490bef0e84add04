import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  PAYING_CARD,
  book,
  checkOut,
  moneyOf,
  ok,
  openBeach,
  sellAtDesk,
  signIn,
  subscribe,
} from '@battigia/dev/scenario.js';
import { MINUTE } from '@battigia/rules';
import { closeDay } from '../../src/modules/desk/closures.js';
import { assertHas, assertRefused, latestNotification, onPlan } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const [STORM, AFTER] = ['2027-07-11', '2027-07-12'];

const server = await startTestServer();
let beach, anna, path;

beforeEach(async () => {
  [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
  path = `/establishments/${beach.id}/closures/${STORM}`;
});

const close = () => ok(beach.owner.put(path, { reason: 'Storm' }));

test('closing a day refunds it past the deadline, reverses credit and tells everyone', async () => {
  const carlo = await signIn(server);
  const b7 = await subscribe(carlo, beach, 'B7');
  await ok(b7.release([STORM, AFTER]));
  await book(server, anna, beach.spot('B7'), [STORM, AFTER]);
  await ok(sellAtDesk(beach, beach.spot('A1'), STORM));
  server.clock.set('2027-07-11T05:00:00Z');
  assert.equal((await ok(beach.owner.get(path))).bookings.length, 2);

  await Promise.all([close(), close()]);
  await server.settle();

  const { bookings } = await ok(beach.owner.get(path));
  assert.deepEqual(
    bookings.map((each) => [each.status, each.refundStatus]),
    [
      ['cancelled', 'owed'],
      ['cancelled', 'done'],
    ],
  );
  assertHas(moneyOf(server, beach), { capturedCents: 5000, refundedCents: 2500 });
  assertHas(await b7.credit(), { balanceCents: 1250 });
  assertHas(await latestNotification(anna), { type: 'booking_cancelled' });
  assert.ok(
    (await ok(carlo.get('/notifications'))).items.some(({ type }) => type === 'day_closed'),
  );
  await assertRefused(sellAtDesk(beach, beach.spot('A2'), STORM), 422, 'not_bookable', {
    reason: 'closed',
  });

  await ok(beach.owner.delete(path));
  assertHas(await onPlan(beach, 'A1', STORM), { state: 'free' });
});

test('money that was being captured when the day closed goes back', async () => {
  server.gateway.addFault({ operation: 'capture', fault: 'settles_later' });
  const { url, pay } = await checkOut(anna, beach.spot('A1'), STORM);
  await server.gateway.enterCard({ url, number: PAYING_CARD });
  assert.equal((await pay()).status, 202);

  await close();
  await server.pass(MINUTE);

  await assertRefused(pay(), 402, 'payment_refused');
  assertHas(moneyOf(server, beach), { capturedCents: 2500, refundedCents: 2500 });
});

test('a closure is finished by the sweep when its server dies straight after it', async () => {
  await book(server, anna, beach.spot('A1'), STORM);
  const owner = { userId: beach.owner.id, establishmentId: beach.id };
  await closeDay(server.app.services, owner, { date: STORM, reason: 'Storm' });

  await server.settle();
  assertHas(moneyOf(server, beach), { refundedCents: 2500 });
});
