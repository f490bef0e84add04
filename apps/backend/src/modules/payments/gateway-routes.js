import { idParams, noContent } from '../../http/shapes.js';
import { Refusal } from '../../refusal.js';
import { receiveEvent } from './receive-event.js';
import { settleOrder } from './settle-payment.js';

export async function gatewayRoutes(app, { services }) {
  // The signature covers the body's exact bytes.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, bytes) => bytes);

  app.post('/gateway/webhook', {
    config: { audience: 'open' },
    schema: { summary: 'Take a signed event from the card gateway', response: { 204: noContent } },
    async handler({ body = '', headers }, reply) {
      const event = services.cardProcessor.readEvent(body, headers);
      if (!event) throw new Refusal(401, 'bad_signature', 'The signature is missing or wrong');
      await receiveEvent(services, event);
      reply.status(204);
    },
  });

  app.get('/gateway/return/:orderId', {
    config: { audience: 'open' },
    schema: { summary: 'Lead from the card page back to the app', params: idParams('orderId') },
    handler({ params }, reply) {
      // The payer can edit the query that the gateway adds, so it is never read.
      settleOrder(services, params.orderId);
      return reply.redirect(`${services.config.appUrl}/pay/${params.orderId}`);
    },
  });
}
