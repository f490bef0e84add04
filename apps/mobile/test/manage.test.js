import { fireEvent, screen } from '@testing-library/react-native';
import { ESTABLISHMENT } from './support/beach';
import { BEACH, deskRoutes, guest } from './support/desk';
import { openApp, refuse } from './support/openApp';
import { startServer } from './support/server';

const { id: establishmentId, today } = ESTABLISHMENT;

const openManage = ({ bookings, routes, path = '' } = {}) =>
  openApp({
    server: startServer('owner'),
    link: `manage${path}`,
    routes: { ...deskRoutes(bookings), ...routes },
  });

const button = (name) => screen.findByRole('button', { name });

test('the home shows the day, and confirms a request without putting its spot online', async () => {
  const DECISION = 'POST /subscriptions/request-1/decision';
  const { user, requests } = await openManage({
    routes: { [DECISION]: () => ({ status: 'confirmed' }) },
  });
  expect(await screen.findByLabelText('Arrived: 0 / 1')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Tuesday 13 July, 50% full')).toBeOnTheScreen();

  await user.press(await screen.findByRole('checkbox', { checked: true }));
  await user.press(await button('Confirm'));

  expect(await screen.findByText('B7 confirmed for Franca Galli')).toBeOnTheScreen();
  expect(requests(DECISION)[0].body).toEqual({ decision: 'confirm', putOnline: false });
});

test('of 2,000 bookings only a few are drawn, and the last one is found', async () => {
  const bookings = Array.from({ length: 2000 }, (_, index) =>
    guest({ id: `booking-${index}`, spotLabel: `A${index + 1}` }),
  );
  const { user } = await openManage({ bookings });
  expect((await screen.findAllByText('Luca Neri')).length).toBeLessThan(60);

  await user.press(screen.getByLabelText('Search the bookings'));
  fireEvent.changeText(screen.getByLabelText('Name, spot or code'), 'a 2000');
  expect(screen.getByText('A2000')).toBeOnTheScreen();
});

test('a sheet names a deleted account and a failed refund plainly', async () => {
  const bookings = [guest({ customerName: null, status: 'cancelled', refundStatus: 'failed' })];
  await openManage({ bookings, path: '?orderId=order-1' });

  expect(await screen.findByText('The refund of €25.00 failed')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Deleted account' })).toBeOnTheScreen();
  expect(screen.queryByText('Cancel and refund')).toBeNull();
});

test('a sale from the plan needs a name, and keeps it when the price has changed', async () => {
  const SALES = `POST ${BEACH}/desk-sales`;
  const { user, requests } = await openManage({
    routes: { [SALES]: refuse(422, 'price_changed') },
  });
  await user.press(await screen.findByText('Plan'));
  await user.press(await screen.findByLabelText('C5, €25, Free'));
  await user.press(await screen.findByText('Sell C5'));
  await user.press(await screen.findByText('Cash'));
  expect(await screen.findByText(/^Type a name/)).toBeOnTheScreen();

  await user.paste(screen.getByLabelText('Guest’s name'), 'Elena Serra');
  await user.press(screen.getByText('Cash'));

  expect(await screen.findByText(/^The price has just changed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Elena Serra')).toBeOnTheScreen();
  expect(requests(SALES)).toMatchObject([{ body: { totalCents: 2500, arrived: true } }]);
});

test('a move to a spot that has just gone says so', async () => {
  const taken = refuse(409, 'spot_taken', { spotLabel: 'C5', date: today });
  const { user } = await openManage({
    path: `/${establishmentId}/move/order-1`,
    routes: { [`POST ${BEACH}/orders/order-1/move`]: taken },
  });
  await user.press(await button('C5, €25, Free'));
  await user.press(await button('Move to C5'));
  expect(await screen.findByText(/^C5 was just booked for 13 July/)).toBeOnTheScreen();
});

test('the day’s close shows what is in the drawer', async () => {
  await openManage({ path: `/${establishmentId}/close` });
  expect(await screen.findByText('€70.00')).toBeOnTheScreen();
});
