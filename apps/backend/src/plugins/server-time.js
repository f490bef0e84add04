import fp from 'fastify-plugin';

export const SERVER_TIME_HEADER = 'x-server-time';

/** Countdowns run on this time, so a phone with a wrong clock still shows the truth. */
export const serverTime = fp(async (app) => {
  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, app.services.clock.now().toISOString());
    done(null, payload);
  });
});
