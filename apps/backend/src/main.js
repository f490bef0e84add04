import dotenv from 'dotenv';
import { createAdapters } from './adapters/index.js';
import { systemClock } from './adapters/system-clock.js';
import { SettingsError, readConfig } from './config.js';
import { serve } from './production/serve.js';

try {
  dotenv.config({ quiet: true });
  const config = readConfig(process.env);
  await serve(config, { clock: systemClock, ...createAdapters(config) });
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
