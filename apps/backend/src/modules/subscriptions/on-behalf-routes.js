import { subscriptionHolderField } from '@battigia/rules';
import { z } from 'zod';
import { inTransaction } from '../../db/database.js';
import { idempotencyHeaders, onceInTransaction } from '../../http/idempotency.js';
import { languageOf } from '../../http/request-language.js';
import { idParams, pageQuery } from '../../http/shapes.js';
import { found } from '../../refusal.js';
import { readLedger } from '../credit/read-ledger.js';
import { amountField, debit, ledger } from '../credit/shapes.js';
import { readCalendar } from './calendar.js';
import { changeHolder } from './enter-subscriptions.js';
import { redeemOnBehalf, releaseOnBehalf } from './on-behalf.js';
import { readSubscription } from './read-subscriptions.js';
import { calendar, releaseBody, subscription } from './shapes.js';

const ONE = '/establishments/:establishmentId/subscriptions/:id';

export async function onBehalfRoutes(app, { services }) {
  const config = { audience: 'manager' };
  const params = idParams('establishmentId', 'id');

  async function named(request, from = services) {
    const wanted = await readSubscription(from, request.params.id);
    return found(
      wanted.establishmentId === request.staff.establishmentId && wanted,
      'subscription',
    );
  }

  const doing = (action, request) => async (tx) =>
    action(tx, request.staff, await named(request, tx), request.body, languageOf(request));

  app.get(ONE, {
    config,
    schema: {
      summary: 'Read a subscriber’s subscription',
      params,
      response: { 200: subscription },
    },
    handler: (request) => named(request),
  });

  app.get(`${ONE}/days`, {
    config,
    schema: { summary: 'Read a subscriber’s calendar', params, response: { 200: calendar } },
    handler: async (request) => readCalendar(services, await named(request)),
  });

  app.get(`${ONE}/credit`, {
    config,
    schema: {
      summary: 'Read a subscriber’s ledger',
      params,
      querystring: pageQuery,
      response: { 200: ledger },
    },
    handler: async (request) => readLedger(services, await named(request), request.query),
  });

  app.put(`${ONE}/holder`, {
    config,
    schema: {
      summary: 'Correct the details that staff entered',
      params,
      body: subscriptionHolderField,
      response: { 200: subscription },
    },
    handler: (request) => inTransaction(services, doing(changeHolder, request)),
  });

  app.put(`${ONE}/released-days`, {
    config,
    schema: {
      summary: 'Release days or take them back for a subscriber',
      params,
      body: releaseBody,
      response: { 200: calendar },
    },
    handler: (request) => inTransaction(services, doing(releaseOnBehalf, request)),
  });

  app.post(`${ONE}/redeem`, {
    config,
    schema: {
      summary: 'Debit a subscriber’s credit without a code',
      params,
      headers: idempotencyHeaders,
      body: z.object({ amountCents: amountField }),
      response: { 200: debit },
    },
    handler: (request) => onceInTransaction(services, request, doing(redeemOnBehalf, request)),
  });
}
