import { book, dayFromNow, moneyOf, ok, signIn, subscribe } from '@battigia/dev/scenario.js';
import { datesFrom } from '@battigia/rules';
import { dialog, figure, loseAnswer, panel, spot, test } from '../support/office-desk.js';
import { expect, expectAccessible } from '../support/office.js';
import { button } from '../support/steps.js';

const rows = (page) => page.locator('tbody').getByRole('row');

test('bookings are paged, searched and filtered, and a row opens its panel', async ({
  office,
  stack,
  today,
  sell,
}) => {
  await sell('C1', 'Niccolò Galli', { paidWith: 'card', customerPhone: '333 1234567' });
  await sell('A1', 'Luca Neri', { dates: datesFrom(today, dayFromNow(stack, 30)) });
  await office.goto('bookings');
  await button(office, 'Show more').click();
  await expect(rows(office)).toHaveCount(32);

  await office.getByLabel('To', { exact: true }).fill(dayFromNow(stack, 1));
  await expect(rows(office)).toHaveCount(3);
  await expectAccessible(office);
  await office.getByRole('searchbox').fill('niccolo');
  await expect(rows(office)).toHaveCount(1);
  await office.reload();
  await rows(office).click();
  await expect(panel(office).getByRole('link')).toHaveAttribute('href', 'tel:3331234567');
  await expectAccessible(office);

  await button(office, 'Cancel and refund').click();
  await office.getByLabel('Reason').press('Escape');
  await button(office, 'Cancel and refund').click();
  await office.getByLabel('Reason').fill('Fell ill');
  await office.keyboard.press('Enter');
  await expect(panel(office)).toContainText('€25.00 to hand back');
  await expect(dialog(office, 'Cancel this booking?')).toBeHidden();
  await office.keyboard.press('Escape');

  await office.getByLabel('Status').selectOption('Confirmed');
  await button(office, 'Clear the filters').click();
  await expect(rows(office)).toHaveCount(30);
  await expect(office.getByRole('searchbox')).toHaveValue('');
});

test('a free week is found and sold', async ({ office, stack, sell }) => {
  await sell(['A1', 'A2'], 'Luca Neri', { dates: dayFromNow(stack, 7) });
  await office.goto('bookings');
  await office.getByRole('tab', { name: 'Spots by day' }).click();
  await expect(office.getByText('24 spots are free')).toBeVisible();
  await button(office, 'Next day').click();
  await expect(office.getByText('22 spots are free')).toBeVisible();
  await expectAccessible(office);

  await office.getByLabel('Only free spots').check();
  await button(rows(office).first(), 'Sell A3').click();
  await office.getByLabel('Guest’s name').fill('Pia Galli');
  await button(office, 'Card').click();
  await expect(office.getByText('A3 sold to Pia Galli: €175.00 by card')).toBeVisible();
  await expect(rows(office)).toHaveCount(21);
});

test('a storm closes a day, a failed refund is shown, and the day reopens', async ({
  office,
  stack,
  beach,
  traveller,
  today,
  sell,
}) => {
  for (const label of ['A1', 'A2']) await book(stack, traveller, beach.spot(label), today);
  await sell('B1', 'Pia Galli', { customerPhone: '333 1234567' });
  await sell('B2', 'Luca Neri', { paidWith: 'later' });
  await subscribe(await signIn(stack), beach, 'C1');
  await office.goto('today');
  await office.getByRole('link', { name: 'Close this day' }).click();
  await expect(figure(office, 'Back to guests’ cards')).toContainText('€50.00');
  await expect(figure(office, 'To hand back at the till')).toContainText('€25.00');
  await expect(office.getByRole('row', { name: 'Pia Galli' })).toContainText('333 1234567');

  stack.gateway.addFault({ operation: 'refund', fault: 'refused', times: 1 });
  await button(office, 'Close this day').click();
  await button(office, 'Storm').click();
  await button(office, 'Close and refund').click();
  await expect(office.getByText('All 4 bookings are cancelled.')).toBeVisible();
  await expect(office.getByRole('alert')).toContainText('€25.00 could not be refunded');
  await expect(office.getByRole('row', { name: 'Anna Rossi' })).toContainText([
    'Refund failed',
    'Refunded',
  ]);
  expect(moneyOf(stack, beach).refundedCents).toBe(2500);
  await expectAccessible(office);

  await office.getByRole('link', { name: 'Beach today' }).click();
  await expect(figure(office, 'Occupied')).toContainText('0 of 24 spots');
  await office.getByRole('link', { name: 'Refunds and reopening' }).click();
  await button(office, 'Reopen this day').click();
  await button(dialog(office), 'Reopen').click();
  await office.getByRole('link', { name: 'Beach today' }).click();
  await spot(office, 'A1').click();
  await expect(button(office, 'Sell A1')).toBeVisible();
});

test('desk customers are owed their money after a storm, until it is handed back', async ({
  office,
  beach,
  today,
  sell,
}) => {
  await sell('B1', 'Pia Galli');
  await sell(['B2', 'B3'], 'Luca Neri', { paidWith: 'card', customerPhone: '333 1234567' });
  await ok(beach.owner.put(`/establishments/${beach.id}/closures/${today}`, { reason: 'Storm' }));

  await office.goto('bookings/close');
  await expect(figure(office, 'To hand back at the till')).toContainText('€75.00');

  await button(office, /Pia Galli/).click();
  await button(office, 'Give cash').click();
  await loseAnswer(office, 'hand-back');
  await button(office, 'Yes, it’s repaid').click();
  await expect(panel(office)).toContainText(/€25\.00 handed back in cash.*Marco Bianchi/);
  await button(panel(office), 'Close').click();
  await expect(rows(office)).toContainText(['Refunded', 'To hand back']);
  await expect(figure(office, 'To hand back at the till')).toContainText('€50.00');

  await office.getByRole('link', { name: 'Takings' }).click();
  await office.getByRole('radiogroup', { name: 'Period' }).getByText('Today').click();
  await expect(figure(office, 'Cash drawer')).toContainText('€25.00 in · €25.00 handed back');
  await expect(figure(office, 'Card reader')).toContainText('€50.00 in · €0.00 handed back');
  const reminder = office.getByText('1 desk customer has not had their money back yet.');
  await expect(reminder).toBeVisible();
  await expect(office.getByRole('row', { name: 'Luca Neri' })).toContainText(/1234567.*€50\.00/);
  await expectAccessible(office);
  await button(office, 'Hand back').click();
  await button(office, 'Refund card').click();
  await button(office, 'Yes, it’s repaid').click();
  await expect(reminder).toBeHidden();
  await expect(figure(office, 'Card reader')).toContainText('€50.00 in · €50.00 handed back');
});
