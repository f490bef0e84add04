import { datesFrom } from '@battigia/rules';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import { brightenScreen } from '../src/platform/brightness';
import { openApp, pageOf, refuse } from './support/openApp';

const USUAL_LEVEL = 0.4;

jest.mock('expo-brightness', () => {
  const usual = 0.4;
  let level = usual;
  return {
    getBrightnessAsync: async () => level,
    setBrightnessAsync: async (wanted) => (level = wanted),
    restoreSystemBrightnessAsync: jest.fn(async () => (level = usual)),
  };
});

const SEASON = { seasonStart: '2027-07-01', seasonEnd: '2027-07-31' };

const BEACH = {
  id: 'beach-1',
  name: 'Bagno Ponentino',
  town: 'Viareggio',
  timeZone: 'Europe/Rome',
  photos: [],
  ...SEASON,
};

const SUBSCRIPTION = {
  id: 'season-1',
  status: 'confirmed',
  spotLabel: 'B7',
  soldOnline: true,
  balanceCents: 1500,
  owedCents: 0,
  today: '2027-07-13',
  establishmentId: BEACH.id,
  establishment: BEACH,
  ...SEASON,
};

const EARNING = {
  id: 'entry-1',
  kind: 'earned',
  amountCents: 1500,
  date: '2027-07-06',
  createdAt: '2027-07-04T22:30:00Z',
};

const CODE = {
  id: 'code-1',
  qr: 'BATTIGIA:C:K7M4QXABC',
  shortCode: 'K7M4QX',
  expiresAt: '2027-07-13T08:02:00Z',
};

const ownDay = (date) => ({ date, state: 'own', lockReason: null, creditCents: 1500 });

const ROUTES = {
  'GET /establishments': () => pageOf([BEACH]),
  'GET /establishments/beach-1': () => BEACH,
  'GET /subscriptions': () => pageOf([SUBSCRIPTION]),
  'GET /subscriptions/season-1': () => SUBSCRIPTION,
  'GET /subscriptions/season-1/days': () => ({
    days: datesFrom(SEASON.seasonStart, SEASON.seasonEnd).map(ownDay),
  }),
  'GET /credit/season-1': () => ({ entries: [EARNING], nextCursor: null }),
  'POST /redeem-tokens': () => CODE,
  'GET /redeem-tokens/code-1': () => ({ used: false }),
};

const open = (link, routes) => openApp({ link, routes: { ...ROUTES, ...routes } });
const button = (name) => screen.findByRole('button', { name });

const expectLevel = (level) =>
  waitFor(async () => expect(await Brightness.getBrightnessAsync()).toBe(level));

test('the form starts from the season, and takes a date from the system’s picker', async () => {
  const { user, requests } = await open('subscriptions', {
    'POST /subscriptions': () => SUBSCRIPTION,
  });
  await user.press(await button('Register subscription'));
  await user.press(await button(/Bagno Ponentino/));
  await user.paste(await screen.findByLabelText('Your spot'), 'C2');

  await user.press(await button('Last day, 31 Jul 2027'));
  const picker = await waitFor(() => screen.UNSAFE_getByType('SystemDatePicker'));
  fireEvent(picker, 'valueChange', {}, new Date(2027, 6, 20));
  if (Platform.OS === 'ios') await user.press(await button('Done'));
  await user.press(await button('Send to the beach'));

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(requests('POST /subscriptions')).toMatchObject([
    { body: { spotLabel: 'C2', seasonStart: '2027-07-01', seasonEnd: '2027-07-20' } },
  ]);
});

test('a release that the server refuses rolls back, and says why', async () => {
  const closed = refuse(422, 'day_locked', { date: '2027-07-22', lockReason: 'closed' });
  const { user } = await open('subscriptions/season-1', { 'PUT /released-days': closed });
  expect(await screen.findByLabelText('Tuesday 13 July, Locked')).toBeOnTheScreen();

  await user.press(screen.getByLabelText('Thursday 22 July, Own use'));

  expect(await screen.findByText(/22 July wasn’t changed. The beach is closed/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Thursday 22 July, Own use')).toBeOnTheScreen();
});

test('Undo does not follow the subscriber from the calendar to the till', async () => {
  const { user } = await open('subscriptions/season-1', {
    'PUT /released-days': () => ({ days: [] }),
  });
  await user.press(await screen.findByLabelText('Thursday 22 July, Own use'));
  expect(await screen.findByText('Undo')).toBeOnTheScreen();

  await user.press(await button('Show QR'));

  expect(screen.queryByText('Undo')).toBeNull();
});

test.each([
  ['the code expires', () => act(() => jest.advanceTimersByTimeAsync(120_000))],
  ['the screen is left', async (user) => user.press(await button('Back'))],
])('a credit code brightens the screen until %s', async (_, end) => {
  const { user } = await open('subscriptions/season-1/credit');
  expect(await screen.findByText('5 July, 00:30')).toBeOnTheScreen();

  await user.press(await button('Show QR'));
  expect(await screen.findByText('K7M 4QX')).toBeOnTheScreen();
  await expectLevel(1);

  await end(user);
  await expectLevel(USUAL_LEVEL);
  // On Android only this call gives automatic brightness back.
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('the usual brightness outlasts one code after another, and returns outside the app', async () => {
  brightenScreen()();
  const restore = brightenScreen();
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  await expectLevel(1);

  onAppState('background');
  await expectLevel(USUAL_LEVEL);
  onAppState('active');
  await expectLevel(1);

  restore();
  await expectLevel(USUAL_LEVEL);
});
