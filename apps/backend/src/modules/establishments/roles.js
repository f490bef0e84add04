import { hasRole } from '@battigia/rules';
import { Refusal, found } from '../../refusal.js';

/** Who is acting for the establishment: `{ userId, establishmentId, role }`. */
export function findRole({ db }, userId, establishmentId) {
  return db
    .selectFrom('managerRoles')
    .select(['userId', 'establishmentId', 'role'])
    .where('userId', '=', userId)
    .where('establishmentId', '=', establishmentId)
    .executeTakeFirst();
}

export function refuseBelow(lowestRole, staff) {
  if (hasRole(staff.role, lowestRole)) return;
  throw new Refusal(403, 'forbidden', `This needs the role ${lowestRole}`);
}

export async function requireRole(services, userId, establishmentId, lowestRole) {
  const staff = found(await findRole(services, userId, establishmentId), 'establishment');
  refuseBelow(lowestRole, staff);
  return staff;
}
