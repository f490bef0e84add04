import { hash, randomBytes } from 'node:crypto';
import { DAY, MINUTE, before } from '@battigia/rules';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';
import { cueAccess } from '../../live/cues.js';
import { forgetPushToken } from './push-tokens.js';

export const IDLE_LIMIT = 90 * DAY;

// Noting every single use would turn each read into a write.
const NOTE_USE_EVERY = 5 * MINUTE;

const hashToken = (token) => hash('sha256', token, 'buffer');

/** Returns the bearer token, of which only a hash is kept. */
export async function startSession({ db, clock }, userId) {
  const token = randomBytes(32).toString('base64url');
  const now = clock.now();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now, createdAt: now })
    .execute();
  return token;
}

const selectUser = compiledOnce(
  ({ tokenHash }) => sql`
    select p.id, p.email, p.language, s.last_used_at
    from sessions s join profiles p on p.id = s.user_id
    where s.token_hash = ${tokenHash}`,
);

export async function findSignedInUser({ db, clock }, token) {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const [user] = await selectUser(db, { tokenHash });
  if (!user || user.lastUsedAt <= before(now, IDLE_LIMIT)) return null;
  if (user.lastUsedAt <= before(now, NOTE_USE_EVERY)) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { id: user.id, email: user.email, language: user.language, tokenHash };
}

export async function endSession(services, user) {
  const { db } = services;
  await db.deleteFrom('sessions').where('tokenHash', '=', user.tokenHash).execute();
  await forgetPushToken(services, { id: user.id, pushSession: user.tokenHash });
  cueAccess(services, user.id);
}

export async function endAllSessions(services, userId) {
  const { db } = services;
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await forgetPushToken(services, { id: userId });
  cueAccess(services, userId);
}
