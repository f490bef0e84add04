import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AccessibilityInfo, AppState, Linking, Platform, Vibration } from 'react-native';
import { bookingOn } from './support/beach';
import { refuse, unreachable } from './support/openApp';
import { findCamera, holdUp, openScanner } from './support/scanner';

const [ANNA, LUCA] = ['BATTIGIA:B:K7M4QXTOKEN', 'BATTIGIA:B:P2R9TWTOKEN'];

const BUZZES = Platform.select({
  ios: { one: [0], two: [0, 550], three: [0, 550, 550] },
  android: { one: [0, 160], two: [0, 160, 90, 160], three: [0, 160, 90, 160, 90, 160] },
});

const admit = () => ({ ...bookingOn(13), customerName: 'Anna Rossi', companions: [], dueCents: 0 });
const ABOUT = { spotLabel: 'C4', date: '2027-07-13' };
const repeat = refuse(422, 'already_checked_in', { ...ABOUT, checkedInAt: '2027-07-13T07:12:00Z' });

const button = (name) => screen.findByRole('button', { name });
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

test('a run at the gate takes no tap, and each outcome is felt and spoken', async () => {
  const checkIn = jest
    .fn(repeat)
    .mockImplementationOnce(admit)
    .mockImplementationOnce(refuse(422, 'booking_cancelled', ABOUT));
  await openScanner('check-in', { 'POST /check-ins': checkIn });

  await holdUp(ANNA, 10);
  await holdUp(LUCA, 5);
  await holdUp(ANNA);

  expect(checkIn).toHaveBeenCalledTimes(3);
  expect(vibrate.mock.calls).toEqual([[BUZZES.one], [BUZZES.three], [BUZZES.two]]);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Checked in. C4. Anna Rossi',
    expect.stringMatching(/^Cancelled\. Spot C4/),
    expect.stringMatching(/^Already checked in\. 09:12/),
  ]);
});

test('two codes in view are read once each, one after the other', async () => {
  const { requests } = await openScanner('check-in', { 'POST /check-ins': admit });
  await holdUp([ANNA, LUCA], 1);
  expect(requests('POST /check-ins')).toHaveLength(1);

  await holdUp([ANNA, LUCA], 10);
  expect(requests('POST /check-ins').map(({ body }) => body.code)).toEqual([ANNA, LUCA]);
});

test('Undo stays at hand after the result closes, and one that fails can be repeated', async () => {
  const undo = jest.fn(() => ({})).mockImplementationOnce(unreachable);
  const { user } = await openScanner('check-in', {
    'POST /check-ins': admit,
    'POST /establishments/ponentino/orders/order-1/arrivals': undo,
  });
  await holdUp(ANNA, 7);
  expect(screen.getByText('Last in: C4')).toBeOnTheScreen();

  await user.press(await button('Undo check-in'));
  expect(await screen.findByText(/can’t reach Battigia/)).toBeOnTheScreen();
  await user.press(await button('Undo check-in'));
  expect(await screen.findByText('Check-in undone')).toBeOnTheScreen();
  expect(undo.mock.lastCall[0].body).toEqual({ bookingIds: ['booking-13'], arrived: false });
});

test('a lost answer does not let in a guest who had come in before', async () => {
  const checkIn = jest.fn(repeat).mockImplementationOnce(unreachable);
  const { user } = await openScanner('check-in', { 'POST /check-ins': checkIn });
  await holdUp(ANNA);
  await user.press(await button('Retry'));

  expect(await screen.findByText('Already checked in')).toBeOnTheScreen();
});

test('the torch lights, and a camera that fails can be started again', async () => {
  const { user } = await openScanner('check-in');
  await user.press(await screen.findByRole('switch', { name: 'Torch' }));
  expect(await findCamera()).toHaveProp('enableTorch', true);

  fireEvent(await findCamera(), 'mountError');
  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  await user.press(await button('Retry'));
  expect(await findCamera()).toBeOnTheScreen();
});

test('a denied camera leads to the settings, and starts on the way back', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false,
  });
  const { user } = await openScanner('redeem');
  await user.press(await button('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  await act(async () => onAppState('active'));
  expect(await findCamera()).toBeOnTheScreen();
});
