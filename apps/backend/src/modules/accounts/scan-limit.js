import { MINUTE, SECOND, before } from '@battigia/rules';
import { Refusal, brokenRule } from '../../refusal.js';

const MAX_WRONG_CODES = 30;
const WITHIN = MINUTE;

const NOT_VALID = 'code_not_valid';

/** Expired, used, foreign and unknown codes all get this answer, so that none gives a hint. */
export const codeNotValid = () => brokenRule(NOT_VALID, 'Code not valid here');

/** Runs `scan`, unless the account has lately tried so many wrong codes that it may be guessing. */
export async function limitingWrongCodes({ db, clock }, userId, scan) {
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
