import { illustrationSvg, logoSvg } from '@battigia/theme';
import staticFiles from '@fastify/static';
import { THEME_VARIABLES } from '../theme-css.js';
import { readOverview } from './overview.js';

const FOLDERS = {
  '/': new URL('page', import.meta.url),
  '/fonts/': new URL('.', import.meta.resolve('@expo-google-fonts/inter')),
  '/lit-html/': new URL('..', import.meta.resolve('lit-html')),
};

const FROM_THE_THEME = {
  '/theme.css': ['text/css', `:root { ${THEME_VARIABLES} }`],
  '/logo.svg': ['image/svg+xml', logoSvg()],
  '/empty-inbox.svg': ['image/svg+xml', illustrationSvg('inbox')],
};

export async function pageRoutes(desk, parts) {
  for (const [prefix, root] of Object.entries(FOLDERS)) {
    desk.register(staticFiles, { prefix, root, decorateReply: false });
  }
  for (const [path, [type, content]] of Object.entries(FROM_THE_THEME)) {
    desk.get(path, (_request, reply) => reply.type(type).send(content));
  }

  const paymentsAtStart = parts.gateway.payments();
  desk.get('/overview', () => readOverview(parts, paymentsAtStart));
}
