import { fireEvent, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { Umbrella } from '../src/features/plan/Umbrella';
import { bookingOn, orderThatIs } from './support/beach';
import { openApp, pageOf } from './support/openApp';

jest.mock('../src/features/plan/Umbrella', () => ({
  Umbrella: jest.fn(jest.requireActual('../src/features/plan/Umbrella').Umbrella),
}));

jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: jest.fn(),
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
}));

const button = (name) => screen.findByRole('button', { name });

function openPass(bookings) {
  const routes = { 'GET /orders/order-1': () => orderThatIs('confirmed', { bookings }) };
  return openApp({ routes, link: 'bookings/order-1' });
}

test('a free spot leads to its summary, where a mixed stay says which days are refundable', async () => {
  const { user } = await openApp({ link: 'beach/ponentino' });
  await user.press(await button('C4, €25, Free'));
  expect(await screen.findByText('Not refundable')).toBeOnTheScreen();

  await user.press(await button('Add days'));
  await user.press(await screen.findByRole('checkbox', { name: 'Thursday 15 July, €25' }));
  await user.press(await button('Done'));

  expect(await button('Pay €50.00')).toBeOnTheScreen();
  expect(screen.getByText('Not refundable: 13 Jul')).toBeOnTheScreen();
  expect(screen.getByText('Free cancellation: 15 Jul')).toBeOnTheScreen();
});

test('a closed day says so', async () => {
  const closed = ({ params: { date } }) => ({ date, dayState: 'closed', spots: [] });
  await openApp({
    routes: { 'GET /establishments/ponentino/spots': closed },
    link: 'beach/ponentino?date=2027-07-16',
  });

  expect(await screen.findByText('Closed on Friday 16 July')).toBeOnTheScreen();
});

test('a tap on the plan redraws only the spot that changed', async () => {
  const link = 'beach/ponentino/book/spots?spots=c4&dates=2027-07-14';
  const { user } = await openApp({ link });
  const spot = await button('C5, €25, Free');
  const { size } = spot.findByType(Umbrella).props;
  Umbrella.mockClear();
  await user.press(spot);

  const redrawn = Umbrella.mock.calls.map(([props]) => props).filter((each) => each.size === size);
  expect(redrawn).toEqual([{ look: 'selected', size }]);
});

test('the pass offers the days that are kept to the system’s calendar, run by run', async () => {
  const cancelled = bookingOn(16, { status: 'cancelled' });
  const { user } = await openPass([bookingOn(14), bookingOn(15), cancelled, bookingOn(17)]);
  expect(await screen.findByText('K7M 4QX')).toBeOnTheScreen();
  await user.press(await button('Add to calendar'));

  const event = (first, last) => ({
    title: 'Bagno Ponentino · C4',
    location: 'Lungomare 48, Viareggio',
    allDay: true,
    startDate: new Date(2027, 6, first),
    endDate: new Date(2027, 6, Platform.OS === 'ios' ? last : last + 1),
  });
  const offered = createEventInCalendarAsync.mock.calls.map(([details]) => details);
  expect(offered).toEqual([event(14, 15), event(17, 17)]);
});

test('a deferred refund says when it will come', async () => {
  const deferred = { status: 'cancelled', refundStatus: 'pending', refundDeferred: true };
  await openPass([bookingOn(14), bookingOn(15, deferred), bookingOn(16, deferred)]);

  expect(await screen.findByText(/^€50\.00 goes back .* when the stay ends/)).toBeOnTheScreen();
});

test('Bookings pages through the upcoming orders and on into the past ones', async () => {
  const orderOn = (day) => orderThatIs('confirmed', { id: day, bookings: [bookingOn(day)] });
  const pages = {
    paying: pageOf([]),
    upcoming: pageOf([orderOn(20)], { nextCursor: 'second' }),
    second: pageOf([orderOn(19)]),
    past: pageOf([orderOn(11)]),
  };
  const routes = { 'GET /orders': ({ params }) => pages[params.cursor ?? params.when] };
  await openApp({ routes, link: 'bookings' });
  fireEvent(await button(/20 July/), 'endReached');

  expect(await button(/19 July/)).toHaveTextContent(/Confirmed/);
  expect(await button(/11 July/)).toHaveTextContent(/Ended/);
  expect(screen.getAllByText(/^(Upcoming|Past)$/)).toHaveLength(2);
});
