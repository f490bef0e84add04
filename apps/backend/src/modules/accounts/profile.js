import { LIMITS } from '@battigia/rules';

export const isOperator = ({ config }, user) => config.operatorEmails.includes(user.email);

export async function findOrCreateProfile({ db, clock }, { email, language }) {
  const displayName = email.split('@')[0].slice(0, LIMITS.textLength);
  const { id } = await db
    .insertInto('profiles')
    .values({ email, displayName, needsName: true, language, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function readProfile(services, userId) {
  const { db } = services;
  const profile = await db
    .selectFrom('profiles')
    .select(['id', 'email', 'displayName', 'needsName', 'language'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const roles = await db
    .selectFrom('managerRoles')
    .innerJoin('establishments', 'establishments.id', 'managerRoles.establishmentId')
    .select(['establishmentId', 'name as establishmentName', 'role'])
    .where('userId', '=', userId)
    .orderBy('name')
    .execute();
  return { ...profile, isOperator: isOperator(services, profile), roles };
}

export async function updateProfile(services, userId, changes) {
  const columns = changes.displayName ? { ...changes, needsName: false } : changes;
  if (Object.keys(columns).length > 0) {
    await services.db.updateTable('profiles').set(columns).where('id', '=', userId).execute();
  }
  return readProfile(services, userId);
}
