import { dayFromNow, grid, openBeach } from '@battigia/dev/scenario.js';
import { LIMITS, formatDate } from '@battigia/rules';
import { expect, test } from '../support/fixtures.js';
import { button, heading } from '../support/steps.js';

const cards = (page) => button(page, /a day$/);

test('searching as you type finds a beach, and says when there is none', async ({
  page,
  stack,
}) => {
  const town = 'Cefalù';
  await openBeach(stack, { name: 'Lido Zagara', town, spots: grid({ rows: 6, cols: 7 }) });
  const spots = grid({ rows: 1, cols: 3, dayPriceCents: 1850 });
  await openBeach(stack, { name: 'Lido Rocca', town, spots });
  await page.goto('.');

  const search = page.getByRole('searchbox');
  await search.pressSequentially('cefalu');
  await expect(cards(page)).toHaveCount(2);
  await expect(button(page, 'Lido Zagara')).toContainText(/42 free.*€25/);
  await expect(button(page, 'Lido Rocca')).toContainText(/3 left.*€18\.50/);

  await search.pressSequentially(' zag');
  await expect(cards(page)).toHaveText([/Lido Zagara/]);

  await search.fill('xyzzyq');
  await expect(heading(page, 'No establishments found')).toBeVisible();
  await button(page, 'Search any date').click();
  await button(page, 'See all beaches').click();
  await expect(search).toHaveValue('');
  await expect(cards(page).first()).toBeVisible();
});

test('before the season it offers the first date with free spots', async ({ page, stack }) => {
  const seasonStart = dayFromNow(stack, 20);
  const { id, name } = await openBeach(stack, { town: 'Sperlonga', seasonStart });
  await page.goto('.?q=sperlonga');

  await button(page, `Show ${formatDate(seasonStart, 'en')}`).click();
  await expect(
    button(page, `Free spots on ${formatDate(seasonStart, 'en', 'short')}`),
  ).toBeVisible();
  await button(page, name).click();
  await expect(page).toHaveURL(`beach/${id}?date=${seasonStart}`);
});

test('the date filter takes tomorrow, any date or a picked one', async ({ page, stack }) => {
  const [today, tomorrow] = [0, 1].map((days) => dayFromNow(stack, days));
  await openBeach(stack, { name: 'Lido Ultimo', town: 'Otranto', seasonEnd: today });
  await openBeach(stack, { name: 'Lido Nuovo', town: 'Otranto', seasonStart: tomorrow });
  await page.goto('.?q=otranto');
  await expect(cards(page)).toHaveText([/Lido Ultimo/]);

  await button(page, 'Free spots today').click();
  await button(page, /^Tomorrow/).click();
  await expect(cards(page)).toHaveText([/Lido Nuovo/]);

  await page.reload();
  await button(page, 'Free spots tomorrow').click();
  await button(page, 'Full and closed beaches too').click();
  await expect(button(page, 'Lido Ultimo')).toContainText('24 free today');
  await expect(button(page, 'Lido Nuovo')).toContainText('Opens');

  await button(page, /^Any date$/).click();
  await button(page, 'Pick a date').click();
  await expect(button(page, 'Previous month')).toBeDisabled();
  await button(page, formatDate(today, 'en', 'full')).click();
  await expect(cards(page)).toHaveText([/Lido Ultimo/]);
});

test('scrolling brings the next page, even in a browser that is never idle', async ({
  page,
  stack,
  traveller: owner,
}) => {
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  const names = Array.from({ length: LIMITS.defaultPageSize + 2 }, (_, n) => `Bagno ${101 + n}`);
  for (const name of names) await openBeach(stack, { name, town: 'Cesenatico', owner });
  await page.goto('.?q=cesenatico');
  await cards(page).first().hover();

  const seen = new Set();
  async function scrollOn() {
    await page.mouse.wheel(0, 1500);
    for (const text of await cards(page).allInnerTexts()) seen.add(text.match(/Bagno \d+/)[0]);
    return [...seen].sort();
  }
  await expect.poll(scrollOn, { intervals: [100] }).toEqual(names);
});

test('a slow call shows a spinner, fails once, and works on Retry', async ({
  page,
  beach,
  stack,
}) => {
  const unanswered = [];
  const isSearch = (url) => url.pathname === '/establishments';
  await page.route(isSearch, (route) => unanswered.push(route));
  await page.goto(`.?q=${beach.name}&date=${dayFromNow(stack, 1)}`);

  await expect(heading(page, 'Find your spot')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(heading(page, 'This is taking too long')).toBeVisible({ timeout: 30_000 });
  expect(unanswered).toHaveLength(1);

  await page.unroute(isSearch);
  await button(page, 'Retry').click();
  await expect(button(page, beach.name)).toBeVisible();
});
