import cors from '@fastify/cors';
import { refusal } from './errors.js';

const LOOPBACK_NAMES = ['127.0.0.1', 'localhost'];

/**
 * The desk hands out logins, and any site open in the developer's browser can reach loopback.
 * CORS alone would only hide the answer, and not from a site that points its own name at 127.0.0.1.
 */
export function admitOnlyOwnPages(desk, frontEnds) {
  desk.addHook('onRequest', async ({ host, hostname, headers: { origin } }, reply) => {
    const isOwnPage = !origin || [`http://${host}`, ...frontEnds].includes(origin);
    if (!LOOPBACK_NAMES.includes(hostname) || !isOwnPage) {
      throw refusal(403, 'The dev desk answers only its own page and the dev front ends');
    }
    reply.headers({ 'x-frame-options': 'SAMEORIGIN', 'x-content-type-options': 'nosniff' });
  });
  desk.register(cors, { origin: frontEnds });
}
