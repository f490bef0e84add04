import { dayFromNow, hire, moneyOf, ok, subscribe } from '@battigia/dev/scenario.js';
import { formatDates } from '@battigia/rules';
import { longDate, text } from '../support/booking.js';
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
import { button } from '../support/steps.js';
import { daysOfNextMonth } from '../support/subscriber.js';

const freeSpot = (page, label) => button(page, new RegExp(`^${label}, €\\d+, Free`));
const guestName = (page) => page.getByLabel('Guest’s name');
const cash = (page) => button(page, /^Cash$/);

async function startSale(page, label, name) {
  await button(page, 'Sell a spot').click();
  await freeSpot(page, label).click();
  await expect(guestName(page)).toBeFocused();
  await page.keyboard.type(name);
}

test('a walk-in takes three taps and a name, and a double tap sells once', async ({ page }) => {
  const sales = [];
  page.on('request', (request) => request.url().endsWith('/desk-sales') && sales.push(request));
  await openManage(page);

  await startSale(page, 'B3', 'Luca Neri');
  await cash(page).evaluate((control) => [control.click(), control.click()]);

  await expect(text(page, 'B3 sold to Luca Neri: €25.00 in cash')).toBeVisible();
  await expect(row(page, 'B3')).toHaveAccessibleName(/^B3, Luca Neri, .*, Checked in$/);
  await expect(button(page, 'Takings: €25')).toBeVisible();
  expect(sales).toHaveLength(1);
});

test('a sale whose reply is lost is asked about again, and not sold twice', async ({ page }) => {
  await openManage(page);
  await startSale(page, 'B3', 'Luca Neri');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/desk-sales', loseReply, { times: 1 });

  await cash(page).click();
  await expect(text(page, 'No answer yet')).toBeVisible();
  await expect(guestName(page)).not.toBeEditable();
  await button(page, 'Ask again').click();

  await expectSpots(page, ['B3']);
  await expect(button(page, 'Takings: €25')).toBeVisible();
});

test('a sale after a reload ends on its own day’s list', async ({ page, stack }) => {
  await openManage(page, `?date=${dayFromNow(stack, 1)}`);
  await button(page, 'Sell a spot').click();
  await expect(page).toHaveURL(/sell/);
  await page.reload();
  await freeSpot(page, 'B3').click();
  await guestName(page).fill('Luca Neri');
  await cash(page).click();

  await expectSpots(page, ['B3']);
  await expect(button(page, 'Back to today')).toBeVisible();
});

test('a spot taken meanwhile keeps what was typed', async ({ page, sell }) => {
  await openManage(page);
  await startSale(page, 'B3', 'Luca Neri');

  await sell('B3', 'Elena Serra');
  await expect(text(page, 'B3 is no longer free')).toBeVisible();
  await button(page, 'Pick another spot').click();
  await freeSpot(page, 'B4').click();
  await expect(guestName(page)).toHaveValue('Luca Neri');
  await cash(page).click();

  await expect(row(page, 'B4')).toContainText('Luca Neri');
  await expect(row(page, 'B3')).toContainText('Elena Serra');
});

test('a caller books two spots for two days to pay later, and then pays', async ({
  page,
  stack,
}) => {
  const dates = daysOfNextMonth(stack, 2, 3);
  await openManage(page, `?date=${dates[0]}`);
  await startSale(page, 'A1', 'Luca Neri');
  await button(page, 'Phone or note').click();
  await page.getByLabel('Phone (optional)').fill('333 123 4567');
  await page.getByLabel('Note (optional)').fill('Comes with a dog');
  await button(page, 'Add a spot').click();
  await freeSpot(page, 'A2').click();
  await button(page, 'change the days').click();
  await page.getByRole('checkbox', { name: `${longDate(dates[1])}, €50` }).click();
  await button(page, 'Done').click();
  await button(page, 'Pay later').click();

  await expect(row(page, 'A1')).toContainText('To pay · €25.00');
  await expect(button(page, 'Takings: €0')).toBeVisible();
  await row(page, 'A1').click();
  await expect(text(page, '€100.00 to pay')).toBeVisible();
  await expectFact(page, `Spot A2: ${formatDates(dates, 'en')}`);
  await expectFact(page, 'Note: Comes with a dog');
  await expect(page.getByRole('link', { name: 'Call 333 123 4567' })).toBeVisible();

  await button(page, 'Take cash').click();
  await button(page.getByRole('dialog', { name: /^Did you take .* in cash/ }), 'Cancel').click();
  await button(page, 'Take card').click();
  await button(page, 'Yes, it’s paid').click();
  await expectFact(page, 'Paid by card at the till: €100.00');
  await closeSheet(page);
  await expect(button(page, 'Takings: €50')).toBeVisible();
});

