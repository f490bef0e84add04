import { LIMITS } from '@battigia/rules';
import { sql } from 'kysely';
import { inTransaction } from '../../db/database.js';
import { cueAccess } from '../../live/cues.js';
import { brokenRule } from '../../refusal.js';
import { findOrCreateProfile } from '../accounts/profile.js';
import { logChange } from './change-log.js';
import { lockEstablishment } from './lock-establishment.js';
import { refuseBelow } from './roles.js';

/** Addresses only: a name would tell whoever typed an address that it has an account. */
export function listStaff({ db }, establishmentId) {
  return db
    .selectFrom('managerRoles')
    .innerJoin('profiles', 'profiles.id', 'managerRoles.userId')
    .select(['userId', 'email', 'role'])
    .where('establishmentId', '=', establishmentId)
    .orderBy('email')
    .execute();
}

export const lastOwner = (establishmentId) =>
  brokenRule(
    'last_owner',
    'Make someone else an owner first, or hand over to the network’s operator',
    { establishmentId },
  );

/** Gives `userId` the role, or with null takes theirs away. Resolves to the staff as it then is. */
export async function setRole(tx, actor, userId, role) {
  const { establishmentId } = actor;
  await lockEstablishment(tx, establishmentId);
  const earlier = await tx.db
    .deleteFrom('managerRoles')
    .where((eb) => eb.and({ establishmentId, userId }))
    .returning('role')
    .executeTakeFirst();
  if (role) {
    await tx.db.insertInto('managerRoles').values({ establishmentId, userId, role }).execute();
  }

  const staff = await listStaff(tx, establishmentId);
  if (!staff.some((member) => member.role === 'owner')) throw lastOwner(establishmentId);
  if (staff.length > LIMITS.staffPerEstablishment) {
    throw brokenRule(
      'too_many_staff',
      `An establishment has at most ${LIMITS.staffPerEstablishment} staff`,
    );
  }

  if (role !== (earlier?.role ?? null)) {
    await logChange(tx, actor, role ? 'role_granted' : 'role_removed', {
      subjectId: userId,
      role: role ?? earlier.role,
    });
    cueAccess(tx, userId);
  }
  return staff;
}

/** An address without an account gets one, so the role is there at its first sign-in. */
export function grantRole(services, owner, { email, role, language }) {
  return inTransaction(services, async (tx) =>
    setRole(tx, owner, await findOrCreateProfile(tx, { email, language }), role),
  );
}

/** Anyone may leave. Only an owner removes others. */
export function removeRole(services, actor, userId) {
  if (userId !== actor.userId) refuseBelow('owner', actor);
  return inTransaction(services, (tx) => setRole(tx, actor, userId, null));
}

export async function leaveAllStaff(tx, userId) {
  const roles = await tx.db
    .selectFrom('managerRoles')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('establishmentId')
    .execute();
  for (const member of roles) await setRole(tx, member, userId, null);
}

export async function findSolelyOwned({ db }, userId) {
  const { rows } = await sql`
    select e.id, e.name
    from manager_roles own join establishments e on e.id = own.establishment_id
    where own.user_id = ${userId} and not exists (
      select from manager_roles other
      where other.establishment_id = e.id and other.role = 'owner' and other.user_id <> own.user_id
    )
    order by e.name
  `.execute(db);
  return rows;
}
