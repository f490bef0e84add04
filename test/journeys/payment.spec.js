import { dayFromNow, moneyOf } from '@battigia/dev/scenario.js';
import { MINUTE } from '@battigia/rules';
import {
  NO_MONEY,
  cardNumber,
  enterCard,
  expectPass,
  openCardPage,
  openSummary,
  orderStatuses,
  payButton,
  skipAhead,
  text,
} from '../support/booking.js';
import { expect, test } from '../support/fixtures.js';
import { button, heading } from '../support/steps.js';

const EMPTY_CARD = '4000000000009995';
const CHALLENGED_CARD = '4000000000003220';

test.beforeEach(({ page, stack, beach }) => openSummary(page, beach, 'A1', dayFromNow(stack, 1)));

async function expectOneCharge(page, stack, beach) {
  await expectPass(page);
  expect(moneyOf(stack, beach)).toEqual({ ...NO_MONEY, capturedCents: 2500 });
}

async function payAndLoseTheReply(page) {
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route((url) => url.pathname === '/bookings', loseReply, { times: 1 });
  await payButton(page).click();
  await expect(page.getByRole('alert')).toContainText('We couldn’t start the payment');
}

test('a declined card gives its reason, and a second card works at once', async ({
  page,
  stack,
  beach,
}) => {
  await payButton(page).click();
  await enterCard(page, EMPTY_CARD);
  await expect(page.getByRole('alert')).toContainText('There isn’t enough money on this card');
  await expect(heading(page, 'Booking summary')).toBeVisible();
  expect(moneyOf(stack, beach)).toEqual(NO_MONEY);

  await payButton(page).click();
  await enterCard(page);
  await expectOneCharge(page, stack, beach);
});

test('3-D Secure charges nothing when it fails, and confirms when it passes', async ({
  page,
  stack,
  beach,
}) => {
  await payButton(page).click();
  await enterCard(page, CHALLENGED_CARD);
  await button(page, 'Fail').click();
  await expect(page.getByRole('alert')).toContainText('security check wasn’t passed');

  await payButton(page).click();
  await enterCard(page, CHALLENGED_CARD);
  await button(page, 'Approve').click();
  await expectOneCharge(page, stack, beach);
});

test('an app reopened during 3-D Secure waits for the bank', async ({
  page,
  openDevice,
  stack,
  beach,
  traveller,
}) => {
  await payButton(page).click();
  await enterCard(page, CHALLENGED_CARD);

  const reopened = await openDevice(traveller);
  await reopened.goto('.');
  await button(reopened, 'Resume').click();
  await expect(reopened.getByRole('dialog')).toContainText('Confirm with your bank');

  await button(page, 'Approve').click();
  await expectOneCharge(reopened, stack, beach);
});

test('a reload mid-payment carries on with the same hold', async ({
  page,
  stack,
  beach,
  traveller,
}) => {
  await openCardPage(page);
  await page.reload();
  await enterCard(page);

  await expectOneCharge(page, stack, beach);
  expect(await orderStatuses(stack, traveller)).toEqual(['confirmed']);
});

test('a slow bank shows "Checking your payment" until it answers', async ({
  page,
  stack,
  beach,
}) => {
  stack.gateway.addFault({ operation: 'capture', fault: 'settles_later' });
  await payButton(page).click();
  await enterCard(page);
  await expect(text(page, 'Checking your payment')).toBeVisible();

  skipAhead(stack, MINUTE);
  await expectOneCharge(page, stack, beach);
});

test('closing the sheet frees the spot, and so does going back', async ({
  page,
  stack,
  traveller,
}) => {
  await openCardPage(page);
  await button(page, 'Close').click();
  await expect.poll(() => orderStatuses(stack, traveller)).toEqual(['expired']);

  await openCardPage(page);
  await page.goBack();
  await expect.poll(() => orderStatuses(stack, traveller)).toEqual(['expired', 'expired']);
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Back').click();
  await expect(button(page, 'A1, €25, Free')).toBeVisible();
});

test('an unreachable gateway keeps the hold, and Retry opens the card page', async ({
  page,
  stack,
  beach,
  traveller,
}) => {
  stack.gateway.addFault({ operation: 'create', fault: 'unreachable', times: 10 });
  await payButton(page).click();
  await expect(heading(page, 'The card page didn’t open')).toBeVisible();

  stack.gateway.clearFaults();
  await button(page, 'Retry').click();
  await enterCard(page);
  await expectOneCharge(page, stack, beach);
  expect(await orderStatuses(stack, traveller)).toEqual(['confirmed']);
});

test('a double tap makes one hold', async ({ page, stack, traveller }) => {
  await payButton(page).dblclick();

  await expect(cardNumber(page)).toBeVisible();
  expect(await orderStatuses(stack, traveller)).toEqual(['held']);
});

test('Retry after a lost reply makes one hold', async ({ page, stack, beach, traveller }) => {
  await payAndLoseTheReply(page);
  await button(page, 'Retry').click();
  await enterCard(page);

  await expectOneCharge(page, stack, beach);
  expect(await orderStatuses(stack, traveller)).toEqual(['confirmed']);
});

test('after a lost reply and a reload, the traveller’s own hold is resumed', async ({
  page,
  stack,
  traveller,
}) => {
  await payAndLoseTheReply(page);
  await page.reload();
  await openCardPage(page);

  expect(await orderStatuses(stack, traveller)).toEqual(['held']);
});

test('after a lost reply, the plan shows the hold as the traveller’s own', async ({ page }) => {
  await payAndLoseTheReply(page);
  await button(page, 'Back').click();
  await button(page, 'A1, €25, Yours').click();

  await expect(cardNumber(page)).toBeVisible();
});
