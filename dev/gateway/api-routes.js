import { setTimeout as wait } from 'node:timers/promises';
import { API_KEY, MERCHANT_ID } from './account.js';
import { CALLS } from './calls.js';
import { GatewayError, unreadable, wrongKey } from './errors.js';

const refuse = (reply, error) => reply.code(error.statusCode).send(error.body);

// The faults that turn a call away before anything is done.
const TURN_AWAY = {
  error: (reply) => refuse(reply, new GatewayError(500, 'HE_00', 'Something went wrong')),
  locked: (reply) => refuse(reply, new GatewayError(422, 'HE_00', 'The payment is locked')),
  wrong_key: (reply) => refuse(reply, wrongKey()),
  rate_limited: (reply) => reply.code(429).send('Too Many Requests'),
  bad_gateway: (reply) => reply.code(502).type('text/html').send('<h1>502 Bad Gateway</h1>'),
  unreachable: (reply) => reply.hijack().raw.socket.resetAndDestroy(),
  hang: (reply) => reply.hijack(),
};

export async function apiRoutes(app, { gateway }) {
  const slowWrites = new Map();

  async function takeTime({ method, params, body }, delayMs) {
    const done = wait(delayMs, null, { signal: gateway.stopping });
    if (method === 'GET') return done;
    const id = params.id ?? body?.refund_id ?? body?.payment_id;
    slowWrites.set(id, done);
    await done.finally(() => slowWrites.delete(id));
  }

  async function serve({ operation, answer }, request, reply) {
    const { params, query, headers, body } = request;
    const { id, merchantId = MERCHANT_ID } = params;
    if (headers['api-key'] !== API_KEY || merchantId !== MERCHANT_ID) throw wrongKey();

    gateway.calls.push(operation);
    const { fault, delayMs } = gateway.faults.take(operation);
    if (TURN_AWAY[fault]) {
      TURN_AWAY[fault](reply);
      return reply;
    }
    if (fault === 'lost') reply.raw.socket.destroy();
    if (fault === 'slow') await takeTime(request, delayMs);

    const sync = query.force_sync === 'true';
    // One turn of the event loop lets the write that was waited for finish first.
    if (sync && slowWrites.has(id)) await slowWrites.get(id).then(() => wait(0));

    gateway.timeline.catchUp();
    const result = answer(gateway, { id, body, sync, fault, locale: headers['accept-language'] });
    if (request.method === 'POST') await gateway.webhooks.overtaken();
    return result;
  }

  for (const call of CALLS) {
    const { method, url } = call;
    app.route({ method, url, handler: (request, reply) => serve(call, request, reply) });
    app.route({
      method: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].filter((other) => other !== method),
      url,
      handler: (_request, reply) => refuse(reply, new GatewayError(405, 'IR_03', 'Wrong method')),
    });
  }

  app.setNotFoundHandler((_request, reply) =>
    refuse(reply, new GatewayError(404, 'IR_02', 'No such path')),
  );

  app.setErrorHandler((error, _request, reply) => {
    if (error instanceof GatewayError) return refuse(reply, error);
    if (error.statusCode < 500) return refuse(reply, unreadable(error.message));
    return refuse(reply, new GatewayError(500, 'HE_00', error.message));
  });
}
