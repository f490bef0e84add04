import { deskCustomerField } from '@battigia/rules';
import { z } from 'zod';
import { idempotencyHeaders, onceInTransaction } from '../../http/idempotency.js';
import { cents, id, idParams, scanBody } from '../../http/shapes.js';
import { limitingWrongCodes } from '../accounts/scan-limit.js';
import { booking, wantedSpotsBody } from '../bookings/shapes.js';
import { readAvailability } from '../establishments/read-availability.js';
import { readStayPlan } from '../establishments/read-plan.js';
import {
  availability,
  availabilityQuery,
  stayPlan,
  stayPlanQuery,
} from '../establishments/shapes.js';
import { checkInByCode } from './check-in.js';
import { sellAtDesk } from './sell-at-desk.js';
import { deskBooking } from './shapes.js';

const saleBody = wantedSpotsBody.extend({
  ...deskCustomerField.shape,
  arrived: z.boolean().default(false).describe('Also check in the bookings that are for today'),
});

export async function gateRoutes(app, { services }) {
  app.post('/check-ins', {
    config: { audience: 'staff' },
    schema: {
      summary: 'Check a guest in by QR code or short code',
      body: scanBody,
      response: { 200: deskBooking.extend({ companions: z.array(deskBooking), dueCents: cents }) },
    },
    handler: ({ staff, body }) =>
      limitingWrongCodes(services, staff.userId, () => checkInByCode(services, staff, body.code)),
  });

  app.post('/establishments/:establishmentId/desk-sales', {
    config: { audience: 'staff' },
    schema: {
      summary: 'Sell spots at the desk',
      params: idParams('establishmentId'),
      headers: idempotencyHeaders,
      body: saleBody,
      response: { 201: z.object({ orderId: id, totalCents: cents, bookings: z.array(booking) }) },
    },
    handler(request, reply) {
      const { staff, body } = request;
      reply.status(201);
      return onceInTransaction(services, request, (tx) => sellAtDesk(tx, staff, body));
    },
  });

  app.get('/establishments/:establishmentId/desk-availability', {
    config: { audience: 'staff' },
    schema: {
      summary: 'Read some spots day by day, counting those that are not online as free',
      params: idParams('establishmentId'),
      querystring: availabilityQuery,
      response: { 200: availability },
    },
    handler: ({ user, params, query }) =>
      readAvailability(services, user.id, { ...params, ...query, atDesk: true }),
  });

  app.get('/establishments/:establishmentId/desk-stay-spots', {
    config: { audience: 'staff' },
    schema: {
      summary: 'Read the plan over several dates, counting spots that are not online as free',
      params: idParams('establishmentId'),
      querystring: stayPlanQuery,
      response: { 200: stayPlan },
    },
    handler: ({ user, params, query }) =>
      readStayPlan(services, user.id, { ...params, ...query, atDesk: true }),
  });
}
