import { dateField } from '@battigia/rules';
import { z } from 'zod';
import { cents, date, id, idParams, instant } from '../../http/shapes.js';
import { dayState, spot } from '../establishments/shapes.js';
import { readDayClose } from './read-day-close.js';
import { DESK_STATES, readDayPlan } from './read-day-plan.js';
import { readDay } from './read-day.js';
import { readWeek } from './read-week.js';
import { deskBooking, personName, takings, tillWay } from './shapes.js';

const count = z.int32();

const day = takings.extend({
  date,
  today: date,
  dayState,
  timeZone: z.string(),
  spots: count,
  freeSpots: count.describe('What the desk can still sell, online or not'),
  occupiedSpots: count.describe('Booked, being paid for, or used by their subscribers'),
  creditEarnedCents: cents.describe('What subscribers earn from the day’s resales'),
  bookings: z.array(deskBooking),
});

const deskSpot = spot.extend({
  priceCents: cents,
  soldOnline: z.boolean(),
  state: z.enum(DESK_STATES),
  bookingId: id.nullable(),
  orderId: id.nullable(),
  subscriptionId: id.nullable(),
  subscriberName: z.string().nullable(),
  blockReason: z.string().nullable(),
});

const weekDay = z.object({ date, dayState, spots: count, bookedSpots: count, seasonSpots: count });

const tillLine = z.object({
  paidWith: tillWay,
  takenCents: cents,
  returnedCents: cents,
});

const redemption = z.object({
  id,
  amountCents: cents,
  createdAt: instant,
  spotLabel: z.string(),
  customerName: personName,
  takenBy: personName,
});

const dayClose = takings.extend({
  date,
  timeZone: z.string(),
  till: z.array(tillLine).describe('Money that crossed the desk on this date, for any date'),
  creditRedeemedCents: cents,
  redemptions: z.array(redemption),
});

export async function dayRoutes(app, { services }) {
  const params = idParams('establishmentId');

  app.get('/establishments/:establishmentId/day', {
    config: { audience: 'staff' },
    schema: {
      summary: 'Read a day’s bookings and takings; the role staff sees only today’s',
      params,
      querystring: z.object({ date: dateField.optional() }),
      response: { 200: day },
    },
    handler: ({ staff, query }) => readDay(services, staff, query.date),
  });

  app.get('/establishments/:establishmentId/day-plan', {
    config: { audience: 'staff' },
    schema: {
      summary: 'Read the beach plan as staff see it; the role staff sees only today’s',
      params,
      querystring: z.object({ date: dateField }),
      response: { 200: z.object({ spots: z.array(deskSpot) }) },
    },
    handler: ({ staff, query }) => readDayPlan(services, staff, query.date),
  });

  app.get('/establishments/:establishmentId/week', {
    config: { audience: 'manager' },
    schema: {
      summary: 'Read seven days’ occupancy',
      params,
      querystring: z.object({ from: dateField.optional() }),
      response: { 200: z.object({ days: z.array(weekDay) }) },
    },
    handler: ({ staff, query }) => readWeek(services, staff.establishmentId, query.from),
  });

  app.get('/establishments/:establishmentId/day-close', {
    config: { audience: 'manager' },
    schema: {
      summary: 'Read a day’s takings, till and redeemed credit',
      params,
      querystring: z.object({ date: dateField.optional() }),
      response: { 200: dayClose },
    },
    handler: ({ staff, query }) => readDayClose(services, staff, query.date),
  });
}
