import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { tokenStore } from '../src/platform/tokenStore';
import { PROFILE, asUsual, openApp, refuse, unreachable } from './support/openApp';
import { startServer } from './support/server';

const NOTHING_AT_STAKE = {
  soleOwnerOf: [],
  refundedBookings: 0,
  refundCents: 0,
  lostBookings: 0,
  endedSubscriptions: 0,
  forfeitedCreditCents: 0,
};

const button = (name) => screen.findByRole('button', { name });
const link = (name) => screen.findByRole('link', { name });
const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

const withOptions = (options) => ({
  'GET /auth/options': (request) => ({ ...asUsual(request), ...options }),
});

async function confirmDeletion(answer) {
  const routes = { 'GET /me/deletion': () => NOTHING_AT_STAKE, 'DELETE /me': answer };
  const { user } = await openApp({ link: 'profile/delete', routes });
  await user.press(await button('Delete my account'));
  await user.press(await button('Delete for good'));
}

test('a chosen language outlasts the app, and the device’s never overwrites it', async () => {
  const { user, server } = await openApp({ link: 'profile' });
  await user.press(await button(/^Language/));
  await user.press(await screen.findByRole('radio', { name: /^Italiano/ }));
  await waitFor(() => expect(server.me('GET /me').language).toBe('it'));
  screen.unmount();

  const { requests } = await openApp({ server, link: 'profile' });
  expect(await screen.findByText('Preferenze')).toBeOnTheScreen();
  expect(requests('PATCH /me')).toEqual([]);
});

test('one’s data goes to the share sheet, and its file goes at sign-out', async () => {
  const routes = { 'GET /me/data': () => ({ profile: PROFILE }) };
  const { user } = await openApp({ link: 'profile', routes });
  await user.press(await button(/^Download my data/));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri.split('/').at(-1), mimeType]).toEqual([
    'battigia-2027-07-13.json',
    'application/json',
  ]);
  expect(JSON.parse(await new File(uri).text())).toEqual({ profile: PROFILE });

  await user.press(await button('Sign out'));
  await waitFor(() => expect(new File(uri).exists).toBe(false));
});

test.each([
  [undefined, /^Run a beach\? Join for free/, 'join'],
  ['staff', /^Open the back office/, ''],
])('with the role %s, Profile offers %s', async (role, name, page) => {
  const { user } = await openApp({ server: startServer(role), link: 'profile' });
  await user.press(await link(name));

  expect(openURL).toHaveBeenCalledWith(`https://battigia.test/office/${page}`);
});

test('SMS and the pages that are not set stay hidden, in Profile and on Sign in', async () => {
  const routes = withOptions({ termsUrl: 'https://battigia.test/terms' });
  const { user } = await openApp({ link: 'profile', routes });
  await link('Terms of use');
  expect(screen.queryByText(/SMS|^Help$|^Privacy notice$/)).toBeNull();

  await user.press(await button('Sign out'));
  await user.press(await link('Terms'));
  expect(openURL).toHaveBeenCalledWith('https://battigia.test/terms');
  expect(screen.queryByText(/SMS|^Help$|^Privacy$/)).toBeNull();
});

test.each([
  [unreachable, /can’t reach Battigia/],
  [refuse(422, 'payment_in_progress'), /One of your payments is still being checked/],
])('a deletion that fails says why, and keeps the sign-in (%#)', async (answer, reason) => {
  await confirmDeletion(answer);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(await tokenStore.read()).toBe('token-1');
});

test('a deletion with an expired sign-in never claims to be done', async () => {
  await confirmDeletion(refuse(401, 'signed_out'));

  expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
});
