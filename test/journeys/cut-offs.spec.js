import { book, openBeach, signIn, subscribe } from '@battigia/dev/scenario.js';
import { MINUTE, addDays, before } from '@battigia/rules';
import { longDate, skipAhead, text } from '../support/booking.js';
import { button } from '../support/steps.js';
import { calendarDay, expect, expectDay, openCalendar, test } from '../support/subscriber.js';

// The instants at which Italian clocks strike 08:00 and 18:00 on the days that they change.
const CLOCK_CHANGES = [
  { date: '2040-03-25', eight: '06:00Z', eighteen: '16:00Z', timezoneId: 'America/Los_Angeles' },
  { date: '2040-10-28', eight: '07:00Z', eighteen: '17:00Z', timezoneId: 'Pacific/Auckland' },
];

for (const { date, eight, eighteen, timezoneId } of CLOCK_CHANGES) {
  test(`the 08:00 and 18:00 cut-offs hold on ${date}, on a phone in ${timezoneId}`, async ({
    stack,
    openDevice,
  }) => {
    const aMinuteTo = (time) => stack.clock.set(before(new Date(`${date}T${time}`), MINUTE));
    const nextDay = addDays(date, 1);
    aMinuteTo(eight);
    const [beach, account] = await Promise.all([openBeach(stack), signIn(stack)]);
    const subscription = await subscribe(account, beach, 'B7');
    const order = await book(stack, account, beach.spot('A1'), nextDay);
    const page = await openDevice(account, { timezoneId });
    await page.clock.install();

    function letAMinutePass() {
      skipAhead(stack, MINUTE);
      return page.clock.fastForward(MINUTE);
    }

    aMinuteTo(eight);
    await openCalendar(page, subscription, date);
    await Promise.all([page.waitForResponse('**/released-days'), calendarDay(page, date).click()]);
    await page.reload();
    await expectDay(page, date, 'Released');
    await letAMinutePass();
    await expectDay(page, date, 'Locked');
    await expectDay(page, nextDay, 'Own use');
    await calendarDay(page, date).click();
    await expect(page.getByText('It’s past 08:00, so this day stays on sale')).toBeVisible();

    aMinuteTo(eighteen);
    await page.goto(`bookings/${order.id}`);
    await expect(text(page, `Full refund until 18:00 on ${longDate(date)}`)).toBeVisible();
    await letAMinutePass();
    await expect(button(page, 'Cancel booking')).toBeHidden();
  });
}
