import { z } from 'zod';
import { cents, id } from '../../http/shapes.js';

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

export const spotState = z.enum(['free', 'taken', 'not_online']);

export const spot = z.object({
  id,
  label: z.string(),
  row: z.int32(),
  col: z.int32(),
  loungers: z.int32(),
});

export const offeredSpot = spot.extend({ priceCents: cents, state: spotState });
