import { dayFromNow, hire, ok, openBeach, sellAtDesk } from '@battigia/dev/scenario.js';
import { expect, expectAccessible, test } from '../support/office.js';
import { askForCode, button, heading, newAddress, newestCode } from '../support/steps.js';

const menuItem = (page, name) => page.getByRole('menuitem', { name });

const enterCode = (page, code) => page.getByLabel('Sign-in code').fill(code);

test('a link survives a first sign-in, a wrong code included', async ({
  stack,
  beach,
  openOffice,
}) => {
  const email = newAddress();
  await ok(beach.owner.put(`/establishments/${beach.id}/staff`, { email, role: 'owner' }));
  const page = await openOffice(null, `${beach.id}/staff`);
  await askForCode(page, email);

  const code = newestCode(stack, email);
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await expectAccessible(page);

  await enterCode(page, code);
  await page.getByLabel('Your name').fill('Paola Neri');
  await button(page, 'Continue').click();
  await expect(heading(page, 'Who has access')).toBeVisible();
  await expect(button(page, 'Account: Paola Neri')).toBeVisible();
});

test('the chosen establishment and language last, until signing out', async ({
  stack,
  beach,
  openOffice,
}) => {
  const other = await openBeach(stack, { owner: beach.owner, name: 'Lido Zefiro' });
  const page = await openOffice(beach.owner, `${beach.id}/staff`);
  await button(page, 'Switch establishment').click();
  await menuItem(page, 'Lido Zefiro').click();
  await expect(page.getByRole('main').getByText('Lido Zefiro').first()).toBeVisible();
  await button(page, 'Account').click();
  await menuItem(page, 'Italiano').click();
  await expect.poll(async () => (await ok(beach.owner.get('/me'))).language).toBe('it');

  await page.goto('.');
  await expect(page).toHaveURL(new RegExp(other.id));
  await button(page, 'Account').click();
  await menuItem(page, 'Esci').click();
  await expect(heading(page, 'Accedi')).toBeVisible();
  expect((await beach.owner.get('/me')).status).toBe(401);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['battigia.language']);
});

test('pages are hidden and closed to those without the role', async ({
  stack,
  beach,
  openOffice,
}) => {
  const page = await openOffice(await hire(stack, beach, 'manager'), `${beach.id}/staff`);
  await expect(page.getByText('It is for owners.')).toBeVisible();
  await expect(page.getByRole('link', { name: /Staff|Establishment|Network/ })).toHaveCount(0);
  await expectAccessible(page);

  await page.goto('network');
  await expect(page.getByText('It is for those who run the Battigia network.')).toBeVisible();
  for (const path of [`${(await openBeach(stack)).id}/staff`, `${beach.id}/nowhere`]) {
    await page.goto(path);
    await expect(heading(page, 'Nothing here')).toBeVisible();
  }
});

test('a sign-in that ends elsewhere asks for a new one', async ({ beach, office }) => {
  await office.goto('staff');
  await expect(office.getByText('Created the establishment')).toBeVisible();
  await ok(beach.owner.delete('/me/session'));
  await expect(office.getByText('Your sign-in has expired')).toBeVisible();
  await expect(office).toHaveURL(/\/staff$/);
});

test('a lost connection is told, and a failed page mends when it is back', async ({ office }) => {
  await office.route('**/settings', (route) => route.fulfill({ status: 500 }));
  await office.goto('establishment');
  await expect(heading(office, 'That didn’t load')).toBeVisible();
  await office.context().setOffline(true);
  await expect(office.getByText('nothing can be saved')).toBeVisible();

  await office.unroute('**/settings');
  await office.context().setOffline(false);
  await expect(heading(office, 'Photos')).toBeVisible();
  await expect(office.getByText('nothing can be saved')).toBeHidden();
});

test('one Retry mends a whole page, and a form waits for the connection', async ({ office }) => {
  await office.route(/establishments\/.+\/(layout|price)/, (route) =>
    route.fulfill({ status: 500 }),
  );
  await office.routeWebSocket('**/live', () => {});
  await office.goto('prices');
  await expect(heading(office, 'That didn’t load')).toBeVisible();
  await office.unrouteAll({ behavior: 'wait' });
  await button(office, 'Retry').click();
  await button(office, 'Add a period').click();

  await office.context().setOffline(true);
  await expect(office.getByRole('dialog')).toContainText('nothing can be saved');
  await expect(button(office, 'Save')).toBeDisabled();
  await office.context().setOffline(false);
  await expect(button(office, 'Save')).toBeEnabled();
});

test('on a phone the pages fold into a menu, and a list shows each row whole', async ({
  stack,
  beach,
  openOffice,
}) => {
  await ok(sellAtDesk(beach, beach.spot('A1'), dayFromNow(stack, 0)));
  const phone = { viewport: { width: 390, height: 844 }, hasTouch: true };
  const page = await openOffice(beach.owner, `${beach.id}/today`, phone);
  const link = page.getByRole('link', { name: 'Bookings' });

  await button(page, 'Menu').tap();
  await button(page, 'Account').tap();
  await expect(menuItem(page, 'Sign out')).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Escape');
  await link.tap();

  await expect(link).toBeHidden();
  await expect(page.getByRole('cell', { name: '€25.00' })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

test('a page first asked for without a connection opens when it is back', async ({ office }) => {
  await office.goto('staff');
  await expect(office.getByText('Created the establishment')).toBeVisible();
  await office.route('**/PricesPage*', (route) => route.abort());
  await office.context().setOffline(true);
  await office.getByRole('link', { name: 'Prices' }).click();
  await expect(heading(office, 'This page didn’t open')).toBeVisible();

  await office.unroute('**/PricesPage*');
  await office.context().setOffline(false);
  await expect(heading(office, 'Price list')).toBeVisible();
});
