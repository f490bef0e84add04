import closeWithGrace from 'close-with-grace';
import dotenv from 'dotenv';
import { createAdapters } from './adapters/index.js';
import { systemClock } from './adapters/system-clock.js';
import { buildApp } from './app.js';
import { SettingsError, readConfig } from './config.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';

// Long enough for a call to the card gateway to end by its own time-out.
const SHUTDOWN_GRACE_MS = 40_000;

async function serve(config) {
  await migrate(config.databaseUrl);
  const db = openDatabase(config);
  const app = await buildApp({
    config,
    db,
    clock: systemClock,
    ...createAdapters(config),
  });

  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'stopping after an unexpected error');
    await app.close();
    await db.destroy();
  });

  await app.listen({ host: config.host, port: config.port });
  app.jobs.start();
}

try {
  dotenv.config({ quiet: true });
  await serve(readConfig(process.env));
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
