import { DAY, MINUTE } from '@battigia/rules';
import { nextTry } from '../../retry-pace.js';

const LONGEST_PAUSE = 5 * MINUTE;
// Time for the operator to mend a setting, should that be why a message is refused.
const PATIENCE = 5 * DAY;

/** Call it in the transaction that causes the e-mail, so that neither exists without the other. */
export async function oweMail({ db, clock }, userId, kind, details) {
  if (!userId) return;
  const now = clock.now();
  await db
    .insertInto('outgoingMail')
    .values({ userId, kind, details: JSON.stringify(details), nextTryAt: now, createdAt: now })
    .execute();
}

/** False when the message will never be accepted. An outage is waited out, however long. */
function deliver({ clock, mail }, owed, message) {
  return mail.send({ ...message, to: owed.email }).catch((error) => {
    if (error.isRefusal && clock.now() - owed.createdAt >= PATIENCE) return false;
    throw error;
  });
}

/** `writers` has a function for each kind: (services, details, language) gives the message. */
export async function sendOwedMail(services, id, writers) {
  const { db, clock, log } = services;
  const owed = await db
    .selectFrom('outgoingMail as owed')
    .innerJoin('profiles', 'profiles.id', 'owed.userId')
    .select(['owed.kind', 'owed.details', 'owed.createdAt', 'email', 'language'])
    .where('owed.id', '=', id)
    .executeTakeFirst();
  if (!owed) return;

  try {
    const message = await writers[owed.kind](services, owed.details, owed.language);
    const accepted = await deliver(services, owed, message);
    if (!accepted) log.warn({ kind: owed.kind }, 'the mail server refused a message for good');
  } catch (error) {
    const nextTryAt = nextTry(clock.now(), { since: owed.createdAt, longestPause: LONGEST_PAUSE });
    await db.updateTable('outgoingMail').set({ nextTryAt }).where('id', '=', id).execute();
    throw error;
  }
  await db.deleteFrom('outgoingMail').where('id', '=', id).execute();
}
