import { pricePeriodField } from '@battigia/rules';
import { z } from 'zod';
import {
  cents,
  date,
  id,
  idParams,
  noContent,
  pageOf,
  rangeQuery,
  wholeList,
} from '../../http/shapes.js';
import { listPeriods, readPriceCalendar, removePeriod, savePeriod } from './price-periods.js';

const PERIODS = '/establishments/:establishmentId/price-periods';

// Six weeks fill any month's page of a calendar.
const MAX_CALENDAR_DAYS = 42;

const period = z.object({
  id,
  name: z.string(),
  from: date,
  to: date,
  weekendsOnly: z.boolean(),
  rowPricesCents: z.array(cents.nullable()),
});

const pricedDay = z.object({
  date,
  rows: z.array(z.object({ row: z.int32(), lowestCents: cents, highestCents: cents })),
});

export async function priceRoutes(app, { services }) {
  const config = { audience: 'manager' };

  app.get(PERIODS, {
    config,
    schema: {
      summary: 'List the price periods',
      params: idParams('establishmentId'),
      response: { 200: pageOf(period) },
    },
    handler: ({ staff }) => listPeriods(services, staff.establishmentId).then(wholeList),
  });

  app.post(PERIODS, {
    config,
    schema: {
      summary: 'Add a price period',
      params: idParams('establishmentId'),
      body: pricePeriodField,
      response: { 201: period },
    },
    handler({ staff, body }, reply) {
      reply.status(201);
      return savePeriod(services, staff, body);
    },
  });

  app.put(`${PERIODS}/:id`, {
    config,
    schema: {
      summary: 'Change a price period',
      params: idParams('establishmentId', 'id'),
      body: pricePeriodField,
      response: { 200: period },
    },
    handler: ({ staff, params, body }) => savePeriod(services, staff, { ...body, id: params.id }),
  });

  app.delete(`${PERIODS}/:id`, {
    config,
    schema: {
      summary: 'Remove a price period',
      params: idParams('establishmentId', 'id'),
      response: { 204: noContent },
    },
    async handler({ staff, params }, reply) {
      await removePeriod(services, staff, params.id);
      reply.status(204);
    },
  });

  app.get('/establishments/:establishmentId/prices', {
    config,
    schema: {
      summary: 'Read the price that results for each row, day by day',
      params: idParams('establishmentId'),
      querystring: rangeQuery(MAX_CALENDAR_DAYS),
      response: { 200: z.object({ days: z.array(pricedDay) }) },
    },
    handler: ({ staff, query }) => readPriceCalendar(services, staff.establishmentId, query),
  });
}
