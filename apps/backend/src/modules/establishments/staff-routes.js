import { LIMITS, blockField, establishmentDetailsField, layoutSpotField } from '@battigia/rules';
import { z } from 'zod';
import { idempotencyHeaders, onceInTransaction } from '../../http/idempotency.js';
import {
  cents,
  date,
  id,
  idField,
  idParams,
  listField,
  noContent,
  pageOf,
  wholeList,
} from '../../http/shapes.js';
import { blockSpots, listBlocks, unblockSpots } from './blocks.js';
import { createEstablishment } from './create-establishment.js';
import { readLayout } from './read-layout.js';
import { saveLayout } from './save-layout.js';
import { spot } from './shapes.js';

const layoutBody = z.object({
  version: z.int().describe('The version that was edited. A newer one is not replaced.').optional(),
  spots: listField(
    layoutSpotField.extend({
      id: idField
        .nullish()
        .describe(
          'Null for a new spot. Left out, it is the unlisted spot with this label, if any.',
        ),
    }),
    LIMITS.spotsPerEstablishment,
    'spots',
  ),
});

const layout = z.object({
  version: z.int32(),
  spots: z.array(spot.extend({ dayPriceCents: cents, soldOnline: z.boolean() })),
});

const blockBody = blockField.safeExtend({
  spotIds: listField(idField, LIMITS.spotsPerEstablishment, 'spots').refine(
    (ids) => ids.length > 0,
    'must name a spot',
  ),
});

const block = z.object({
  id,
  from: date,
  to: date,
  reason: z.string(),
  spotIds: z.array(id),
  spotLabels: z.array(z.string()),
});

export async function establishmentStaffRoutes(app, { services }) {
  app.post('/establishments', {
    config: { audience: 'user' },
    schema: {
      summary: 'Join the network, as the owner of a new establishment',
      headers: idempotencyHeaders,
      body: establishmentDetailsField,
      response: { 201: z.object({ id }) },
    },
    handler(request, reply) {
      reply.status(201);
      return onceInTransaction(services, request, (tx) =>
        createEstablishment(tx, request.user.id, request.body),
      );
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

  app.get('/establishments/:establishmentId/layout', {
    config: { audience: 'manager' },
    schema: {
      summary: 'Read the beach plan for editing',
      params: idParams('establishmentId'),
      response: { 200: layout.extend({ subscribedSpotIds: z.array(spot.shape.id) }) },
    },
    handler: ({ staff }) => readLayout(services, staff.establishmentId),
  });

  app.get('/establishments/:establishmentId/blocks', {
    config: { audience: 'manager' },
    schema: {
      summary: 'List the blocks that are not over',
      params: idParams('establishmentId'),
      response: { 200: pageOf(block) },
    },
    handler: ({ staff }) => listBlocks(services, staff.establishmentId).then(wholeList),
  });

  app.post('/establishments/:establishmentId/blocks', {
    config: { audience: 'manager' },
    schema: {
      summary: 'Take spots off sale for some dates',
      params: idParams('establishmentId'),
      body: blockBody,
      response: { 204: noContent },
    },
    async handler({ staff, body }, reply) {
      await blockSpots(services, staff, body);
      reply.status(204);
    },
  });

  app.delete('/establishments/:establishmentId/blocks/:id', {
    config: { audience: 'manager' },
    schema: {
      summary: 'Lift a block',
      params: idParams('establishmentId', 'id'),
      response: { 204: noContent },
    },
    async handler({ staff, params }, reply) {
      await unblockSpots(services, staff, params.id);
      reply.status(204);
    },
  });
}
