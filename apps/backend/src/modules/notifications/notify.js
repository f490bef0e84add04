import { sql } from 'kysely';
import { cueNotification } from '../../live/cues.js';

/**
 * Stores a notification for each `{ userId, ...details }`, with the change that causes it. It is
 * worded when it is read, in the reader's language. Its details never name another person.
 */
export async function notifyEach(tx, type, recipients) {
  const wanted = recipients
    .filter(({ userId }) => userId)
    .map(({ userId, establishmentId, ...details }) => ({ userId, establishmentId, details }));
  if (wanted.length === 0) return;

  const now = tx.clock.now();
  const { rows } = await sql`
    insert into notifications (type, created_at, next_try_at, user_id, establishment_id, details)
    select ${type}, ${now},
      (select ${now}::timestamptz from profiles where id = wanted."userId" and push_token is not null),
      wanted.*
    from json_to_recordset(${JSON.stringify(wanted)})
      as wanted("userId" uuid, "establishmentId" uuid, details jsonb)
    returning id, user_id
  `.execute(tx.db);
  for (const notification of rows) cueNotification(tx, notification);
}

export const notify = (tx, userId, type, details) => notifyEach(tx, type, [{ ...details, userId }]);

async function notifyRoles(tx, roles, type, details) {
  const recipients = await tx.db
    .selectFrom('managerRoles')
    .select('userId')
    .where('establishmentId', '=', details.establishmentId)
    .where('role', 'in', roles)
    .execute();
  await notifyEach(
    tx,
    type,
    recipients.map(({ userId }) => ({ ...details, userId })),
  );
}

export const notifyManagers = (tx, type, details) =>
  notifyRoles(tx, ['owner', 'manager'], type, details);

export const notifyOwners = (tx, type, details) => notifyRoles(tx, ['owner'], type, details);
