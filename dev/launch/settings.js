import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { z } from 'zod';
import { databaseName, databaseUrlFor } from '../databases.js';
import { StartProblem } from './problems.js';

// The only settings that reach the server. The others in .env may name real services, and a dev
// run must never send a real e-mail or charge a real card.
const SERVER_SETTINGS = [
  'APP_URL',
  'CORS_ORIGINS',
  'DATABASE_POOL_SIZE',
  'LOG_LEVEL',
  'OFFICE_DIR',
  'OFFICE_URL',
  'WEB_APP_DIR',
];

const port = z.coerce.number('must be a port, from 1 to 65535').int().min(1).max(65535);

const schema = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error:
        'must look like postgres://user:password@host:5432/name, with # / ? in the password as %23 %2F %3F',
    })
    .optional(),
  DEV_HOST: z
    .hostname('must be an address of this computer, such as 192.168.1.20')
    .refine((host) => host !== '0.0.0.0', 'must be one address, such as 192.168.1.20')
    .optional(),
  PORT: port.default(4000),
  DESK_PORT: port.default(4001),
  APP_PORT: port.default(8081),
  OFFICE_PORT: port.default(5173),
});

/** The environment, completed by the `.env` file at the root if there is one. */
export function readDevOptions() {
  dotenv.config({ path: fileURLToPath(new URL('../../.env', import.meta.url)), quiet: true });
  const given = Object.entries(process.env).filter(([, value]) => value !== '');

  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    const [{ path, message }] = error.issues;
    throw new StartProblem(`${path} ${message}.`, 'Correct it in .env or in your shell.');
  }

  const namesDatabase = data.DATABASE_URL && databaseName(data.DATABASE_URL);
  return {
    databaseUrl: namesDatabase ? data.DATABASE_URL : databaseUrlFor('battigia_dev'),
    host: data.DEV_HOST,
    port: data.PORT,
    deskPort: data.DESK_PORT,
    appPort: data.APP_PORT,
    officePort: data.OFFICE_PORT,
    settings: Object.fromEntries(given.filter(([name]) => SERVER_SETTINGS.includes(name))),
  };
}
