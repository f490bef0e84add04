import { createHmac } from 'node:crypto';
import {
  DAY,
  MINUTE,
  SECOND,
  SIGN_IN_CODE_DURATION,
  SIGN_IN_CODE_LENGTH,
  after,
  before,
} from '@battigia/rules';
import { sql } from 'kysely';
import { customAlphabet } from 'nanoid';
import { inTransaction } from '../../db/database.js';
import { Refusal, brokenRule } from '../../refusal.js';

const MAX_GUESSES = 5;

const ASKING_LIMITS = [
  { by: 'addressHash', codes: 20, within: DAY, name: '20 codes a day for one address' },
  {
    by: 'addressHash',
    codes: 5,
    within: 15 * MINUTE,
    name: '5 codes in 15 minutes for one address',
  },
  // A whole beach may share one IP address.
  {
    by: 'ipHash',
    codes: 300,
    within: 15 * MINUTE,
    name: '300 codes in 15 minutes for one network',
  },
];

const newCode = customAlphabet('0123456789', SIGN_IN_CODE_LENGTH);

// Keyed, because a plain hash of six digits is undone by trying them all.
const keyedHash = ({ config }, text) =>
  createHmac('sha256', config.appSecret).update(text).digest();

const codeHash = (services, { address, subject }, code) =>
  keyedHash(services, [address, subject, code].join());

async function refuseIfAskedTooOften({ db, clock }, asker) {
  const now = clock.now();
  for (const { by, codes, within, name } of ASKING_LIMITS) {
    const oldest = await db
      .selectFrom('signInCodes')
      .select('createdAt')
      .where(by, '=', asker[by])
      .where('createdAt', '>', before(now, within))
      // A clock that was wrongly ahead must not lock an address out.
      .where('createdAt', '<', after(now, within))
      .orderBy('createdAt', 'desc')
      .offset(codes - 1)
      .limit(1)
      .executeTakeFirst();
    if (!oldest) continue;

    const retryAfterSeconds = Math.ceil((after(oldest.createdAt, within) - now) / SECOND);
    throw new Refusal(429, 'too_many_requests', `The limit is ${name}`, { retryAfterSeconds });
  }
}

async function storeCode(tx, request, code) {
  const { address, ip } = request;
  const asker = { addressHash: keyedHash(tx, address), ipHash: keyedHash(tx, ip) };
  // Requests that arrive together take turns, or each would find the limits unreached.
  for (const key of Object.values(asker)) {
    await sql`select pg_advisory_xact_lock(${key.readBigInt64BE()})`.execute(tx.db);
  }
  await refuseIfAskedTooOften(tx, asker);
  return tx.db
    .insertInto('signInCodes')
    .values({ ...asker, codeHash: codeHash(tx, request, code), createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** `address` is what the limits count by. The code is good only for that address and `subject`. */
export async function sendCode(services, request, deliver) {
  const code = newCode();
  const { id } = await inTransaction(services, (tx) => storeCode(tx, request, code));
  try {
    await deliver(code);
  } catch (err) {
    services.log.error({ err }, 'a sign-in code could not be sent');
    // A code that never left neither counts against the limits nor replaces the one before,
    // unless it was guessed at: a mail outage must not give guesses without end.
    await services.db
      .deleteFrom('signInCodes')
      .where('id', '=', id)
      .where('guesses', '=', 0)
      .execute();
    throw new Refusal(503, 'mail_unavailable', 'The code could not be sent. Try again shortly.');
  }
}

export const codeInvalid = () =>
  brokenRule('code_invalid', 'That code is wrong or no longer valid');

/** Counts the guess and checks it in one statement, so that parallel guesses gain nothing. */
export async function spendCode(services, request, code) {
  const addressHash = keyedHash(services, request.address);
  const { rows } = await sql`
    update sign_in_codes
    set guesses = guesses + 1, used = (code_hash = ${codeHash(services, request, code)})
    where id = (select max(id) from sign_in_codes where address_hash = ${addressHash})
      and not used
      and guesses < ${MAX_GUESSES}
      and created_at > ${before(services.clock.now(), SIGN_IN_CODE_DURATION)}
    returning used
  `.execute(services.db);
  if (!rows[0]?.used) throw codeInvalid();
}
