import { dayFromNow, ok, sellAtDesk, signIn, subscribe } from '@battigia/dev/scenario.js';
import { loseAnswer } from '../support/office-desk.js';
import { expect, expectAccessible, test } from '../support/office.js';

const spot = (page, label) => page.getByRole('gridcell', { name: new RegExp(`^${label},`) });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const lastSand = (page) => page.getByRole('gridcell', { name: 'Empty sand' }).last();

async function save(page, beach) {
  await button(page, 'Save layout').click();
  await expect(page.getByText('All saved')).toBeVisible();
  const { spots } = await ok(beach.owner.get(`/establishments/${beach.id}/layout`));
  return Object.fromEntries(spots.map((each) => [each.label, each]));
}

async function insert(page, name) {
  await button(page, 'Add a row or walkway').click();
  await page.getByRole('menuitem', { name }).click();
}

test('an owner rearranges, prices and names the beach with the mouse', async ({
  office,
  beach,
}) => {
  await office.goto('layout');
  await insert(office, 'Walkway down the middle');
  await insert(office, 'Row at the back');

  await spot(office, 'A1').dragTo(spot(office, 'B2'));
  await expect(heading(office, '4 spots selected')).toBeVisible();
  await office.getByLabel('Base price').fill('1.250');
  await expect(office.getByText('This can be read in two ways')).toBeVisible();
  await office.getByLabel('Base price').fill('32,50');
  await button(office, 'All of column 8').click();
  await office.getByLabel('Loungers', { exact: true }).fill('4');
  await expectAccessible(office);

  await button(office, 'All of row C, €25').click();
  await button(office, 'Remove').click();
  await expect(spot(office, 'C1')).toBeHidden();
  await button(office, 'Undo').click();

  await spot(office, 'C8').click();
  await spot(office, 'C8').dragTo(lastSand(office));
  await office.getByLabel('Name', { exact: true }).fill('b 7');
  await expect(office.getByRole('alert')).toContainText(/The name b ?7 is used more than once/i);
  await expect(spot(office, 'B7')).toHaveAttribute('aria-invalid', 'true');
  await expect(button(office, 'Save layout')).toBeDisabled();
  await office.getByLabel('Name', { exact: true }).fill('12bis');

  await office.getByRole('link', { name: 'Prices' }).click();
  await button(office, 'Keep editing').click();
  expect(await save(office, beach)).toMatchObject({
    B2: { dayPriceCents: 3250 },
    B3: { dayPriceCents: 2500, loungers: 2 },
    A5: { col: 6 },
    D8: { row: 4, col: 9, loungers: 4 },
    '12bis': { id: beach.spot('C8').id, row: 5, col: 10 },
  });
});

test('the plan is edited by keyboard alone', async ({ office, beach }) => {
  await office.goto('layout');
  async function press(...keys) {
    for (const key of keys) await office.getByRole('grid').press(key);
  }

  await press('Shift+ArrowRight', 'Delete');
  await expect(heading(office, '22 spots')).toBeVisible();
  await press('Control+z');
  await expect(spot(office, 'A2')).toBeVisible();
  await press('Control+y', 'ArrowDown', 'ArrowDown', 'Shift+Space', 'Alt+ArrowUp');
  await expect(office.getByText('There’s no room there')).toBeVisible();
  await press('Alt+ArrowDown');

  await office.getByRole('radio', { name: 'Select' }).press('ArrowRight');
  await press('ArrowUp', 'Enter');
  const saved = await save(office, beach);
  expect(saved).toMatchObject({ C1: { row: 4 }, C8: { row: 4 }, D1: { row: 3, col: 2 } });
  expect(Object.keys(saved)).toHaveLength(23);
});

test('a refused save keeps the work, and offers a way on', async ({ office, beach, stack }) => {
  await ok(sellAtDesk(beach, beach.spot('A1'), dayFromNow(stack, 2)));
  await office.goto('layout');
  await spot(office, 'A1').dragTo(spot(office, 'A2'));
  await button(office, 'Remove').click();
  await button(office, 'Save layout').click();
  await expect(office.getByRole('list', { name: 'What is in the way' })).toContainText(
    'A1 · booked',
  );
  await button(office, 'Put this spot back').click();

  const spots = beach.spots.map((each) => ({ ...each, dayPriceCents: 4000 }));
  await ok(beach.owner.put(`/establishments/${beach.id}/layout`, { spots }));
  await expect(office.getByText('Someone has saved a newer layout')).toBeVisible();
  await button(office, 'Save layout').click();
  await expect(office.getByRole('alert')).toContainText('Not saved: someone has saved');
  await expect(spot(office, 'A2')).toBeHidden();
  await expectAccessible(office);

  await button(office, 'Combine the changes').click();
  const saved = await save(office, beach);
  expect(saved.A1).toMatchObject({ id: beach.spot('A1').id, dayPriceCents: 4000 });
  expect(saved.A2).toBeUndefined();
});

test('on a tablet, half the beach goes online and spots are blocked', async ({
  openOffice,
  beach,
  stack,
  traveller,
}) => {
  const today = dayFromNow(stack, 0);
  async function freeOnline() {
    const { spots } = await ok(traveller.get(`/establishments/${beach.id}/spots?date=${today}`));
    return spots
      .filter(({ row, state }) => row === 1 && state === 'free')
      .map(({ label }) => label);
  }
  await ok(sellAtDesk(beach, beach.spot('B1'), today));
  await subscribe(await signIn(stack), beach, 'C8');
  const tablet = { viewport: { width: 820, height: 1180 }, hasTouch: true };
  const office = await openOffice(beach.owner, `${beach.id}/layout`, tablet);

  await expect(office.getByRole('gridcell', { name: 'Subscriber' })).toHaveText(['C8']);
  await office.getByRole('tab', { name: 'Online share' }).tap();
  await office.getByLabel('Percentage').fill('50');
  await spot(office, 'A2').tap();
  await expect(office.getByText('13 of 23 spots')).toBeVisible();
  expect((await save(office, beach)).C8.soldOnline).toBe(true);
  expect(await freeOnline()).toEqual(['A1', 'A2', 'A3', 'A5', 'A7']);

  async function block(count) {
    await button(office, `Block ${count} spots…`).tap();
    await office.getByLabel('Reason').fill('New boardwalk');
    await button(office, 'Block').tap();
  }
  await office.getByRole('tab', { name: 'Blocks' }).tap();
  for (const label of ['A1', 'A2', 'B1']) await spot(office, label).tap();
  await block(3);
  await expect(office.getByRole('alert')).toContainText('B1 · booked');
  await expectAccessible(office);
  await button(office, 'Cancel').tap();
  await spot(office, 'B1').tap();
  await block(2);
  await expect(office.getByRole('list', { name: 'Now and to come' })).toContainText(
    'New boardwalk',
  );
  expect(await freeOnline()).toEqual(['A3', 'A5', 'A7']);

  await button(office, 'Lift the block on A1 and A2').tap();
  await expect(office.getByText('No spot is blocked.')).toBeVisible();
  expect(await freeOnline()).toContain('A1');
});

test('a save whose answer is lost is not taken for a colleague’s', async ({ office, beach }) => {
  await office.goto('layout');
  await insert(office, 'Row at the back');
  await loseAnswer(office, 'layout');

  expect(await save(office, beach)).toHaveProperty('D8');
  await expect(office.getByRole('alert')).toBeHidden();
});
