import { AMENITIES, dateField } from '@battigia/rules';
import { z } from 'zod';
import { cents, commaListField, date, pageOf, searchedPageQuery } from '../../http/shapes.js';
import { establishmentSummary } from '../establishments/shapes.js';
import { cursorField } from './cursor.js';

const degrees = (limit) => z.string().trim().min(1).pipe(z.coerce.number().min(-limit).max(limit));
const [latitude, longitude] = [90, 180].map(degrees);

const positionField = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.tuple([latitude, longitude], 'must be a latitude and a longitude, such as 43.86,10.24'))
  .transform(([lat, lng]) => ({ lat, lng }));

const filters = {
  q: searchedPageQuery.shape.q,
  date: dateField.optional(),
  amenities: commaListField(z.enum(AMENITIES), AMENITIES.length, 'amenities')
    .optional()
    .describe(`Only those that have all of these, separated by commas: ${AMENITIES.join(', ')}`),
};

export const searchQuery = searchedPageQuery.extend({
  ...filters,
  near: positionField.optional().describe('Nearest first from "lat,lng", rounded to 0.02 degrees'),
  cursor: cursorField.optional(),
});

export const mapQuery = z
  .object({ ...filters, south: latitude, west: longitude, north: latitude, east: longitude })
  .refine(({ south, north }) => south <= north, {
    path: ['north'],
    error: 'must not be less than south',
  })
  .refine(({ west, east }) => west <= east, {
    path: ['east'],
    error: 'must not be less than west',
  });

const NOT_LISTED = { address: true, phone: true, timeZone: true };

export const listing = establishmentSummary.omit(NOT_LISTED).extend({
  seasonStart: date,
  seasonEnd: date,
  priceFromCents: cents.nullable(),
  freeSpots: z.int32(),
});

const match = listing.extend({
  matchGrade: z.int32().describe('The lower, the better it matches the text'),
});

export const searchPage = pageOf(match).extend({ nextFreeDate: date.nullable() });

const group = z.object({
  count: z.int32().describe('Matches that are in season on the date, with a free spot or not'),
  lat: z.number(),
  lng: z.number(),
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});

export const mapView = z.object({ pins: z.array(listing), groups: z.array(group) });
