import { MINUTE, SECOND, before } from '@battigia/rules';
import PQueue from 'p-queue';
import { Refusal, brokenRule } from '../../refusal.js';

const MAX_WRONG_CODES = 30;
const WITHIN = MINUTE;

const NOT_VALID = 'code_not_valid';

// An account's scans wait in line, or many at once would each find the limit unreached.
const lines = new Map();

/** Expired, used, foreign and unknown codes all get this answer, so that none gives a hint. */
export const codeNotValid = () => brokenRule(NOT_VALID, 'Code not valid here');

async function scanUnlessPaused({ db, clock }, userId, scan) {
  const { wrong } = await db
    .selectFrom('wrongScans')
    .select((eb) => eb.fn.countAll().as('wrong'))
    .where('userId', '=', userId)
    .where('createdAt', '>', before(clock.now(), WITHIN))
    .executeTakeFirstOrThrow();
  if (wrong >= MAX_WRONG_CODES) {
    const message = `Scanning pauses after ${MAX_WRONG_CODES} wrong codes in a minute`;
    throw new Refusal(429, 'too_many_requests', message, { retryAfterSeconds: WITHIN / SECOND });
  }

  try {
    return await scan();
  } catch (error) {
    if (error.code === NOT_VALID) {
      await db.insertInto('wrongScans').values({ userId, createdAt: clock.now() }).execute();
    }
    throw error;
  }
}

/** Runs `scan`, unless the account has lately tried so many wrong codes that it may be guessing. */
export function limitingWrongCodes(services, userId, scan) {
  if (!lines.has(userId)) {
    const line = new PQueue({ concurrency: 1 }).on('idle', () => lines.delete(userId));
    lines.set(userId, line);
  }
  return lines.get(userId).add(() => scanUnlessPaused(services, userId, scan));
}
