import { LIMITS, MINUTE } from '@battigia/rules';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { JOBS } from './jobs.js';
import { compression } from './plugins/compression.js';
import { errors } from './plugins/errors.js';
import { frontEnds } from './plugins/front-ends.js';
import { guards } from './plugins/guards.js';
import { jobs } from './plugins/jobs.js';
import { liveFeed } from './plugins/live-feed.js';
import { loggerOptions, requestLog } from './plugins/logging.js';
import { openApi } from './plugins/open-api.js';
import { schemas } from './plugins/schemas.js';
import { securityHeaders } from './plugins/security-headers.js';
import { SERVER_TIME_HEADER, serverTime } from './plugins/server-time.js';
import { ROUTES } from './routes.js';
import { createTurns } from './take-turns.js';

const PLUGINS = [
  compression,
  requestLog,
  securityHeaders,
  serverTime,
  errors,
  schemas,
  multipart,
  guards,
  openApi,
  frontEnds,
];

/** The whole server, from the parts that an entry point hands in. */
export async function buildApp({ logStream, ...parts }) {
  const { config } = parts;
  const app = Fastify({
    ...loggerOptions(config, logStream),
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: 5 * MINUTE,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
  });
  const services = { ...parts, log: app.log, takeTurns: createTurns() };
  app.decorate('services', services);

  await app.register(cors, {
    origin: config.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  for (const plugin of PLUGINS) await app.register(plugin);
  await app.register(jobs, { jobs: JOBS });
  await app.register(liveFeed);
  for (const routes of ROUTES) await app.register(routes, { services });

  return app;
}
