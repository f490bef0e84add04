import { LIMITS, dateField, daysBetween } from '@battigia/rules';
import { z } from 'zod';
import { cents, commaListField, date, id, idField, instant } from '../../http/shapes.js';

export const establishmentSummary = z.object({
  id,
  name: z.string(),
  town: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  photos: z.array(z.string()),
});

export const dayState = z.enum(['open', 'past', 'out_of_season', 'closed']);

const spotState = z.enum(['free', 'taken', 'not_online']);

export const spot = z.object({
  id,
  label: z.string(),
  row: z.int32(),
  col: z.int32(),
  loungers: z.int32(),
});

export const offeredSpot = spot.extend({ priceCents: cents, state: spotState });

export const stayPlanQuery = z.object({
  dates: commaListField(dateField, LIMITS.datesPerOrder, 'dates'),
});

export const stayPlan = z.object({ spots: z.array(offeredSpot) });

export const availabilityQuery = z
  .object({
    spotIds: commaListField(idField, LIMITS.spotsPerOrder, 'spots'),
    from: dateField,
    to: dateField,
  })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < LIMITS.calendarDays, {
    path: ['to'],
    error: `must end a range of 1 to ${LIMITS.calendarDays} days`,
  });

const availableDay = z.object({
  date,
  dayState,
  cancellableUntil: instant,
  offers: z.array(z.object({ spotId: id, priceCents: cents, state: spotState })),
});

export const availability = z.object({ spots: z.array(spot), days: z.array(availableDay) });
