import { book, dayFromNow, moneyOf, ok, signIn } from '@battigia/dev/scenario.js';
import { HOLD_DURATION } from '@battigia/rules';
import {
  NO_MONEY,
  cardPage,
  enterCard,
  expectPass,
  longDate,
  openCardPage,
  openSummary,
  orderStatuses,
  payButton,
  qrCode,
  skipAhead,
  text,
  umbrella,
} from '../support/booking.js';
import { expect, test } from '../support/fixtures.js';
import { loseNextAnswer } from '../support/scanner.js';
import { button, heading } from '../support/steps.js';

const statusesOf = async (traveller) =>
  (await ok(traveller.get('/bookings'))).items.map((booking) => booking.status);

test('Acceptance check 2: book a free spot', async ({ page, stack, beach, traveller }) => {
  const tomorrow = dayFromNow(stack, 1);
  await page.goto(`beach/${beach.id}`);
  await page.getByRole('radio', { name: longDate(tomorrow) }).click();
  await button(page, 'C4, €25, Free').click();

  await expect(text(page, 'Umbrella + 2 loungers')).toBeVisible();
  await expect(text(page, /^Booking and card fees\s*None$/)).toBeVisible();
  await expect(
    text(page, `Full refund until 18:00 on ${longDate(dayFromNow(stack, 0))}`),
  ).toBeVisible();
  await button(page, 'Pay €25.00').click();
  await expect(heading(page, `Pay ${beach.name}`)).toBeVisible();
  await expect(payButton(cardPage(page))).toHaveText('Pay €25.00');
  await enterCard(page);

  await expectPass(page);
  await expect(text(page, 'Confirmed')).toBeVisible();
  await expect(text(page, /^Total paid\s*€25\.00$/)).toBeVisible();
  expect(moneyOf(stack, beach)).toEqual({ ...NO_MONEY, capturedCents: 2500 });
  expect(await statusesOf(traveller)).toEqual(['confirmed']);

  await page.goto(`beach/${beach.id}?date=${tomorrow}`);
  await expect(button(page, 'C4, €25, Taken')).toBeVisible();
});

test('Acceptance check 3: double booking', async ({ page, openDevice, stack, beach }) => {
  const latecomer = await signIn(stack);
  const second = await openDevice(latecomer);
  await openSummary(page, beach, 'A1', dayFromNow(stack, 1));
  await openSummary(second, beach, 'A1', dayFromNow(stack, 1));
  await openCardPage(page);

  await payButton(second).click();
  await expect(text(second, 'This spot was just booked')).toBeVisible();
  await expect(button(second, 'A1, €25, Taken')).toBeVisible();
  expect(await orderStatuses(stack, latecomer)).toEqual([]);
  expect(moneyOf(stack, beach)).toEqual(NO_MONEY);

  await enterCard(page);
  await expectPass(page);
  expect(moneyOf(stack, beach)).toEqual({ ...NO_MONEY, capturedCents: 2500 });
});

test('Acceptance check 4: hold expiry', async ({ page, stack, beach, traveller }) => {
  await openSummary(page, beach, 'B2', dayFromNow(stack, 1));
  await openCardPage(page);
  await expect(page.getByRole('timer')).toHaveText(/^B2 held for (10:00|9:\d\d)$/);

  skipAhead(stack, HOLD_DURATION);
  await expect(text(page, 'Your hold ran out')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await statusesOf(traveller)).toEqual(['expired']);
  expect(moneyOf(stack, beach)).toEqual(NO_MONEY);

  await button(page, 'Back').click();
  await expect(button(page, 'B2, €25, Free')).toBeVisible();
  await page.goto('bookings');
  await button(page, /Expired/).click();
  await expect(heading(page, 'This hold ran out')).toBeVisible();
  await expect(qrCode(page)).toBeHidden();
});

