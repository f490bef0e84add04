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
