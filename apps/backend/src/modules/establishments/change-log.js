import { sql } from 'kysely';
import { newestFirst } from '../../db/pages.js';

/** Records who changed what. Call it in the transaction that makes the change. */
export async function logChange({ db, clock }, staff, action, { subjectId, ...details } = {}) {
  await db
    .insertInto('changeLog')
    .values({
      establishmentId: staff.establishmentId,
      actorId: staff.userId,
      action,
      subjectId,
      details: JSON.stringify(details),
      createdAt: clock.now(),
    })
    .execute();
}

export function listChanges({ db }, establishmentId, page) {
  const changes = db
    .selectFrom('changeLog')
    .leftJoin('profiles as actor', 'actor.id', 'changeLog.actorId')
    .leftJoin('profiles as subject', 'subject.id', 'changeLog.subjectId')
    .select(['changeLog.id', 'action', 'subjectId', 'details', 'changeLog.createdAt'])
    .select(['actor.displayName as actorName', 'subject.email as subjectEmail'])
    .where('establishmentId', '=', establishmentId);
  return newestFirst(changes, 'changeLog', page);
}

export async function forgetLoggedReasons({ db }, subjectIds) {
  await sql`
    update change_log set details = details - 'reason' where subject_id = any(${subjectIds}::uuid[])
  `.execute(db);
}
