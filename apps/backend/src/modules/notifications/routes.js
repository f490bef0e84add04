import { z } from 'zod';
import { languageOf } from '../../http/request-language.js';
import {
  date,
  id,
  idField,
  idParams,
  instant,
  noContent,
  pageOf,
  pageQuery,
} from '../../http/shapes.js';
import { listNotifications, markOneRead, markRead } from './inbox.js';

const notification = z.object({
  id,
  type: z.enum([
    'subscription_confirmed',
    'subscription_rejected',
    'subscription_ended',
    'day_resold',
    'resale_cancelled',
    'booking_moved',
    'booking_cancelled',
    'day_closed',
    'booking_received',
    'subscription_requested',
    'credit_owed',
    'refund_failed',
    'beach_handed_over',
  ]),
  title: z.string(),
  body: z.string(),
  isRead: z.boolean(),
  createdAt: instant,
  establishmentId: id,
  subscriptionId: id.optional(),
  orderId: id.optional(),
  dates: z.array(date).optional(),
});

export async function notificationRoutes(app, { services }) {
  app.get('/notifications', {
    config: { audience: 'user' },
    schema: {
      summary: 'List your notifications, newest first',
      querystring: pageQuery,
      response: { 200: pageOf(notification).extend({ unread: z.int32() }) },
    },
    handler: (request) =>
      listNotifications(services, request.user.id, {
        ...request.query,
        language: languageOf(request),
      }),
  });

  app.post('/notifications/:id/read', {
    config: { audience: 'user' },
    schema: {
      summary: 'Mark one notification as read',
      params: idParams('id'),
      response: { 204: noContent },
    },
    async handler({ user, params }, reply) {
      await markOneRead(services, user.id, params.id);
      reply.status(204);
    },
  });

  app.post('/notifications/read', {
    config: { audience: 'user' },
    schema: {
      summary: 'Mark a notification and all older ones as read',
      body: z.object({ newestId: idField }),
      response: { 204: noContent },
    },
    async handler({ user, body }, reply) {
      await markRead(services, user.id, body.newestId);
      reply.status(204);
    },
  });
}
