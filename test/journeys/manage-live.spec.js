import {
  checkOut,
  dayFromNow,
  grid,
  ok,
  openBeach,
  seasonOf,
  sellAtDesk,
  subscribe,
} from '@battigia/dev/scenario.js';
import { DEFAULT_TIME_ZONE, SECOND, before, instantAt } from '@battigia/rules';
import { text } from '../support/booking.js';
import {
  choice,
  closeSheet,
  expect,
  expectFact,
  expectSpots,
  openManage,
  row,
  test,
} from '../support/manager.js';
import { button, heading } from '../support/steps.js';

const topOf = async (locator) => (await locator.boundingBox()).y;

test('a traveller’s booking appears on the open screen, lit up, and moves no row', async ({
  page,
  sell,
  change,
  bookOnline,
}) => {
  const leaving = await sell('A3', 'Luca Neri');
  const arriving = await sell('B2', 'Elena Serra');
  await sell('C5', 'Paolo Riva');
  await openManage(page);
  await choice(page, 'To arrive 3').click();
  const underThumb = await topOf(row(page, 'C5'));

  await bookOnline('A1');
  await expect(row(page, 'A1').getByTestId('glow')).toBeVisible();
  await expect(row(page, 'A1')).toHaveAccessibleName('A1, Anna Rossi, Online · €25.00, Confirmed');
  await change(arriving, 'arrivals', { arrived: true });
  await change(leaving, 'cancel', { reason: 'Ill' });
  await expect(row(page, 'B2')).toContainText('Checked in');
  await expect(row(page, 'A3')).toContainText('Cancelled');

  expect(await topOf(row(page, 'C5'))).toBe(underThumb);
  await expect(row(page, 'C5').getByTestId('glow')).toHaveCount(0);
  await expectSpots(page, ['A3', 'B2', 'C5', 'A1']);
  await expectFact(page, 'Arrived: 1 / 3');

  await choice(page, 'All 3').click();
  await expectSpots(page, ['A1', 'B2', 'C5']);
});

test('a scrolled list holds still too, and points to a booking that joins out of sight', async ({
  page,
  beach,
  traveller,
  sell,
}) => {
  const [first, ...others] = beach.spots.map((spot) => spot.label);
  for (const label of others) await sell(label, 'Luca Neri');
  await openManage(page);
  await row(page, 'A4').evaluate((element) => element.scrollIntoView());
  const underThumb = await topOf(row(page, 'A8'));

  await ok(traveller.post('/subscriptions', seasonOf(beach, 'B7')));
  await sell(first, 'Elena Serra');
  await expect(heading(page, 'Subscriptions to confirm')).toBeAttached();
  await expect(button(page, /^1 new/)).toBeVisible();
  expect(await topOf(row(page, 'A8'))).toBe(underThumb);

  await button(page, /^1 new/).click();
  await expect(row(page, first)).toBeInViewport();
  await expect(button(page, /^1 new/)).toBeHidden();
});

test('a burst of 100 sales causes a few refetches', async ({ openDevice, stack, today }) => {
  const beach = await openBeach(stack, { spots: grid({ rows: 10, cols: 10 }) });
  const page = await openDevice(beach.owner);
  await openManage(page);
  const fetches = [];
  page.on('request', (request) => request.url().includes('/day?') && fetches.push(request));

  for (let start = 0; start < beach.spots.length; start += 5) {
    const spots = beach.spots.slice(start, start + 5);
    await Promise.all(spots.map((spot) => ok(sellAtDesk(beach, spot, today))));
  }

  await expectFact(page, 'Arrived: 0 / 100');
  expect(fetches.length).toBeLessThan(20);
});

