import { text } from 'node:stream/consumers';
import { book, dayFromNow, ok, sellAtDesk, signIn, subscribe } from '@battigia/dev/scenario.js';
import { formatDate } from '@battigia/rules';
import { figure } from '../support/office-desk.js';
import { expect, expectAccessible, test } from '../support/office.js';

async function exportOf(page, name, excel) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  await figure(page, name).getByRole('menuitem', { name: excel }).click();
  return text(await (await download).createReadStream());
}

test('the takings show sales, credit and a failed refund, and export them', async ({
  stack,
  beach,
  traveller,
  office,
}) => {
  const date = dayFromNow(stack, 5);
  const subscription = await subscribe(await signIn(stack, { name: 'Carlo' }), beach, 'B7');
  await ok(subscription.release(date));
  const order = await book(stack, traveller, [beach.spot('A1'), beach.spot('B7')], date);
  await ok(sellAtDesk(beach, beach.spot('A2'), date));

  await office.goto('takings');
  await office.getByText('Season', { exact: true }).click();
  await expect(figure(office, 'Takings')).toContainText('€75.00');

  stack.gateway.addFault({ operation: 'refund', fault: 'refused', times: 1 });
  await ok(traveller.post(`/bookings/${order.bookings[0].id}/cancel`));
  await expect(office.getByRole('alert')).toContainText('1 refund has failed');
  await expect(office.getByRole('row', { name: 'Anna Rossi' })).toContainText(/Failed.*€25\.00/);
  await expect(figure(office, 'Takings')).toContainText('€50.00€25 online · €25 at the desk');
  await expect(figure(office, 'Outstanding now')).toContainText('€12.50');
  await expect(office.getByRole('figure', { name: 'Occupancy' })).toBeVisible();
  await expectAccessible(office);

  await office.getByText('Table', { exact: true }).click();
  await expect(office.getByRole('row', { name: formatDate(date, 'en', 'short') })).toContainText(
    /8%.*€50\.00/,
  );

  const italian = await exportOf(office, 'Payments and refunds', 'Italian');
  expect(italian.match(/-?\d+,\d\d/g)).toEqual(['25,00', '-25,00', '25,00', '25,00']);
  expect(await exportOf(office, 'Credit ledger', 'English')).toContain(
    `${date},Earned,Carlo,B7,12.50`,
  );

  await office.getByLabel('Last day').fill(dayFromNow(stack, 4));
  await expect(figure(office, 'Takings')).toContainText('€0.00');
  await office.getByLabel('First day').fill(date);
  await expect(office.getByText('The last day is before the first.')).toBeVisible();
});
