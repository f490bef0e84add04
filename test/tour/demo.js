import { createSettableClock } from '@battigia/dev/clock.js';
import { createScratchDatabase } from '@battigia/dev/databases.js';
import { prepareDemo } from '@battigia/dev/launch/api.js';
import { LOGINS } from '@battigia/dev/logins.js';
import {
  book,
  caller,
  dayFromNow,
  ok,
  seasonOf,
  sellAtDesk,
  signIn,
  wanting,
} from '@battigia/dev/scenario.js';
import { startStack } from '@battigia/dev/stack.js';
import { settings } from '../support/fixtures.js';
import { newestCode } from '../support/steps.js';

const JULY_MORNING = new Date('2027-07-13T08:30:00Z');

async function signInNameless(stack, email = 'nameless@battigia.test') {
  await ok(caller(stack).post('/auth/code', { email }));
  return ok(caller(stack).post('/auth/verify', { email, code: newestCode(stack, email) }));
}

async function gatherPeople(stack) {
  const people = { nameless: await signInNameless(stack) };
  const extras = { newcomer: {}, payer: {}, unlucky: {} };
  for (const [person, details] of Object.entries({ ...LOGINS, ...extras })) {
    people[person] = await signIn(stack, details);
  }
  return people;
}

/** Leaves someone with a rejected request and a refund that failed, and gives that order's id. */
async function bringBadLuck(stack, { unlucky, manager }, beach, wanted) {
  const season = seasonOf(await ok(unlucky.get(`/establishments/${beach}`)), 'C4');
  const request = await ok(unlucky.post('/subscriptions', season));
  const refusal = { decision: 'reject', reason: 'Non risulta nei nostri registri' };
  await ok(manager.post(`/subscriptions/${request.id}/decision`, refusal));

  const order = await book(stack, unlucky, ...wanted);
  stack.gateway.addFault({ operation: 'refund', fault: 'refused', times: 10 });
  await ok(unlucky.post(`/orders/${order.id}/cancel`, {}));
  await stack.app.jobs.drain();
  stack.gateway.clearFaults();
  return order.id;
}

/** A booking for today that is still to pay, so its check-in stays on the screen. */
async function sellUnpaid(stack, beach) {
  const today = dayFromNow(stack, 0);
  const { spots } = await ok(beach.owner.get(`/establishments/${beach.id}/spots?date=${today}`));
  const { id, priceCents } = spots.find(({ state }) => state === 'free');
  const sale = sellAtDesk(beach, { id, dayPriceCents: priceCents }, today, { paidWith: 'later' });
  return (await ok(sale)).bookings[0];
}

async function setScene(stack) {
  const people = await gatherPeople(stack);
  const { traveller, subscriber, manager, payer } = people;
  const first = async (person, path) => (await ok(person.get(path))).items[0];

  const stay = await first(traveller, '/orders?when=upcoming');
  const pastStay = await first(traveller, '/orders?when=past');
  const subscription = await first(subscriber, '/subscriptions');
  const beach = stay.establishment.id;
  const day = await ok(manager.get(`/establishments/${beach}/day?date=${dayFromNow(stack, 0)}`));

  async function offer(label, days) {
    const date = dayFromNow(stack, days);
    const { spots } = await ok(traveller.get(`/establishments/${beach}/spots?date=${date}`));
    const { id, priceCents } = spots.find((spot) => spot.label === label);
    return [{ id, dayPriceCents: priceCents }, date];
  }

  for (const { establishment } of [stay, pastStay]) {
    await ok(traveller.put(`/favourites/${establishment.id}`, {}));
  }
  const unrefunded = await bringBadLuck(stack, people, beach, await offer('C4', 28));
  await book(stack, payer, ...(await offer('B7', 6)));
  await ok(payer.post('/bookings', wanting(...(await offer('C4', 3)))));
  const [stormSpot, stormyDay] = await offer('C4', 45);
  const guest = { customerName: 'Sara Galli', customerPhone: '+39 000 555 2718' };
  await ok(sellAtDesk({ id: beach, owner: manager }, stormSpot, stormyDay, guest));
  await ok(manager.put(`/establishments/${beach}/closures/${stormyDay}`, { reason: 'Libeccio' }));
  await stack.app.jobs.drain();
  const [spot, date] = await offer('C4', 2);

  return {
    people,
    beach,
    offer,
    stormyDay,
    quietDay: dayFromNow(stack, 60),
    spot: `spots=${spot.id}&dates=${date}`,
    stay: stay.id,
    pastStay: pastStay.id,
    subscription: subscription.id,
    unrefunded,
    sale: day.bookings.find(({ status, isPaid }) => status === 'confirmed' && isPaid),
    codes: {
      credit: () => ok(subscriber.post('/redeem-tokens', { subscriptionId: subscription.id })),
      unpaidPass: () => sellUnpaid(stack, { id: beach, owner: manager }),
      unknown: () => ({ shortCode: 'AAAAAA' }),
      laterPass: () => stay.bookings[0],
    },
  };
}

/** Runs `use(demo)` on the demo data, on a morning in July, with the front ends as last built. */
export async function withDemo(use) {
  const database = await createScratchDatabase();
  const clock = createSettableClock();
  clock.set(JULY_MORNING);
  let stack;
  try {
    stack = await startStack({ databaseUrl: database.url, clock, settings, prepare: prepareDemo });
    const scene = await setScene(stack);
    const start = clock.now();
    await use({ ...scene, stack, rewind: () => clock.set(start) });
  } finally {
    await stack?.stop();
    await database.drop();
  }
}
