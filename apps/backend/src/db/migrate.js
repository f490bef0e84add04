import { readFile, readdir } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';
import { openDatabase } from './database.js';

const FOLDER = new URL('./migrations/', import.meta.url);

async function readMigration(fileName) {
  const statements = await readFile(new URL(fileName, FOLDER), 'utf8');
  return [fileName, { up: (db) => sql.raw(statements).execute(db) }];
}

async function getMigrations() {
  const fileNames = await readdir(FOLDER);
  return Object.fromEntries(await Promise.all(fileNames.map(readMigration)));
}

/** Brings the database up to date. Servers that start together wait for each other's lock. */
export async function migrate(databaseUrl) {
  const db = openDatabase({ databaseUrl, databasePoolSize: 1, lockTimeoutMs: 0 });
  try {
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw error;
  } finally {
    await db.destroy();
  }
}
