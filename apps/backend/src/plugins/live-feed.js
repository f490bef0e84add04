import websocket from '@fastify/websocket';
import fp from 'fastify-plugin';
import { serveConnection } from '../live/connection.js';
import { createPublisher } from '../live/publisher.js';
import { createRelay } from '../live/relay.js';

const MAX_MESSAGE_BYTES = 1024;

export const liveFeed = fp(async (app) => {
  const { services } = app;
  const relay = createRelay(services);
  services.announce = createPublisher(services);
  app.addHook('onClose', relay.close);

  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  app.get('/live', {
    websocket: true,
    // Browsers cannot set headers on a WebSocket, so the token comes in the first message.
    config: { audience: 'open' },
    handler: (socket) => serveConnection(services, relay, socket),
  });
});
