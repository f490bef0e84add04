import { text } from 'node:stream/consumers';
import { ok } from '@battigia/dev/scenario.js';
import { addYears } from '@battigia/rules';
import { expect, expectAccessible, test } from '../support/office.js';

const sheetFrom = (date) => `Abbonati del bagno

Cognome;Nome;Dove;E-mail;Dal
Rè;Niccolò;b 7;nico@example.com
Neri;Anna;Z9;
Cantù;Mosè;A1;;${date}`;

const choose = (page, buffer) =>
  page
    .locator('input[type=file]')
    .setInputFiles({ name: 'abbonati.csv', mimeType: 'text/csv', buffer });

test('a sheet is previewed, matched by hand and imported once', async ({ beach, office }) => {
  const listed = async () =>
    (await ok(beach.owner.get(`/establishments/${beach.id}/subscriptions`))).items;
  async function chooseAndMatch() {
    await choose(office, Buffer.from(sheetFrom(addYears(beach.seasonStart, -1)), 'latin1'));
    await expect(office.getByText('Which column holds the “Spot”?')).toBeVisible();
    await office.getByLabel('Dove').selectOption('Spot');
    await office.getByLabel('Move them to the same days of this season').check();
  }

  await office.goto('subscriptions');
  await office.getByRole('link', { name: 'Import' }).click();
  await chooseAndMatch();
  await expect(office.getByRole('row', { name: 'Niccolò Rè' })).toContainText(/4.*B7.*New/);
  await expect(office.getByRole('row', { name: 'Anna Neri' })).toContainText('no spot “Z9”');
  await expectAccessible(office);
  expect(await listed()).toEqual([]);

  await office.getByRole('button', { name: 'Import 2 subscribers' }).click();
  await expect(office.getByText('2 subscribers imported')).toBeVisible();
  await expect(office.getByText('1 row was left out')).toBeVisible();

  await office.getByRole('button', { name: 'Choose another file' }).click();
  await chooseAndMatch();
  await expect(office.getByRole('row', { name: 'Already there' })).toHaveCount(2);
  await expect(office.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  await office.getByRole('link', { name: 'All subscriptions' }).click();
  await expect(office.getByRole('row', { name: 'Confirmed' })).toHaveText([
    /Mosè Cantù/,
    /Niccolò Rè/,
  ]);
  await expectAccessible(office);
});

test('in Italian, the template suits Excel and a wrong file is refused by name', async ({
  beach,
  openOffice,
}) => {
  const page = await openOffice(beach.owner, `${beach.id}/subscriptions/import`, {
    locale: 'it-IT',
  });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Scarica il modello' }).click();
  expect(await text(await (await download).createReadStream())).toBe(
    'Nome;Email;Posto;Dal;Al;Numero;Telefono\r\n',
  );

  await choose(page, Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(page.getByRole('alert')).toContainText('vecchio file .xls');
  await choose(page, Buffer.from(`Nome;Posto\n${'Ada;A1\n'.repeat(10_001)}`));
  await expect(page.getByRole('alert')).toContainText('più di 10.000 righe');
  await expectAccessible(page);
});
