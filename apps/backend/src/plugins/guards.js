import { ROLES } from '@battigia/rules';
import fp from 'fastify-plugin';
import { idField } from '../http/shapes.js';
import { isOperator } from '../modules/accounts/profile.js';
import { findSignedInUser } from '../modules/accounts/sessions.js';
import { requireRole } from '../modules/establishments/roles.js';
import { Refusal, signedOut } from '../refusal.js';

function namedEstablishment(_services, { params, body }) {
  const { data } = idField.safeParse(params.establishmentId ?? body?.establishmentId);
  if (!data) throw new Refusal(400, 'bad_request', 'establishmentId: must be an id');
  return data;
}

/**
 * Each route declares who may call it in `config.audience`: `open`, `user`, `operator`, or the
 * lowest role that will do. A role is looked up at the establishment that the request names,
 * unless the route gives `config.establishmentOf`.
 */
export const guards = fp(async (app) => {
  const { services } = app;
  app.decorateRequest('user', null);
  app.decorateRequest('staff', null);

  async function signedIn(request) {
    const [, token] = request.headers.authorization?.match(/^Bearer (\S+)$/i) ?? [];
    request.user = token && (await findSignedInUser(services, token));
    if (!request.user) throw signedOut();
  }

  async function operator(request) {
    if (isOperator(services, request.user)) return;
    throw new Refusal(403, 'forbidden', 'Only the network’s operator may do this');
  }

  async function onStaff(request) {
    const { audience, establishmentOf = namedEstablishment } = request.routeOptions.config;
    const establishmentId = await establishmentOf(services, request);
    request.staff = await requireRole(services, request.user.id, establishmentId, audience);
  }

  const hooksByAudience = {
    open: {},
    user: { onRequest: [signedIn] },
    operator: { onRequest: [signedIn, operator] },
    ...Object.fromEntries(
      ROLES.map((role) => [role, { onRequest: [signedIn], preValidation: [onStaff] }]),
    ),
  };

  app.addHook('onRoute', (route) => {
    const hooks = hooksByAudience[route.config?.audience];
    if (!hooks) throw new Error(`${route.method} ${route.url} declares no audience`);
    for (const [stage, checks] of Object.entries(hooks)) {
      route[stage] = checks.concat(route[stage] ?? []);
    }
  });
});
