import { book, dayFromNow, hire, moneyOf, ok, signIn, subscribe } from '@battigia/dev/scenario.js';
import { dialog, figure, loseAnswer, panel, spot, test } from '../support/office-desk.js';
import { expect, expectAccessible } from '../support/office.js';
import { button } from '../support/steps.js';

test('a guest is found, checked in, moved and refunded', async ({
  office,
  stack,
  beach,
  traveller,
  today,
}) => {
  await office.goto('today');
  await expect(office.getByText('No bookings yet')).toBeVisible();
  const order = await book(stack, traveller, beach.spot('A1'), [today, dayFromNow(stack, 1)]);
  await expect(office.getByRole('region', { name: 'Latest' })).toContainText('Anna Rossi');

  await office.getByRole('combobox').fill(order.bookings[0].shortCode.toLowerCase());
  await expect(office.getByRole('option')).toContainText('Anna Rossi');
  await office.keyboard.press('Enter');
  await button(office, 'Check in A1').click();
  await expect(figure(office, 'Arrived')).toContainText('1 / 1');
  await expectAccessible(office);
  await button(office, 'Undo check-in').click();
  await expect(figure(office, 'Arrived')).toContainText('0 / 1');

  await button(office, 'Move').click();
  await office.getByLabel('The rest of the stay').check();
  await spot(dialog(office), 'C3').click();
  await button(office, 'Move to C3').click();
  await expect(spot(office.getByRole('main'), 'C3')).toHaveAccessibleName(
    'C3, To arrive, Anna Rossi',
  );

  await button(office, 'Cancel and refund').click();
  await button(office, 'Cancel booking').click();
  await expect(office.getByLabel('Reason')).toHaveAccessibleDescription(/Fill this in/);
  await button(office, 'Our mistake').click();
  await button(office, 'Cancel booking').click();
  await expect(panel(office)).toContainText(/€25\.00 refunded.*Moved from A1 to C3.*“Our mistake”/);
  expect(moneyOf(stack, beach)).toMatchObject({ capturedCents: 5000, refundedCents: 2500 });
});

test('a stay is sold once, whatever gets in the way, and paid later', async ({
  office,
  stack,
  beach,
  sell,
}) => {
  await office.goto('today');
  await spot(office, 'B1').click();
  await button(office, 'Sell B1').click();
  const sale = dialog(office, 'Desk booking');
  await spot(sale, 'B2').click();
  await button(sale, 'Pay later').click();
  await expect(sale.getByLabel('Guest’s name')).toHaveAccessibleDescription(/Type a name/);
  await sale.getByLabel('Last day').fill(dayFromNow(stack, 31));
  await sale.getByLabel('Guest’s name').fill('Famiglia Neri');
  await expect(sale).toContainText('A booking covers at most 31 days.');
  await sale.getByLabel('Last day').fill(dayFromNow(stack, 2));

  await sell('B2', 'Quicker guest', { dates: dayFromNow(stack, 1) });
  await expect(sale).toContainText('B2 isn’t free for this stay');
  await spot(sale, 'B3').click();
  await expect(sale).toContainText(/Spots B1, B3.*3 days.*€150\.00/);
  await expectAccessible(office);
  await loseAnswer(office, 'desk-sales');
  await button(sale, 'Pay later').click();
  await button(sale, 'Ask again').click();

  await expect(panel(office)).toContainText('€150.00 to pay');
  await button(office, 'Take cash').click();
  await button(office, 'Yes, it’s paid').click();
  await expect(figure(office, 'Takings')).toContainText('€0 online · €50 at the desk');
  const { items } = await ok(beach.owner.get(`/establishments/${beach.id}/bookings?q=neri`));
  expect(items.map(({ paidWith }) => paidWith)).toEqual(Array(6).fill('cash'));
});

test('staff on a tablet see only their part, and a lost answer debits credit once', async ({
  openOffice,
  stack,
  beach,
  sell,
}) => {
  const later = dayFromNow(stack, 3);
  const subscription = await subscribe(await signIn(stack, { name: 'Carlo' }), beach, 'B7');
  await ok(subscription.release(later));
  await sell('B7', 'Luca Neri', { dates: later });
  await sell('A1', 'Pia Galli');
  const tablet = { viewport: { width: 820, height: 1180 } };
  const page = await openOffice(
    await hire(stack, beach, 'staff'),
    `${beach.id}/today?date=${later}`,
    tablet,
  );

  await spot(page, 'A1').click();
  await expect(button(page, 'Check in A1')).toBeVisible();
  await expect(
    page.getByText(/^(Takings|Bookings|Move|Cancel and refund|Close this day)$/),
  ).toHaveCount(0);
  await expect(button(page, 'Next day')).toBeHidden();
  await page.keyboard.press('Escape');

  await button(page, 'Redeem credit').click();
  await page.getByLabel('Short code').fill('222 222');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Short code')).toHaveAccessibleDescription(/Code not valid here/);
  await page.getByLabel('Short code').fill((await subscription.newCode()).shortCode);
  await page.keyboard.press('Enter');
  await page.getByLabel('Amount to redeem').fill('13');
  await expect(dialog(page)).toContainText('more than the balance of €12.50');
  await expectAccessible(page);
  await page.getByLabel('Amount to redeem').fill('4,5');
  await loseAnswer(page, 'redeem');
  await page.keyboard.press('Enter');
  await expect(dialog(page)).toContainText(/Redeemed€4\.50Credit left: €8\.00/);
  expect((await subscription.credit()).balanceCents).toBe(800);
});

test('paper gets a line for each spot, and a day out of season says so', async ({
  office,
  stack,
  sell,
}) => {
  await sell('A2', 'Pia Galli', { paidWith: 'later' });
  await office.goto(`today?date=${dayFromNow(stack, 61)}`);
  await expect(office.getByText('Nothing is on sale outside it.')).toBeVisible();
  await office.getByRole('link', { name: 'Beach today' }).click();
  await expect(spot(office, 'A2')).toHaveAccessibleName(/Pia Galli/);

  await spot(office, 'A2').click();
  await office.emulateMedia({ media: 'print' });
  await office.evaluate(() => window.dispatchEvent(new Event('beforeprint')));
  await expect(office.getByRole('rowheader')).toHaveCount(24);
  await expect(office.getByRole('row', { name: 'Pia Galli' })).toContainText('€25 to pay');
  await expect(office.getByRole('button')).toHaveCount(0);
});

test('turning a tablet keeps the reason that is being typed', async ({ office, sell }) => {
  await sell('A1', 'Pia Galli');
  await office.goto('today');
  await spot(office, 'A1').click();
  await button(office, /^Cancel/).click();
  await dialog(office).getByRole('textbox').fill('The guest is ill');

  await office.setViewportSize({ width: 820, height: 1180 });
  await button(office, 'Cancel booking').click();

  await expect(panel(office)).toContainText('The guest is ill');
});
