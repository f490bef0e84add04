import { LIMITS, establishmentDetailsField, layoutSpotField } from '@battigia/rules';
import { z } from 'zod';
import { cents, id, idField, idParams, listField } from '../../http/shapes.js';
import { approveEstablishment } from './approve-establishment.js';
import { createEstablishment } from './create-establishment.js';
import { saveLayout } from './save-layout.js';
import { spot } from './shapes.js';

const layoutBody = z.object({
  version: z.int().describe('The version that was edited. A newer one is not replaced.').optional(),
  spots: listField(
    layoutSpotField.extend({ id: idField.optional() }),
    LIMITS.spotsPerEstablishment,
    'spots',
  ),
});

const layout = z.object({
  version: z.int32(),
  spots: z.array(spot.extend({ dayPriceCents: cents, soldOnline: z.boolean() })),
});

const payoutAccountField = z
  .string()
  .trim()
  .regex(/^[\w-]{1,64}$/, 'must be the id of a profile at the gateway');

export async function establishmentStaffRoutes(app, { services }) {
  app.post('/establishments', {
    config: { audience: 'user' },
    schema: {
      summary: 'Join the network, as the owner of a new establishment',
      body: establishmentDetailsField,
      response: { 201: z.object({ id }) },
    },
    handler({ user, body }, reply) {
      reply.status(201);
      return createEstablishment(services, user.id, body);
    },
  });

  app.put('/establishments/:establishmentId/layout', {
    config: { audience: 'manager' },
    schema: {
      summary: 'Replace the beach plan',
      params: idParams('establishmentId'),
      body: layoutBody,
      response: { 200: layout },
    },
    handler: ({ staff, body }) => saveLayout(services, staff, body),
  });

  app.post('/establishments/:establishmentId/approval', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Approve an establishment and link its payout account',
      params: idParams('establishmentId'),
      body: z.object({ payoutAccount: payoutAccountField }),
      response: { 200: z.object({ id, active: z.boolean(), payoutAccount: z.string() }) },
    },
    handler: ({ user, params, body }) =>
      approveEstablishment(services, user.id, { ...params, ...body }),
  });
}
