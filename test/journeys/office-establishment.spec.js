import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { dayFromNow, ok, sellAtDesk } from '@battigia/dev/scenario.js';
import { LIMITS, formatDate } from '@battigia/rules';
import { expect, expectAccessible, test } from '../support/office.js';
import { button } from '../support/steps.js';

const PICTURE = readFileSync(new URL('../../apps/backoffice/public/favicon.png', import.meta.url));

const png = (name, buffer = PICTURE) => ({ name, mimeType: 'image/png', buffer });
const settingsPath = ({ id }) => `/establishments/${id}/settings`;
const settingsOf = (beach) => ok(beach.owner.get(settingsPath(beach)));

test('travellers see what the owner saves, and a colleague’s change stands', async ({
  beach,
  office,
  traveller,
}) => {
  await office.goto('establishment');
  await office.getByLabel('Description').fill('Family-run since 1962.');
  await office.getByLabel('Opening hours').fill('8:00–19:30');
  await office.getByText('Showers').click();
  await office.getByLabel('Share of the day price').fill('40');
  await expect(office.getByText('A day resold for €30 earns €12')).toBeVisible();
  await expectAccessible(office);

  await ok(
    beach.owner.put(settingsPath(beach), { ...(await settingsOf(beach)), name: 'Lido Nuovo' }),
  );
  await expect(office.getByRole('main').getByText('Lido Nuovo')).toBeVisible();
  await button(office, 'Save changes').click();
  await expect(office.getByText('Changes saved')).toBeVisible();
  await expect(button(office, 'Save changes')).toBeHidden();

  expect(await ok(traveller.get(`/establishments/${beach.id}`))).toMatchObject({
    name: 'Lido Nuovo',
    description: 'Family-run since 1962.',
    openingHours: '8:00–19:30',
    amenities: ['showers'],
    lat: beach.lat,
  });
  expect((await settingsOf(beach)).creditPercent).toBe(40);
});

test('a season cut short over a booking is refused, and nothing typed is lost', async ({
  stack,
  beach,
  office,
}) => {
  const [lastDay, booked] = [dayFromNow(stack, 10), dayFromNow(stack, 20)];
  await ok(sellAtDesk(beach, beach.spot('B2'), booked));
  await office.goto('establishment');
  await office.getByLabel('Phone').fill('0584 123456');
  await office.getByLabel('Last day of the season').fill(lastDay);
  await button(office, 'Save changes').click();
  await expect(office.getByRole('list', { name: 'What is in the way' })).toHaveText(
    `B2 · booked for ${formatDate(booked, 'en')}`,
  );

  await office.getByRole('link', { name: 'Staff' }).click();
  await button(office, 'Keep editing').click();
  await expect(office.getByLabel('Phone')).toHaveValue('0584 123456');
  expect(await settingsOf(beach)).toMatchObject({ phone: null, seasonEnd: beach.seasonEnd });
});

test('photos are added, ordered and removed, and bad files named', async ({ beach, office }) => {
  const uploads = [];
  office.on('request', (request) => request.method() === 'POST' && uploads.push(request));
  await office.goto('establishment');
  await office
    .locator('input[type=file]')
    .setInputFiles([
      png('sea.png'),
      png('huge.png', Buffer.alloc(LIMITS.photoBytes + 1)),
      png('notes.png', Buffer.from('No picture')),
      png('bar.png'),
    ]);
  await expect(office.getByText('huge.png: It is larger than 15 MB.')).toBeVisible();
  await expect(
    office.getByText('notes.png: This isn’t a JPEG, PNG or WebP picture.'),
  ).toBeVisible();
  expect(uploads).toHaveLength(3);
  await expectAccessible(office);

  const [sea, bar] = (await settingsOf(beach)).photoIds;
  const photoIds = async () => (await settingsOf(beach)).photoIds;
  await button(office, 'Move photo 2 earlier').click();
  await expect.poll(photoIds).toEqual([bar, sea]);
  await office.getByAltText('Photo 1').dragTo(office.getByAltText('Photo 2'));
  await expect.poll(photoIds).toEqual([sea, bar]);

  await button(office, 'Remove photo 1').click();
  await button(office.getByRole('dialog'), 'Remove').click();
  await expect(office.getByText('1 of 12')).toBeVisible();
  expect(await photoIds()).toEqual([bar]);
});
