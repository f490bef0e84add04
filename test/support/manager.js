import { book, dayFromNow, ok, sellAtDesk } from '@battigia/dev/scenario.js';
import { text } from './booking.js';
import { test as base, expect } from './fixtures.js';
import { button } from './steps.js';

export { expect };

/** Here `page` is the phone of the beach's owner, Marco Bianchi, and a day costs €25. */
export const test = base.extend({
  page: async ({ openDevice, beach }, use) => use(await openDevice(beach.owner)),
  today: ({ stack }, use) => use(dayFromNow(stack, 0)),

  /** An order that Anna Rossi pays online, by default for today. */
  bookOnline: ({ stack, beach, traveller, today }, use) =>
    use((labels, dates = today) => book(stack, traveller, [labels].flat().map(beach.spot), dates)),

  /** A sale made at another desk, by default for today and in cash. */
  sell: ({ beach, today }, use) =>
    use((labels, customerName, { dates = today, ...details } = {}) =>
      ok(sellAtDesk(beach, [labels].flat().map(beach.spot), dates, { customerName, ...details })),
    ),

  /** A change made at another desk to all the bookings of a sale. */
  change: ({ beach }, use) =>
    use(({ orderId, bookings }, action, body) => {
      const path = `/establishments/${beach.id}/orders/${orderId}/${action}`;
      return ok(beach.owner.post(path, { bookingIds: bookings.map(({ id }) => id), ...body }));
    }),
});

export async function openManage(page, query = '') {
  await page.goto(`manage${query}`);
  await expect(text(page, '● Live')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Still free: \d/ })).toBeVisible();
}

const rows = (page) => button(page, /, (Confirmed|Checked in|Cancelled)$/);

export const row = (page, label) => rows(page).and(button(page, new RegExp(`^${label},`)));

export const expectSpots = (page, labels) =>
  expect(rows(page)).toHaveText(labels.map((label) => new RegExp(`^${label}\\D`)));

export const choice = (page, name) => page.getByRole('radio', { name });

export const expectFact = (page, name) =>
  expect(page.getByRole('group', { name, exact: true })).toBeVisible();

export const closeSheet = (page) =>
  page.getByRole('button', { name: 'Close', exact: true }).click();