test('a spot for today takes four taps, and Back from the pass leads to Bookings', async ({
  page,
  beach,
}) => {
  await page.goto(`.?q=${beach.name}`);
  await button(page, beach.name).click();
  await umbrella(page, 'A2').click();
  await expect(text(page, 'Not refundable')).toBeVisible();
  await payButton(page).click();
  await enterCard(page);

  await expectPass(page);
  await expect(button(page, 'Cancel booking')).toBeHidden();

  await page.goBack();
  await expect(page).toHaveURL('bookings');
  await expect(button(page, beach.name)).toContainText('Confirmed');
});

test('two spots for three days are one charge, and one day can be cancelled', async ({
  page,
  stack,
  beach,
}) => {
  const days = [2, 3, 4].map((ahead) => dayFromNow(stack, ahead));
  await openSummary(page, beach, 'A1', days[0]);
  await button(page, 'Add spot').click();
  await umbrella(page, 'A2').click();
  await button(page, 'Done').click();
  await button(page, 'Add days').click();
  for (const date of days.slice(1)) {
    await page.getByRole('checkbox', { name: `${longDate(date)}, €50` }).check();
  }
  await button(page, 'Done').click();
  await expect(payButton(page)).toHaveText('Pay €150.00');

  await page.reload();
  await button(page, 'Pay €150.00').click();
  await enterCard(page);
  await expect(qrCode(page)).toHaveAccessibleName(`QR code for A1 on ${longDate(days[0])}`);

  await page.getByRole('radio', { name: longDate(days[1]) }).click();
  await page.getByRole('radio', { name: 'A2' }).click();
  await expect(qrCode(page)).toHaveAccessibleName(`QR code for A2 on ${longDate(days[1])}`);
  await button(page, 'Cancel all or part').click();
  await expect(page.getByRole('radio', { name: 'The whole booking' })).toContainText('A1, A2');
  await page.getByRole('radio', { name: 'This whole day' }).click();
  await expect(page.getByRole('dialog')).toContainText('You get €50.00 back');
  await loseNextAnswer(page, '/cancel');
  await button(page, 'Cancel and refund').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, 'The rest of your booking stands')).toBeVisible();
  await expect(text(page, '€50.00 refunded')).toBeVisible();
  expect(moneyOf(stack, beach)).toEqual({ ...NO_MONEY, capturedCents: 15000, refundedCents: 5000 });
  await button(page, 'Close').click();
  await expect(button(page, beach.name)).toContainText(/Spots A1, A2.*€100\.00/);
});

test('a stay that loses a spot names the spot and the day, and that day can be removed', async ({
  page,
  stack,
  beach,
}) => {
  const days = [1, 2].map((ahead) => dayFromNow(stack, ahead));
  await page.goto(`beach/${beach.id}/book?spots=${beach.spot('B3').id}&dates=${days}`);
  await expect(payButton(page)).toBeEnabled();
  await book(stack, await signIn(stack), beach.spot('B3'), days[0]);

  await payButton(page).click();
  await expect(page.getByRole('alert')).toContainText('This spot was just booked');
  await expect(page.getByRole('alert')).toContainText(
    `B3 is no longer free on ${longDate(days[0])}`,
  );

  await button(page, 'Edit days').click();
  await page.getByRole('checkbox', { name: `${longDate(days[0])}, not available` }).uncheck();
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Pay €25.00').click();
  await expect(payButton(cardPage(page))).toHaveText('Pay €25.00');
});

test('a changed price is shown, and nothing is held until it is accepted', async ({
  page,
  stack,
  beach,
  traveller,
}) => {
  await openSummary(page, beach, 'A1', dayFromNow(stack, 1));
  const spots = beach.spots.map((spot) => ({ ...spot, dayPriceCents: 2800 }));
  await ok(beach.owner.put(`/establishments/${beach.id}/layout`, { spots }));

  await button(page, 'Pay €25.00').click();
  await expect(text(page, 'The total is now €28.00. Nothing was charged.')).toBeVisible();
  expect(await orderStatuses(stack, traveller)).toEqual([]);

  await button(page, 'Pay €28.00').click();
  await enterCard(page);
  await expectPass(page);
  expect(moneyOf(stack, beach)).toEqual({ ...NO_MONEY, capturedCents: 2800 });
});
