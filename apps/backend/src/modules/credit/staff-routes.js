import { z } from 'zod';
import { idempotencyHeaders, onceInTransaction } from '../../http/idempotency.js';
import { cents, id, idParams, instant, scanBody } from '../../http/shapes.js';
import { limitingWrongCodes } from '../accounts/scan-limit.js';
import { readRedemption } from './redeem-tokens.js';
import { previewRedeem, redeem } from './redeem.js';
import { amountField, debit, redemption } from './shapes.js';

const preview = z.object({
  tokenId: id,
  expiresAt: instant,
  customerName: z.string().nullable(),
  spotLabel: z.string(),
  balanceCents: cents,
  cancellableCents: cents.describe('The part earned by bookings that can still be cancelled'),
});

export async function creditStaffRoutes(app, { services }) {
  app.post('/redeem/preview', {
    config: { audience: 'staff' },
    schema: {
      summary: 'See whose credit a code stands for',
      body: scanBody,
      response: { 200: preview },
    },
    handler: ({ staff, body }) =>
      limitingWrongCodes(services, staff.userId, () => previewRedeem(services, staff, body.code)),
  });

  app.post('/redeem', {
    config: { audience: 'staff' },
    schema: {
      summary: 'Debit credit and use the code up',
      headers: idempotencyHeaders,
      body: scanBody.extend({ amountCents: amountField }),
      response: { 200: debit },
    },
    handler(request) {
      const { staff, body } = request;
      return limitingWrongCodes(services, staff.userId, () =>
        onceInTransaction(services, request, (tx) => redeem(tx, staff, body)),
      );
    },
  });

  app.get('/establishments/:establishmentId/redeem-tokens/:id', {
    config: { audience: 'staff' },
    schema: {
      summary: 'Find out whether a debit went through, after its reply was lost',
      params: idParams('establishmentId', 'id'),
      response: { 200: redemption.extend({ redeemedBy: id.nullable() }) },
    },
    handler: ({ staff, params }) =>
      readRedemption(services, params.id, { establishmentId: staff.establishmentId }),
  });
}
