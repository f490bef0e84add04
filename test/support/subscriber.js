import {
  book,
  dayFromNow,
  grid,
  ok,
  openBeach,
  signIn,
  subscribe,
} from '@battigia/dev/scenario.js';
import { longDate } from './booking.js';
import { test as base, expect } from './fixtures.js';
import { button } from './steps.js';

export { expect };

/** Here `page` is the phone of `subscriber`, and a day costs €30. */
export const test = base.extend({
  beach: async ({ stack }, use) =>
    use(await openBeach(stack, { spots: grid({ dayPriceCents: 3000 }) })),
  subscriber: async ({ stack }, use) => use(await signIn(stack, { name: 'Franca Galli' })),
  page: async ({ openDevice, subscriber }, use) => use(await openDevice(subscriber)),

  /** A confirmed subscription to B7. */
  subscription: async ({ subscriber, beach }, use) => use(await subscribe(subscriber, beach, 'B7')),

  /** Releases those dates and has the traveller book them. Resolves to the order. */
  resell: ({ stack, beach, traveller, subscription }, use) =>
    use(async (dates = dayFromNow(stack, 3)) => {
      await ok(subscription.release(dates));
      return book(stack, traveller, beach.spot('B7'), dates);
    }),
});

export const calendarDay = (page, date) => button(page, new RegExp(`^${longDate(date)},`));

export const expectDay = (page, date, state) =>
  expect(calendarDay(page, date)).toHaveAccessibleName(`${longDate(date)}, ${state}`);

/** Opens the calendar on the month of `date`. */
export const openCalendar = (page, { id }, date) => page.goto(`subscriptions/${id}?date=${date}`);

/** Those days of next month, which lie ahead and on one page whatever today is. */
export function daysOfNextMonth(stack, ...days) {
  const [year, month] = dayFromNow(stack, 0).split('-').map(Number);
  return days.map((day) => new Date(Date.UTC(year, month, day)).toISOString().slice(0, 10));
}
