import { z } from 'zod';
import { noContent } from '../../http/shapes.js';
import { savePushToken } from './push-tokens.js';

const device = z.object({
  token: z.string().regex(/^[\w:.-]{8,1024}$/, 'must be a device token'),
  platform: z.enum(['ios', 'android', 'web']),
});

export async function pushRoutes(app, { services }) {
  app.put('/me/push-token', {
    config: { audience: 'user' },
    schema: {
      summary: 'Have your notifications pushed to this device, until it signs out',
      body: device,
      response: { 204: noContent },
    },
    async handler({ user, body }, reply) {
      await savePushToken(services, user, body);
      reply.status(204);
    },
  });
}
