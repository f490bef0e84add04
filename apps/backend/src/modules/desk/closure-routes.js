import { SECOND, dateField, reasonField } from '@battigia/rules';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { date, idParams, noContent } from '../../http/shapes.js';
import { clearClosedDay, closeDay, reopenDay } from './closures.js';
import { readClosure } from './read-closure.js';
import { deskBooking } from './shapes.js';

const CLOSURE = '/establishments/:establishmentId/closures/:date';

// On a large beach the rest is done after the answer, and reading the closure shows the progress.
const ANSWER_WITHIN = 5 * SECOND;

const closure = z.object({
  date,
  isClosed: z.boolean(),
  reason: z.string().nullable(),
  bookings: z.array(
    deskBooking.extend({ customerPhone: z.string().nullable(), refundDeferred: z.boolean() }),
  ),
});

export async function closureRoutes(app, { services }) {
  const config = { audience: 'manager' };
  const path = idParams('establishmentId').extend({ date: dateField });

  app.get(CLOSURE, {
    config,
    schema: {
      summary: 'See whom closing a day affects, and how their refunds stand',
      params: path,
      response: { 200: closure },
    },
    handler: ({ params }) => readClosure(services, params.establishmentId, params.date),
  });

  app.put(CLOSURE, {
    config,
    schema: {
      summary: 'Close a day: cancel and refund its bookings and tell everyone',
      params: path,
      body: z.object({ reason: reasonField }),
      response: { 200: closure },
    },
    async handler({ staff, params, body }) {
      const { id } = await closeDay(services, staff, { ...params, ...body });
      const clearing = services.detach(() => clearClosedDay(services, id));
      await pTimeout(clearing, { milliseconds: ANSWER_WITHIN, message: false });
      return readClosure(services, params.establishmentId, params.date);
    },
  });

  app.delete(CLOSURE, {
    config,
    schema: {
      summary: 'Put a closed day back on sale',
      params: path,
      response: { 204: noContent },
    },
    async handler({ staff, params }, reply) {
      await reopenDay(services, staff, params.date);
      reply.status(204);
    },
  });
}
