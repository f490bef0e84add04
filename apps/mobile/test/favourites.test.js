import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { ESTABLISHMENT, LISTING } from './support/beach';
import { openApp, pageOf, unreachable } from './support/openApp';

const button = (name) => screen.findByRole('button', { name });
const heart = (checked) => screen.findByRole('checkbox', { name: /Bagno Ponentino/, checked });

function favouriteRoutes(saved) {
  return {
    'GET /favourites': () => pageOf(saved),
    'PUT /favourites/ponentino': () => (saved = [LISTING]),
    'DELETE /favourites/ponentino': () => (saved = []),
  };
}

test('a heart on the establishment lists it in Favourites', async () => {
  const { user } = await openApp({ routes: favouriteRoutes([]), link: 'beach/ponentino' });
  await user.press(await heart(false));
  await heart(true);

  await user.press(await button('Back'));
  await user.press(await screen.findByRole('tab', { name: 'Favourites' }));
  expect(await screen.findByText('42 free today')).toBeOnTheScreen();
});

test('a swipe removes a favourite, and Undo brings it back', async () => {
  const { user, requests } = await openApp({
    routes: favouriteRoutes([LISTING]),
    link: 'favourites',
  });
  fireEvent(await button(/Bagno Ponentino/), 'swipeableOpen', 'right', { close: jest.fn() });
  await screen.findByText('No favourites yet');

  await user.press(await button('Undo'));
  expect(await heart(true)).toBeOnTheScreen();
  expect(requests('PUT /favourites/ponentino')).toHaveLength(1);
});

test('a removal that fails puts the card back, and says so', async () => {
  const routes = { ...favouriteRoutes([LISTING]), 'DELETE /favourites/ponentino': unreachable };
  const { user } = await openApp({ routes, link: 'favourites' });
  await user.press(await heart(true));

  expect(await screen.findByText(/Bagno Ponentino wasn’t removed/)).toBeOnTheScreen();
  expect(await heart(true)).toBeOnTheScreen();
});

test('yesterday’s free spots are not shown as today’s', async () => {
  const list = jest.fn(() => pageOf([LISTING]));
  await openApp({ routes: { 'GET /favourites': list }, link: 'favourites' });
  await screen.findByText('42 free today');

  list.mockImplementation(unreachable);
  jest.setSystemTime(new Date('2027-07-14T06:00:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(await button(/Bagno Ponentino/)).not.toHaveTextContent(/free/);
});

test('Share and the phone number go to the system', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const routes = {
    'GET /auth/options': () => ({ appUrl: 'https://battigia.test/app' }),
    'GET /establishments/ponentino': () => ({ ...ESTABLISHMENT, phone: '+39 (000) 12-34' }),
  };
  const { user } = await openApp({ routes, link: 'beach/ponentino' });

  await user.press(await button('Share'));
  const [{ url, message }] = share.mock.lastCall;
  expect(Platform.OS === 'ios' ? url : message).toContain(
    'https://battigia.test/app/beach/ponentino',
  );

  await user.press(await screen.findByRole('link', { name: /Call the beach/ }));
  expect(openURL).toHaveBeenCalledWith('tel:+390001234');
});
