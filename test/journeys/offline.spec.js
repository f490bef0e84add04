import { book, dayFromNow, ok, sellAtDesk, subscribe } from '@battigia/dev/scenario.js';
import { HOUR } from '@battigia/rules';
import { expectPass, orderStatuses, payButton, text, umbrella } from '../support/booking.js';
import { expect, test } from '../support/fixtures.js';
import { button } from '../support/steps.js';

const INSTALLED = { serviceWorkers: 'allow' };

const tab = (page, name) => page.getByRole('tab', { name });
const search = (beach) => `.?q=${encodeURIComponent(beach.name)}`;
const isApiCall = ({ pathname }) => !pathname.startsWith('/app/');
const stored = (page) => page.evaluate(() => Object.values(localStorage).join());
const expectStored = (page, words) => expect.poll(() => stored(page)).toContain(words);

/** Closes the app, and opens it 22 hours later with no network. */
async function wakeUpOffline(page, link) {
  const context = page.context();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.close();
  await context.setOffline(true);
  await context.clock.setSystemTime(Date.now() + 22 * HOUR);
  const morning = await context.newPage();
  await morning.goto(link);
  return morning;
}

test('Acceptance check 12: offline', async ({ page, stack, beach, traveller }) => {
  await page.goto(search(beach));
  await button(page, beach.name).click();
  await expect(umbrella(page, 'A1')).toBeVisible();
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await button(page, beach.name).click();
  await umbrella(page, 'A1').click();
  await expect(payButton(page)).toHaveText('Pay €25.00');
  await expect(payButton(page)).toBeDisabled();
  await expect(text(page, 'You’re offline. Paying needs a connection.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(payButton(page)).toBeEnabled();
  expect(await orderStatuses(stack, traveller)).toEqual([]);
});

test('the next morning, with no network, the app opens and shows a pass that was never opened', async ({
  openDevice,
  stack,
  beach,
  traveller,
}) => {
  const { bookings } = await book(stack, traveller, beach.spot('A1'), dayFromNow(stack, 1));
  const subscription = await subscribe(traveller, beach, 'B7');
  const evening = await openDevice(traveller, INSTALLED);
  await evening.goto(search(beach));
  for (const words of [bookings[0].qr, subscription.id, 'freeSpots'])
    await expectStored(evening, words);

  const page = await wakeUpOffline(evening, search(beach));
  await expect(text(page, 'Updated 22 hours ago')).toBeVisible();
  await expect(button(page, beach.name)).not.toContainText('free');
  await tab(page, 'Subscriptions').click();
  await expect(text(page, 'Spot B7')).toBeVisible();

  await tab(page, 'Bookings').click();
  await button(page, /A1.*Today/).click();
  await expectPass(page);
  await page.reload();
  await expect(text(page, 'Works offline')).toBeVisible();
});

test('the next morning, with no network, a manager has the day’s guests', async ({
  openDevice,
  stack,
  beach,
}) => {
  await ok(
    sellAtDesk(beach, beach.spot('A1'), dayFromNow(stack, 1), { customerName: 'Ada Galli' }),
  );
  const evening = await openDevice(beach.owner, INSTALLED);
  await evening.goto('.');
  await expectStored(evening, 'Ada Galli');

  const page = await wakeUpOffline(evening, 'manage');
  await expect(text(page, 'Ada Galli')).toBeVisible();
  await expect(text(page, 'Offline')).toBeVisible();
});

test('a server out of reach counts as offline, loses nothing, and is found again', async ({
  page,
  stack,
  beach,
}) => {
  await page.goto(search(beach));
  await expectStored(page, beach.id);
  await page.route(isApiCall, (route) => route.abort());
  await ok(sellAtDesk(beach, beach.spot('A1'), dayFromNow(stack, 0)));

  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  await expectStored(page, '"errorUpdateCount":1');
  await page.reload();
  await expect(button(page, beach.name)).toContainText('24 free');

  await page.unroute(isApiCall);
  await expect(button(page, beach.name)).toContainText('23 free');
  await expect(text(page, 'Offline')).toBeHidden();
});

test('a second visit shows the list before the network answers', async ({ page, beach }) => {
  await page.goto(search(beach));
  await expectStored(page, beach.id);
  await page.route(isApiCall, () => {});
  await page.reload();
  await expect(button(page, beach.name)).toBeVisible();
});

test('signing out leaves nothing of the account on the device', async ({
  openDevice,
  stack,
  beach,
}) => {
  const { bookings } = await book(stack, beach.owner, beach.spot('A1'), dayFromNow(stack, 1));
  const page = await openDevice(beach.owner, INSTALLED);
  await page.clock.install();
  await page.goto('profile');
  await expectStored(page, bookings[0].qr);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.reload();

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await page.clock.runFor('00:05');

  expect(await stored(page)).toBe('');
  const cachedUrls = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => url);
  });
  expect(cachedUrls.map((url) => new URL(url)).filter(isApiCall)).toEqual([]);
});
