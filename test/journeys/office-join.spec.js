import { ok } from '@battigia/dev/scenario.js';
import { loseAnswer } from '../support/office-desk.js';
import { expect, expectAccessible, test } from '../support/office.js';
import { answer, button, heading } from '../support/steps.js';

const DETAILS = {
  'Name of the establishment': 'Bagno Paola',
  'Street and number': 'Viale Europa 12',
  Town: 'Viareggio',
  Position: '43,86 10,24',
  'First day of the season': '1/6/2090',
  'Last day of the season': '15 set',
};

async function readOnlyBeach(owner) {
  const { roles } = await ok(owner.get('/me'));
  expect(roles).toHaveLength(1);
  const read = (part) => ok(owner.get(`/establishments/${roles[0].establishmentId}/${part}`));
  return { ...(await read('settings')), ...(await read('layout')) };
}

test('a newcomer has 200 umbrellas priced in three steps', async ({ traveller, openOffice }) => {
  const page = await openOffice(traveller);
  await answer(page, DETAILS);
  await answer(page, { Rows: '10', 'Umbrellas per row': '20' });
  await expect(page.getByText('200 umbrellas')).toBeVisible();
  await expectAccessible(page);
  await answer(page, { 'Row A': '35', 'Row C': '27,5' }, 'Create my beach');

  const checklist = page.getByRole('region', { name: 'Before you sell online' });
  await expect(checklist).toContainText('3 of 4 done');
  await expect(checklist).toContainText('200 umbrellas priced');
  const { spots, ...beach } = await readOnlyBeach(traveller);
  expect(beach).toMatchObject({
    lat: 43.86,
    lng: 10.24,
    seasonStart: '2090-06-01',
    seasonEnd: '2090-09-15',
  });
  expect(spots.find(({ label }) => label === 'B10')).toMatchObject({
    col: 10,
    dayPriceCents: 3500,
  });
  expect(spots.at(-1)).toMatchObject({ label: 'J20', col: 21, dayPriceCents: 2750 });
});

test('doubtful input is explained beside its field, and kept', async ({
  traveller,
  openOffice,
}) => {
  const page = await openOffice(traveller, 'join');
  const field = (label) => page.getByLabel(label, { exact: true });
  await answer(page, { ...DETAILS, Position: '43,86,10' });
  await expect(field('Position')).toHaveAccessibleDescription(/can’t tell latitude from longitude/);
  await expect(field('Position')).toHaveValue('43,86,10');

  await page.getByRole('group', { name: 'Map' }).click();
  await expect(field('Position')).toHaveValue(/^4\d\.\d+° N, 1\d\.\d+° E$/);
  await answer(page, { 'Last day of the season': '31/9/2090' });
  await expect(field('Last day of the season')).toHaveAccessibleDescription(/Enter a real date/);
  await expectAccessible(page);
  await answer(page, { 'Last day of the season': '6/1/2090' });
  await expect(field('Last day of the season')).toHaveAccessibleDescription(/before the first day/);
  await answer(page, { 'Last day of the season': '30/9/2090' });

  await answer(page, { Rows: '100', 'Umbrellas per row': '51' });
  await expect(page.getByText('A beach has at most 5,000 umbrellas.')).toBeVisible();
  await answer(page, { Rows: '3' });
  await answer(page, { 'Row B': '1.250', 'Row C': '0,50' }, 'Create my beach');
  await expect(field('Row A')).toHaveAccessibleDescription('Enter an amount.');
  await expect(field('Row B')).toHaveAccessibleDescription(/read in two ways/);
  await expect(field('Row C')).toHaveAccessibleDescription('Enter at least €1.');
});

test('failures halfway, and an edit between them, make one establishment', async ({
  traveller,
  openOffice,
}) => {
  const page = await openOffice(traveller, 'join');
  await loseAnswer(page, 'establishments');
  await page.route('**/establishments/*/layout', (route) => route.fulfill({ status: 500 }), {
    times: 1,
  });
  await answer(page, DETAILS);
  await answer(page, { Rows: '2' });
  await answer(page, { 'Row A': '20' }, 'Create my beach');
  await expect(page.getByText('We can’t reach Battigia')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await answer(page, { 'Name of the establishment': 'Bagno Paolina' });
  await answer(page, { Rows: '3' });
  await button(page, 'Create my beach').click();
  await expect(page.getByText('Something went wrong on our side')).toBeVisible();
  await button(page, 'Create my beach').click();

  await expect(heading(page, 'Before you sell online')).toBeVisible();
  expect(await readOnlyBeach(traveller)).toMatchObject({ name: 'Bagno Paolina', onlineSpots: 36 });
});

test('on a phone the map comes before Continue, and a tap on it sets the position', async ({
  traveller,
  openOffice,
}) => {
  const page = await openOffice(traveller);
  await page.setViewportSize({ width: 390, height: 844 });
  const map = page.locator('form .leaflet-container');
  await map.click();

  await expect(page.getByRole('textbox', { name: 'Position' })).toHaveValue(
    /^41\.\d+° N, 12\.\d+° E$/,
  );
  expect((await map.boundingBox()).y).toBeLessThan(
    (await button(page, 'Continue').boundingBox()).y,
  );
});
