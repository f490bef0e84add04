import { LIMITS, subscriptionHolderField, subscriptionRequestField } from '@battigia/rules';
import { z } from 'zod';
import { inTransaction } from '../../db/database.js';
import { languageOf } from '../../http/request-language.js';
import { idField, idParams, listField, pageOf, wholeList } from '../../http/shapes.js';
import { addSubscription } from './enter-subscriptions.js';
import { listRenewable, renewSubscriptions } from './renew.js';
import { subscription } from './shapes.js';

const renewal = subscription.pick({
  id: true,
  customerName: true,
  spotLabel: true,
  seasonStart: true,
  seasonEnd: true,
});

export async function subscriptionOfficeRoutes(app, { services }) {
  const config = { audience: 'manager' };
  const params = idParams('establishmentId');

  app.post('/establishments/:establishmentId/subscriptions', {
    config,
    schema: {
      summary: 'Add a confirmed subscription, for someone who may not have the app',
      params,
      body: subscriptionRequestField.safeExtend(subscriptionHolderField.shape),
      response: { 201: subscription },
    },
    handler(request, reply) {
      const { staff, body } = request;
      reply.status(201);
      return inTransaction(services, (tx) => addSubscription(tx, staff, body, languageOf(request)));
    },
  });

  app.get('/establishments/:establishmentId/renewals', {
    config,
    schema: {
      summary: 'List last season’s subscriptions, with the dates they would get',
      params,
      response: { 200: pageOf(renewal) },
    },
    handler: ({ staff }) => listRenewable(services, staff.establishmentId).then(wholeList),
  });

  app.post('/establishments/:establishmentId/renewals', {
    config,
    schema: {
      summary: 'Renew subscriptions for this season; safe to repeat',
      params,
      body: z.object({ subscriptionIds: listField(idField, LIMITS.sheetRows, 'subscriptions') }),
      response: { 200: z.object({ renewed: z.int32() }) },
    },
    handler(request) {
      const { staff, body } = request;
      return inTransaction(services, (tx) =>
        renewSubscriptions(tx, staff, body.subscriptionIds, languageOf(request)),
      );
    },
  });
}