test('a stay is moved for one day, and then for the rest', async ({
  page,
  stack,
  traveller,
  sell,
  bookOnline,
}) => {
  const dates = [0, 1, 2].map((days) => dayFromNow(stack, days));
  const order = await bookOnline('A1', dates);
  await sell('B2', 'Elena Serra', { dates: dates[2] });
  await openManage(page);

  await row(page, 'A1').click();
  await button(page, 'Move').click();
  await freeSpot(page, 'B2').click();
  await button(page, 'Move to B2').click();
  await expect(text(page, /^Moved from A1 to B2/)).toBeVisible();
  await closeSheet(page);
  await expectSpots(page, ['B2']);

  await choice(page, longDate(dates[1])).click();
  await row(page, 'A1').click();
  await button(page, 'Move').click();
  await choice(page, 'The rest of the stay').click();
  await expect(button(page, 'B2, €50, Taken')).toBeVisible();
  await freeSpot(page, 'C3').click();
  await button(page, 'Move to C3').click();
  await expectFact(page, `Spot C3: ${formatDates(dates.slice(1), 'en')}`);

  const { bookings } = await ok(traveller.get(`/orders/${order.id}`));
  expect(bookings.map((booking) => booking.spotLabel)).toEqual(['B2', 'C3', 'C3']);
});

test('cancelling refunds a card by itself, and says what to hand back for cash', async ({
  page,
  stack,
  beach,
  today,
  sell,
  bookOnline,
}) => {
  const order = await bookOnline('A1', [today, dayFromNow(stack, 1)]);
  await sell('B2', 'Luca Neri');
  await page.goto(`manage?establishmentId=${beach.id}&orderId=${order.id}`);

  await button(page, 'Cancel and refund').click();
  await choice(page, 'Every day on this spot').click();
  await expect(text(page, '€50.00 goes back to the guest’s card')).toBeVisible();
  await page.getByLabel('Reason').fill('The umbrella broke');
  await button(page, 'Cancel booking').click();
  await expect(text(page, '“The umbrella broke”')).toBeVisible();
  await expect(text(page, '€50.00 refunded')).toBeVisible();
  expect(moneyOf(stack, beach).refundedCents).toBe(5000);
  await closeSheet(page);

  await row(page, 'B2').click();
  await button(page, 'Cancel and refund').click();
  await expect(text(page, 'You will owe the guest €25.00, paid in cash')).toBeVisible();
  await button(page, 'Bad weather').click();
  await button(page, 'Cancel booking').click();
  await button(page, 'Give cash').click();
  await button(page, 'Yes, it’s repaid').click();
  await expect(text(page, '€25.00 handed back in cash')).toBeVisible();
  await closeSheet(page);
  await expectFact(page, 'Still free: 24');
});

test('the day’s close adds up each way of paying, the till and the credit', async ({
  page,
  stack,
  beach,
  traveller,
  sell,
  change,
  bookOnline,
}) => {
  const tomorrow = dayFromNow(stack, 1);
  await bookOnline(['A1', 'A2', 'A3', 'A4']);
  await sell(['B1', 'B2', 'B3'], 'Luca Neri');
  await sell(['B4', 'B5'], 'Elena Serra', { paidWith: 'card' });
  await sell(['C1', 'C2', 'C3', 'C4', 'C5'], 'Paolo Riva', { paidWith: 'later' });
  const repaid = await sell('C6', 'Rita Fabbri');
  await change(repaid, 'cancel', { reason: 'Ill' });
  await change(repaid, 'hand-back', { paidWith: 'cash' });

  const subscription = await subscribe(traveller, beach, 'B7');
  await ok(subscription.release(tomorrow));
  await sell('B7', 'Dino Sala', { dates: tomorrow });
  const sara = await hire(stack, beach, 'staff');
  const { shortCode: code } = await subscription.newCode();
  await ok(sara.post('/redeem', { establishmentId: beach.id, code, amountCents: 745 }));

  await openManage(page);
  await button(page, 'Takings: €225').click();
  await expectFact(page, 'Online: €100.00');
  await expectFact(page, 'Cash: €75.00');
  await expectFact(page, 'Card at the till: €50.00');
  await expectFact(page, 'Still unpaid: €125.00');
  await expectFact(page, 'Refunded: €25.00');
  await expect(text(page, '€125.00 in €25.00 back')).toBeVisible();
  await expect(text(page, /^Taken by Sara Conti at 10:0\d$/)).toBeVisible();
  await expect(text(page, '€7.45')).toHaveCount(2);
});
