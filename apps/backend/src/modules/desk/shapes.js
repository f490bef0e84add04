import { z } from 'zod';
import { cents, date, id, instant } from '../../http/shapes.js';
import { booking } from '../bookings/shapes.js';

const paidWith = z.enum(['online', 'cash', 'card', 'later']);

export const tillWay = paidWith.extract(['cash', 'card']);

export const personName = z.string().nullable().describe('Null once the account is deleted');

export const deskBooking = booking
  .pick({
    id: true,
    orderId: true,
    spotId: true,
    spotLabel: true,
    date: true,
    status: true,
    source: true,
    amountCents: true,
    shortCode: true,
    checkedInAt: true,
    cancelReason: true,
  })
  .extend({
    customerName: personName,
    paidWith,
    isPaid: z.boolean(),
    refundStatus: z
      .enum(['owed', 'pending', 'done', 'failed'])
      .nullable()
      .describe('A desk sale’s is owed until staff have handed it back'),
    createdAt: instant,
  });

export const takings = z.object({
  takingsCents: cents.describe('Paid for bookings that stand: online, cash and card together'),
  onlineCents: cents,
  cashCents: cents,
  cardCents: cents,
  unpaidCents: cents,
  refundsCents: cents,
});

const historyEntry = z.object({
  action: z.enum([
    'booked_online',
    'desk_sale',
    'payment_taken',
    'checked_in',
    'check_in_undone',
    'bookings_moved',
    'bookings_cancelled',
    'refund_handed_back',
  ]),
  actorName: personName,
  at: instant,
  details: z
    .object({
      spotLabels: z.array(z.string()),
      dates: z.array(date),
      amountCents: cents,
      toSpotLabel: z.string(),
      reason: z.string(),
      paidWith,
    })
    .partial(),
});

export const orderSheet = z.object({
  id,
  customerName: personName,
  customerPhone: z.string().nullable(),
  note: z.string().nullable(),
  paidWith,
  totalCents: cents,
  dueCents: cents,
  today: date,
  timeZone: z.string(),
  bookings: z.array(deskBooking),
  history: z.array(historyEntry),
});
