import { noteField } from '@battigia/rules';
import { z } from 'zod';
import { inTransaction } from '../../db/database.js';
import { date, idField, idParams, pageOf, searchedPageQuery } from '../../http/shapes.js';
import { notFound } from '../../refusal.js';
import { decideRequest, endSubscription } from './decide.js';
import { countByStatus, listForStaff } from './list-for-staff.js';
import { readSubscription } from './read-subscriptions.js';
import { subscription, subscriptionStatus } from './shapes.js';

const rival = subscription.pick({
  id: true,
  customerName: true,
  seasonStart: true,
  seasonEnd: true,
});

const subscriptionWithClashes = subscription.extend({
  rivals: z.array(rival).describe('Confirmed subscriptions that rule a pending one out'),
  bookedDates: z.array(date).describe('Bookings that would stand if a pending one is confirmed'),
});

const counts = z.object(
  Object.fromEntries(subscriptionStatus.options.map((status) => [status, z.int32()])),
);

const decisionBody = z.object({
  decision: z.enum(['confirm', 'reject']),
  reason: noteField.optional().describe('Shown to the subscriber with a rejection'),
  putOnline: z.boolean().default(false).describe('Also sell the spot online, when confirming'),
});

async function establishmentOf(services, { params }) {
  if (!idField.safeParse(params.id).success) throw notFound('subscription');
  return (await readSubscription(services, params.id)).establishmentId;
}

export async function subscriptionStaffRoutes(app, { services }) {
  app.get('/establishments/:establishmentId/subscriptions', {
    config: { audience: 'manager' },
    schema: {
      summary: 'List an establishment’s subscriptions',
      params: idParams('establishmentId'),
      querystring: searchedPageQuery.extend({
        status: subscriptionStatus.optional(),
        order: z.enum(['newest', 'spot']).default('newest'),
      }),
      response: { 200: pageOf(subscriptionWithClashes) },
    },
    handler: ({ staff, query }) => listForStaff(services, staff.establishmentId, query),
  });

  app.get('/establishments/:establishmentId/subscriptions/counts', {
    config: { audience: 'manager' },
    schema: {
      summary: 'Count an establishment’s subscriptions by status',
      params: idParams('establishmentId'),
      response: { 200: counts },
    },
    handler: ({ staff }) => countByStatus(services, staff.establishmentId),
  });

  app.post('/subscriptions/:id/decision', {
    config: { audience: 'manager', establishmentOf },
    schema: {
      summary: 'Confirm or reject a request',
      params: idParams('id'),
      body: decisionBody,
      response: { 200: subscription },
    },
    handler: async ({ staff, params, body }) =>
      decideRequest(services, staff, await readSubscription(services, params.id), body),
  });

  app.post('/subscriptions/:id/end', {
    config: { audience: 'manager', establishmentOf },
    schema: {
      summary: 'End a subscription early',
      params: idParams('id'),
      response: { 200: subscription },
    },
    handler: ({ staff, params }) =>
      inTransaction(services, async (tx) =>
        endSubscription(tx, staff, await readSubscription(tx, params.id)),
      ),
  });
}
