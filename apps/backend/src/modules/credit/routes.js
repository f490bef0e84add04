import { z } from 'zod';
import { id, idField, idParams, instant, pageQuery } from '../../http/shapes.js';
import { findLedger } from './find-ledger.js';
import { readLedger } from './read-ledger.js';
import { issueToken, readRedemption } from './redeem-tokens.js';
import { ledger, redemption } from './shapes.js';

export async function creditRoutes(app, { services }) {
  app.get('/credit/:subscriptionId', {
    config: { audience: 'user' },
    schema: {
      summary: 'Read your balance and ledger, newest first',
      params: idParams('subscriptionId'),
      querystring: pageQuery,
      response: { 200: ledger },
    },
    async handler({ user, params, query }) {
      const own = await findLedger(services, { id: params.subscriptionId, userId: user.id });
      return readLedger(services, own, query);
    },
  });

  app.post('/redeem-tokens', {
    config: { audience: 'user' },
    schema: {
      summary: 'Get a code to pay with credit, good for one use within 2 minutes',
      body: z.object({ subscriptionId: idField }),
      response: {
        201: z.object({ id, qr: z.string(), shortCode: z.string(), expiresAt: instant }),
      },
    },
    async handler({ user, body }, reply) {
      const own = await findLedger(services, { id: body.subscriptionId, userId: user.id });
      reply.status(201);
      return issueToken(services, own);
    },
  });

  app.get('/redeem-tokens/:id', {
    config: { audience: 'user' },
    schema: {
      summary: 'See whether your code has been used, and for how much',
      params: idParams('id'),
      response: { 200: redemption },
    },
    handler: ({ user, params }) => readRedemption(services, params.id, { userId: user.id }),
  });
}
