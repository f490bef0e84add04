import { book, dayFromNow, ok, signIn } from '@battigia/dev/scenario.js';
import { DAY } from '@battigia/rules';
import { payButton, skipAhead, text, umbrella } from '../support/booking.js';
import { expect, test } from '../support/fixtures.js';
import { button, heading, holdCalls, signInByCode } from '../support/steps.js';

const tab = (page, name) => page.getByRole('tab', { name });
const heart = (page, { name }) => page.getByRole('checkbox', { name: `Favourite: ${name}` });
const savedCount = async (user) => (await ok(user.get('/favourites'))).items.length;

async function dragLeft(page, card, distance) {
  const { x, y, width, height } = await card.boundingBox();
  const [startX, startY] = [x + width - 80, y + height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX - distance, startY, { steps: 12 });
  await page.mouse.up();
}

test('Acceptance check 1: empty account', async ({ page }) => {
  await page.goto('.');
  for (const name of ['Bookings', 'Subscriptions', 'Favourites']) {
    await tab(page, name).click();
    await expect(heading(page, `No ${name} yet`)).toBeVisible();
  }
  await button(page, 'Find a beach you like').click();
  await expect(heading(page, 'Find your spot')).toBeVisible();
});

test('Acceptance check 11: favourites', async ({ page, beach, traveller }) => {
  await page.goto(`beach/${beach.id}`);
  await heart(page, beach).check();
  await expect.poll(() => savedCount(traveller)).toBe(1);

  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto('.');
  await tab(reopened, 'Favourites').click();
  await expect(button(reopened, beach.name)).toContainText('24 free today');
});

test('a heart answers before the server does, and the last tap wins', async ({
  page,
  beach,
  traveller,
}) => {
  await page.goto(`.?q=${beach.name}`);
  await expect(heart(page, beach)).toBeVisible();
  const sent = [];
  page.on(
    'response',
    (answer) => answer.url().includes('/favourites/') && sent.push(answer.request().method()),
  );

  const release = await holdCalls(page);
  for (const isSaved of [true, false, true]) {
    await heart(page, beach).click();
    await expect(heart(page, beach)).toBeChecked({ checked: isSaved });
  }
  release();
  await expect.poll(() => sent).toEqual(['PUT', 'DELETE', 'PUT']);
  expect(await savedCount(traveller)).toBe(1);
  await expect(heart(page, beach)).toBeChecked();
});

test('a heart that the server fails to save goes back, with a message', async ({ page, beach }) => {
  await page.route('**/favourites/*', (route) =>
    route.fulfill({ status: 422, json: { code: 'too_many_favourites' } }),
  );
  await page.goto(`beach/${beach.id}`);
  await heart(page, beach).click();
  await expect(
    page.getByText(`${beach.name} wasn’t saved. Your favourites are full.`),
  ).toBeVisible();
  await expect(heart(page, beach)).not.toBeChecked();
});

test('a swipe removes a favourite, Undo brings it back, and the heart removes it too', async ({
  page,
  beach,
  traveller,
}) => {
  await ok(traveller.put(`/favourites/${beach.id}`));
  await page.goto('favourites');

  await dragLeft(page, button(page, beach.name), 220);
  await expect(heading(page, 'No favourites yet')).toBeVisible();
  await expect.poll(() => savedCount(traveller)).toBe(0);

  await button(page, 'Undo').click();
  await expect(button(page, beach.name)).toBeInViewport({ ratio: 1 });
  await expect.poll(() => savedCount(traveller)).toBe(1);

  await heart(page, beach).click();
  await expect(button(page, 'Undo')).toBeVisible();
  await expect.poll(() => savedCount(traveller)).toBe(0);
});

test('favourites stay in view with no network, and a removal then is not kept', async ({
  openDevice,
  beach,
  traveller,
}) => {
  await ok(traveller.put(`/favourites/${beach.id}`));
  const page = await openDevice(traveller, { serviceWorkers: 'allow' });
  await page.goto(`.?q=${beach.name}`);
  await expect(heart(page, beach)).toBeChecked();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await tab(page, 'Favourites').click();
  await expect(heading(page, 'Favourites')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await heart(page, beach).click();
  await expect(page.getByText(`${beach.name} wasn’t removed.`)).toBeVisible();
  await expect(heart(page, beach)).toBeChecked();
});

test('Book again marks the same spot, on the days when it is free', async ({
  page,
  stack,
  beach,
  traveller,
}) => {
  const order = await book(stack, traveller, beach.spot('B3'), dayFromNow(stack, 0));
  await book(stack, await signIn(stack), beach.spot('B3'), dayFromNow(stack, 1));
  skipAhead(stack, DAY);

  await page.goto(`bookings/${order.id}`);
  await button(page, 'Book again').click();
  await expect(text(page, 'B3 isn’t free. Pick another spot or day.')).toBeVisible();

  await page.getByRole('radio').nth(1).click();
  await expect(umbrella(page, 'B3')).toHaveAccessibleName(/As last time/);
  await umbrella(page, 'B3').click();
  await expect(payButton(page)).toBeEnabled();
});

test('a shared link opens the establishment, after sign-in', async ({
  openDevice,
  stack,
  beach,
  traveller,
}) => {
  const sender = await openDevice(traveller, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await sender.goto(`beach/${beach.id}`);
  await button(sender, 'Share').click();
  await expect(text(sender, 'Link copied')).toBeVisible();
  const link = await sender.evaluate(() => navigator.clipboard.readText());

  const friend = await openDevice();
  await friend.goto(link);
  await signInByCode(friend, stack, (await signIn(stack)).email);
  await expect(heading(friend, beach.name)).toBeVisible();
});
