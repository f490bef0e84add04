import {
  book,
  dayFromNow,
  hire,
  ok,
  openBeach,
  seasonOf,
  signIn,
  subscribe,
  grid,
} from '@battigia/dev/scenario.js';
import { formatShortCode } from '@battigia/rules';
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
import { button, heading, signInByCode } from '../support/steps.js';

const manageTab = (page) => page.getByRole('tab', { name: 'Manage' });

test('the day is filtered, searched as it is typed, and left for another', async ({
  page,
  stack,
  sell,
  change,
}) => {
  const tomorrow = dayFromNow(stack, 1);
  await sell('A1', 'Niccolò D’Angelo', { arrived: true });
  const { bookings } = await sell('B7', '<b>x</b>', { paidWith: 'later' });
  await change(await sell('C2', 'Elena Serra'), 'cancel', { reason: 'Ill' });
  await sell(['A4', 'A5', 'A6'], 'Paolo Riva', { dates: tomorrow });
  await openManage(page);

  await expect(row(page, 'B7')).toContainText('<b>x</b>');
  const filters = { 'Arrived 1': 'A1', 'To arrive 1': 'B7', 'Cancelled 1': 'C2', 'Unpaid 1': 'B7' };
  for (const [filter, spot] of Object.entries(filters)) {
    await choice(page, filter).click();
    await expectSpots(page, [spot]);
  }

  await button(page, 'Search the bookings').click();
  const code = formatShortCode(bookings[0].shortCode).toLowerCase();
  const searches = { ' DANGELO  niccolo': 'A1', 'b 7': 'B7', serra: 'C2', [code]: 'B7' };
  for (const [typed, spot] of Object.entries(searches)) {
    await page.getByLabel('Name, spot or code').fill(typed);
    await expectSpots(page, [spot]);
  }
  await page.getByLabel('Name, spot or code').fill('nobody');
  await expect(heading(page, 'No booking matches')).toBeVisible();
  await button(page, 'Close the search').click();

  await choice(page, `${longDate(tomorrow)}, 13% full`).click();
  await expectSpots(page, ['A4', 'A5', 'A6']);
  await button(page, 'Back to today').click();
  await expectSpots(page, ['A1', 'B7']);
});

test('on a small phone, an empty day says so clear of the floating buttons', async ({
  openDevice,
  beach,
}) => {
  const page = await openDevice(beach.owner, { viewport: { width: 320, height: 568 } });
  await openManage(page);

  const words = await text(page, 'New ones appear here by themselves.').boundingBox();
  const sell = await button(page, 'Sell a spot').boundingBox();
  expect(words.y + words.height).toBeLessThan(sell.y);
});

test('a family with a dead phone is checked in from the list, and a slip undone', async ({
  page,
  bookOnline,
}) => {
  await bookOnline(['A1', 'A2', 'A3']);
  await openManage(page);

  await row(page, 'A2').click();
  await button(page, 'Check in A2').click();
  await button(page, 'Check in A1, A3 too').click();
  await expect(text(page, 'A1, A3 checked in')).toBeVisible();
  await button(page, 'Undo check-in').click();

  await expect(page.getByRole('listitem')).toHaveText([
    /Booked online for €75.00Anna Rossi · 10:0\d/,
    /A2 checked inMarco Bianchi · 10:0\d/,
    /A1, A3 checked in/,
    /Check-in of A2 undone/,
  ]);
  await closeSheet(page);
  await expectFact(page, 'Arrived: 2 / 3');
  await expect(row(page, 'A2')).toContainText('Confirmed');
});

test('requests show their clashes first; one is rejected with a reason, one confirmed and put online', async ({
  openDevice,
  stack,
  traveller,
  today,
}) => {
  const spots = grid().map((spot) => ({ ...spot, soldOnline: spot.label !== 'C1' }));
  const beach = await openBeach(stack, { spots });
  await subscribe(await signIn(stack, { name: 'Franca Galli' }), beach, 'A1');
  await book(stack, beach.owner, beach.spot('B1'), today);
  const ask = (label) => ok(traveller.post('/subscriptions', seasonOf(beach, label)));
  const [offline, , rival] = [await ask('C1'), await ask('B1'), await ask('A1')];
  const page = await openDevice(beach.owner);
  const card = (label) => page.getByRole('group', { name: `Anna Rossi asks for ${label}` });
  const read = ({ id }) => ok(traveller.get(`/subscriptions/${id}`));
  await openManage(page);

  await expect(card('')).toHaveCount(1);
  await expect(card('A1')).toContainText('A1 already has a subscriberFranca Galli');
  await expect(button(card('A1'), 'Confirm')).toBeDisabled();
  await button(card('A1'), 'Reject').click();
  await button(page, 'Reject request').click();
  await expect(text(page, 'Type a reason, or tap one below.')).toBeVisible();
  await button(page, 'Wrong spot').click();
  await button(page, 'Reject request').click();
  await expect(card('B1')).toContainText('B1 is already booked on 1 day');
  expect(await read(rival)).toMatchObject({ status: 'rejected', rejectionReason: 'Wrong spot' });

  await button(page, 'See all 2').click();
  await expect(card('C1').getByRole('checkbox', { name: 'Put C1 online' })).toBeChecked();
  await button(card('C1'), 'Confirm').click();
  await expect(card('C1')).toBeHidden();
  expect(await read(offline)).toMatchObject({ status: 'confirmed', soldOnline: true });
});

test('the role staff sees only the gate’s work, and loses the tab with the role', async ({
  openDevice,
  stack,
  beach,
  traveller,
  sell,
}) => {
  const sara = await hire(stack, beach, 'staff');
  await sell('A1', 'Luca Neri');
  await ok(traveller.post('/subscriptions', seasonOf(beach, 'B7')));
  const page = await openDevice(sara);

  await page.goto(`manage/${beach.id}/close`);
  await expect(heading(page, 'This is for managers')).toBeVisible();

  await openManage(page, `?date=${dayFromNow(stack, 1)}`);
  await expect(button(page, /^(Check in|Redeem credit|Sell a spot)$/)).toHaveCount(3);
  await expect(button(page, /^(Takings|Pick a date|Reject)/)).toHaveCount(0);
  await row(page, 'A1').click();
  await expectFact(page, 'Paid in cash: €25.00');
  await expect(button(page, 'Check in A1')).toBeEnabled();
  await expect(button(page, /^(Move|Cancel)/)).toHaveCount(0);

  await ok(beach.owner.delete(`/establishments/${beach.id}/staff/${sara.id}`));
  await expect(heading(page, 'You have no role at this beach')).toBeVisible();
  await expect(page.getByText('Luca Neri')).toHaveCount(0);
  await expect(manageTab(page)).toHaveCount(0);
});

test('the switcher remembers its choice until sign-out', async ({ page, stack, beach }) => {
  await openBeach(stack, { owner: beach.owner, name: 'Lido Zefiro' });
  await openManage(page);
  await button(page, 'switch beach').click();
  await choice(page, 'Lido Zefiro').click();
  await expect(button(page, 'Lido Zefiro, switch beach')).toBeVisible();

  await openManage(page);
  await expect(button(page, 'Lido Zefiro, switch beach')).toBeVisible();

  await button(page, 'Profile').click();
  await button(page, /^Sign out$/).click();
  await signInByCode(page, stack, beach.owner.email);
  await manageTab(page).click();
  await expect(button(page, `${beach.name}, switch beach`)).toBeVisible();
});
