import { text } from 'node:stream/consumers';
import { moneyOf, signIn, signInOperator } from '@battigia/dev/scenario.js';
import { enterCard, expectPass, openCardPage, openSummary, payButton } from '../support/booking.js';
import { dialog, figure, spot } from '../support/office-desk.js';
import { expect, expectAccessible, test } from '../support/office.js';
import { answer, askForCode, button, newestCode } from '../support/steps.js';

const EMAIL = 'paola@battigia.test';
const STORMY_DAY = '2090-08-10';
const payoutAccount = 'pro_paola';

const goTo = (page, name) => page.getByRole('navigation').getByRole('link', { name }).click();

test('from an empty database to a storm in the books', async ({
  stack,
  openOffice,
  openDevice,
}) => {
  test.slow();
  stack.clock.set(new Date('2090-07-20T08:00:00Z'));
  expect(await stack.db.selectFrom('profiles').select('id').execute()).toEqual([]);
  const office = await openOffice(null);
  const checklist = office.getByRole('region', { name: 'Before you sell online' });

  await test.step('an owner joins', async () => {
    await askForCode(office, EMAIL);
    await office.getByLabel('Sign-in code').fill(newestCode(stack, EMAIL));
    await answer(office, { 'Your name': 'Paola Neri' });
    await answer(office, {
      'Name of the establishment': 'Bagno Paola',
      'Street and number': 'Lungomare 3',
      Town: 'Cecina',
      Position: '43.3, 10.49',
      'First day of the season': '1/7/2090',
      'Last day of the season': '10/9/2090',
    });
    await answer(office, { Rows: '2', 'Umbrellas per row': '6' });
    await answer(office, { 'Row A': '30', 'Row B': '20' }, 'Create my beach');
    await expect(checklist).toContainText('3 of 4 done');
  });

  await test.step('lays out a third row, and puts half the beach online', async () => {
    await goTo(office, 'Layout');
    await button(office, 'Add a row or walkway').click();
    await office.getByRole('menuitem', { name: 'Row at the back' }).click();
    await office.getByRole('tab', { name: 'Online share' }).click();
    await office.getByLabel('Percentage').fill('50');
    await expect(office.getByText('9 of 18 spots')).toBeVisible();
    await button(office, 'Save layout').click();
    await expect(office.getByText('All saved')).toBeVisible();
  });

  await test.step('prices August', async () => {
    await goTo(office, 'Prices');
    await button(office, 'Add a period').click();
    await figure(office, 'Suggested periods').getByText('August').click();
    await office.getByRole('textbox', { name: 'Row A' }).fill('42,50');
    await button(dialog(office), 'Save').click();
    await expect(dialog(office)).toBeHidden();
  });

  const id = new URL(office.url()).pathname.split('/')[2];
  await test.step('the operator approves', async () => {
    await office.goto(`${id}/today?date=${STORMY_DAY}`);
    await expect(checklist).toBeVisible();
    await expectAccessible(office);
    const operator = await openOffice(await signInOperator(stack));
    await button(operator, 'Approve').click();
    await operator.getByLabel('Payout account').fill(payoutAccount);
    await operator.keyboard.press('Enter');
    await expect(checklist).toBeHidden();
  });

  const traveller = await signIn(stack);
  await test.step('a traveller pays the August price, and the booking shows live', async () => {
    const phone = await openDevice(traveller);
    await openSummary(phone, { id }, 'A1', STORMY_DAY);
    await expect(payButton(phone)).toHaveAccessibleName('Pay €42.50');
    await openCardPage(phone);
    await enterCard(phone);
    await expectPass(phone);
    await expect(spot(office, 'A1')).toHaveAccessibleName('A1, To arrive, Anna Rossi');
    await expect(figure(office, 'Takings')).toContainText('€42.50 online');
  });

  await test.step('a storm closes the day', async () => {
    await office.getByRole('link', { name: 'Close this day' }).click();
    await button(office, 'Close this day').click();
    await answer(office, { Reason: 'Libeccio gale' }, 'Close and refund');
    await expect(office.getByRole('row', { name: 'Anna Rossi' })).toContainText('Refunded');
    await expect
      .poll(() =>
        stack.inbox
          .list(traveller.email)
          .map((mail) => mail.text)
          .join(),
      )
      .toContain('Libeccio gale');
    expect(moneyOf(stack, { payoutAccount })).toMatchObject({
      capturedCents: 4250,
      refundedCents: 4250,
    });
  });

  await test.step('the takings and the export show the sale and the refund', async () => {
    await goTo(office, 'Takings');
    await office.getByRole('radiogroup').getByText('Season', { exact: true }).click();
    await expect(figure(office, 'Takings')).toContainText('€0.00');
    await expect(figure(office, 'Refunds')).toContainText('€42.50');

    const download = office.waitForEvent('download');
    await button(office, 'Export').click();
    await figure(office, 'Payments and refunds').getByRole('menuitem', { name: 'English' }).click();
    const sheet = await text(await (await download).createReadStream());
    expect(sheet.match(/-?\d+\.\d\d/g)).toEqual(['42.50', '-42.50']);
    expect(sheet.match(/Anna Rossi/g)).toHaveLength(2);
  });
});
