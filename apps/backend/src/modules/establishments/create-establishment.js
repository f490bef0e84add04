import { logChange } from './change-log.js';

export async function createEstablishment(tx, userId, details) {
  const { id } = await tx.db
    .insertInto('establishments')
    .values({ ...details, createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();

  const owner = { userId, establishmentId: id, role: 'owner' };
  await tx.db.insertInto('managerRoles').values(owner).execute();
  await logChange(tx, owner, 'establishment_created');
  return { id };
}
