import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { lostRace } from './faults.js';

const LOCK_TIMEOUT_MS = 3000;
const CONNECTION_TIMEOUT_MS = 5000;
const MAX_PREPARED_STATEMENTS = 500;

// Each statement is about a few beaches. With its defaults, made for reports on spinning disks,
// PostgreSQL reads the whole network's tables as soon as one beach is large.
const PLANNER = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

// A large beach's month would be sorted on disk in the default 4 MB.
const SORTING = '-c work_mem=16MB';

// Left alone, pg turns a date into local midnight, and counts and sums into strings.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (date) => date);
types.setTypeParser(pg.types.builtins.INT8, Number);

const statementNames = new Map();

function statementName(text) {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `battigia_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Names each statement, so that a connection parses and plans it once and not at every call. */
class PreparingClient extends pg.Client {
  query(text, values, callback) {
    if (!values?.length) return super.query(text, values, callback);
    return super.query({ text, name: statementName(text) }, values, callback);
  }
}

export function openPool({ databaseUrl, databasePoolSize, lockTimeoutMs = LOCK_TIMEOUT_MS }) {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: lockTimeoutMs,
    application_name: 'battigia',
    options: `-c DateStyle=ISO ${PLANNER} ${SORTING}`,
    types,
  });

  // A broken connection fails its own query and is replaced. Unheard, its event ends the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function openDatabase(settings, pool = openPool(settings)) {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

async function commit(services, work) {
  const cues = [];
  const announce = (cue) => cues.push(cue);
  const result = await services.db
    .transaction()
    .execute((db) => work({ ...services, db, announce }));
  for (const cue of cues) services.announce(cue);
  return result;
}

/**
 * Runs `work` with the same services, but `db` is one transaction and cues wait for its commit.
 * After a lost race it runs once more, so it must change nothing outside the database.
 */
export function inTransaction(services, work) {
  return commit(services, work).catch((error) => {
    if (!lostRace(error)) throw error;
    return commit(services, work);
  });
}
