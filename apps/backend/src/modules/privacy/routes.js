import { z } from 'zod';
import { cents, id, noContent } from '../../http/shapes.js';
import { deleteAccount, previewDeletion } from './delete-account.js';
import { exportAccount } from './export-account.js';
import { handOverToOperator } from './hand-over.js';

const deletion = z.object({
  soleOwnerOf: z.array(z.object({ id, name: z.string() })).describe('To be handed over first'),
  refundedBookings: z.int32(),
  refundCents: cents,
  lostBookings: z.int32().describe('Still to come, but past their cancellation deadline'),
  endedSubscriptions: z.int32(),
  forfeitedCreditCents: cents,
});

export async function privacyRoutes(app, { services }) {
  app.get('/me/data', {
    config: { audience: 'user' },
    schema: {
      summary: 'Download all that is stored about you',
      response: { 200: z.looseObject({}) },
    },
    handler: ({ user }) => exportAccount(services, user.id),
  });

  app.get('/me/deletion', {
    config: { audience: 'user' },
    schema: { summary: 'See what deleting your account would do', response: { 200: deletion } },
    handler: ({ user }) => previewDeletion(services, user.id),
  });

  app.post('/me/hand-over', {
    config: { audience: 'user' },
    schema: {
      summary: 'Make the operator an owner of the beaches that only you own, and suspend them',
      response: { 204: noContent },
    },
    async handler({ user }, reply) {
      await handOverToOperator(services, user);
      reply.status(204);
    },
  });

  app.delete('/me', {
    config: { audience: 'user' },
    schema: { summary: 'Delete your account', response: { 204: noContent } },
    async handler({ user }, reply) {
      await deleteAccount(services, user.id);
      reply.status(204);
    },
  });
}
