import { book, dayFromNow, subscribe } from '@battigia/dev/scenario.js';
import { expect, test } from '../support/fixtures.js';
import { button, heading, signInByCode } from '../support/steps.js';

test('Back, Forward and reload follow the screens', async ({ page }) => {
  await page.goto('.');
  await expect(page).toHaveTitle('Explore · Battigia');
  await button(page, 'Profile').click();
  await expect(page).toHaveURL('profile');
  await expect(page).toHaveTitle('Profile · Battigia');

  await page.goBack();
  await expect(heading(page, 'Find your spot')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Profile')).toBeVisible();

  await page.reload();
  await button(page, 'Back').click();
  await expect(heading(page, 'Find your spot')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('each address outlasts a reload, and Back leads to where it is opened from', async ({
  openDevice,
  stack,
  beach,
}) => {
  const date = dayFromNow(stack, 2);
  const order = await book(stack, beach.owner, beach.spot('A1'), date);
  const season = await subscribe(beach.owner, beach, 'B7');
  const stay = `spots=${beach.spot('A2').id}&dates=${date}`;
  const page = await openDevice(beach.owner);

  for (const [link, title, beneath] of [
    ['notifications', 'Notifications', 'Explore'],
    ['profile/phone', 'Mobile number', 'Profile'],
    ['profile/delete', 'Delete account', 'Profile'],
    [`beach/${beach.id}`, beach.name, 'Explore'],
    [`beach/${beach.id}/book?${stay}`, 'Booking summary', beach.name],
    [`beach/${beach.id}/book/spots?${stay}`, 'Choose your spots', 'Booking summary'],
    [`bookings/${order.id}`, 'Your booking', 'Bookings'],
    ['subscriptions/request', 'Register subscription', 'Subscriptions'],
    [`subscriptions/${season.id}`, 'Subscription calendar', 'Subscriptions'],
    [`subscriptions/${season.id}/credit`, 'Credit', 'Subscriptions'],
    [`manage/${beach.id}/requests`, 'Subscriptions to confirm', 'Manage'],
    [`manage/${beach.id}/sell`, 'Sell a spot', 'Manage'],
    [`manage/${beach.id}/move/${order.id}`, 'Move to another spot', 'Manage'],
    [`manage/${beach.id}/scan/redeem`, 'Scanner', 'Manage'],
    [`manage/${beach.id}/close`, 'The day’s close', 'Manage'],
  ]) {
    await test.step(title, async () => {
      await page.goto(link);
      await expect(page).toHaveTitle(`${title} · Battigia`);
      await page.reload();
      await expect(page).toHaveTitle(`${title} · Battigia`);
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await button(page, /^(Back|Close)$/).click();
      await expect(page).toHaveTitle(`${beneath} · Battigia`);
    });
  }
});

test('a search outlasts a reload', async ({ page, beach }) => {
  await page.goto('.');
  await page.getByRole('searchbox').fill(beach.name);
  await expect(page).toHaveURL(/q=Bagno/);

  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue(beach.name);
  await expect(button(page, beach.name)).toBeVisible();
});

test('a link opened while signed out leads there after sign-in', async ({
  openDevice,
  stack,
  traveller,
  beach,
}) => {
  const page = await openDevice();
  await page.goto(`beach/${beach.id}`);
  await signInByCode(page, stack, traveller.email);
  await expect(heading(page, beach.name)).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
});

for (const link of ['no/such/screen', '.?date=2020-02-31', '.?date=2020-07-14']) {
  test(`the link ${link} lands on today’s Explore`, async ({ page }) => {
    await page.goto(link);
    await expect(button(page, 'Free spots today')).toBeVisible();
    await expect(page).toHaveURL(/\/app\/?(\?|$)/);
  });
}
