import {
  book,
  dayFromNow,
  moneyOf,
  ok,
  openBeach,
  signInOperator,
} from '@battigia/dev/scenario.js';
import { expect, expectAccessible, test } from '../support/office.js';
import { button } from '../support/steps.js';

test('the operator approves and suspends, and the owner’s checklist follows', async ({
  stack,
  openOffice,
}) => {
  const beach = await openBeach(stack, { approved: false });
  const owner = await openOffice(beach.owner, `${beach.id}/establishment`);
  const checklist = owner.getByRole('region', { name: 'Before you sell online' });
  await expect(checklist).toContainText('3 of 4 done');

  const page = await openOffice(await signInOperator(stack));
  await page.getByLabel('Name or town').fill(beach.name);
  await expect(page.getByRole('row')).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Approve').click();
  const account = page.getByLabel('Payout account');
  await account.fill('mistyped');
  await account.press('Enter');
  await expect(account).toHaveAccessibleDescription(/The gateway doesn’t know this account/);
  await expect(account).toHaveValue('mistyped');

  await account.fill(beach.payoutAccount);
  await account.press('Enter');
  await expect(page.getByText(`${beach.name} can sell online`)).toBeVisible();
  await expect(checklist).toBeHidden();

  await button(page, `Manage ${beach.name}`).click();
  await page.getByRole('menuitem', { name: 'Suspend' }).click();
  await button(page.getByRole('dialog'), 'Suspend').click();
  await expect(button(page, 'Reinstate')).toBeVisible();
  await expect(checklist).toContainText('Online sales are suspended');
});

test('a refused refund is retried until it goes through, or dismissed', async ({
  stack,
  beach,
  traveller,
  openOffice,
}) => {
  stack.gateway.addFault({ operation: 'refund', fault: 'refused', times: 100 });
  for (const label of ['A1', 'A2']) {
    const order = await book(stack, traveller, beach.spot(label), dayFromNow(stack, 5));
    await ok(traveller.post(`/orders/${order.id}/cancel`, {}));
  }
  await stack.app.jobs.drain();

  const page = await openOffice(await signInOperator(stack), 'network/payments');
  const problems = page.getByRole('article').filter({ hasText: beach.name });
  await expect(problems).toContainText(['A refund was refused', 'A refund was refused']);
  await button(problems.first(), 'Retry').click();
  await expect(problems.first()).toContainText('it isn’t settled yet');
  await expectAccessible(page);

  await button(problems.last(), 'Dismiss').click();
  await expect(page.getByRole('dialog')).toContainText('will stop trying to refund €25.00');
  await button(page.getByRole('dialog'), 'Dismiss').click();
  await expect(problems).toHaveCount(1);

  stack.gateway.clearFaults();
  await button(problems, 'Retry').click();
  await expect(problems).toHaveCount(0);
  expect(moneyOf(stack, beach).refundedCents).toBe(2500);
});
