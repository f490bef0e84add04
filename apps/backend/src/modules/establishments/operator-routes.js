import { payoutAccountField } from '@battigia/rules';
import { z } from 'zod';
import { inTransaction } from '../../db/database.js';
import {
  date,
  id,
  idParams,
  instant,
  noContent,
  pageOf,
  searchedPageQuery,
} from '../../http/shapes.js';
import { approveEstablishment } from './approve-establishment.js';
import { NETWORK_STATUSES, listNetwork, stopOnlineSales } from './network.js';

const member = z.object({
  id,
  name: z.string(),
  town: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  seasonStart: date,
  seasonEnd: date,
  status: z.enum(NETWORK_STATUSES),
  payoutAccount: z.string().nullable(),
  ownerEmails: z.array(z.string()),
  spots: z.int32(),
  createdAt: instant,
});

export async function networkRoutes(app, { services }) {
  app.get('/network', {
    config: { audience: 'operator' },
    schema: {
      summary: 'List the establishments that have joined, newest first',
      querystring: searchedPageQuery.extend({ status: z.enum(NETWORK_STATUSES).optional() }),
      response: { 200: pageOf(member) },
    },
    handler: ({ query }) => listNetwork(services, query),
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

  app.delete('/establishments/:establishmentId/approval', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Suspend an establishment’s online sales',
      params: idParams('establishmentId'),
      response: { 204: noContent },
    },
    async handler({ user, params }, reply) {
      await inTransaction(services, (tx) => stopOnlineSales(tx, { ...params, userId: user.id }));
      reply.status(204);
    },
  });
}
