import { LIMITS, dateField } from '@battigia/rules';
import { z } from 'zod';
import { date, idParams, pageOf, rangeQuery, searchedPageQuery } from '../../http/shapes.js';
import { spot } from '../establishments/shapes.js';
import { findBookings } from './find-bookings.js';
import { OCCUPANCY_STATES, readOccupancy } from './read-occupancy.js';
import { deskBooking } from './shapes.js';

const bookingsQuery = searchedPageQuery.extend({
  from: dateField.optional(),
  to: dateField.optional(),
  status: z.enum(['confirmed', 'checked_in', 'cancelled']).optional(),
  paidWith: deskBooking.shape.paidWith.optional(),
});

const occupancy = z.object({
  dates: z.array(date),
  spots: z.array(spot.extend({ states: z.array(z.enum(OCCUPANCY_STATES)) })),
});

export async function deskListRoutes(app, { services }) {
  app.get('/establishments/:establishmentId/bookings', {
    config: { audience: 'manager' },
    schema: {
      summary: 'Find bookings by name, spot, short code or phone number',
      params: idParams('establishmentId'),
      querystring: bookingsQuery,
      response: { 200: pageOf(deskBooking) },
    },
    handler: ({ staff, query }) => findBookings(services, staff.establishmentId, query),
  });

  app.get('/establishments/:establishmentId/occupancy', {
    config: { audience: 'manager' },
    schema: {
      summary: 'Read every spot’s state over up to 31 days',
      params: idParams('establishmentId'),
      querystring: rangeQuery(LIMITS.datesPerOrder),
      response: { 200: occupancy },
    },
    handler: ({ staff, query }) => readOccupancy(services, staff.establishmentId, query),
  });
}
