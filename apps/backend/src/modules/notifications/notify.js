import { sql } from 'kysely';
import { cueNotification } from '../../live/cues.js';

const pushDueAt = (now, userId) =>
  sql`(select ${now}::timestamptz from profiles where id = ${userId} and push_token is not null)`;

/**
 * Stores a notification with the change that causes it. It is worded when it is read, in the
 * reader's language, from `details`, which never name another person.
 */
export async function notify(tx, userId, type, { establishmentId, ...details }) {
  if (!userId) return;
  const notification = await tx.db
    .insertInto('notifications')
    .values({
      userId,
      type,
      establishmentId,
      details: JSON.stringify(details),
      nextTryAt: pushDueAt(tx.clock.now(), userId),
      createdAt: tx.clock.now(),
    })
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow();
  cueNotification(tx, notification);
}

async function notifyRoles(tx, roles, type, details) {
  const recipients = await tx.db
    .selectFrom('managerRoles')
    .select('userId')
    .where('establishmentId', '=', details.establishmentId)
    .where('role', 'in', roles)
    .execute();
  for (const { userId } of recipients) await notify(tx, userId, type, details);
}

export const notifyManagers = (tx, type, details) =>
  notifyRoles(tx, ['owner', 'manager'], type, details);

export const notifyOwners = (tx, type, details) => notifyRoles(tx, ['owner'], type, details);
