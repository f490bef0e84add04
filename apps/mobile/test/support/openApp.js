import { render, userEvent } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { App } from '../../src/app/App';
import { tokenStore } from '../../src/platform/tokenStore';
import { createFeedServer } from './liveFeed';
import { startServer } from './server';

export { NOW, PROFILE } from './server';

export const pageOf = (items, more) => ({ items, nextCursor: null, nextFreeDate: null, ...more });

/** A route that answers with this error. */
export const refuse = (status, code, details) => () => {
  throw { response: { status, headers: {}, data: { code, ...details } } };
};

/** A route that cannot be reached. */
export function unreachable() {
  throw { code: 'ERR_NETWORK' };
}

/** A route that answers as the in-memory API does. */
export function asUsual({ server, route, params, headers, body }) {
  const token = headers.Authorization?.replace('Bearer ', '');
  const reply = server.answer({ route, token, query: params, body });
  return reply.status < 400 ? reply.body : refuse(reply.status, reply.body.code, reply.body)();
}

/**
 * Opens the whole app on the in-memory API. `routes`, such as `{ 'GET /me': (request) => body }`,
 * answer in its place, for faults and for what it lacks. Returns the user, the server,
 * `cue(message)` for the live feed, and `requests(route)` for what a route got.
 */
export async function openApp(options = {}) {
  const {
    server = startServer(),
    routes,
    token = 'token-1',
    language = 'en-GB',
    link,
    ...parts
  } = options;
  getLocales.mockReturnValue([{ languageTag: language }]);
  getLinkingURL.mockReturnValue(link ? `battigia://${link}` : null);
  if (token) await tokenStore.write(token);

  const received = [];
  async function httpAdapter(config) {
    const { method, url, params, headers, data } = config;
    const route = `${method.toUpperCase()} ${url}`;
    const request = { route, params, headers, body: data && JSON.parse(data) };
    received.push(request);
    const answer = routes?.[route] ?? asUsual;
    try {
      return { status: 200, headers: {}, data: await answer({ ...request, server }), config };
    } catch (failure) {
      throw Object.assign(failure, { config });
    }
  }

  const { openSocket, cue } = createFeedServer();
  render(
    <App
      apiUrl="https://api.battigia.test"
      httpAdapter={httpAdapter}
      openSocket={openSocket}
      {...parts}
    />,
  );
  return {
    user: userEvent.setup(),
    server,
    cue,
    requests: (route) => received.filter((request) => request.route === route),
  };
}
