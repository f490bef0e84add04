import { dayFromNow, ok, seasonOf } from '@battigia/dev/scenario.js';
import { DAY, formatDate } from '@battigia/rules';
import { qrCode, skipAhead, text, umbrella } from '../support/booking.js';
import { button, heading } from '../support/steps.js';
import { calendarDay, daysOfNextMonth, expect, expectDay, test } from '../support/subscriber.js';

const spotField = (page) => page.getByLabel('Your spot');
const numberField = (page) => page.getByLabel('Subscription number');
const send = (page) => button(page, 'Send to the beach').click();

const requestsOf = async (subscriber) => (await ok(subscriber.get('/subscriptions'))).items;

async function openForm(page, beach) {
  await page.goto('subscriptions');
  await expect(heading(page, 'No subscriptions yet')).toBeVisible();
  await button(page, 'Register subscription').click();
  await page.getByRole('searchbox').fill(beach.name);
  await button(page, beach.name).click();
  await expect(spotField(page)).toBeVisible();
}

test('Acceptance check 5: confirm a subscription', async ({ page, stack, beach, openDevice }) => {
  await openForm(page, beach);
  await spotField(page).fill('b 7');
  await send(page);
  await expect(heading(page, 'Spot B7')).toBeVisible();
  await expect(text(page, 'Pending')).toBeVisible();
  await expect(button(page, 'Open calendar')).toBeHidden();

  const manager = await openDevice(beach.owner);
  await manager.goto('manage');
  await expect(text(manager, 'Franca Galli')).toBeVisible();
  await button(manager, /^Confirm\b/).click();

  await expect(text(page, 'Subscription confirmed')).toBeVisible();
  const [date] = daysOfNextMonth(stack, 10);
  await button(page, 'Open calendar').click();
  await button(page, 'Next month').click();
  await calendarDay(page, date).click();
  await expectDay(page, date, 'Released');
});

test('bad details are explained beside their field, and nothing typed is lost', async ({
  page,
  stack,
  beach,
  subscriber,
}) => {
  await openForm(page, beach);
  await numberField(page).fill('0412');
  await send(page);
  await expect(page.getByRole('alert')).toHaveText('Type your spot, or pick it on the plan.');

  await spotField(page).fill('Z99');
  await send(page);
  await expect(page.getByRole('alert')).toContainText('This beach has no spot Z99');
  await expect(spotField(page)).toHaveValue('Z99');

  await button(page, 'Pick it on the plan').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Pick it on the plan').click();
  await umbrella(page, 'C2').click();
  await expect(spotField(page)).toHaveValue('C2');

  const [seasonEnd] = daysOfNextMonth(stack, 10);
  await stack.db
    .updateTable('establishments')
    .set({ seasonEnd })
    .where('id', '=', beach.id)
    .execute();
  await send(page);
  await expect(page.getByRole('alert')).toContainText('Pick a day within the season');
  await expect(page.getByText('The beach’s season is')).toContainText(
    formatDate(seasonEnd, 'en', 'dayMonthYear'),
  );
  await button(page, 'Last day').click();
  await button(page, formatDate(seasonEnd, 'en', 'full')).click();
  await send(page);

  await expect(text(page, 'Pending')).toBeVisible();
  expect(await requestsOf(subscriber)).toMatchObject([
    { spotLabel: 'C2', number: '0412', seasonStart: beach.seasonStart, seasonEnd },
  ]);
});

test('a request whose answer is lost is not registered twice', async ({
  page,
  beach,
  subscriber,
}) => {
  await openForm(page, beach);
  await spotField(page).fill('B7');
  const loseAnswer = (route) => route.fetch().then(() => route.fulfill({ status: 502 }));
  await page.route('**/subscriptions', loseAnswer, { times: 1 });

  await send(page);
  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await send(page);

  await expect(text(page, 'Pending')).toBeVisible();
  expect(await requestsOf(subscriber)).toHaveLength(1);
});

test('a rejected request shows the reason, is corrected, and can then be withdrawn', async ({
  page,
  beach,
  subscriber,
}) => {
  const { id } = await ok(subscriber.post('/subscriptions', seasonOf(beach, 'B7')));
  const reason = 'Your umbrella is B8';
  await ok(beach.owner.post(`/subscriptions/${id}/decision`, { decision: 'reject', reason }));

  await page.goto(`subscriptions/${id}`);
  await expect(heading(page, 'This subscription wasn’t confirmed')).toBeVisible();
  await button(page, 'My subscriptions').click();
  await expect(text(page, reason)).toBeVisible();
  await button(page, 'Correct and send again').click();
  await expect(spotField(page)).toHaveValue('B7');
  await spotField(page).fill('B8');
  await send(page);
  await expect(heading(page, 'Spot B8')).toBeVisible();
  expect(await requestsOf(subscriber)).toMatchObject([{ id, status: 'pending' }]);

  await button(page, 'Withdraw request').click();
  await button(page, 'Yes, withdraw it').click();
  await expect(heading(page, 'No subscriptions yet')).toBeVisible();
});

test('an ended subscription has no calendar, and still leads to its credit', async ({
  page,
  stack,
  resell,
}) => {
  await resell(dayFromNow(stack, 1));
  skipAhead(stack, 62 * DAY);

  await page.goto('subscriptions');
  await expect(text(page, 'Ended')).toBeVisible();
  await expect(button(page, 'Open calendar')).toBeHidden();
  await button(page, 'Show QR').click();
  await expect(qrCode(page)).toBeVisible();
});
