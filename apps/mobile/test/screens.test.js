import { act, screen } from '@testing-library/react-native';
import { ExploreScreen } from '../src/features/explore/ExploreScreen';
import { orderThatIs } from './support/beach';
import { deskRoutes } from './support/desk';
import { asUsual, openApp } from './support/openApp';
import { startServer } from './support/server';

const beach = { establishmentId: 'ponentino' };
const stay = { ...beach, spots: 'c5', dates: '2027-07-15' };
const season = { subscriptionId: 'subscription-1' };

// For each screen: words that it shows only once its content is there, and its params.
const TABS = {
  Explore: ['Bagno Ponentino'],
  Bookings: ['Upcoming'],
  Favourites: ['No favourites yet'],
  Subscriptions: ['€20.00'],
  Manage: ['Luca Neri'],
};

const STACK = {
  Tabs: ['Find your spot'],
  Profile: ['giulia@example.com'],
  Phone: ['Sign in by SMS too'],
  DeleteAccount: ['Your details will be erased'],
  Notifications: ['All quiet on the beach'],
  Establishment: ['C5', beach],
  BookingSummary: ['Pay €25.00', stay],
  AddSpot: ['D5', stay],
  PaymentReturn: ['Checking your payment', { orderId: 'capturing' }],
  BookingDetail: ['Add to calendar', { orderId: 'order-1' }],
  SubscriptionForm: ['Bagno Ponentino'],
  SubscriptionCalendar: [/July 2027/, season],
  Credit: ['Show QR', season],
  Requests: ['Franca Galli', beach],
  DeskSale: ['C5', beach],
  MoveBooking: ['C5', { ...beach, orderId: 'order-1' }],
  DayClose: ['Cash drawer', beach],
  Scanner: [/Type the code/i, { ...beach, mode: 'check-in' }],
};

const DELETION = {
  soleOwnerOf: [],
  refundedBookings: 1,
  refundCents: 2500,
  lostBookings: 0,
  endedSubscriptions: 1,
  forfeitedCreditCents: 2000,
};

const reportCrash = jest.fn();

/** Giulia owns the beach, has a booking there, and a subscription with credit. */
async function openTabs() {
  const server = startServer('owner');
  server.book(server.me, 'C4', '2027-07-14');
  server.earnCredit(server.me, 'B7');
  const routes = {
    ...deskRoutes(),
    'GET /auth/options': (request) => ({ ...asUsual(request), smsSignIn: true }),
    'GET /me/deletion': () => DELETION,
    'GET /orders/capturing': () => orderThatIs('capturing', { id: 'capturing' }),
    'POST /bookings/booking-14/pay': () => ({ status: 'pending', stage: 'checking' }),
  };
  await openApp({ server, routes, reportCrash });
  await screen.findByRole('tab', { name: 'Manage' });
  return screen.UNSAFE_getByType(ExploreScreen).props.navigation;
}

test('no screen of the navigator is left out below', async () => {
  const tabs = await openTabs();

  expect(Object.keys(TABS).sort()).toEqual(tabs.getState().routeNames.toSorted());
  expect(Object.keys(STACK).sort()).toEqual(tabs.getParent().getState().routeNames.toSorted());
});

test.each(Object.entries({ ...TABS, ...STACK }))('%s renders', async (name, [words, params]) => {
  const tabs = await openTabs();
  await act(async () => tabs.navigate(name, params));

  expect(await screen.findAllByText(words)).not.toEqual([]);
  expect(reportCrash).not.toHaveBeenCalled();
});
