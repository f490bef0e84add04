import { readFile } from 'node:fs/promises';
import { book, dayFromNow, hire, moneyOf, ok, signIn } from '@battigia/dev/scenario.js';
import { expect, test } from '../support/fixtures.js';
import { answer, button, heading } from '../support/steps.js';

const SMS_INBOX = '393471234567@sms.battigia.test';

const stored = (page) => page.evaluate(() => Object.keys(localStorage));

async function typeTextedCode(page, { inbox }, textsSoFar) {
  await expect(heading(page, 'Check your messages')).toBeVisible();
  await expect.poll(() => inbox.list(SMS_INBOX)).toHaveLength(textsSoFar);
  await page.keyboard.type(inbox.list(SMS_INBOX)[0].text.match(/\d{6}/)[0]);
}

test('a chosen language is remembered, until the device’s is chosen again', async ({
  page,
  traveller,
}) => {
  await page.goto('profile');
  await button(page, 'Language').click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect.poll(async () => (await ok(traveller.get('/me'))).language).toBe('it');

  await page.reload();
  await expect(page).toHaveTitle('Profilo · Battigia');
  await button(page, 'Lingua').click();
  await page.getByRole('radio', { name: 'Come il dispositivo' }).click();
  await expect(heading(page, 'Profile')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('a number verified in Profile signs in, however it is typed', async ({
  page,
  stack,
  traveller,
}) => {
  const sendTo = (number) => answer(page, { 'Mobile number': number }, 'Send me a code');
  await page.goto('profile');
  await button(page, 'Add a mobile number').click();
  await sendTo('0584 123456');
  await expect(page.getByRole('alert')).toContainText('Enter a mobile number');
  await sendTo('347-123 45 67');
  await typeTextedCode(page, stack, 1);
  await expect(button(page, '+39 347 123 4567')).toBeVisible();

  await page.reload();
  await button(page, /^Sign out$/).click();
  await button(page, 'Get the code by SMS').click();
  await sendTo('0039 (347) 1234567');
  await typeTextedCode(page, stack, 2);

  await button(page, 'Profile').click();
  await button(page, '+39 347 123 4567').click();
  await button(page, 'Remove number').click();
  await expect(button(page, 'Add a mobile number')).toBeVisible();
  await expect(page.getByText(traveller.email)).toBeVisible();
});

test('one’s data downloads as a file', async ({ page, stack, traveller, beach }) => {
  await book(stack, traveller, beach.spot('A1'), dayFromNow(stack, 3));
  await page.goto('profile');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ]);

  expect(download.suggestedFilename()).toBe(`battigia-${dayFromNow(stack, 0)}.json`);
  expect(JSON.parse(await readFile(await download.path()))).toMatchObject({
    profile: { email: traveller.email },
    bookings: [{ establishment: beach.name, spot: 'A1', amountCents: 2500 }],
  });
});

test('signing out everywhere says when it failed, and then reaches the other device', async ({
  page,
  openDevice,
  stack,
  traveller,
}) => {
  const laptop = await openDevice(await signIn(stack, { email: traveller.email }));
  await Promise.all([page.goto('profile'), laptop.goto('profile')]);
  await expect(laptop.getByText(traveller.email)).toBeVisible();

  await page.route('**/me/sessions', (route) => route.abort(), { times: 1 });
  await button(page, 'Sign out everywhere').click();
  const dialog = page.getByRole('dialog');
  await button(dialog, 'Sign out everywhere').click();
  await expect(dialog.getByRole('alert')).toContainText('can’t reach Battigia');
  await button(dialog, 'Sign out everywhere').click();

  await expect(page.getByText('You’re signed out on every device.')).toBeVisible();
  await expect(laptop.getByLabel('E-mail address')).toBeVisible();
  await expect.poll(() => stored(laptop)).toEqual([]);
});

test('deleting an account lists what it will do, and does it', async ({
  page,
  stack,
  traveller,
  beach,
}) => {
  const dates = [0, 3, 4].map((days) => dayFromNow(stack, days));
  await book(stack, traveller, beach.spot('A1'), dates);
  await page.goto('profile');
  await button(page, 'Delete account').click();
  await expect(page.getByText('2 bookings will be cancelled')).toBeVisible();
  await expect(page.getByText('€50.00 goes back to your card.')).toBeVisible();
  await expect(page.getByText('1 booking won’t be refunded')).toBeVisible();
  await expect(page.getByText(/of credit will be lost/)).toBeHidden();

  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect.poll(() => moneyOf(stack, beach).refundedCents).toBe(5000);
  await expect.poll(() => stored(page)).toEqual([]);
  await expect(page).toHaveURL(/\/app\/$/);
});

test('a sole owner is sent to hand the beach over first', async ({ openDevice, stack, beach }) => {
  const page = await openDevice(beach.owner);
  await page.goto('profile/delete');
  await expect(page.getByRole('link', { name: beach.name })).toHaveAttribute(
    'href',
    `${stack.apiUrl}/office/${beach.id}/staff`,
  );
  await expect(button(page, 'Delete my account')).toBeDisabled();

  await hire(stack, beach, 'owner');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(button(page, 'Delete my account')).toBeEnabled();
});

test('a sole owner with no successor leaves by way of the operator', async ({
  openDevice,
  beach,
}) => {
  const page = await openDevice(beach.owner);
  await page.goto('profile/delete');
  await button(page, 'Hand over to the operator').click();
  await button(page, 'Hand over and stop sales').click();
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();

  await expect.poll(async () => (await beach.owner.get('/me')).status).toBe(401);
});
