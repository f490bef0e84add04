import fp from 'fastify-plugin';
import helmet from 'helmet';

const SELF = "'self'";

// A tile address such as https://{s}.tiles.example/ stands for any of its subdomains.
const originOf = (url) => new URL(url).origin.replace('{s}', '*');

/** What the two front ends may load. Their styles are set from scripts, so inline ones must pass. */
export function pagePolicy({ publicUrl, cardPageUrl, mapTilesUrl }) {
  const api = originOf(publicUrl);
  const policy = helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // The QR decoder is WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'blob:', api, ...(mapTilesUrl ? [originOf(mapTilesUrl)] : [])],
      connectSrc: [SELF, api, api.replace('http', 'ws')],
      frameSrc: [originOf(cardPageUrl)],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  });
  return (request, reply, done) => policy(request.raw, reply.raw, done);
}

export const securityHeaders = fp(async (app) => {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // Photos are shown by front ends that may be served from elsewhere.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Tile servers want to know the site. Nobody learns the page.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, done);
  });
});
