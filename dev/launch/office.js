import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer as createHttpServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';

const fromHere = (path) => fileURLToPath(new URL(path, import.meta.url));

/** Vite runs as middleware: with a server of its own it would exit the process on a signal. */
export async function startOffice({ host = '127.0.0.1', port, apiUrl, deskUrl }) {
  const server = createHttpServer();
  const vite = await createServer({
    configFile: fromHere('../../apps/backoffice/vite.config.js'),
    publicDir: fromHere('../../apps/backoffice/public'),
    root: fromHere('../office'),
    appType: 'custom',
    logLevel: 'warn',
    clearScreen: false,
    define: {
      'import.meta.env.API_URL': JSON.stringify(apiUrl),
      'import.meta.env.DESK_URL': JSON.stringify(deskUrl),
    },
    server: {
      middlewareMode: true,
      hmr: { server },
      allowedHosts: [host],
      warmup: { clientFiles: ['src/main.jsx'] },
    },
  });
  // The office's own page, whose script is the dev entry under this root.
  const page = await vite.transformIndexHtml(
    '/index.html',
    await readFile(fromHere('../../apps/backoffice/index.html'), 'utf8'),
  );
  vite.middlewares.use((_, response) => response.setHeader('content-type', 'text/html').end(page));
  await once(server.on('request', vite.middlewares).listen(port, host), 'listening');

  return {
    async stop() {
      await vite.close();
      server.close().closeAllConnections();
    },
  };
}
