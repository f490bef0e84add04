import { createHmac } from 'node:crypto';
import { SIGN_IN_CODE_DURATION, SIGN_IN_CODE_LENGTH, before } from '@battigia/rules';
import { sql } from 'kysely';
import { customAlphabet } from 'nanoid';
import { inTransaction } from '../../db/database.js';
import { Refusal, brokenRule } from '../../refusal.js';
import { networkOf, refuseIfAskedTooOften } from './asking-limits.js';

const MAX_GUESSES = 5;

const newCode = customAlphabet('0123456789', SIGN_IN_CODE_LENGTH);

// Keyed, because a plain hash of six digits is undone by trying them all.
const keyedHash = ({ config }, text) =>
  createHmac('sha256', config.appSecret).update(text).digest();

const codeHash = (services, { address, recipient }, code) =>
  keyedHash(services, [address, recipient, code].join());

async function storeCode(tx, request, code) {
  const { address, recipient = address, ip } = request;
  const asker = {
    addressHash: keyedHash(tx, address),
    recipientHash: keyedHash(tx, recipient),
    ipHash: keyedHash(tx, networkOf(ip)),
  };
  await refuseIfAskedTooOften(tx, asker);
  return tx.db
    .insertInto('signInCodes')
    .values({ ...asker, codeHash: codeHash(tx, request, code), createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** The code is good only for `address`, and for `recipient` if it is sent somewhere else. */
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