test('offline, the list is read and searched but not changed, and it catches up on return', async ({
  page,
  sell,
}) => {
  await sell('A1', 'Luca Neri');
  await sell('A2', 'Elena Serra');
  await openManage(page);
  const underThumb = await topOf(row(page, 'A2'));

  await page.context().setOffline(true);
  await expect(text(page, /^Not live since 10:0\d$/)).toBeVisible();
  await expect(text(page, 'Updated just now')).toBeVisible();
  await expect(button(page, 'Sell a spot')).toBeDisabled();
  expect(await topOf(row(page, 'A2'))).toBe(underThumb);

  await sell('B1', 'Paolo Riva');
  await button(page, 'Search the bookings').click();
  await page.keyboard.type('serra');
  await expectSpots(page, ['A2']);
  await row(page, 'A2').click();
  await expect(button(page, 'Check in A2')).toBeDisabled();
  await expect(text(page, 'Check-in and changes need a connection')).toBeVisible();
  await closeSheet(page);
  await button(page, 'Close the search').click();
  await expectSpots(page, ['A1', 'A2']);

  await page.context().setOffline(false);
  await expect(text(page, '● Live')).toBeVisible();
  await expectSpots(page, ['A1', 'A2', 'B1']);
});

test('the Live mark goes out while the day cannot be refreshed, even with the feed up', async ({
  page,
  sell,
}) => {
  await openManage(page);
  await page.route('**/day?*', (route) => route.fulfill({ status: 500 }));
  await sell('A1', 'Luca Neri');
  await expect(text(page, /^Not live since 10:0\d$/)).toBeVisible();

  await page.unrouteAll();
  await expectSpots(page, ['A1']);
  await expect(text(page, '● Live')).toBeVisible();
});

test('the plan shows each state, follows a released day, and a tap says who has the spot', async ({
  page,
  beach,
  traveller,
  today,
  sell,
}) => {
  const subscription = await subscribe(traveller, beach, 'A1');
  await checkOut(traveller, beach.spot('A2'), today);
  await sell('A3', 'Luca Neri');
  await sell('A4', 'Elena Serra', { arrived: true });
  const block = { spotIds: [beach.spot('A5').id], from: today, to: today, reason: 'Torn' };
  await ok(beach.owner.post(`/establishments/${beach.id}/blocks`, block));
  await openManage(page);
  await button(page, 'Plan').click();

  const sheets = {
    'A1, €25, Season': 'Anna Rossi',
    'A2, €25, Being paid for': 'A traveller is paying online',
    'A3, €25, To arrive': 'Luca Neri',
    'A4, €25, Arrived': 'Elena Serra',
    'A5, €25, Blocked': 'Torn',
    'B1, €25, Free': 'Sell B1',
  };
  for (const [spot, words] of Object.entries(sheets)) {
    await button(page, spot).click();
    await expect(page.getByRole('dialog')).toContainText(words);
    await closeSheet(page);
  }

  await choice(page, /% full$/)
    .nth(1)
    .click();
  await expect(button(page, 'A3, €25, Free')).toBeVisible();
  await ok(subscription.release(new URL(page.url()).searchParams.get('date')));
  await expect(button(page, 'A1, €25, Released').getByTestId('glow')).toBeVisible();

  await button(page, 'A1, €25, Released').click();
  await button(page, 'Sell A1').click();
  await page.getByLabel('Guest’s name').fill('Paolo Riva');
  await button(page, /^Card$/).click();
  await expect(button(page, 'A1, €25, To arrive')).toBeVisible();
  expect(await subscription.credit()).toMatchObject({ balanceCents: 1250 });
});

test('the open screen turns to the new day at midnight', async ({ page, stack, sell }) => {
  const tomorrow = dayFromNow(stack, 1);
  await sell('A1', 'Luca Neri');
  await sell('B1', 'Elena Serra', { dates: tomorrow });
  await openManage(page);
  await expectSpots(page, ['A1']);

  stack.clock.set(before(instantAt(tomorrow, 0, DEFAULT_TIME_ZONE), 2 * SECOND));
  // Any answer tells the phone the server's time.
  await row(page, 'A1').click();
  await closeSheet(page);

  await expectSpots(page, ['B1']);
  await expect(heading(page, 'Today’s bookings')).toBeVisible();
});
