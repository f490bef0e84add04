import { LIMITS, dateField } from '@battigia/rules';
import { z } from 'zod';
import { cents, date, id, idField, instant, listField } from '../../http/shapes.js';
import { establishmentSummary } from '../establishments/shapes.js';

const areDistinct = (items) =>
  new Set(items.map((item) => item.spotId + item.date)).size === items.length;

export const wantedSpotsBody = z.object({
  items: listField(
    z.object({ spotId: idField, date: dateField }),
    LIMITS.spotsPerOrder * LIMITS.datesPerOrder,
    `bookings (${LIMITS.spotsPerOrder} spots on ${LIMITS.datesPerOrder} dates)`,
  )
    .refine((items) => items.length > 0, 'must name a spot and a date')
    .refine(areDistinct, 'must not name a spot twice for one date'),
  totalCents: z.int().min(0).describe('The total that the buyer was shown'),
});

export const bookingIdsField = listField(
  idField,
  LIMITS.spotsPerOrder * LIMITS.datesPerOrder,
  'bookings',
);

export const booking = z.object({
  id,
  orderId: id,
  establishmentId: id,
  establishmentName: z.string(),
  spotId: id,
  spotLabel: z.string(),
  row: z.int32(),
  loungers: z.int32(),
  date,
  amountCents: cents,
  status: z.enum(['held', 'confirmed', 'checked_in', 'cancelled', 'expired']),
  source: z.enum(['direct', 'resale']),
  qr: z.string().describe('The text in the QR code'),
  shortCode: z.string(),
  cancellableUntil: instant,
  checkedInAt: instant.nullable(),
  cancelReason: z.string().nullable().describe('Given when the beach cancelled'),
  refundStatus: z.enum(['pending', 'done', 'failed']).nullable(),
  refundDeferred: z.boolean().describe('True when the refund waits for the end of the stay'),
});

export const order = z.object({
  id,
  status: z.enum(['held', 'capturing', 'confirmed', 'expired']),
  endReason: z.enum(['ran_out', 'refused', 'abandoned']).nullable(),
  refusalReason: z.string().nullable(),
  totalCents: cents,
  expiresAt: instant,
  createdAt: instant,
  today: date.describe('The date at the beach'),
  establishment: establishmentSummary,
  bookings: z.array(booking),
});
