import { ok } from '@battigia/dev/scenario.js';
import { MINUTE, REDEEM_TOKEN_DURATION } from '@battigia/rules';
import { qrCode, skipAhead, text } from '../support/booking.js';
import { button, heading } from '../support/steps.js';
import { expect, test } from '../support/subscriber.js';

const openCredit = (page, { id }) => page.goto(`subscriptions/${id}/credit`);

const shownCode = (page) => text(page, /^[A-Z\d]{3} [A-Z\d]{3}$/).innerText();

const redeem = (beach, code, amountCents) =>
  beach.owner.post('/redeem', { establishmentId: beach.id, code, amountCents });

test('with no credit there is no code, and the way to earn some', async ({
  page,
  subscription,
}) => {
  await openCredit(page, subscription);
  await expect(heading(page, 'No credit to spend')).toBeVisible();
  await expect(button(page, 'Show QR')).toBeHidden();

  await button(page, 'Open calendar').click();
  await expect(text(page, 'Not coming? Tap the day.')).toBeVisible();
});

test('a code expires by the server’s clock, and one tap renews it', async ({
  page,
  stack,
  beach,
  subscription,
  resell,
}) => {
  await resell();
  await page.clock.install({ time: '2020-02-02' });
  await openCredit(page, subscription);
  await button(page, 'Show QR').click();
  await expect(page.getByRole('timer')).toHaveText(/^Valid for (2:00|1:5\d)$/);
  const expired = await shownCode(page);

  skipAhead(stack, REDEEM_TOKEN_DURATION);
  await page.clock.fastForward(REDEEM_TOKEN_DURATION);
  await expect(heading(page, 'This code has expired')).toBeVisible();
  await expect(qrCode(page)).toBeHidden();

  await button(page, 'New code').click();
  await expect(qrCode(page)).toBeVisible();
  expect((await redeem(beach, expired, 100)).body.code).toBe('code_not_valid');
  expect((await redeem(beach, await shownCode(page), 100)).body.balanceCents).toBe(1400);
});

for (const feed of ['up', 'down']) {
  test(`the code turns into the receipt by itself, with the live feed ${feed}`, async ({
    page,
    beach,
    resell,
  }) => {
    await resell();
    if (feed === 'down') await page.routeWebSocket('**/live', () => {});
    await page.goto('subscriptions');
    await button(page, 'Show QR').click();

    await ok(redeem(beach, await shownCode(page), 1000));

    const receipt = page.getByRole('status').filter({ hasText: 'Paid with credit' });
    await expect(receipt).toContainText(/€10\.00.*Credit left: €5\.00/s);
    await expect(qrCode(page)).toBeHidden();
    await expect(text(page, '€5.00')).toBeVisible();
    await expect(text(page, '−€10.00')).toBeVisible();

    await button(page, 'Done').click();
    await expect(button(page, 'Show QR')).toBeVisible();
  });
}

test('offline, the last code shows only while it is valid', async ({ page, resell }) => {
  await resell();
  await page.clock.install();
  await page.goto('subscriptions');
  await button(page, 'Show QR').click();
  const code = await shownCode(page);

  await page.context().setOffline(true);
  await button(page, 'Back').click();
  await button(page, 'See credit').click();
  await page.clock.fastForward(MINUTE);
  expect(await shownCode(page)).toBe(code);

  await page.clock.fastForward(MINUTE);
  await expect(qrCode(page)).toBeHidden();
  await expect(button(page, 'New code')).toBeDisabled();
});

test('a code that another phone has replaced is no longer drawn', async ({
  page,
  subscription,
  resell,
}) => {
  await resell();
  await openCredit(page, subscription);
  await button(page, 'Show QR').click();
  await expect(qrCode(page)).toBeVisible();

  await subscription.newCode();
  await expect(heading(page, 'This code has expired')).toBeVisible();
});

test('a long ledger pages back to its start, and what is owed is explained', async ({
  page,
  beach,
  traveller,
  subscription,
  resell,
}) => {
  const order = await resell();
  for (let coffees = 0; coffees < 32; coffees++) {
    await ok(redeem(beach, (await subscription.newCode()).qr, 25));
  }
  await ok(traveller.post(`/orders/${order.id}/cancel`, {}));

  await openCredit(page, subscription);
  await expect(text(page, '€8.00 owed')).toBeVisible();
  await text(page, /^Resale of .* cancelled$/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(text(page, '+€15.00')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
