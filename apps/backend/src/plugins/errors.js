import { MEGABYTE } from '@battigia/rules';
import fp from 'fastify-plugin';
import { isPassingDatabaseFault, missesAccount } from '../db/faults.js';
import { Refusal, busy, notFound, signedOut } from '../refusal.js';

const MAX_PROBLEMS_LISTED = 20;

function malformed(error) {
  const problems = error.validation.slice(0, MAX_PROBLEMS_LISTED).map((issue) => ({
    field: issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext,
    message: issue.message,
  }));
  const [first] = problems;
  return new Refusal(400, 'bad_request', `${first.field}: ${first.message}`, { problems });
}

function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) return malformed(error);
  if (missesAccount(error)) return signedOut();
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = request.routeOptions.bodyLimit / MEGABYTE;
    return new Refusal(413, 'too_large', `The body must be at most ${megabytes} MB`);
  }
  if (error.statusCode < 500) return new Refusal(error.statusCode, 'bad_request', error.message);

  request.log.error({ err: error }, 'request failed');
  if (isPassingDatabaseFault(error)) return busy();
  return new Refusal(500, 'server_error', 'Something went wrong on our side');
}

export const errors = fp(async (app) => {
  app.setErrorHandler((error, request, reply) => {
    const { status, code, message, details } = toRefusal(error, request);
    reply
      .status(status)
      .type('application/json')
      .header('cache-control', 'no-store')
      .send({ code, message, ...details });
  });

  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
});
