import { book, dayFromNow, grid, openBeach } from '@battigia/dev/scenario.js';
import { DAY } from '@battigia/rules';
import { longDate, openSummary, payButton, skipAhead, text, umbrella } from '../support/booking.js';
import { expect, test } from '../support/fixtures.js';
import { button, heading } from '../support/steps.js';

test('a mixed row prices each spot, and a spot that cannot be booked says why', async ({
  page,
  stack,
}) => {
  const [plain, dear, sold, offline] = grid({ rows: 1, cols: 4 });
  const spots = [plain, { ...dear, dayPriceCents: 4000 }, sold, { ...offline, soldOnline: false }];
  const beach = await openBeach(stack, { spots });
  await book(stack, beach.owner, beach.spot('A3'), dayFromNow(stack, 0));
  await page.goto(`beach/${beach.id}`);

  await expect(button(page, 'A1, €25, Free')).toContainText('€25');
  await expect(button(page, 'A2, €40, Free')).toContainText('€40');
  await button(page, 'A3, €25, Taken').click();
  await expect(text(page, /^A3 is taken on/)).toBeVisible();
  await button(page, 'A4, Not sold online').click();
  await expect(text(page, /^A4 isn’t sold online/)).toBeVisible();
});

test('a beach opens on its first day, and says when a day is full or the season over', async ({
  page,
  stack,
}) => {
  const onlyDay = dayFromNow(stack, 2);
  const spots = grid({ rows: 1, cols: 1 });
  const beach = await openBeach(stack, { spots, seasonStart: onlyDay, seasonEnd: onlyDay });
  await book(stack, beach.owner, beach.spots, onlyDay);
  await page.goto(`beach/${beach.id}?date=nonsense`);

  await expect(page.getByRole('radio')).toHaveAccessibleName(longDate(onlyDay));
  await expect(text(page, `No free spots on ${longDate(onlyDay)}`)).toBeVisible();

  skipAhead(stack, 3 * DAY);
  await page.reload();
  await expect(heading(page, 'The season is over')).toBeVisible();
});

test('a plan of 5,000 spots draws only those near the view, and scrolls to a marked one', async ({
  page,
  stack,
}) => {
  const beach = await openBeach(stack, { spots: grid({ rows: 50, cols: 100 }) });
  await page.goto(`beach/${beach.id}?marked=${beach.spot('AN70').id}`);

  await expect(button(page, 'AN70, €25, Yours')).toBeInViewport({ ratio: 1 });
  await expect(text(page, 'AN')).toBeInViewport();
  expect(await button(page, /, Free$/).count()).toBeLessThan(400);
  await umbrella(page, 'AN71').click();
  await expect(text(page, 'Row 40 from the sea')).toBeVisible();

  await button(page, 'Back').click();
  await expect(umbrella(page, 'AN71')).toBeInViewport();
});

test('a stay takes six spots at most, and any of them can be removed', async ({
  page,
  stack,
  beach,
}) => {
  await openSummary(page, beach, 'A1', dayFromNow(stack, 1));
  await button(page, 'Add spot').click();
  for (const label of ['A2', 'A3', 'B1', 'B2', 'B3', 'C1']) await umbrella(page, label).click();
  await expect(text(page, 'One booking takes up to 6 spots')).toBeVisible();
  await expect(button(page, /Chosen$/)).toHaveCount(6);

  await umbrella(page, 'A1').click();
  await button(page, 'Done').click();
  await expect(payButton(page)).toHaveText('Pay €125.00');
});

test('a mangled link to a summary says so', async ({ page, beach }) => {
  await page.goto(`beach/${beach.id}/book?spots=${beach.spot('A1').id}&dates=2027-02-31`);

  await expect(heading(page, 'Nothing here')).toBeVisible();
});
