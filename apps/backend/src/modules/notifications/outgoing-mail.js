import { MINUTE } from '@battigia/rules';
import { nextTry } from '../../retry-pace.js';

const LONGEST_PAUSE = 5 * MINUTE;

/** Call it in the transaction that causes the e-mail, so that neither exists without the other. */
export async function oweMail({ db, clock }, userId, kind, details) {
  if (!userId) return;
  const now = clock.now();
  await db
    .insertInto('outgoingMail')
    .values({ userId, kind, details: JSON.stringify(details), nextTryAt: now, createdAt: now })
    .execute();
}

/** `writers` has a function for each kind: (services, details, language) gives the message. */
export async function sendOwedMail(services, id, writers) {
  const { db, clock, mail, log } = services;
  const owed = await db
    .selectFrom('outgoingMail as owed')
    .innerJoin('profiles', 'profiles.id', 'owed.userId')
    .select(['owed.kind', 'owed.details', 'owed.createdAt', 'email', 'language'])
    .where('owed.id', '=', id)
    .executeTakeFirst();
  if (!owed) return;

  try {
    const message = await writers[owed.kind](services, owed.details, owed.language);
    const accepted = await mail.send({ ...message, to: owed.email });
    if (!accepted) log.warn({ kind: owed.kind }, 'the mail server refused the address');
  } catch (error) {
    const nextTryAt = nextTry(clock.now(), { since: owed.createdAt, longestPause: LONGEST_PAUSE });
    await db.updateTable('outgoingMail').set({ nextTryAt }).where('id', '=', id).execute();
    throw error;
  }
  await db.deleteFrom('outgoingMail').where('id', '=', id).execute();
}
