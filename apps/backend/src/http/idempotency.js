import { hash } from 'node:crypto';
import { DAY, before } from '@battigia/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import { compiledOnce } from '../db/compiled-once.js';
import { inTransaction } from '../db/database.js';
import { Refusal, brokenRule } from '../refusal.js';

export const KEY_LIFETIME = DAY;

export const idempotencyHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .min(1)
    .max(200, 'must be at most 200 characters')
    .describe('For 24 hours, the same key and body give the first answer again')
    .optional(),
});

const insertKey = compiledOnce(
  ({ userId, key, requestHash, now, expiredUpTo }) => sql`
    insert into idempotency_keys as earlier (user_id, key, request_hash, created_at)
    values (${userId}, ${key}, ${requestHash}, ${now})
    on conflict (user_id, key) do update
      set request_hash = excluded.request_hash, created_at = excluded.created_at
      where earlier.created_at <= ${expiredUpTo}
    returning key`,
);

const storeOutcome = compiledOnce(
  ({ userId, key, json }) => sql`
    update idempotency_keys set outcome = ${json} where user_id = ${userId} and key = ${key}`,
);

/** False when the key is in use. A duplicate that is still running makes this wait for it. */
async function claimKey({ db, clock }, claim) {
  const now = clock.now();
  const rows = await insertKey(db, { ...claim, now, expiredUpTo: before(now, KEY_LIFETIME) });
  return rows.length > 0;
}

async function recallOutcome({ db }, { userId, key, requestHash }) {
  const earlier = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'outcome'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  if (earlier.requestHash.equals(requestHash)) return earlier.outcome;
  throw brokenRule('idempotency_key_reused', 'This Idempotency-Key was used for another request');
}

async function attempt(tx, action) {
  await sql`savepoint attempt`.execute(tx.db);
  try {
    return { answer: await action(tx) };
  } catch (error) {
    // Being told to wait is no final answer.
    if (!(error instanceof Refusal) || error.status >= 429) throw error;
    await sql`rollback to savepoint attempt`.execute(tx.db);
    return { refusal: [error.status, error.code, error.message, error.details] };
  }
}

async function attemptAndRemember(tx, { userId, key }, action) {
  const outcome = await attempt(tx, action);
  await storeOutcome(tx.db, { userId, key, json: JSON.stringify(outcome) });
  return outcome;
}

/**
 * Runs `action` in a transaction, at most once for the request's Idempotency-Key. The answer is
 * stored in that same transaction, so there is never an effect without its answer.
 */
export async function onceInTransaction(services, request, action) {
  const key = request.headers['idempotency-key'];
  if (!key) return inTransaction(services, action);

  const requestHash = hash('sha256', JSON.stringify([request.url, request.body]), 'buffer');
  const claim = { userId: request.user.id, key, requestHash };
  const { answer, refusal } = await inTransaction(services, async (tx) =>
    (await claimKey(tx, claim)) ? attemptAndRemember(tx, claim, action) : recallOutcome(tx, claim),
  );
  if (refusal) throw new Refusal(...refusal);
  return answer;
}
