import { book, dayFromNow, ok, sellAtDesk, signIn, subscribe } from '@battigia/dev/scenario.js';
import { expectPass, text, umbrella } from '../support/booking.js';
import { expect, test } from '../support/fixtures.js';
import { button, heading } from '../support/steps.js';

const banner = (page) => page.getByRole('log', { name: 'New notification' });

/** Opens a link, and resolves once the live feed is ready. */
async function openLive(page, link) {
  const ready = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await Promise.all([ready, page.waitForResponse('**/me'), page.goto(link)]);
}

test('news arrives as a banner and waits in the inbox, and a tap opens its screen', async ({
  page,
  stack,
  beach,
  traveller,
}) => {
  await openLive(page, 'notifications');
  await expect(heading(page, 'All quiet on the beach')).toBeVisible();
  await button(page, 'Back').click();

  const subscription = await subscribe(traveller, beach, 'B7');
  await expect(banner(page)).toContainText('Subscription confirmed');
  await button(banner(page), 'Dismiss').click();

  const date = dayFromNow(stack, 3);
  await ok(subscription.release(date));
  await book(stack, await signIn(stack), beach.spot('B7'), date);
  await button(banner(page), /You earned €12.50/).click();
  await expect(page).toHaveURL(`subscriptions/${subscription.id}/credit`);

  await button(page, 'Back').click();
  await button(page, 'Notifications, 1 unread').click();
  await expect(button(page, /You earned/)).not.toContainText('New');
  await button(page, /Subscription confirmed.*New/).click();
  await expect(page).toHaveURL(`subscriptions/${subscription.id}`);
  await expect.poll(async () => (await ok(traveller.get('/notifications'))).unread).toBe(0);
});

test('a manager’s banner opens the new booking', async ({
  openDevice,
  stack,
  beach,
  traveller,
}) => {
  const page = await openDevice(beach.owner);
  await openLive(page, 'profile');
  const order = await book(stack, traveller, beach.spot('A2'), dayFromNow(stack, 2));

  await button(banner(page), /New booking/).click();
  await expect(page).toHaveURL(new RegExp(`/manage\\?.*orderId=${order.id}`));
  await expect(page.getByRole('dialog')).toContainText(traveller.displayName);
});

test('with notifications turned off, only the bell tells', async ({ page, beach, traveller }) => {
  await openLive(page, 'profile');
  const toggle = page.getByRole('switch', { name: /^Notifications/ });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await expect.poll(async () => (await ok(traveller.get('/me'))).notificationsEnabled).toBe(false);
  await button(page, 'Back').click();

  await subscribe(traveller, beach, 'B7');
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
  await expect(banner(page)).toHaveCount(0, { timeout: 1000 });
});

test('an open plan shows a spot being taken', async ({ page, stack, beach }) => {
  await openLive(page, `beach/${beach.id}`);
  await expect(umbrella(page, 'A1')).toHaveAccessibleName(/free/i);

  await ok(sellAtDesk(beach, beach.spot('A1'), dayFromNow(stack, 0)));
  await expect(umbrella(page, 'A1')).toHaveAccessibleName(/taken/i);
});

test('an open pass turns to checked in', async ({ page, stack, beach, traveller }) => {
  const { id, bookings } = await book(stack, traveller, beach.spot('A1'), dayFromNow(stack, 0));
  await openLive(page, `bookings/${id}`);
  await expectPass(page);

  await ok(beach.owner.post('/check-ins', { establishmentId: beach.id, code: bookings[0].qr }));
  await expect(text(page, 'Checked in')).toBeVisible();
});
