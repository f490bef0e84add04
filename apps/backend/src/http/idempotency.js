import { hash } from 'node:crypto';
import { DAY, before } from '@battigia/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import { compiledOnce } from '../db/compiled-once.js';
import { inTransaction } from '../db/database.js';
import { Refusal, brokenRule, busy } from '../refusal.js';

export const KEY_LIFETIME = DAY;

export const idempotencyHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .min(1)
    .max(200, 'must be at most 200 characters')
    .describe('For 24 hours, the same key and body give the first answer again')
    .optional(),
});

const insertOutcome = compiledOnce(
  ({ userId, key, requestHash, json, now, expiredUpTo }) => sql`
    insert into idempotency_keys as earlier (user_id, key, request_hash, outcome, created_at)
    values (${userId}, ${key}, ${requestHash}, ${json}, ${now})
    on conflict (user_id, key) do update
      set (request_hash, outcome, created_at)
        = (excluded.request_hash, excluded.outcome, excluded.created_at)
      where earlier.created_at <= ${expiredUpTo}
    returning key`,
);

/** False when the key has an outcome already. It waits for a duplicate that is storing one. */
async function remember({ db }, call, outcome) {
  const rows = await insertOutcome(db, { ...call, json: JSON.stringify(outcome) });
  return rows.length > 0;
}

function findEarlier({ db }, { userId, key, expiredUpTo }) {
  return db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'outcome'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .where('createdAt', '>', expiredUpTo)
    .executeTakeFirst();
}

function answerAgain({ requestHash, outcome }, call) {
  if (!requestHash.equals(call.requestHash)) {
    throw brokenRule('idempotency_key_reused', 'This Idempotency-Key was used for another request');
  }
  if (outcome.refusal) throw new Refusal(...outcome.refusal);
  return outcome.answer;
}

/** Once an attempt is rolled back, the key's first outcome counts, and failing that its error. */
async function afterRollback(services, call, error) {
  const refusal = [error.status, error.code, error.message, error.details];
  // Being told to wait is no final answer.
  const isFinal = error instanceof Refusal && error.status < 429;
  if (isFinal && (await remember(services, call, { refusal }))) throw error;

  const earlier = await findEarlier(services, call);
  if (!earlier) throw error;
  return answerAgain(earlier, call);
}

/**
 * Runs `action` in a transaction that commits at most once for the request's Idempotency-Key. The
 * answer is stored in that same transaction, so there is never an effect without its answer.
 */
export function onceInTransaction(services, request, action) {
  const key = request.headers['idempotency-key'];
  if (!key) return inTransaction(services, action);

  const now = services.clock.now();
  const call = {
    userId: request.user.id,
    key,
    requestHash: hash('sha256', JSON.stringify([request.url, request.body]), 'buffer'),
    now,
    expiredUpTo: before(now, KEY_LIFETIME),
  };
  return inTransaction(services, async (tx) => {
    const answer = await action(tx);
    // A duplicate came first, so this one's work must be undone.
    if (!(await remember(tx, call, { answer }))) throw busy();
    return answer;
  }).catch((error) => afterRollback(services, call, error));
}
