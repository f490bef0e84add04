import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE = '3D000';

// The socket comes first, as it does for psql: on Debian only TCP asks for a password.
function localServerUrl({ PGHOST, PGPORT = '5432', PGUSER = userInfo().username }) {
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = PGHOST ?? socketFolder ?? '127.0.0.1';
  return `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}`;
}

function siblingUrl(url, name) {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

async function runStatement(url, statement) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function databaseName(url) {
  return decodeURI(new URL(url).pathname.slice(1));
}

/** The database `name` on DATABASE_URL's server, by default the local one as the current user. */
export function databaseUrlFor(name) {
  return siblingUrl(process.env.DATABASE_URL || localServerUrl(process.env), name);
}

/** A database that is already there needs no right to create one. */
export async function ensureDatabase(url) {
  try {
    await runStatement(url, 'select 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) throw error;
    const name = pg.escapeIdentifier(databaseName(url));
    await runStatement(siblingUrl(url, 'postgres'), `create database ${name}`);
  }
}

export async function dropDatabase(url) {
  const name = pg.escapeIdentifier(databaseName(url));
  await runStatement(siblingUrl(url, 'postgres'), `drop database if exists ${name} with (force)`);
}

export async function createScratchDatabase() {
  const url = databaseUrlFor(`battigia_scratch_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
