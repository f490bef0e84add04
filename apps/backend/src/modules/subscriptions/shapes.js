import { LIMITS, dateField } from '@battigia/rules';
import { z } from 'zod';
import { cents, date, id, instant, listField } from '../../http/shapes.js';
import { establishmentSummary } from '../establishments/shapes.js';
import { LOCK_REFUSALS } from './release-days.js';

export const subscriptionStatus = z.enum(['pending', 'confirmed', 'rejected', 'ended']);

export const subscription = z.object({
  id,
  status: subscriptionStatus,
  rejectionReason: z.string().nullable(),
  customerName: z.string().nullable(),
  holderName: z.string().nullable().describe('Set when staff entered the subscription'),
  holderEmail: z.string().nullable(),
  holderPhone: z.string().nullable(),
  spotId: id,
  spotLabel: z.string(),
  soldOnline: z.boolean().describe('When false, only the desk can resell a released day'),
  number: z.string().nullable(),
  seasonStart: date,
  seasonEnd: date,
  balanceCents: cents,
  owedCents: cents,
  creditPercent: z.int32(),
  createdAt: instant,
  today: date.describe('The date at the beach'),
  establishmentId: id,
  establishment: establishmentSummary,
});

const day = z.object({
  date,
  state: z.enum(['own', 'released', 'resold', 'locked']),
  lockReason: z.enum(Object.keys(LOCK_REFUSALS)).nullable().describe('Why it cannot change now'),
  isOnSale: z.boolean().describe('A day released in time stays on sale once it is locked'),
  creditCents: cents.describe('What the day has earned, or would earn if it were resold'),
});

export const calendar = z.object({ days: z.array(day) });

export const releaseBody = z.object({
  dates: listField(dateField, LIMITS.calendarDays, 'dates')
    .refine((dates) => dates.length > 0, 'must name a date')
    .transform((dates) => [...new Set(dates)]),
  released: z.boolean(),
});
