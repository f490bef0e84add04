import { screen, waitFor } from '@testing-library/react-native';
import { clearInitialURL } from 'expo-linking';
import { tokenStore } from '../src/platform/tokenStore';
import { PROFILE, openApp, unreachable } from './support/openApp';

const button = (name) => screen.findByRole('button', { name });

test('a name that fails to save is kept, and saves on the next try', async () => {
  const save = jest.fn(({ body }) => ({ ...PROFILE, ...body })).mockImplementationOnce(unreachable);
  const { user } = await openApp({ link: 'profile', routes: { 'PATCH /me': save } });
  await user.press(await button('Edit name'));
  await user.paste(screen.getByLabelText('Your name'), 'Giulia Rossi');

  await user.press(await button('Save'));
  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Battigia/);

  await user.press(await button('Save'));
  expect(await screen.findByText('Name saved')).toBeOnTheScreen();
  expect(await screen.findAllByText('Giulia Rossi')).toHaveLength(2);
});

test.each([
  ['answers', () => ''],
  ['cannot be reached', unreachable],
])('signing out forgets the token and the link when the server %s', async (_, answer) => {
  const routes = { 'DELETE /me/session': answer };
  const { user, requests } = await openApp({ link: 'profile', routes });
  await user.press(await button('Sign out'));

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(requests('DELETE /me/session')[0].headers.Authorization).toBe('Bearer token-1');
  expect(await tokenStore.read()).toBeNull();
  expect(clearInitialURL).toHaveBeenCalled();
});

test('an Italian phone gets Italian screens, and asks once for Italian e-mails', async () => {
  const { requests } = await openApp({ language: 'it-CH' });

  expect(await screen.findByText('Trova il tuo posto')).toBeOnTheScreen();
  await waitFor(() => expect(requests('PATCH /me')).toMatchObject([{ body: { language: 'it' } }]));
});
