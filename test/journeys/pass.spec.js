import { readFile } from 'node:fs/promises';
import { book, dayFromNow, moneyOf } from '@battigia/dev/scenario.js';
import { DAY, MINUTE, SECOND, before, formatShortCode } from '@battigia/rules';
import { NO_MONEY, longDate, qrCode, skipAhead, text } from '../support/booking.js';
import { expect, test } from '../support/fixtures.js';
import { button, heading } from '../support/steps.js';

async function cancel(page, order) {
  await page.goto(`bookings/${order.id}`);
  await button(page, 'Cancel booking').click();
  await expect(page.getByRole('dialog')).toContainText('You get €25.00 back');
  await button(page, 'Cancel and refund').click();
  await expect(heading(page, 'Booking cancelled')).toBeVisible();
}

test('cancelling ends the code, and the refund goes from pending to done', async ({
  page,
  stack,
  beach,
  traveller,
}) => {
  stack.gateway.addFault({ operation: 'refund', fault: 'settles_later' });
  const refundsBefore = stack.gateway.refunds().length;
  await cancel(page, await book(stack, traveller, beach.spot('A1'), dayFromNow(stack, 2)));
  await expect(qrCode(page)).toBeHidden();
  await expect(text(page, 'Refund on its way')).toBeVisible();

  await expect.poll(() => stack.gateway.refunds().length).toBeGreaterThan(refundsBefore);
  skipAhead(stack, 10 * MINUTE);
  await expect(text(page, '€25.00 refunded')).toBeVisible();
  expect(moneyOf(stack, beach)).toEqual({ ...NO_MONEY, capturedCents: 2500, refundedCents: 2500 });
});

test('a refund that fails says that the money is still owed, and whom to call', async ({
  page,
  stack,
  beach,
  traveller,
}) => {
  await stack.db.updateTable('establishments').set({ phone: '0584 123456' }).execute();
  stack.gateway.addFault({ operation: 'refund', fault: 'refused', times: 10 });
  await cancel(page, await book(stack, traveller, beach.spot('A1'), dayFromNow(stack, 2)));

  await expect(page.getByRole('alert')).toContainText(
    /Refund failed€25\.00 .* still owed.*0584 123456/,
  );
  await expect(button(page, 'Call the beach')).toBeVisible();
});

test('Cancel goes away when the deadline passes on the server’s clock', async ({
  page,
  stack,
  beach,
  traveller,
}) => {
  const order = await book(stack, traveller, beach.spot('A1'), dayFromNow(stack, 1));
  stack.clock.set(before(new Date(order.bookings[0].cancellableUntil), MINUTE));
  await page.clock.install({ time: '2020-02-02' });
  await page.goto(`bookings/${order.id}`);
  await expect(button(page, 'Cancel booking')).toBeVisible();

  // An answer that is still on its way would set the phone back to the earlier time.
  await page.waitForLoadState('networkidle');
  skipAhead(stack, MINUTE + SECOND);
  await page.clock.fastForward(MINUTE + SECOND);
  await expect(button(page, 'Cancel booking')).toBeHidden();
  await expect(qrCode(page)).toBeVisible();
});

test('a stay’s pass opens on today’s code, and leads to the calendar and the plan', async ({
  page,
  stack,
  beach,
  traveller,
}) => {
  const days = [0, 1, 2].map((ahead) => dayFromNow(stack, ahead));
  const order = await book(stack, traveller, beach.spot('C8'), days);
  skipAhead(stack, DAY);
  await page.goto(`bookings/${order.id}`);
  await expect(text(page, formatShortCode(order.bookings[1].shortCode))).toBeVisible();

  await page.getByRole('radio', { name: longDate(days[0]) }).click();
  await expect(text(page, 'Ended')).toBeVisible();
  await expect(qrCode(page)).toBeHidden();

  await page.getByRole('radio', { name: longDate(days[2]) }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(beach.name);

  await button(page, 'See on plan').click();
  await expect(button(page, 'C8, €25, Yours')).toBeInViewport({ ratio: 1 });
});

test('Bookings starts empty, and then lists upcoming before past, newest first', async ({
  page,
  stack,
  beach,
  traveller,
}) => {
  await page.goto('bookings');
  await expect(heading(page, 'No bookings yet')).toBeVisible();
  await button(page, 'Explore beaches').click();
  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();

  for (const [label, ahead] of Object.entries({ A1: 3, A2: 5, A3: 0 })) {
    await book(stack, traveller, beach.spot(label), dayFromNow(stack, ahead));
  }
  skipAhead(stack, DAY);
  await page.getByRole('tab', { name: 'Bookings' }).click();

  await expect(button(page, beach.name)).toHaveText([
    /A2.*Confirmed/,
    /A1.*Confirmed/,
    /A3.*Ended/,
  ]);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Upcoming', 'Past']);
});
