import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import staticFiles from '@fastify/static';

const page = { config: { audience: 'open' }, schema: { hide: true } };

async function builtApp(app, { base, root }) {
  if (!existsSync(root)) return;
  await app.register(staticFiles, { root, serve: false });
  app.get(base, page, (_request, reply) => reply.redirect(`${base}/`));
  app.get(`${base}/*`, page, (request, reply) => {
    // Any path that names no file is one of the app's own links.
    const path = request.params['*'];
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
