import { SECOND } from '@battigia/rules';
import Fastify from 'fastify';
import fp from 'fastify-plugin';
import { Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { JOBS } from '../jobs.js';

function watchOwedWork({ db, clock }, registers) {
  const count = async (query) => {
    const { rows } = await query
      .select((eb) => eb.fn.countAll().as('rows'))
      .executeTakeFirstOrThrow();
    return rows;
  };
  const gauge = (name, help, read) =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });

  gauge('battigia_open_payment_problems', 'Payments and refunds that need the operator', () =>
    count(db.selectFrom('paymentProblems').where('resolvedAt', 'is', null)),
  );
  gauge('battigia_unsent_mails', 'E-mails that are owed', () =>
    count(db.selectFrom('outgoingMail')),
  );

  new Gauge({
    name: 'battigia_job_delay_seconds',
    help: 'How long the oldest due work has been waiting',
    labelNames: ['name'],
    registers,
    async collect() {
      for (const { name, table } of JOBS.filter((job) => job.table)) {
        const { due } = await db
          .selectFrom(table)
          .select((eb) => eb.fn.min('nextTryAt').as('due'))
          .executeTakeFirstOrThrow();
        this.set({ name }, due ? Math.max(0, clock.now() - due) / SECOND : 0);
      }
    },
  });
}

/** Prometheus metrics on a port of their own, so that the public proxy never leads to them. */
export const metrics = fp(async (app) => {
  const { metricsHost: host, metricsPort: port } = app.services.config;
  const register = new Registry();
  collectDefaultMetrics({ register });
  watchOwedWork(app.services, [register]);

  const durations = new Histogram({
    name: 'battigia_request_seconds',
    help: 'Time to answer, by route and status',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / SECOND);
    done();
  });

  const server = Fastify();
  server.get('/metrics', (_request, reply) => {
    reply.type(register.contentType);
    return register.metrics();
  });
  app.addHook('onClose', () => server.close());
  await server.listen({ host, port });
});
