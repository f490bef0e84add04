import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import staticFiles from '@fastify/static';

const page = { config: { audience: 'open' }, schema: { hide: true } };

/** Serves the phone app's browser build at /app/, once it has been built. */
export async function webApp(app) {
  const { webAppDir, appUrl } = app.services.config;
  app.get('/', page, (_request, reply) => reply.redirect(`${appUrl}/`));
  if (!existsSync(webAppDir)) return;

  await app.register(staticFiles, { root: webAppDir, serve: false });
  app.get('/app', page, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/*', page, (request, reply) => {
    // Any path that names no file is one of the app's own links.
    const path = request.params['*'];
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}
