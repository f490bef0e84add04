import closeWithGrace from 'close-with-grace';
import { buildApp } from '../app.js';
import { SettingsError } from '../config.js';
import { openDatabase } from '../db/database.js';
import { migrate } from '../db/migrate.js';
import { metrics } from './metrics.js';
import { shedLoad } from './shed-load.js';
import { refuseUnsafeSettings } from './unsafe-settings.js';

// Long enough for a call to the card gateway to end by its own time-out.
const SHUTDOWN_GRACE_MS = 40_000;

const blame = (setting) => (error) => {
  throw new SettingsError([`${setting}: ${error.message || error.code}`]);
};

/** Migrates, listens and works until a signal says to stop. */
export async function serve(config, parts) {
  refuseUnsafeSettings(config);
  await migrate(config.databaseUrl).catch(blame('DATABASE_URL'));
  const db = openDatabase(config);
  const app = await buildApp({ config, db, ...parts });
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
