import { Refusal, found } from '../../refusal.js';

// From the least to the most trusted. Each may do all that the one before it may.
export const ROLES = ['staff', 'manager', 'owner'];

/** Who is acting for the establishment: `{ userId, establishmentId, role }`. */
export async function requireRole({ db }, userId, establishmentId, lowestRole) {
  const staff = await db
    .selectFrom('managerRoles')
    .select(['userId', 'establishmentId', 'role'])
    .where('userId', '=', userId)
    .where('establishmentId', '=', establishmentId)
    .executeTakeFirst();

  if (ROLES.indexOf(found(staff, 'establishment').role) < ROLES.indexOf(lowestRole)) {
    throw new Refusal(403, 'forbidden', `This needs the role ${lowestRole}`);
  }
  return staff;
}
