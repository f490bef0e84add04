import {
  dayFromNow,
  grid,
  ok,
  openBeach,
  seasonOf,
  sellAtDesk,
  signIn,
  subscribe,
} from '@battigia/dev/scenario.js';
import { addDays, formatDate } from '@battigia/rules';
import { expect, expectAccessible, test } from '../support/office.js';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const rowOf = (page, name) => page.getByRole('row', { name });

test('a request is confirmed with its clashes in view, and its rival is rejected', async ({
  stack,
  openOffice,
}) => {
  const beach = await openBeach(stack, {
    spots: grid().map((spot) => ({ ...spot, soldOnline: false })),
  });
  const [carlo, dora] = await Promise.all(['Carlo', 'Dora'].map((name) => signIn(stack, { name })));
  for (const each of [carlo, dora]) await ok(each.post('/subscriptions', seasonOf(beach, 'B7')));
  await ok(sellAtDesk(beach, beach.spot('B7'), dayFromNow(stack, 3)));
  const page = await openOffice(beach.owner, `${beach.id}/subscriptions`);
  const dialog = page.getByRole('dialog');

  await button(page, 'Review Carlo').click();
  await expect(dialog).toContainText('1 day already booked');
  await expect(dialog.getByLabel('Put B7 online')).toBeChecked();
  await expectAccessible(page);
  await button(dialog, 'Confirm').click();
  await expect(rowOf(page, 'Carlo')).toContainText('Confirmed');

  await button(page, 'Review Dora').click();
  await expect(dialog).toContainText('B7 already has a subscriber');
  await expect(button(dialog, 'Confirm')).toBeDisabled();
  await button(dialog, 'Reject').click();
  await dialog.getByLabel('Reason').fill('Yours is B8');
  await button(dialog, 'Reject request').click();
  await expect(rowOf(page, 'Dora')).toContainText('Rejected');

  expect((await ok(carlo.get('/subscriptions'))).items).toMatchObject([{ soldOnline: true }]);
  expect((await ok(dora.get('/subscriptions'))).items).toMatchObject([
    { rejectionReason: 'Yours is B8' },
  ]);

  await page.getByRole('searchbox').fill('dor');
  await expect(rowOf(page, 'Carlo')).toBeHidden();
  await rowOf(page, 'Dora').getByRole('button').click();
  await expect(page.getByText('Reason given: Yours is B8')).toBeVisible();
  await page.getByRole('link', { name: 'All subscriptions' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('dor');
});

test('staff add a subscriber without the app, release days, redeem, correct and end', async ({
  stack,
  beach,
  office,
}) => {
  const dialog = office.getByRole('dialog');
  const away = [2, 3, 4].map((days) => dayFromNow(stack, days));
  await office.goto('subscriptions');
  await button(office, 'Add subscriber').click();
  await dialog.getByLabel('Name').fill('Niccolò Rè');
  await dialog.getByLabel('From').fill(away[0]);
  await dialog.getByLabel('Spot').fill('Z9');
  await button(dialog, 'Add').click();
  await expect(dialog).toContainText('There is no spot Z9.');
  await dialog.getByLabel('Spot').fill('b 7');
  await button(dialog, 'Add').click();
  await rowOf(office, 'Niccolò Rè').getByRole('button').click();

  const firstDay = (state) => button(office, `${formatDate(away[0], 'en')}: ${state}`);
  await expect(firstDay('Own use')).toBeVisible();
  await expectAccessible(office);
  await firstDay('Own use').click();
  await expect(firstDay('Released')).toBeVisible();
  await button(office, 'Undo').click();
  await expect(office.getByText('Taken back:')).toBeVisible();

  await button(office, 'Release several days').click();
  await dialog.getByLabel('To', { exact: true }).fill(away[2]);
  await button(dialog, 'Release 3 days').click();
  await expect(dialog).toBeHidden();
  await ok(sellAtDesk(beach, beach.spot('B7'), away[0]));
  await button(office, '12 €12.50, Monday 12 July: Resold').click();
  await expect(office.getByText('it can’t be taken back')).toBeVisible();

  await button(office, 'Redeem credit').click();
  await dialog.getByLabel('Amount').fill('13');
  await button(dialog, 'Redeem').click();
  await expect(dialog).toContainText('Enter at most €12.50.');
  await dialog.getByLabel('Amount').fill('2,5');
  await button(dialog, 'Redeem').click();
  await expect(office.getByRole('group', { name: 'Credit' })).toContainText(
    /€10\.00.*−€2\.50.*\+€12\.50/,
  );

  await button(office, 'Correct details').click();
  const account = await signIn(stack);
  await dialog.getByLabel('E-mail').fill(account.email);
  await dialog.getByLabel('E-mail').press('Enter');
  await button(office, 'End subscription').click();
  await button(dialog, 'End subscription').click();
  await expect(office.getByText('Ended', { exact: true })).toBeVisible();
  expect((await ok(account.get('/subscriptions'))).items).toMatchObject([
    { status: 'ended', balanceCents: 1000 },
  ]);
});

test('last season’s subscribers are renewed in one step', async ({ stack, openOffice }) => {
  const beach = await openBeach(stack, { seasonEnd: dayFromNow(stack, 0) });
  for (const [name, label] of [
    ['Carlo', 'A1'],
    ['Dora', 'A2'],
    ['Elio', 'A3'],
  ]) {
    await subscribe(await signIn(stack, { name }), beach, label);
  }
  stack.clock.set(`${dayFromNow(stack, 1)}T09:00:00Z`);
  const path = `/establishments/${beach.id}/settings`;
  const nextSeason = {
    seasonStart: addDays(beach.seasonStart, 365),
    seasonEnd: addDays(beach.seasonEnd, 365),
  };
  await ok(beach.owner.put(path, { ...(await ok(beach.owner.get(path))), ...nextSeason }));

  const page = await openOffice(beach.owner, `${beach.id}/subscriptions?status=confirmed`);
  await expect(page.getByText('3 subscriptions from last season can be renewed.')).toBeVisible();
  await button(page, 'Renew').click();
  await page.getByLabel('A2 · Dora').uncheck();
  await expectAccessible(page);
  await button(page, 'Renew 2 subscriptions').click();
  await expect(rowOf(page, 'Confirmed')).toContainText(['Carlo', 'Elio']);
  await expect(rowOf(page, 'Dora')).toBeHidden();
});
