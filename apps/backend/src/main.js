import closeWithGrace from 'close-with-grace';
import dotenv from 'dotenv';
import { createAdapters } from './adapters/index.js';
import { systemClock } from './adapters/system-clock.js';
import { buildApp } from './app.js';
import { SettingsError, readConfig } from './config.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { metrics } from './production/metrics.js';
import { shedLoad } from './production/shed-load.js';
import { refuseUnsafeSettings } from './production/unsafe-settings.js';

// Long enough for a call to the card gateway to end by its own time-out.
const SHUTDOWN_GRACE_MS = 40_000;

const blame = (setting) => (error) => {
  throw new SettingsError([`${setting}: ${error.message || error.code}`]);
};

async function serve(config) {
  refuseUnsafeSettings(config);
  await migrate(config.databaseUrl).catch(blame('DATABASE_URL'));
  const db = openDatabase(config);
  const app = await buildApp({
    config,
    db,
    clock: systemClock,
    ...createAdapters(config),
  });
  await app.register(shedLoad);
  if (config.metricsPort) await Promise.resolve(app.register(metrics)).catch(blame('METRICS_PORT'));

  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'stopping after an unexpected error');
    // Or a connection that is busy now would be kept open for a next request that never comes.
    app.server.keepAliveTimeout = 1;
    await app.close();
    await db.destroy();
  });

  await app.listen({ host: config.host, port: config.port }).catch(blame('HOST and PORT'));
  app.jobs.start();
}

try {
  dotenv.config({ quiet: true });
  await serve(readConfig(process.env));
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
