import { render, userEvent } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { App } from '../../src/app/App';
import { tokenStore } from '../../src/platform/tokenStore';
import { createFeedServer } from './liveFeed';

export const NOW = '2027-07-13T08:00:00Z';

export const PROFILE = {
  id: 'user-1',
  email: 'giulia@example.com',
  displayName: 'Giulia Ferri',
  needsName: false,
  language: 'en',
  notificationsEnabled: true,
  roles: [],
};

export const pageOf = (items, more) => ({ items, nextCursor: null, nextFreeDate: null, ...more });

/** A route that answers with this error. */
export const refuse = (status, code, details) => () => {
  throw { response: { status, headers: {}, data: { code, ...details } } };
};

/** A route that cannot be reached. */
export function unreachable() {
  throw { code: 'ERR_NETWORK' };
}

const USUAL_ROUTES = {
  'GET /me': () => PROFILE,
  'PATCH /me': ({ body }) => ({ ...PROFILE, ...body }),
  'GET /establishments': () => pageOf([]),
  'GET /favourites': () => pageOf([]),
  'GET /orders': () => pageOf([]),
  'GET /subscriptions': () => pageOf([]),
  'GET /notifications': () => pageOf([], { unread: 0 }),
};

/**
 * Opens the whole app on a server made of `routes`, such as `{ 'GET /me': (request) => body }`.
 * Returns the user, `cue(message)` for the live feed, and `requests(route)` for what a route got.
 */
export async function openApp({ routes, token = 'token-1', language = 'en-GB', link, pushChannel } = {}) {
  jest.setSystemTime(new Date(NOW));
  getLocales.mockReturnValue([{ languageTag: language }]);
  getLinkingURL.mockReturnValue(link ? `battigia://${link}` : null);
  if (token) await tokenStore.write(token);

  const received = [];
  async function httpAdapter(config) {
    const { method, url, params, headers, data } = config;
    const route = `${method.toUpperCase()} ${url}`;
    const request = { route, params, headers, body: data && JSON.parse(data) };
    received.push(request);
    const answer = routes?.[route] ?? USUAL_ROUTES[route] ?? refuse(404, 'not_found');
    try {
      return { status: 200, headers: {}, data: await answer(request), config };
    } catch (failure) {
      throw Object.assign(failure, { config });
    }
  }

  const { openSocket, cue } = createFeedServer();
  render(
    <App apiUrl="https://api.battigia.test" httpAdapter={httpAdapter} openSocket={openSocket} pushChannel={pushChannel} />,
  );
  return {
    user: userEvent.setup(),
    cue,
    requests: (route) => received.filter((request) => request.route === route),
  };
}
