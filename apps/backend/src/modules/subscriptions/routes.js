import { subscriptionRequestField } from '@battigia/rules';
import { inTransaction } from '../../db/database.js';
import { idempotencyHeaders, onceInTransaction } from '../../http/idempotency.js';
import { idField, idParams, noContent, pageOf, pageQuery } from '../../http/shapes.js';
import { readCalendar } from './calendar.js';
import { listOwnSubscriptions, readOwnSubscription } from './read-subscriptions.js';
import { releaseDays } from './release-days.js';
import { correctRequest, requestSubscription, withdrawRequest } from './requests.js';
import { calendar, releaseBody, subscription } from './shapes.js';

export async function subscriptionRoutes(app, { services }) {
  const own = ({ user, params }, id = params.id) => readOwnSubscription(services, user.id, id);

  app.post('/subscriptions', {
    config: { audience: 'user' },
    schema: {
      summary: 'Register a season subscription, for the beach to confirm',
      headers: idempotencyHeaders,
      body: subscriptionRequestField.safeExtend({ establishmentId: idField }),
      response: { 201: subscription },
    },
    handler(request, reply) {
      const { user, body } = request;
      reply.status(201);
      return onceInTransaction(services, request, (tx) => requestSubscription(tx, user.id, body));
    },
  });

  app.get('/subscriptions', {
    config: { audience: 'user' },
    schema: {
      summary: 'List your subscriptions, newest first',
      querystring: pageQuery,
      response: { 200: pageOf(subscription) },
    },
    handler: ({ user, query }) => listOwnSubscriptions(services, user.id, query),
  });

  app.get('/subscriptions/:id', {
    config: { audience: 'user' },
    schema: {
      summary: 'Read a subscription',
      params: idParams('id'),
      response: { 200: subscription },
    },
    handler: (request) => own(request),
  });

  app.put('/subscriptions/:id', {
    config: { audience: 'user' },
    schema: {
      summary: 'Correct a pending or rejected request',
      params: idParams('id'),
      body: subscriptionRequestField,
      response: { 200: subscription },
    },
    handler: async (request) => correctRequest(services, await own(request), request.body),
  });

  app.delete('/subscriptions/:id', {
    config: { audience: 'user' },
    schema: {
      summary: 'Withdraw a pending or rejected request',
      params: idParams('id'),
      response: { 204: noContent },
    },
    async handler(request, reply) {
      await withdrawRequest(services, await own(request));
      reply.status(204);
    },
  });

  app.get('/subscriptions/:id/days', {
    config: { audience: 'user' },
    schema: {
      summary: 'Read a subscription’s calendar',
      params: idParams('id'),
      response: { 200: calendar },
    },
    handler: async (request) => readCalendar(services, await own(request)),
  });

  app.put('/released-days', {
    config: { audience: 'user' },
    schema: {
      summary: 'Release days or take them back, all or nothing',
      body: releaseBody.extend({ subscriptionId: idField }),
      response: { 200: calendar },
    },
    async handler(request) {
      const wanted = await own(request, request.body.subscriptionId);
      return inTransaction(services, (tx) => releaseDays(tx, wanted, request.body));
    },
  });
}
