import { z } from 'zod';
import { idempotencyHeaders, onceInTransaction } from '../../http/idempotency.js';
import { languageOf } from '../../http/request-language.js';
import { cents, id, idParams, instant, pageOf, pageQuery } from '../../http/shapes.js';
import { calendarFile } from './calendar-file.js';
import { holdSpots } from './hold-spots.js';
import { listBookings, readBooking } from './read-bookings.js';
import { ORDER_FILTERS, listOrders, readOwnOrder } from './read-orders.js';
import { booking, order, wantedSpotsBody } from './shapes.js';

const hold = z.object({
  orderId: id,
  totalCents: cents,
  expiresAt: instant,
  bookings: z.array(booking),
});

export async function bookingRoutes(app, { services }) {
  app.post('/bookings', {
    config: { audience: 'user' },
    schema: {
      summary: 'Hold spots for 10 minutes, all or nothing',
      headers: idempotencyHeaders,
      body: wantedSpotsBody,
      response: { 201: hold },
    },
    handler(request, reply) {
      const { user, body } = request;
      reply.status(201);
      return onceInTransaction(services, request, (tx) => holdSpots(tx, user.id, body));
    },
  });

  app.get('/bookings', {
    config: { audience: 'user' },
    schema: {
      summary: 'List your bookings, newest first',
      querystring: pageQuery,
      response: { 200: pageOf(booking) },
    },
    handler: ({ user, query }) => listBookings(services, user.id, query),
  });

  app.get('/bookings/:id', {
    config: { audience: 'user' },
    schema: { summary: 'Read a booking', params: idParams('id'), response: { 200: booking } },
    handler: ({ user, params }) => readBooking(services, user.id, params.id),
  });

  app.get('/orders', {
    config: { audience: 'user' },
    schema: {
      summary: 'List your orders with their bookings, newest first',
      querystring: pageQuery.extend({ when: z.enum(Object.keys(ORDER_FILTERS)).optional() }),
      response: { 200: pageOf(order) },
    },
    handler: ({ user, query }) => listOrders(services, user.id, query),
  });

  app.get('/orders/:id', {
    config: { audience: 'user' },
    schema: { summary: 'Read an order', params: idParams('id'), response: { 200: order } },
    handler: ({ user, params }) => readOwnOrder(services, user.id, params.id),
  });

  app.get('/orders/:id/calendar.ics', {
    config: { audience: 'user' },
    schema: { summary: 'Fetch an order’s days as a calendar file', params: idParams('id') },
    async handler(request, reply) {
      const own = await readOwnOrder(services, request.user.id, request.params.id);
      reply.type('text/calendar; charset=utf-8');
      return calendarFile(own, { services, language: languageOf(request) });
    },
  });
}
