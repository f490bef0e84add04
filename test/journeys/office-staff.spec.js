import { dayFromNow, ok, sellAtDesk } from '@battigia/dev/scenario.js';
import { expect, expectAccessible, test } from '../support/office.js';
import { button } from '../support/steps.js';

test('a role is granted, changed, removed and given back, all on the record', async ({
  stack,
  beach,
  office,
  traveller,
}) => {
  const { email } = traveller;
  const roles = async () => (await ok(traveller.get('/me'))).roles.map(({ role }) => role);
  await ok(sellAtDesk(beach, beach.spot('A3'), dayFromNow(stack, 1)));
  await office.goto('staff');

  await button(office, 'Add a person').click();
  await office.getByLabel('E-mail address').fill(email.toUpperCase());
  await button(office, 'Give access').click();
  await expect(office.getByLabel(`Role of ${email}`)).toHaveValue('staff');
  await office.getByLabel(`Role of ${email}`).selectOption('Manager');
  await expect(office.getByText(`${email} is now a manager`)).toBeVisible();

  await button(office, `Remove ${email}`).click();
  const removal = office.getByRole('status').filter({ hasText: 'no longer has access' });
  await expect(removal).toBeVisible();
  expect(await roles()).toEqual([]);
  await button(removal, 'Undo').click();
  await expect.poll(roles).toEqual(['manager']);

  await expect(
    office.getByRole('table', { name: 'Who changed what' }).getByRole('row'),
  ).toContainText([
    `Marco BianchiGave ${email} the role Manager`,
    `Took the role Manager away from ${email}`,
    `Gave ${email} the role Staff`,
    /Sold A3 at the desk for .+: €25.00 in cash/,
    'Saved the layout with 24 spots',
  ]);
  await expectAccessible(office);
});

test('a slip in the address is kept, and the last owner cannot leave', async ({
  beach,
  office,
}) => {
  await office.goto('staff');
  await button(office, 'Add a person').click();
  const address = office.getByLabel('E-mail address');
  const refusals = {
    'sara@bagno': /Enter an e-mail address/,
    [beach.owner.email]: /has access already/,
  };
  for (const [typed, message] of Object.entries(refusals)) {
    await address.fill(typed);
    await address.press('Enter');
    await expect(address).toHaveAccessibleDescription(message);
    await expect(address).toHaveValue(typed);
  }
  await expectAccessible(office);
  await office.keyboard.press('Escape');
  await expect(button(office, 'Add a person')).toBeFocused();

  await button(office, `Remove ${beach.owner.email}`).click();
  await button(office, 'Leave').click();
  await expect(office.getByText('Make someone else an owner first.')).toBeVisible();
});
