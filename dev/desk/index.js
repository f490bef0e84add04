import Fastify from 'fastify';

export async function startDesk({ port, clock, gateway, inbox }) {
  const desk = Fastify({ forceCloseConnections: true });
  desk.get('/mail', ({ query }) => inbox.list(query.to));
  desk.post('/clock', ({ body }) => {
    clock.set(body.now);
    return { now: clock.now() };
  });
  desk.get('/gateway/payments', () => gateway.payments());
  return { url: await desk.listen({ host: '127.0.0.1', port }), stop: () => desk.close() };
}
