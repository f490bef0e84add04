import { createSettableClock } from '@battigia/dev/clock.js';
import { createScratchDatabase } from '@battigia/dev/databases.js';
import { prepareDemo } from '@battigia/dev/launch/api.js';
import { LOGINS } from '@battigia/dev/logins.js';
import { book, caller, dayFromNow, ok, signIn, wanting } from '@battigia/dev/scenario.js';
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
  for (const [person, details] of Object.entries({ ...LOGINS, newcomer: {}, payer: {} })) {
    people[person] = await signIn(stack, details);
  }
  return people;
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
  await book(stack, payer, ...(await offer('B7', 6)));
  await ok(payer.post('/bookings', wanting(...(await offer('C4', 3)))));
  await stack.app.jobs.drain();
  const [spot, date] = await offer('C4', 2);

  return {
    people,
    beach,
    offer,
    quietDay: dayFromNow(stack, 60),
    spot: `spots=${spot.id}&dates=${date}`,
    stay: stay.id,
    pastStay: pastStay.id,
    subscription: subscription.id,
    sale: day.bookings.find(({ status, isPaid }) => status === 'confirmed' && isPaid),
    codes: {
      credit: () => ok(subscriber.post('/redeem-tokens', { subscriptionId: subscription.id })),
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
