import { MINUTE } from '@battigia/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { orderThatIs } from './support/beach';
import { openApp, refuse, unreachable } from './support/openApp';
import { PAYING_CARD } from './support/server';

const RETURN_URL = 'https://api.battigia.test/gateway/return/order-1?status=succeeded';
const PAY = 'POST /bookings/booking-1/pay';
const SUMMARY = 'beach/ponentino/book?spots=c4&dates=2027-07-14';

const button = (name) => screen.findByRole('button', { name });
const cardPage = () => screen.findByLabelText('Card payment');
const visit = async (url) => fireEvent(await cardPage(), 'shouldStartLoadWithRequest', { url });
const nextPoll = () => act(() => jest.advanceTimersByTimeAsync(2500));

async function enterCard(server, number = PAYING_CARD) {
  server.enterCard({ url: (await cardPage()).props.source.uri, number });
}

/** Faults can be added to the `routes` that it returns while the payment is under way. */
async function startPaying(routes = {}) {
  const app = await openApp({ link: SUMMARY, routes });
  await app.user.press(await button('Pay €25.00'));
  return { ...app, routes };
}

test('from Explore to the pass, by way of the bank, for exactly the day price', async () => {
  const { user, server } = await openApp();
  await user.press(await button(/Bagno Ponentino/));
  await user.press(await button('C4, €25, Free'));
  await user.press(await button('Pay €25.00'));
  expect(await visit(`https://bank.test/challenge?back=${RETURN_URL}`)).toBe(true);

  await enterCard(server);
  expect(await visit(RETURN_URL)).toBe(false);

  expect(await screen.findByText('Your spot is waiting')).toBeOnTheScreen();
  expect(server.me('GET /orders/order-1')).toMatchObject({ status: 'confirmed', totalCents: 2500 });
});

test('a spot that someone else has just held is not held again', async () => {
  const { user, server } = await openApp({ link: SUMMARY });
  const pay = await button('Pay €25.00');
  server.hold(server.signIn({}), 'C4', '2027-07-14');
  await user.press(pay);

  expect(await screen.findByText(/This spot was just booked/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Card payment')).toBeNull();
});

test('a hold that runs out closes the card page, and Pay takes a new one', async () => {
  const { user, server } = await startPaying();
  await cardPage();
  jest.setSystemTime(Date.now() + 10 * MINUTE);
  await nextPoll();
  expect(await screen.findByText(/Nothing was charged. Pay again/)).toBeOnTheScreen();

  await user.press(await button('Pay €25.00'));
  await cardPage();
  expect(server.me('GET /orders/order-2').status).toBe('held');
});

test('a return that claims success counts for nothing when the server says declined', async () => {
  const { server } = await startPaying();
  await enterCard(server, '4000000000000002');
  await visit(RETURN_URL);

  expect(await screen.findByText(/Your bank refused the payment/)).toBeOnTheScreen();
  expect(await button('Pay €25.00')).toBeEnabled();
});

test('a return without a connection keeps checking', async () => {
  const { server, routes } = await startPaying({ [PAY]: unreachable });
  const url = (await cardPage()).props.source.uri;
  await visit(RETURN_URL);
  expect(await screen.findByText(/You seem to be offline/)).toBeOnTheScreen();

  server.enterCard({ url, number: PAYING_CARD });
  delete routes[PAY];
  await nextPoll();
  expect(await screen.findByText('Your spot is waiting')).toBeOnTheScreen();
});

test('the card page stays open while the gateway is slow and during 3-D Secure', async () => {
  const { routes } = await startPaying();
  const opened = await cardPage();

  for (const stage of ['checking', 'three_d_secure']) {
    routes[PAY] = jest.fn(() => ({ status: 'pending', stage }));
    await nextPoll();
    expect(routes[PAY]).toHaveBeenCalled();
    expect(opened).toBeOnTheScreen();
  }
});

test('closing the sheet on an order that is confirmed shows its pass', async () => {
  const { user, server } = await startPaying();
  await enterCard(server);
  await user.press(await button('Close'));

  expect(await screen.findByText('Your spot is waiting')).toBeOnTheScreen();
  expect(screen.queryByText('Booking summary')).toBeNull();
});

test('closing the sheet on an order that is being captured follows it', async () => {
  const { user, routes } = await startPaying();
  await cardPage();
  routes['POST /orders/order-1/abandon'] = routes['GET /orders/order-1'] = () =>
    orderThatIs('capturing');
  await user.press(await button('Close'));

  expect(await screen.findByText('Checking your payment')).toBeOnTheScreen();
  expect(screen.queryByText('Booking summary')).toBeNull();
});

test('Retry after a time-out repeats the key, and paying after a refusal takes a new one', async () => {
  const hold = jest.fn(refuse(422, 'too_many_holds', { reason: 'live' }));
  hold.mockRejectedValueOnce({ code: 'ECONNABORTED' });
  const { user, requests } = await startPaying({ 'POST /bookings': hold });
  await user.press(await button('Retry'));
  await screen.findByText(/too many payments under way/);
  await user.press(await button('Pay €25.00'));

  const keys = requests('POST /bookings').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toHaveLength(3);
  expect(keys[1]).toBe(keys[0]);
  expect(keys[2]).not.toBe(keys[0]);
});
