import { createAdapters } from '@battigia/backend/src/adapters/index.js';
import { buildApp } from '@battigia/backend/src/app.js';
import { readConfig } from '@battigia/backend/src/config.js';
import { openDatabase } from '@battigia/backend/src/db/database.js';
import { migrate } from '@battigia/backend/src/db/migrate.js';
import { createSettableClock } from './clock.js';
import { startDesk } from './desk/index.js';
import { reservePort } from './ports.js';
import { createPushPost } from './push.js';
import { startStandIns } from './stand-ins.js';

async function startParts(options, onStop) {
  const { databaseUrl, host = '127.0.0.1', port = 0, deskPort = 0, sweep = true } = options;
  const { clock = createSettableClock(), logStream, prepare } = options;

  const reservation = await reservePort(port, host);
  onStop(reservation.release);
  const apiUrl = `http://${host}:${reservation.port}`;

  const { gateway, inbox, ...standIns } = await startStandIns({ clock, host });
  onStop(standIns.stop);
  gateway.sendWebhooksTo(`${apiUrl}/gateway/webhook`);

  const settings = {
    ...standIns.settings,
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: String(reservation.port),
    PUBLIC_URL: apiUrl,
    LOG_LEVEL: logStream ? 'info' : 'silent',
    ...options.settings,
  };
  const config = readConfig(settings);
  await migrate(databaseUrl);
  const db = openDatabase(config);
  onStop(() => db.destroy());

  const adapters = createAdapters(config);
  const push = adapters.push ?? createPushPost();
  const app = await buildApp({ config, db, clock, ...adapters, push, logStream });
  onStop(() => app.close());
  await app.ready();
  await prepare?.({ ...app.services, gateway });

  const desk = await startDesk({ port: deskPort, config, db, clock, gateway, inbox, push });
  onStop(desk.stop);
  await reservation.handTo(app.server);
  if (sweep) app.jobs.start();

  return { apiUrl, deskUrl: desk.url, app, db, settings, config, clock, gateway, inbox, push };
}

/**
 * The real server on its real adapters, with the stand-ins and the dev desk, in this process.
 * `prepare` gets the server's services and the gateway before the first request is answered.
 */
export async function startStack(options) {
  const stops = [];
  async function stop() {
    while (stops.length > 0) await stops.pop()();
  }

  try {
    return { ...(await startParts(options, (step) => stops.push(step))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
