import { setMaxListeners } from 'node:events';
import { SECOND } from '@battigia/rules';
import Fastify from 'fastify';
import { API_KEY, MERCHANT_ID, WEBHOOK_KEY } from './account.js';
import { apiRoutes } from './api-routes.js';
import { createControls } from './controls.js';
import { createFaults } from './faults.js';
import { pageRoutes } from './pages/routes.js';
import { createTimeline } from './timeline.js';
import { createWebhooks } from './webhooks.js';

export { FAULTS } from './faults.js';
export { TEST_CARDS } from './test-cards.js';

/** A stand-in for the Hyperswitch card gateway. It speaks its wire format and keeps all in memory. */
export async function startGateway({ clock, host = '127.0.0.1', port = 0 }) {
  const shutdown = new AbortController();
  const gateway = createState(clock, shutdown.signal);

  const app = Fastify({ forceCloseConnections: true });
  app.register(apiRoutes, { gateway });
  app.register(pageRoutes, { gateway });
  await app.listen({ host, port });
  gateway.url = `http://${host}:${app.server.address().port}`;
  const ticker = setInterval(gateway.timeline.catchUp, SECOND);

  return {
    url: gateway.url,
    settings: {
      GATEWAY_URL: gateway.url,
      GATEWAY_API_KEY: API_KEY,
      GATEWAY_MERCHANT_ID: MERCHANT_ID,
      GATEWAY_WEBHOOK_KEY: WEBHOOK_KEY,
    },
    ...createControls(gateway),

    async stop() {
      clearInterval(ticker);
      shutdown.abort();
      await app.close();
    },
  };
}

function createState(clock, stopping) {
  // Every slow call listens for the stop, and a benchmark has hundreds under way.
  setMaxListeners(0, stopping);
  const parts = { clock, stopping, faults: createFaults(), timeline: createTimeline(clock) };
  return {
    ...parts,
    webhooks: createWebhooks(parts),
    payments: new Map(),
    refunds: new Map(),
    profiles: new Set(),
    calls: [],
  };
}
