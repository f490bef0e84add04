import { z } from 'zod';
import { DEFAULT_TIME_ZONE, isTimeZone } from './dates.js';
import { dateField, dayPriceField, lineField } from './fields.js';
import { LIMITS } from './limits.js';

const between = (number, min, max) =>
  number.min(min, `must be at least ${min}`).max(max, `must be at most ${max}`);

export const spotLabelField = lineField(LIMITS.spotLabelLength);

export const establishmentDetailsField = z
  .object({
    name: lineField(),
    town: lineField(),
    address: lineField(LIMITS.addressLength),
    lat: between(z.number(), -90, 90),
    lng: between(z.number(), -180, 180),
    timeZone: z
      .string()
      .refine(isTimeZone, `must be a time zone such as ${DEFAULT_TIME_ZONE}`)
      .default(DEFAULT_TIME_ZONE),
    seasonStart: dateField,
    seasonEnd: dateField,
  })
  .refine(({ seasonStart, seasonEnd }) => seasonStart <= seasonEnd, {
    path: ['seasonEnd'],
    error: 'must not be before the start of the season',
  });

export const layoutSpotField = z.object({
  label: spotLabelField,
  row: between(z.int(), 1, LIMITS.planRows),
  col: between(z.int(), 1, LIMITS.planColumns),
  loungers: between(z.int(), 0, LIMITS.loungersPerSpot).default(2),
  dayPriceCents: dayPriceField,
  soldOnline: z.boolean(),
});
