import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createMemoryPushChannel } from '../../../dev/app/memoryPushChannel';
import { paths } from '../../../docs/openapi.json';
import { linking } from '../src/app/linking';
import { kindOf } from '../src/features/notifications/kinds';
import { orderThatIs } from './support/beach';
import { openApp, pageOf } from './support/openApp';

const ORDER = orderThatIs('confirmed');
const MOVED = {
  id: 'news-1',
  type: 'booking_moved',
  title: 'Your spot is now C4',
  body: 'Bagno Ponentino has moved your booking.',
  orderId: ORDER.id,
  isRead: false,
  createdAt: '2027-07-12T16:05:00Z',
};
const HAS_BOOKED = {
  'GET /orders': ({ params }) => pageOf(params.when === 'upcoming' ? [ORDER] : []),
};

const button = (name) => screen.findByRole('button', { name });
const rest = () => act(() => jest.advanceTimersByTimeAsync(2000));

async function openWithInbox(
  items,
  { routes, pushChannel = createMemoryPushChannel(), ...more } = {},
) {
  const readAll = () =>
    items.splice(0, Infinity, ...items.map((item) => ({ ...item, isRead: true })));
  const inboxRoutes = {
    'GET /notifications': () =>
      pageOf([...items], { unread: items.filter((item) => !item.isRead).length }),
    'POST /notifications/read': readAll,
    'POST /notifications/news-1/read': readAll,
    'PUT /me/push-token': () => null,
    [`GET /orders/${ORDER.id}`]: () => ORDER,
  };
  const app = await openApp({ routes: { ...inboxRoutes, ...routes }, pushChannel, ...more });
  return { ...app, pushChannel };
}

test('the bell counts what is unread, the inbox marks it read, and a tap opens its screen', async () => {
  const { user, requests } = await openWithInbox([MOVED]);
  await user.press(await button('Notifications, 1 unread'));
  await rest();

  expect(await button(/Your spot is now C4/)).toHaveTextContent(/Yesterday, 18:05New/);
  expect(requests('POST /notifications/read')).toMatchObject([{ body: { newestId: 'news-1' } }]);
  await user.press(await button(/Your spot is now C4/));
  expect(await screen.findByText('Your spot is waiting')).toBeVisible();
});

test('news that comes by push and by the live feed shows one banner', async () => {
  const items = [];
  const { user, cue, pushChannel, requests } = await openWithInbox(items);
  await waitFor(() => expect(requests('PUT /me/push-token')).toHaveLength(1));
  const device = { token: pushChannel.getToken(), platform: Platform.OS };
  expect(requests('PUT /me/push-token')[0].body).toEqual(device);

  items.push(MOVED);
  await act(async () => pushChannel.deliver({ data: MOVED }));
  await user.press(await button('Dismiss'));
  await cue({ type: 'notification', notificationId: MOVED.id });
  await rest();

  expect(screen.queryByText(MOVED.title)).toBeNull();
  expect(await button('Notifications, 1 unread')).toBeVisible();
});

test('a push that started the app opens its screen, with no banner', async () => {
  const onMessage = (handler) => void handler({ data: MOVED, wasTapped: true });
  const pushChannel = { ...createMemoryPushChannel(), onMessage };
  const { requests } = await openWithInbox([MOVED], { pushChannel });

  expect(await screen.findByText('Your spot is waiting')).toBeVisible();
  expect(screen.queryByText(MOVED.title)).toBeNull();
  expect(requests('POST /notifications/news-1/read')).toHaveLength(1);
});

test('when registration fails, the live feed still brings the banner', async () => {
  const items = [];
  const register = jest.fn().mockRejectedValue(new Error('No Play services'));
  const pushChannel = { ...createMemoryPushChannel(), register };
  const { user, cue } = await openWithInbox(items, { pushChannel });
  await waitFor(() => expect(register).toHaveBeenCalled());

  items.push(MOVED);
  await cue({ type: 'notification', notificationId: MOVED.id });
  await user.press(await button(/Your spot is now C4/));
  expect(await screen.findByText('Your spot is waiting')).toBeVisible();
});

test.each([
  ['not asked for before there is anything to tell', {}, 0],
  ['asked for once after the first booking, and a refusal leads to Settings', HAS_BOOKED, 1],
])('permission is %s', async (_, routes, times) => {
  const register = jest.fn().mockResolvedValue(null);
  const pushChannel = { ...createMemoryPushChannel(), register };
  const { user } = await openWithInbox([], { routes, pushChannel });
  await user.press(await button('Profile'));
  await rest();

  expect(register).toHaveBeenCalled();
  expect(register.mock.calls.filter(([{ mayAsk }]) => mayAsk)).toHaveLength(times);
  expect(screen.queryAllByRole('button', { name: 'Open settings' })).toHaveLength(times);
});

test('signing out gives up the device’s token', async () => {
  const { user, pushChannel } = await openWithInbox([], { link: 'profile' });
  await waitFor(() => expect(pushChannel.getToken()).not.toBeNull());
  await user.press(await button('Sign out'));
  await waitFor(() => expect(pushChannel.getToken()).toBeNull());
});

test('every type that the server sends opens a screen of its own', () => {
  const { schema } = paths['/notifications'].get.responses[200].content['application/json'];
  const screens = Object.keys(linking.config.screens).filter((name) => name !== 'Notifications');
  for (const type of schema.properties.items.items.properties.type.enum) {
    expect(screens).toContain(kindOf({ type }).route({})[0]);
  }
});
