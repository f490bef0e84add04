import { randomUUID } from 'node:crypto';
import { LogController } from 'fastify';
import fp from 'fastify-plugin';

export function loggerOptions(config, stream) {
  return {
    genReqId: () => randomUUID(),
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: config.logLevel,
      stream,
      serializers: {
        // An error's other fields may quote a row or an address.
        err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      },
    },
  };
}

/** One line a request. It names the route, as addresses carry search texts and payment secrets. */
export const requestLog = fp(async (app) => {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    const milliseconds = Math.round(reply.elapsedTime);
    request.log.info({ req: request, status: reply.statusCode, milliseconds }, 'request');
    done();
  });
});
