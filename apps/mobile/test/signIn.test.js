import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { PROFILE, openApp, refuse, unreachable } from './support/openApp';

const grant = (profile) => () => ({ token: 'granted', profile: { ...PROFILE, ...profile } });

async function askForCode(routes, email = ' Giulia@Example.com ') {
  const app = await openApp({ token: null, routes: { 'POST /auth/code': () => '', ...routes } });
  await app.user.paste(await screen.findByLabelText('E-mail address'), email);
  await app.user.press(screen.getByRole('button', { name: 'Send me a code' }));
  return app;
}

const codeField = () => screen.findByLabelText('Sign-in code');

test('the first sign-in takes an address, a code and a name', async () => {
  const { user, requests } = await askForCode({ 'POST /auth/verify': grant({ needsName: true }) });
  fireEvent.changeText(await codeField(), '123 456');
  await user.paste(await screen.findByLabelText('Your name'), ' Giulia  Ferri');
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Find your spot')).toBeOnTheScreen();
  expect(requests('POST /auth/verify')).toMatchObject([
    { body: { email: 'giulia@example.com', code: '123456' } },
  ]);
  expect(requests('PATCH /me')).toMatchObject([
    { body: { displayName: 'Giulia Ferri' }, headers: { Authorization: 'Bearer granted' } },
  ]);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('battigia.token', 'granted');
});

test('a malformed address is explained and not sent', async () => {
  const { requests } = await askForCode({}, 'giulia@');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  expect(requests('POST /auth/code')).toEqual([]);
});

test.each([
  [20, 'a minute'],
  [610, '11 minutes'],
  [80_000, '23 hours'],
])('a limit that lifts in %i seconds says to wait %s', async (retryAfterSeconds, wait) => {
  await askForCode({ 'POST /auth/code': refuse(429, 'too_many_requests', { retryAfterSeconds }) });

  expect(await screen.findByText(`Too many attempts. Try again in ${wait}.`)).toBeOnTheScreen();
});

test('a wrong code is wiped, but one that could not be sent is kept', async () => {
  const verify = jest.fn(grant());
  verify.mockImplementationOnce(refuse(422, 'code_invalid')).mockImplementationOnce(unreachable);
  const { user } = await askForCode({ 'POST /auth/verify': verify });

  await user.type(await codeField(), '000000');
  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(await codeField()).toHaveDisplayValue('');

  await user.type(await codeField(), '123456');
  expect(await screen.findByText(/can’t reach Battigia/)).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('Find your spot')).toBeOnTheScreen();
});

test('a stored sign-in opens the app with no network', async () => {
  await openApp({ routes: { 'GET /me': unreachable, 'GET /establishments': unreachable } });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled();
});

test('a keychain that cannot be read leads to Sign in', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
  await openApp();

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('a 401 returns to Sign in and says why', async () => {
  await openApp({ routes: { 'GET /me': refuse(401, 'signed_out') } });

  expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('battigia.token');
});
