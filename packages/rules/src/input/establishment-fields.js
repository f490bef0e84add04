import { z } from 'zod';
import { DEFAULT_TIME_ZONE, isTimeZone } from '../dates.js';
import { LIMITS } from '../limits.js';
import {
  dateField,
  dayPriceField,
  isInOrder,
  lineField,
  optional,
  phoneField,
  reasonField,
} from './fields.js';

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
  .refine(...isInOrder('seasonStart', 'seasonEnd'));

export const AMENITIES = [
  'bar',
  'restaurant',
  'showers',
  'cabins',
  'parking',
  'wifi',
  'pool',
  'play_area',
  'dogs',
  'accessible',
];

const descriptionField = z
  .string()
  .overwrite((text) => text.normalize().replace(/\r\n?/g, '\n').replace(/\t/g, ' ').trim())
  .max(LIMITS.descriptionLength, `must be at most ${LIMITS.descriptionLength} characters`)
  .refine((text) => !/[^\P{Cc}\n]|\p{Cs}/u.test(text), 'must not contain control characters');

export const establishmentSettingsField = establishmentDetailsField.safeExtend({
  description: optional(descriptionField),
  phone: optional(phoneField),
  openingHours: optional(lineField()),
  amenities: z
    .array(z.enum(AMENITIES))
    .max(AMENITIES.length)
    .transform((chosen) => AMENITIES.filter((each) => chosen.includes(each))),
  creditPercent: between(z.int(), 0, 100),
});

export const pricePeriodField = z
  .object({
    name: lineField(),
    from: dateField,
    to: dateField,
    weekendsOnly: z.boolean().default(false),
    rowPricesCents: z
      .array(dayPriceField.nullable())
      .max(LIMITS.planRows)
      .refine((prices) => prices.some(Boolean), 'must price at least one row'),
  })
  .refine(...isInOrder('from', 'to'));

export const blockField = z
  .object({ from: dateField, to: dateField, reason: reasonField })
  .refine(...isInOrder('from', 'to'));

export const layoutSpotField = z.object({
  label: spotLabelField,
  row: between(z.int(), 1, LIMITS.planRows),
  col: between(z.int(), 1, LIMITS.planColumns),
  loungers: between(z.int(), 0, LIMITS.loungersPerSpot).default(2),
  dayPriceCents: dayPriceField,
  soldOnline: z.boolean(),
});

export const payoutAccountField = z
  .string()
  .trim()
  .regex(/^[\w-]{1,64}$/, 'must be the id of a profile at the gateway');
