import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import staticFiles from '@fastify/static';
import { CACHE_FOR_GOOD } from '../http/caching.js';
import { pagePolicy } from './security-headers.js';

// Both bundlers put a hash of its content in the name of each file in these folders.
const NEVER_CHANGES = /^(assets|_expo\/static)\//;

// The builds' source maps are for checks and debugging, not for visitors.
const allowedPath = (path) => !path.endsWith('.map');

const page = { config: { audience: 'open' }, schema: { hide: true } };

async function builtApp(app, { base, root }) {
  if (!existsSync(root)) return;
  await app.register(staticFiles, {
    root,
    allowedPath,
    serve: false,
    cacheControl: false,
    preCompressed: true,
  });
  app.addHook('onRequest', pagePolicy(app.services.config));
  app.get(base, page, (_request, reply) => reply.redirect(`${base}/`));
  app.get(`${base}/*`, page, (request, reply) => {
    // Any path that names no file is one of the app's own links.
    const path = request.params['*'];
    reply.header('cache-control', NEVER_CHANGES.test(path) ? CACHE_FOR_GOOD : 'no-cache');
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}

/** Serves the phone app's browser build and the back office, once they have been built. */
export async function frontEnds(app) {
  const { appUrl, webAppDir, officeDir } = app.services.config;
  app.get('/', page, (_request, reply) => reply.redirect(`${appUrl}/`));
  await app.register(builtApp, { base: '/app', root: webAppDir });
  await app.register(builtApp, { base: '/office', root: officeDir });
}
