import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ESTABLISHMENT, orderThatIs } from './support/beach';
import { asUsual, openApp } from './support/openApp';

const phone = '+39 0584 123456';

const button = (name) => screen.findByRole('button', { name });

function openFailedRefund(establishment) {
  const order = orderThatIs('confirmed', { establishment });
  const bookings = [{ ...order.bookings[0], status: 'cancelled', refundStatus: 'failed' }];
  const routes = { 'GET /orders/order-1': () => ({ ...order, bookings }) };
  return openApp({ link: 'bookings/order-1', routes });
}

test('a failed refund calls the beach, or gives its number where there is no phone', async () => {
  const { user } = await openFailedRefund({ ...ESTABLISHMENT, phone });
  Linking.openURL.mockRejectedValueOnce(new Error('No app can call'));
  await user.press(await button('Call the beach'));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+390584123456');
  expect(await screen.findByText(/can’t make calls/)).toHaveTextContent(phone, { exact: false });
});

test('no call is offered to a beach that has given no number', async () => {
  await openFailedRefund({ ...ESTABLISHMENT, phone: null });

  expect(await screen.findByText(/Please contact Bagno Ponentino\.$/)).toBeOnTheScreen();
  expect(screen.queryByText('Call the beach')).toBeNull();
});

test('a spot that is not sold online can be asked for by phone', async () => {
  function withNothingOnline(request) {
    const plan = asUsual(request);
    return { ...plan, spots: plan.spots.map((spot) => ({ ...spot, state: 'not_online' })) };
  }
  const routes = {
    'GET /establishments/ponentino': (request) => ({ ...asUsual(request), phone }),
    'GET /establishments/ponentino/spots': withNothingOnline,
  };
  const { user } = await openApp({ link: 'beach/ponentino', routes });
  Linking.openURL.mockResolvedValueOnce();
  await user.press(await button('C5, Not sold online'));
  await user.press(await button('Call'));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+390584123456');
});
