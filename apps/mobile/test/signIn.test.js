import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { pressBack } from './support/backButton';
import { asUsual, openApp, refuse, unreachable } from './support/openApp';

async function askForCode(routes, email = ' Giulia@Example.com ') {
  const app = await openApp({ token: null, routes });
  await app.user.paste(await screen.findByLabelText('E-mail address'), email);
  await app.user.press(screen.getByRole('button', { name: 'Send me a code' }));
  return app;
}

const codeField = () => screen.findByLabelText('Sign-in code');

test('the first sign-in takes an address, a code and a name', async () => {
  const { user, server, requests } = await askForCode({}, ' Nina@Example.com ');
  const field = await codeField();
  const code = server.codeSentTo('nina@example.com');
  fireEvent.changeText(field, `${code.slice(0, 3)} ${code.slice(3)}`);
  await user.paste(await screen.findByLabelText('Your name'), ' Nina  Ferri');
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Find your spot')).toBeOnTheScreen();
  expect(requests('POST /auth/verify')).toMatchObject([
    { body: { email: 'nina@example.com', code } },
  ]);
  expect(requests('PATCH /me')).toMatchObject([{ body: { displayName: 'Nina Ferri' } }]);
  const token = await SecureStore.getItemAsync('battigia.token');
  expect(server.answer({ route: 'GET /me', token }).body.displayName).toBe('Nina Ferri');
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
  const verify = jest.fn(asUsual);
  verify.mockImplementationOnce(refuse(422, 'code_invalid')).mockImplementationOnce(unreachable);
  const { user, server } = await askForCode({ 'POST /auth/verify': verify });

  await user.type(await codeField(), '000000');
  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(await codeField()).toHaveDisplayValue('');

  await user.type(await codeField(), server.codeSentTo('giulia@example.com'));
  expect(await screen.findByText(/can’t reach Battigia/)).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('Find your spot')).toBeOnTheScreen();
});

test('Android’s Back returns from the code to the address, and only then leaves', async () => {
  await askForCode();
  await codeField();

  expect(await pressBack()).toBe(true);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('giulia@example.com');
  expect(await pressBack()).toBe(false);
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

test('the choice of SMS arrives although the ended sign-in empties the cache meanwhile', async () => {
  const inAWhile = (milliseconds, value) =>
    new Promise((resolve) => setTimeout(resolve, milliseconds, value));
  SecureStore.deleteItemAsync.mockImplementationOnce(() => inAWhile(200));
  const options = () => inAWhile(400, { smsSignIn: true });
  await openApp({ routes: { 'GET /me': refuse(401, 'signed_out'), 'GET /auth/options': options } });

  expect(await screen.findByText('Get the code by SMS')).toBeOnTheScreen();
});

test('a 401 returns to Sign in and says why', async () => {
  await openApp({ routes: { 'GET /me': refuse(401, 'signed_out') } });

  expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('battigia.token');
});
