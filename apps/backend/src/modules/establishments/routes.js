import { dateField } from '@battigia/rules';
import { z } from 'zod';
import { CACHE_FOR_GOOD } from '../../http/caching.js';
import { date, idParams } from '../../http/shapes.js';
import { readPhoto } from './photos.js';
import { readAvailability } from './read-availability.js';
import { readEstablishment } from './read-establishment.js';
import { readPlanJson, readStayPlan } from './read-plan.js';
import {
  availability,
  availabilityQuery,
  dayState,
  establishment,
  offeredSpot,
  stayPlan,
  stayPlanQuery,
} from './shapes.js';

export async function establishmentRoutes(app, { services }) {
  app.get('/establishments/:establishmentId', {
    config: { audience: 'user' },
    schema: {
      summary: 'Read an establishment',
      params: idParams('establishmentId'),
      response: {
        200: establishment,
      },
    },
    handler: ({ user, params }) => readEstablishment(services, user.id, params.establishmentId),
  });

  app.get('/establishments/:establishmentId/spots', {
    config: { audience: 'user' },
    schema: {
      summary: 'Read the beach plan on a date, by default today',
      params: idParams('establishmentId'),
      querystring: z.object({ date: dateField.optional() }),
      response: { 200: z.object({ date, dayState, spots: z.array(offeredSpot) }) },
    },
    handler({ user, params, query }, reply) {
      reply.type('application/json; charset=utf-8');
      return readPlanJson(services, user.id, { ...params, ...query });
    },
  });

  app.get('/establishments/:establishmentId/stay-spots', {
    config: { audience: 'user' },
    schema: {
      summary: 'Read the beach plan over several dates, with each spot’s total',
      params: idParams('establishmentId'),
      querystring: stayPlanQuery,
      response: { 200: stayPlan },
    },
    handler: ({ user, params, query }) => readStayPlan(services, user.id, { ...params, ...query }),
  });

  app.get('/establishments/:establishmentId/availability', {
    config: { audience: 'user' },
    schema: {
      summary: 'Read the state and price of some spots, day by day',
      params: idParams('establishmentId'),
      querystring: availabilityQuery,
      response: { 200: availability },
    },
    handler: ({ user, params, query }) =>
      readAvailability(services, user.id, { ...params, ...query }),
  });

  app.get('/photos/:id', {
    config: { audience: 'open' },
    schema: { summary: 'Fetch a photo', params: idParams('id') },
    async handler({ params }, reply) {
      const { contentType, bytes } = await readPhoto(services, params.id);
      reply.type(contentType).header('cache-control', CACHE_FOR_GOOD);
      return bytes;
    },
  });
}
