import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { pushChannel } from '../src/platform/pushChannel';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const [[whileOpen]] = Notifications.setNotificationHandler.mock.calls;
const pushed = (id) => ({ request: { content: { data: { id } } } });

test.each([
  ['granted before', { granted: true }, false, 'device-token', 0],
  ['not to be asked for yet', { granted: false, canAskAgain: true }, false, null, 0],
  ['asked for now', { granted: false, canAskAgain: true }, true, 'device-token', 1],
  ['refused for good', { granted: false, canAskAgain: false }, true, null, 0],
])('registering with the permission %s', async (_, permission, mayAsk, token, questions) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await pushChannel.register({ mayAsk })).toBe(token);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(questions);
  const channels = Platform.OS === 'android' ? 1 : 0;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(channels);
});

test('the tap that started the app, arrivals and later taps all reach the handler', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: pushed('cold') });
  pushChannel.onMessage(handler);
  Notifications.addNotificationReceivedListener.mock.lastCall[0](pushed('open'));
  const tap = Notifications.addNotificationResponseReceivedListener.mock.lastCall[0];
  tap({ notification: pushed('warm') });

  expect(handler.mock.calls.flat()).toEqual([
    { data: { id: 'cold' }, wasTapped: true },
    { data: { id: 'open' }, wasTapped: false },
    { data: { id: 'warm' }, wasTapped: true },
  ]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

test('the system draws no banner over the open app', async () => {
  expect(await whileOpen.handleNotification()).toMatchObject({ shouldShowBanner: false });
});

test('unregistering ends the token and clears what was delivered', async () => {
  await pushChannel.unregister();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
