import {
  book,
  checkOut,
  dayFromNow,
  grid,
  ok,
  openBeach,
  subscribe,
} from '@battigia/dev/scenario.js';
import { longDate, openSummary, payButton, text, umbrella } from '../support/booking.js';
import { button } from '../support/steps.js';
import {
  calendarDay,
  daysOfNextMonth,
  expect,
  expectDay,
  openCalendar,
  test,
} from '../support/subscriber.js';

function expectReleased(subscriber, { id }, dates) {
  async function released() {
    const { days } = await ok(subscriber.get(`/subscriptions/${id}/days`));
    return days.filter((day) => day.state === 'released').map((day) => day.date);
  }
  return expect.poll(released).toEqual(dates);
}

/** Keeps the phone's changes from the server until the function that it gives is called. */
async function delayChanges(page) {
  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/released-days', (route) => gate.then(() => route.continue()));
  return letThrough;
}

test('Acceptance check 6: release a day', async ({
  page,
  stack,
  beach,
  subscriber,
  subscription,
  traveller,
  openDevice,
}) => {
  const date = dayFromNow(stack, 3);
  const other = await openDevice(traveller);
  await other.goto(`./?q=${beach.name}&date=${date}`);
  await button(other, beach.name).click();
  await expect(umbrella(other, 'B7')).toHaveAccessibleName(/Taken$/);

  await openCalendar(page, subscription, date);
  await expect(text(page, 'You earn €15.00 for each day that is resold.')).toBeVisible();
  await calendarDay(page, date).click();

  await expectDay(page, date, 'Released');
  await expectReleased(subscriber, subscription, [date]);
  await expect(umbrella(other, 'B7')).toHaveAccessibleName('B7, €30, Free');
});

test('Acceptance check 7: earn credit', async ({ page, stack, beach, subscription, traveller }) => {
  const date = dayFromNow(stack, 3);
  await ok(subscription.release(date));
  await openCalendar(page, subscription, date);
  await expect(text(page, '€0.00')).toBeVisible();

  await book(stack, traveller, beach.spot('B7'), date);

  await expectDay(page, date, 'Resold, +€15');
  await expect(text(page, '€15.00')).toBeVisible();
});

test('Acceptance check 8: locked resold day', async ({ page, stack, subscription, resell }) => {
  const date = dayFromNow(stack, 3);
  await resell(date);
  await openCalendar(page, subscription, date);

  await calendarDay(page, date).click();

  await expect(text(page, 'This day has been resold, so it can’t be taken back.')).toBeVisible();
  await expectDay(page, date, 'Resold, +€15');
  expect((await subscription.takeBack(date)).body.code).toBe('day_resold');
});

test('quick taps show at once, and the one that is refused rolls back alone', async ({
  page,
  stack,
  beach,
  subscriber,
  subscription,
  traveller,
}) => {
  const [held, thrice, twice] = daysOfNextMonth(stack, 10, 11, 12);
  await ok(subscription.release(held));
  await page.routeWebSocket('**/live', () => {});
  const letThrough = await delayChanges(page);
  await openCalendar(page, subscription, held);

  for (const date of [thrice, twice, held, thrice, twice, thrice])
    await calendarDay(page, date).click();
  await expectDay(page, held, 'Own use');
  await expectDay(page, thrice, 'Released');
  await expectDay(page, twice, 'Own use');

  await checkOut(traveller, beach.spot('B7'), held);
  letThrough();
  await expect(page.getByText('wasn’t changed. Someone is paying for this day')).toBeVisible();
  await expectReleased(subscriber, subscription, [held, thrice]);
  await expectDay(page, held, 'Released, someone is paying');
  await expectDay(page, thrice, 'Released');
  await expectDay(page, twice, 'Own use');
});

test('a range is released in one go, and Undo leaves what was released before', async ({
  page,
  stack,
  subscriber,
  subscription,
  resell,
}) => {
  const [first, earlier, resold, last] = daysOfNextMonth(stack, 10, 11, 12, 13);
  await ok(subscription.release(earlier));
  await resell(resold);
  await openCalendar(page, subscription, first);

  await button(page, 'Release several days').click();
  const sheet = page.getByRole('dialog');
  await calendarDay(sheet, last).click();
  await calendarDay(sheet, first).click();
  await expect(sheet).toContainText('Earns up to €30.00 · 1 day can’t change');
  await page.route('**/released-days', (route) => route.abort(), { times: 1 });
  await button(sheet, 'Release 2 days').click();
  await button(page.getByRole('dialog', { name: 'These 2 days may not' }), 'Retry').click();
  await expect(text(page, '2 days released')).toBeVisible();
  await expectReleased(subscriber, subscription, [first, earlier, last]);

  await button(page, 'Undo').click();
  await expectDay(page, first, 'Own use');
  await expectReleased(subscriber, subscription, [earlier]);
});

test('a day says so while someone pays for it, and when it was booked beforehand', async ({
  page,
  stack,
  beach,
  subscriber,
  traveller,
}) => {
  const [booked, released] = daysOfNextMonth(stack, 10, 11);
  await book(stack, traveller, beach.spot('B7'), booked);
  const subscription = await subscribe(subscriber, beach, 'B7');
  await ok(subscription.release(released));
  await openCalendar(page, subscription, booked);

  await calendarDay(page, booked).click();
  await expect(page.getByText('booked before your subscription was confirmed')).toBeVisible();

  const { orderId } = await checkOut(traveller, beach.spot('B7'), released);
  await expectDay(page, released, 'Released, someone is paying');
  await calendarDay(page, released).click();
  await expect(text(page, 'Someone is paying for this day.')).toBeVisible();

  await ok(traveller.post(`/orders/${orderId}/abandon`));
  await expectDay(page, released, 'Released');
  await calendarDay(page, released).click();
  await expectReleased(subscriber, subscription, []);
});

test('a spot that is not sold online is said to be resold only at the desk', async ({
  page,
  stack,
  subscriber,
}) => {
  const spots = grid().map((spot) => ({ ...spot, soldOnline: false }));
  const beach = await openBeach(stack, { spots });
  const { id } = await subscribe(subscriber, beach, 'B7');
  await ok(beach.owner.put(`/establishments/${beach.id}/layout`, { spots: beach.spots }));

  await page.goto(`subscriptions/${id}`);
  await expect(page.getByText('B7 isn’t sold online, so only the beach’s desk')).toBeVisible();
});

test('offline, no day changes and the calendar says why', async ({
  page,
  stack,
  subscriber,
  subscription,
}) => {
  const [date] = daysOfNextMonth(stack, 10);
  await openCalendar(page, subscription, date);
  await expectDay(page, date, 'Own use');

  await page.context().setOffline(true);
  await expect(button(page, 'Release several days')).toBeDisabled();
  await calendarDay(page, date).click();
  await expect(text(page, 'You need a connection to change a day.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(button(page, 'Release several days')).toBeEnabled();
  await expectDay(page, date, 'Own use');
  await expectReleased(subscriber, subscription, []);
});

test('paying for one’s own released day offers to take it back', async ({
  page,
  stack,
  beach,
  subscriber,
  subscription,
}) => {
  const [date] = daysOfNextMonth(stack, 10);
  await ok(subscription.release(date));
  await openSummary(page, beach, 'B7', date);

  await payButton(page).click();
  await button(page, 'Take the day back').click();

  await expect(text(page, `${longDate(date)} is yours again`)).toBeVisible();
  await expectReleased(subscriber, subscription, []);
  await expectDay(page, date, 'Own use');
});
