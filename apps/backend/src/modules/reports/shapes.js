import { z } from 'zod';
import { cents, date, id, instant } from '../../http/shapes.js';

// A season's sums can pass the 32 bits that are enough for one amount.
const sum = z.int();

const money = z.object({
  takingsCents: sum.describe('Online, cash and card together, with refunds already left out'),
  onlineCents: sum,
  cashCents: sum,
  cardCents: sum,
  resaleCents: sum.describe('The part of the takings that came from subscribers’ released days'),
  unpaidCents: sum,
  refundsCents: sum,
  owedRefundsCents: sum.describe('The part of the refunds that is still in the till'),
  pendingRefundsCents: sum.describe('The part of the refunds that is still on its way'),
  failedRefundsCents: sum.describe('The part of the refunds that the gateway refused'),
  creditEarnedCents: sum.describe('Less reversals'),
  creditSpentCents: sum,
});

const day = money.extend({
  date,
  isOpen: z.boolean().describe('In season, and not closed'),
  spots: z.int32(),
  bookedSpots: z.int32(),
  seasonSpots: z.int32(),
});

export const takings = z.object({ totals: money, days: z.array(day) });

const openRefund = z.object({
  id,
  orderId: id,
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  amountCents: cents,
  status: z.enum(['owed', 'pending', 'failed']).describe('Owed is for staff to hand back'),
  deferred: z.boolean().describe('It will be sent when the stay ends'),
  nextTryAt: instant.nullable(),
  createdAt: instant,
});

export const balances = z.object({
  credit: z.object({ outstandingCents: sum, owedCents: sum, forfeitedCents: sum }),
  refunds: z.object({
    count: z.int32(),
    failedCount: z.int32(),
    owedCount: z.int32(),
    totalCents: sum,
    items: z.array(openRefund),
  }),
});
