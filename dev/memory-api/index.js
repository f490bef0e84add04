import { accountRoutes, addAccount } from './accounts.js';
import { beachRoutes } from './beach.js';
import { creditRoutes } from './credit.js';
import { holdRoutes } from './holds.js';
import { enterCard, orderRoutes } from './orders.js';
import { Reply, found, refusal } from './replies.js';
import { createStore, expireHolds } from './store.js';
import { subscriptionRoutes } from './subscriptions.js';

const SUBJECTS = [
  accountRoutes,
  beachRoutes,
  holdRoutes,
  orderRoutes,
  subscriptionRoutes,
  creditRoutes,
];

const patternOf = (route) => new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

/**
 * A small stand-in for the whole API, with one beach and no database, for the phone app's tests.
 * It keeps four rules: one booking per spot and date, holds of 10 minutes, single-use codes of
 * 2 minutes, and no balance below 0. dev/test/api-contract.test.js holds it to the real server.
 * It has no desk, no limits and no idempotency keys.
 */
export function createMemoryApi({ clock, establishment, spots }) {
  const store = createStore({ clock, establishment, spots });
  const routes = SUBJECTS.flatMap((subject) => Object.entries(subject(store))).map(
    ([route, handler]) => ({ pattern: patternOf(route), handler }),
  );

  function handle({ route, token, query = {}, body }) {
    const { pattern, handler } = found(routes.find((each) => each.pattern.test(route)));
    const account = store.accounts.find((each) => each.token === token);
    if (!account && !route.includes(' /auth/')) throw refusal(401, 'signed_out');

    const params = pattern.exec(route).groups ?? {};
    if (params.beachId) found(params.beachId === establishment.id);
    const result = handler({ account, params, query, body });
    return result instanceof Reply ? result : new Reply(200, result);
  }

  function reply(request) {
    try {
      return handle(request);
    } catch (thrown) {
      if (thrown instanceof Reply) return thrown;
      throw thrown;
    }
  }

  return {
    /** Answers `{ route: 'GET /me', token, query, body }` with `{ status, body }`. */
    answer(request) {
      expireHolds(store);
      return JSON.parse(JSON.stringify(reply(request)));
    },

    /** Gives the bearer token of a new account. */
    addAccount: (details) => addAccount(store, details).token,

    codeSentTo: (email) => store.signInCodes.get(email),

    enterCard(entry) {
      expireHolds(store);
      enterCard(store, entry);
    },
  };
}
