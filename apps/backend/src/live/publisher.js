import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { CHANNEL } from './cues.js';

const BATCH_MS = 20;

/**
 * Returns `announce`, which sends cues to every server. They go in batches, apart from the
 * transactions that caused them, because PostgreSQL commits notifying transactions one at a time.
 */
export function createPublisher({ db, detach }) {
  const waiting = new Set();

  async function sendSoon() {
    await setTimeout(BATCH_MS);
    const cues = [...waiting];
    waiting.clear();
    await sql`select pg_notify(${CHANNEL}, cue) from unnest(${cues}::text[]) cue`.execute(db);
  }

  return function announce(cue) {
    if (waiting.size === 0) detach(sendSoon);
    waiting.add(JSON.stringify(cue));
  };
}
