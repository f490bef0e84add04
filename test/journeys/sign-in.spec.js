import { ok } from '@battigia/dev/scenario.js';
import { expect, test } from '../support/fixtures.js';
import {
  askForCode,
  button,
  heading,
  holdCalls,
  newAddress,
  newestCode,
  signInByCode,
} from '../support/steps.js';

test('a newcomer mistypes the code, pastes it, and gives a name', async ({ openDevice, stack }) => {
  const page = await openDevice(null, { permissions: ['clipboard-read', 'clipboard-write'] });
  const email = newAddress();
  await page.goto('.');
  await expect(page).toHaveTitle('Sign in · Battigia');
  await askForCode(page, email.toUpperCase());

  const code = newestCode(stack, email);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');

  await page.keyboard.type('12');
  const copied = ` ${code.slice(0, 3)} ${code.slice(3)} is your Battigia code`;
  await page.evaluate((text) => navigator.clipboard.writeText(text), copied);
  await page.keyboard.press('ControlOrMeta+V');

  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your name.');
  await page.reload();
  await page.getByLabel('Your name').fill('Giulia Ferri');
  await page.keyboard.press('Enter');

  await button(page, 'Profile').click();
  await expect(page.getByText(email)).toBeVisible();
  await expect(page.getByText('Giulia Ferri').first()).toBeVisible();
});

test('a mail outage, a changed address and a new code', async ({
  openDevice,
  stack,
  traveller,
}) => {
  const page = await openDevice();
  const mistaken = newAddress();
  await page.goto('.');

  stack.inbox.setDown(true);
  await page.getByLabel('E-mail address').fill(mistaken);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('can’t send e-mail');
  stack.inbox.setDown(false);
  await button(page, 'Send me a code').click();

  await button(page, 'Change address').click();
  await expect(page.getByLabel('E-mail address')).toHaveValue(mistaken);
  await askForCode(page, traveller.email);
  await button(page, 'Send a new code').click();
  await expect(page.getByText('New code sent')).toBeVisible();
  expect(stack.inbox.list(traveller.email)).toHaveLength(2);

  await page.keyboard.type(newestCode(stack, traveller.email));
  await expect(heading(page, 'Find your spot')).toBeVisible();
});

test('a 401 leads to Sign in with the reason, and then back', async ({
  page,
  stack,
  traveller,
}) => {
  await page.goto('profile');
  await expect(page.getByText(traveller.email)).toBeVisible();
  const releaseCalls = await holdCalls(page);
  await button(page, 'Edit name').click();
  await button(page, 'Save').click();
  await ok(traveller.delete('/me/session'));
  releaseCalls();

  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  await signInByCode(page, stack, traveller.email);
  await expect(heading(page, 'Profile')).toBeVisible();
});

test('a changed name is saved, and stays text', async ({ page, traveller }) => {
  await page.goto('profile');
  await button(page, 'Edit name').click();
  await page.getByLabel('Your name').fill('<b>Anna</b> D’Amico');
  await button(page, 'Save').click();

  await expect(page.getByText('<b>Anna</b> D’Amico')).toHaveCount(2);
  expect((await ok(traveller.get('/me'))).displayName).toBe('<b>Anna</b> D’Amico');
});

test('signing out leaves nothing to the next person', async ({ page, stack, traveller, beach }) => {
  await page.goto('profile');
  await expect(page.getByText(traveller.email)).toBeVisible();
  await button(page, /^Sign out$/).click();

  await signInByCode(page, stack, beach.owner.email);
  await button(page, 'Profile').click();
  await expect(page.getByText(beach.owner.email)).toBeVisible();
  expect((await traveller.get('/me')).status).toBe(401);
});

test('an Italian browser gets Italian screens and e-mails', async ({ openDevice, traveller }) => {
  const page = await openDevice(traveller, { locale: 'it-IT' });
  await page.goto('.');

  await expect(heading(page, 'Trova il tuo posto')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'it');
  await expect.poll(async () => (await ok(traveller.get('/me'))).language).toBe('it');
});

test('a stale tab’s 401 does not undo a newer sign-in', async ({ page, stack, traveller }) => {
  const releaseCalls = await holdCalls(page);
  await page.goto('profile');
  await expect(heading(page, 'Profile')).toBeVisible();
  await ok(traveller.delete('/me/session'));
  const newTab = await page.context().newPage();
  await newTab.goto('.');
  await signInByCode(newTab, stack, traveller.email);
  await expect(heading(newTab, 'Find your spot')).toBeVisible();

  releaseCalls();
  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  await newTab.goto('profile');
  await expect(newTab.getByText(traveller.email)).toBeVisible();
});
