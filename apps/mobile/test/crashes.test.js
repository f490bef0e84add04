import { recordError } from '@react-native-firebase/crashlytics';
import { screen } from '@testing-library/react-native';
import { reportCrash } from '../src/platform/crashReports';
import { PROFILE, asUsual, openApp, refuse } from './support/openApp';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

const button = (name) => screen.findByRole('button', { name });

test('a crash is reported, and starting again drops the link and the answer that caused it', async () => {
  // React logs what an error boundary catches.
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const me = jest.fn(asUsual).mockReturnValueOnce({ ...PROFILE, displayName: null });
  const { user } = await openApp({ link: 'profile', routes: { 'GET /me': me }, reportCrash });
  await user.press(await button('Start again'));
  log.mockRestore();

  await user.press(await button('Profile'));
  expect(await screen.findByText(PROFILE.email)).toBeOnTheScreen();
  expect(recordError.mock.calls).toEqual([['crashlytics', expect.any(TypeError)]]);
});

test('a call that fails is no crash', async () => {
  await openApp({ routes: { 'GET /establishments': refuse(500, 'server_error') }, reportCrash });

  expect(await button('Retry')).toBeOnTheScreen();
  expect(recordError).not.toHaveBeenCalled();
});
