import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { admitOnlyOwnPages } from './access.js';
import { clockRoutes } from './clock-routes.js';
import { answerError, refusal } from './errors.js';
import { gatewayRoutes } from './gateway-routes.js';
import { loginRoutes } from './login-routes.js';
import { mailRoutes } from './mail-routes.js';
import { pageRoutes } from './page-routes.js';
import { pushRoutes } from './push-routes.js';

const ROUTES = [pageRoutes, loginRoutes, mailRoutes, pushRoutes, clockRoutes, gatewayRoutes];

/** The dev desk: logins, inbox, clock and gateway controls. It listens on loopback only. */
export async function startDesk({ port, ...parts }) {
  const desk = Fastify({ forceCloseConnections: true });
  desk.setValidatorCompiler(validatorCompiler);
  desk.setErrorHandler(answerError);
  desk.setNotFoundHandler(({ method, url }) => {
    throw refusal(404, `The dev desk has no ${method} ${url}`);
  });
  admitOnlyOwnPages(desk, parts.config.corsOrigins);

  for (const routes of ROUTES) desk.register(routes, parts);
  return { url: await desk.listen({ host: '127.0.0.1', port }), stop: () => desk.close() };
}
