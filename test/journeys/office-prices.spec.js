import { dayFromNow, ok, openBeach } from '@battigia/dev/scenario.js';
import { yearOf } from '@battigia/rules';
import { loseAnswer } from '../support/office-desk.js';
import { expect, expectAccessible, test } from '../support/office.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const day = (page, name) => page.getByRole('button', { name }).first();
const rowPrice = (page, row) => page.getByRole('textbox', { name: `Row ${row}` });

async function save(page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function startPeriod(page, suggestion) {
  await button(page, 'Add a period').click();
  await page.getByRole('group', { name: 'Suggested periods' }).getByText(suggestion).click();
}

test('the base price, August and weekends give each day the price that travellers see', async ({
  openOffice,
  stack,
  traveller,
}) => {
  const year = Number(yearOf(dayFromNow(stack, 0))) + 1;
  const beach = await openBeach(stack, {
    seasonStart: `${year}-07-01`,
    seasonEnd: `${year}-08-31`,
  });
  const office = await openOffice(beach.owner, `${beach.id}/prices`);

  await button(office, 'Change Base price').click();
  await rowPrice(office, 'A').fill('0,50');
  await button(office, 'Save').click();
  await expect(office.getByText('Enter at least €1.')).toBeVisible();
  await rowPrice(office, 'A').fill('30');
  await save(office);
  await expect(day(office, /^Mon \d+, €30$/)).toBeVisible();

  await startPeriod(office, 'August');
  await button(office, '+€5').click();
  await rowPrice(office, 'C').clear();
  await save(office);
  await expect(day(office, /^Sun \d+, €35, August$/)).toBeVisible();
  const { spots } = await ok(traveller.get(`/establishments/${beach.id}/spots?date=${year}-08-10`));
  const firstColumn = spots.filter((spot) => spot.col === 1);
  expect(firstColumn.map((spot) => spot.priceCents)).toEqual([3500, 3000, 2500]);

  await startPeriod(office, 'Weekends');
  await expect(office.getByText('During August, some rows would cost less')).toBeVisible();
  await expectAccessible(office);
  await button(office, 'Raise to match').click();
  await expect(rowPrice(office, 'B')).toHaveValue('30');
  await rowPrice(office, 'A').fill('42');
  await save(office);
  await expect(day(office, /^Sun \d+, €42, Weekends$/)).toBeVisible();
  await expect(day(office, /^Mon \d+, €35, August$/)).toBeVisible();
  await expectAccessible(office);
});

test('a clash names the other period, and a removal can be undone', async ({ office, beach }) => {
  const { seasonStart: from, seasonEnd: to } = beach;
  const summer = { name: 'High summer', from, to, rowPricesCents: [4000] };
  await ok(beach.owner.post(`/establishments/${beach.id}/price-periods`, summer));
  await office.goto('prices');

  await button(office, 'Add a period').click();
  await office.getByLabel('Name').fill('Regatta');
  await office.getByLabel('First day').fill(to);
  await office.getByLabel('Last day').fill(to);
  await button(office, 'Save').click();
  await expect(office.getByRole('alert')).toContainText('These dates overlap “High summer” (');
  await expect(office.getByLabel('Name')).toHaveValue('Regatta');
  await button(office, 'Cancel').click();

  await button(office, 'Change High summer').click();
  await button(office, 'Remove period').click();
  await expect(day(office, /, €25$/)).toBeVisible();
  await button(office, 'Undo').click();
  await expect(day(office, /, €40, High summer$/)).toBeVisible();
});

test('a period whose answer was lost is saved once by the next try', async ({ office }) => {
  await office.goto('prices');
  await startPeriod(office, 'Weekends');
  await loseAnswer(office, 'price-periods');
  await button(office, 'Save').click();
  await expect(office.getByRole('alert')).toContainText('We can’t reach Battigia');

  await save(office);
  await expect(office.getByRole('rowheader', { name: 'Weekends' })).toHaveCount(1);
});
