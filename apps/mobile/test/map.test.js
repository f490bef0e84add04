import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { ESTABLISHMENT, LISTING } from './support/beach';
import { openApp, pageOf } from './support/openApp';
import { camera } from './support/systemMap';

const GROUP = { count: 80, lat: 43.9, lng: 10.2, south: 43.8, west: 10.1, north: 44, east: 10.3 };

const routes = {
  'GET /establishments': () => pageOf([LISTING]),
  'GET /map': ({ params }) =>
    params.south < 40 ? { pins: [], groups: [GROUP] } : { pins: [LISTING], groups: [] },
};

const button = (name) => screen.findByRole('button', { name });

test('the system’s map zooms from a group to a pin, whose sheet opens the beach', async () => {
  const { user } = await openApp({ routes });
  await user.press(await screen.findByRole('radio', { name: 'Map' }));
  const map = await screen.findByLabelText('Map of beaches');
  fireEvent(map, 'mapReady');

  await user.press(await button('80 beaches in season'));
  const [region] = camera.animateToRegion.mock.lastCall;
  expect(region).toMatchObject({ latitude: 43.9, longitude: 10.2 });
  fireEvent(map, 'regionChangeComplete', region);

  await user.press(await button('Bagno Ponentino, from €18'));
  await user.press(await button('Choose your spot'));
  const pin = await screen.findByLabelText('The beach is here');
  expect(pin).toHaveProp('coordinate', {
    latitude: ESTABLISHMENT.lat,
    longitude: ESTABLISHMENT.lng,
  });
});

test('the system asks for the location only after the reason, and a coarse one is sent', async () => {
  const { user, requests } = await openApp({ routes });
  const offer = await button(/See the nearest first/);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await user.press(offer);
  expect(await screen.findByText('Viareggio · 1.2 km')).toBeOnTheScreen();
  expect(requests('GET /establishments').map(({ params }) => params.near)).toEqual([
    undefined,
    '43.86,10.24',
  ]);
});

test('a refusal offers the settings', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  const { user } = await openApp({ routes });
  await user.press(await button(/See the nearest first/));

  expect(await button('Settings')).toBeOnTheScreen();
  expect(screen.getByText('Viareggio')).toBeOnTheScreen();
});
