import { act, fireEvent, screen } from '@testing-library/react-native';
import { BEACH_ROUTES, orderThatIs } from './support/beach';
import { openApp, refuse, unreachable } from './support/openApp';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const CARD_PAGE = 'https://gateway.test/payment_link/pay_1';
const RETURN_URL = 'https://api.battigia.test/gateway/return/order-1?status=succeeded';

const button = (name) => screen.findByRole('button', { name });
const cardPage = () => screen.findByLabelText('Card payment');
const visit = async (url) => fireEvent(await cardPage(), 'shouldStartLoadWithRequest', { url });
const nextPoll = () => act(() => jest.advanceTimersByTimeAsync(2500));

async function startPaying(hold = () => ({ orderId: 'order-1' })) {
  const server = {
    order: orderThatIs('held'),
    pay: () => ({ status: 'pending', stage: 'awaiting_card' }),
  };
  const app = await openApp({
    link: 'beach/maestrale/book?spots=c4&dates=2027-07-14',
    routes: {
      ...BEACH_ROUTES,
      'POST /bookings': hold,
      'GET /orders/order-1': () => server.order,
      'POST /orders/order-1/abandon': () => server.order,
      'POST /bookings/booking-14/checkout': () => ({ url: CARD_PAGE }),
      'POST /bookings/booking-14/pay': () => server.pay(),
    },
  });
  await app.user.press(await button('Pay €25.00'));
  return { ...app, server };
}

test('the card page may go on to the bank, and its return leads to the pass', async () => {
  const { server } = await startPaying();
  expect(await cardPage()).toHaveProp('source', { uri: CARD_PAGE });
  expect(await visit(`https://bank.test/challenge?back=${RETURN_URL}`)).toBe(true);

  server.order = orderThatIs('confirmed');
  server.pay = () => ({ status: 'confirmed' });
  expect(await visit(RETURN_URL)).toBe(false);

  expect(await screen.findByText('Your spot is waiting')).toBeOnTheScreen();
});

test('a return that claims success counts for nothing when the server says declined', async () => {
  const { server } = await startPaying();
  await cardPage();
  server.order = orderThatIs('expired', { endReason: 'refused', refusalReason: 'expired_card' });
  server.pay = refuse(402, 'payment_refused', { reason: 'expired_card' });
  await visit(RETURN_URL);

  expect(await screen.findByText(/This card has expired/)).toBeOnTheScreen();
  expect(await button('Pay €25.00')).toBeEnabled();
});

test('a return without a connection keeps checking', async () => {
  const { server } = await startPaying();
  server.pay = unreachable;
  await visit(RETURN_URL);
  expect(await screen.findByText(/You seem to be offline/)).toBeOnTheScreen();

  server.order = orderThatIs('confirmed');
  server.pay = () => ({ status: 'confirmed' });
  await nextPoll();
  expect(await screen.findByText('Your spot is waiting')).toBeOnTheScreen();
});

test('the card page stays open while the gateway is slow and during 3-D Secure', async () => {
  const { server } = await startPaying();
  const opened = await cardPage();

  for (const stage of ['checking', 'three_d_secure']) {
    server.pay = jest.fn(() => ({ status: 'pending', stage }));
    await nextPoll();
    expect(server.pay).toHaveBeenCalled();
    expect(opened).toBeOnTheScreen();
  }
});

test.each([
  ['confirmed', 'Your spot is waiting'],
  ['capturing', 'Checking your payment'],
])('closing the sheet on an order that is %s follows it', async (status, words) => {
  const { user, server } = await startPaying();
  await cardPage();
  server.order = orderThatIs(status);
  await user.press(await button('Close'));

  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(screen.queryByText('Booking summary')).toBeNull();
});

test('Retry after a time-out repeats the key, and paying after a refusal takes a new one', async () => {
  const hold = jest.fn(refuse(422, 'too_many_holds', { reason: 'live' }));
  hold.mockRejectedValueOnce({ code: 'ECONNABORTED' });
  const { user, requests } = await startPaying(hold);
  await user.press(await button('Retry'));
  await screen.findByText(/too many payments under way/);
  await user.press(await button('Pay €25.00'));

  const keys = requests('POST /bookings').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toHaveLength(3);
  expect(keys[1]).toBe(keys[0]);
  expect(keys[2]).not.toBe(keys[0]);
});
