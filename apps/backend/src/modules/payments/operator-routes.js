import { z } from 'zod';
import { cents, id, idParams, instant, noContent, pageOf, pageQuery } from '../../http/shapes.js';
import { PROBLEM_REASONS } from './problems.js';
import { dismissProblem, listProblems, retryProblem } from './review-problems.js';

const problem = z.object({
  id,
  reason: z.enum(Object.keys(PROBLEM_REASONS)),
  message: z.string(),
  detail: z.string().nullable().describe('The gateway’s own status or error code'),
  paymentId: z.string(),
  orderId: id,
  establishmentId: id,
  establishmentName: z.string(),
  amountCents: cents,
  createdAt: instant,
});

export async function paymentOperatorRoutes(app, { services }) {
  app.get('/payment-problems', {
    config: { audience: 'operator' },
    schema: {
      summary: 'List the payments and refunds that need a person',
      querystring: pageQuery,
      response: { 200: pageOf(problem) },
    },
    handler: ({ query }) => listProblems(services, query),
  });

  app.post('/payment-problems/:id/retry', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Try to settle a problem again now',
      params: idParams('id'),
      response: { 200: z.object({ resolved: z.boolean() }) },
    },
    handler: ({ params }) => retryProblem(services, params.id),
  });

  app.delete('/payment-problems/:id', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Mark a problem as dealt with',
      params: idParams('id'),
      response: { 204: noContent },
    },
    async handler({ params }, reply) {
      await dismissProblem(services, params.id);
      reply.status(204);
    },
  });
}
