import { dayFromNow, openBeach } from '@battigia/dev/scenario.js';
import { text } from '../support/booking.js';
import { expect, test } from '../support/fixtures.js';
import { button, heading } from '../support/steps.js';

const cards = (page) => button(page, /a day$/);

async function openTown(stack, town, lng, latitudes) {
  for (const [name, lat] of Object.entries(latitudes))
    await openBeach(stack, { name, town, lat, lng });
}

test('the map follows the search, and leads from a cluster to a pin to its beach', async ({
  page,
  stack,
}) => {
  await openTown(stack, 'Tropea', 15.89, { Isola: 38.68, Rotonda: 38.684, Lontano: 38.9 });
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  await page.goto('.');
  await expect(cards(page).first()).toBeVisible();
  expect(scripts.filter((url) => url.includes('/maps-'))).toEqual([]);

  await page.getByRole('radio', { name: 'Map' }).click();
  await page.getByRole('searchbox').fill('tropea');
  await expect(button(page, 'Lontano, from €25')).toBeInViewport();
  expect(scripts.filter((url) => url.includes('/maps-'))).toHaveLength(1);

  await button(page, '2 beaches').click();
  await button(page, 'Rotonda, from €25').click();
  await expect(page.getByRole('dialog')).toContainText(/Rotonda.*24 free.*€25/);
  await button(page, 'Choose your spot').click();
  await expect(heading(page, 'Rotonda')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, 'Isola, from €25')).toBeInViewport();
});

test('pins follow the date, and neighbours share a sheet', async ({ page, stack }) => {
  const place = { town: 'Vieste', lat: 41.88, lng: 16.18 };
  await openBeach(stack, { ...place, name: 'Pizzomunno' });
  await openBeach(stack, { ...place, name: 'Scialara', seasonStart: dayFromNow(stack, 1) });
  await page.goto('.?q=vieste&view=map');
  await expect(button(page, 'Pizzomunno, from €25')).toBeVisible();

  await button(page, 'Free spots today').click();
  await button(page, /^Tomorrow/).click();
  await button(page, '2 beaches').click();
  await button(page, 'Scialara').click();
  await expect(heading(page, 'Scialara')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`beach/.*date=${dayFromNow(stack, 1)}`));
});

test('with the location granted the nearest come first, and no exact position is sent', async ({
  openDevice,
  stack,
  traveller,
}) => {
  // From the coarse position, 39.20 and 9.16, Alba is the nearer one.
  await openTown(stack, 'Cagliari', 9.16, { Alba: 39.198, Zefiro: 39.21 });
  const page = await openDevice(traveller, {
    geolocation: { latitude: 39.20871, longitude: 9.16317 },
  });
  const sent = [];
  page.on('request', (request) => sent.push(decodeURIComponent(request.url()), request.postData()));
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(payload)));
  await page.goto('.?q=cagliari');
  await expect(cards(page)).toHaveText([/Alba/, /Zefiro/]);

  await page.context().grantPermissions(['geolocation']);
  await button(page, 'See the nearest first').click();
  await expect(cards(page)).toHaveText([/Zefiro.*300\sm/, /Alba.*1\.2\skm/]);

  await page.goto('.');
  await expect(cards(page).first()).toHaveText(/Zefiro.*300\sm/);
  await page.getByRole('radio', { name: 'Map' }).click();
  const pins = page.waitForResponse(/\/map\?/);
  await button(page, 'Show beaches near me').click();
  await pins;
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();

  expect(sent.join()).toContain('near=39.2,9.16');
  expect(sent.join()).not.toMatch(/39\.20[89]|9\.163/);
});

test('with the location denied the list is by name, with no distance', async ({ page, stack }) => {
  await openTown(stack, 'Grado', 13.39, { Zattera: 45.67, Airone: 45.68 });
  await page.goto('.?q=grado');
  await expect(button(page, 'See the nearest first')).toContainText('stays on this device');

  await page.context().grantPermissions([]);
  await button(page, 'See the nearest first').click();
  await expect(page.getByText('so beaches are listed by name')).toBeVisible();
  await expect(button(page, 'See the nearest first')).toBeHidden();
  await expect(cards(page)).toHaveText([/^AironeGrado24 free/, /^ZatteraGrado24 free/]);
});

test('amenities filter Explore, and show on the establishment with its details', async ({
  page,
  stack,
}) => {
  await openBeach(stack, { name: 'Lido Spoglio', town: 'Numana' });
  const { id } = await openBeach(stack, { name: 'Lido Fido', town: 'Numana' });
  const details = {
    amenities: ['bar', 'dogs'],
    description: 'Pebbles & <b>pines</b>',
    phone: '+39 000 12 34',
    openingHours: '8–19',
  };
  await stack.db.updateTable('establishments').set(details).where('id', '=', id).execute();

  await page.goto('.?q=numana&amenities=pool');
  await button(page, 'Clear amenities').click();
  await expect(cards(page)).toHaveCount(2);
  await button(page, 'Amenities').click();
  await page.getByRole('checkbox', { name: 'Dogs welcome' }).click();
  await button(page, 'Show beaches').click();
  await expect(cards(page)).toHaveText([/Lido Fido/]);

  await cards(page).click();
  await expect(page.getByRole('listitem')).toHaveText(['Bar', 'Dogs welcome']);
  await expect(text(page, details.description)).toBeVisible();
  await expect(text(page, details.openingHours)).toBeVisible();
  await page.getByRole('link', { name: details.phone }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('img', { name: 'The beach is here' })).toBeVisible();
});

test('the map’s styles name no picture, which Metro would warn of and leave out', async ({
  page,
}) => {
  const styles = page.waitForResponse(/\/styles-\w+\.css$/);
  await page.goto('.?view=map');
  const rules = await (await styles).text();

  expect(rules).toContain('.leaflet-pane');
  expect(rules).not.toContain('.png');
});
