import { AMENITIES, LIMITS, dateField } from '@battigia/rules';
import { z } from 'zod';
import {
  cents,
  commaListField,
  date,
  id,
  idField,
  instant,
  rangeQuery,
} from '../../http/shapes.js';

export const establishmentSummary = z.object({
  id,
  name: z.string(),
  town: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  photos: z.array(z.string()),
});

export const establishment = establishmentSummary.extend({
  description: z.string().nullable(),
  openingHours: z.string().nullable(),
  amenities: z.array(z.enum(AMENITIES)),
  seasonStart: date,
  seasonEnd: date,
  today: date,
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

export const availabilityQuery = rangeQuery(LIMITS.calendarDays).safeExtend({
  spotIds: commaListField(idField, LIMITS.spotsPerOrder, 'spots'),
});

const availableDay = z.object({
  date,
  dayState,
  cancellableUntil: instant,
  offers: z.array(z.object({ spotId: id, priceCents: cents, state: spotState })),
});

export const availability = z.object({ spots: z.array(spot), days: z.array(availableDay) });
