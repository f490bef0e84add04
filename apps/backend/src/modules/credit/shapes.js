import { z } from 'zod';
import { cents, date, id, instant } from '../../http/shapes.js';

const entry = z.object({
  id,
  kind: z.enum(['earned', 'spent']),
  amountCents: cents.describe('Below zero when an earning is reversed'),
  date: date.nullable().describe('The day that was resold'),
  createdAt: instant,
});

export const ledger = z.object({
  balanceCents: cents,
  owedCents: cents,
  entries: z.array(entry),
  nextCursor: z.string().nullable(),
});

export const redemption = z.object({
  used: z.boolean(),
  amountCents: cents.nullable(),
  redeemedAt: instant.nullable(),
  balanceCents: cents,
});

export const amountField = z.int('must be a whole number of cents').min(1, 'must be more than 0');

export const debit = z.object({ amountCents: cents, balanceCents: cents });
