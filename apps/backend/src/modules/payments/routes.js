import { z } from 'zod';
import { languageOf } from '../../http/request-language.js';
import { idParams } from '../../http/shapes.js';
import { readBooking } from '../bookings/read-bookings.js';
import { readOrder, readOwnOrder } from '../bookings/read-orders.js';
import { booking, bookingIdsField, order } from '../bookings/shapes.js';
import { checkOut } from './check-out.js';
import { abandonOrder, cancelOrder } from './give-up-order.js';
import { PAYING_STAGES, payOrder } from './pay-order.js';

export async function paymentRoutes(app, { services }) {
  app.post('/bookings/:id/checkout', {
    config: { audience: 'user' },
    schema: {
      summary: 'Open the gateway’s card page for a booking’s order',
      params: idParams('id'),
      response: { 200: z.object({ url: z.string() }) },
    },
    async handler(request) {
      const { orderId } = await readBooking(services, request.user.id, request.params.id);
      return checkOut(services, await readOrder(services, orderId), languageOf(request));
    },
  });

  app.post('/bookings/:id/pay', {
    config: { audience: 'user' },
    schema: {
      summary: 'Settle a booking’s order with the gateway; safe to repeat',
      params: idParams('id'),
      response: {
        200: z.object({ status: z.enum(['confirmed']) }),
        202: z.object({ status: z.enum(['pending']), stage: z.enum(PAYING_STAGES) }),
      },
    },
    async handler({ user, params }, reply) {
      const { orderId } = await readBooking(services, user.id, params.id);
      const outcome = await payOrder(services, orderId);
      reply.status(outcome.status === 'confirmed' ? 200 : 202);
      return outcome;
    },
  });

  app.post('/bookings/:id/cancel', {
    config: { audience: 'user' },
    schema: {
      summary: 'Cancel and refund one booking, or release the hold that it is part of',
      params: idParams('id'),
      response: { 200: booking },
    },
    async handler({ user, params }) {
      const { orderId } = await readBooking(services, user.id, params.id);
      await cancelOrder(services, orderId, [params.id]);
      return readBooking(services, user.id, params.id);
    },
  });

  app.post('/orders/:id/cancel', {
    config: { audience: 'user' },
    schema: {
      summary: 'Cancel and refund the bookings named, or else all that still can be',
      params: idParams('id'),
      body: z.object({ bookingIds: bookingIdsField.optional() }),
      response: { 200: order },
    },
    async handler({ user, params, body }) {
      const { id } = await readOwnOrder(services, user.id, params.id);
      await cancelOrder(services, id, body.bookingIds);
      return readOrder(services, id);
    },
  });

  app.post('/orders/:id/abandon', {
    config: { audience: 'user' },
    schema: {
      summary: 'Release a hold, unless it has been paid in the meantime',
      params: idParams('id'),
      response: { 200: order },
    },
    async handler({ user, params }) {
      const { id } = await readOwnOrder(services, user.id, params.id);
      return abandonOrder(services, id);
    },
  });
}
