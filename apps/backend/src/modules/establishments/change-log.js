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
