import { LIMITS } from '@battigia/rules';
import { sql } from 'kysely';
import { cueAccess } from '../../live/cues.js';
import { signedOut } from '../../refusal.js';

export const isOperator = ({ config }, user) => config.operatorEmails.includes(user.email);

/** Resolves to a Map from each address to its account's id. */
export async function findOrCreateProfiles({ db, clock }, emails, language) {
  await sql`
    insert into profiles (email, display_name, needs_name, language, created_at)
    select email, left(split_part(email, '@', 1), ${LIMITS.textLength}), true, ${language}, ${clock.now()}
    from unnest(${emails}::text[]) as email
    order by email
    on conflict (email) do nothing
  `.execute(db);
  const { rows } = await sql`select email, id from profiles where email = any(${emails})`.execute(
    db,
  );
  return new Map(rows.map(({ email, id }) => [email, id]));
}

export async function findOrCreateProfile(services, { email, language }) {
  return (await findOrCreateProfiles(services, [email], language)).get(email);
}

export async function readProfile(services, userId) {
  const { db } = services;
  const profile = await db
    .selectFrom('profiles')
    .select([
      'id',
      'email',
      'phone',
      'displayName',
      'needsName',
      'language',
      'notificationsEnabled',
    ])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!profile) throw signedOut();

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

export async function lockProfile({ db }, userId) {
  await sql`select from profiles where id = ${userId} for no key update`.execute(db);
}

/** The database deletes what was only the account's, and unlinks what a beach's books need. */
export async function deleteProfile(tx, userId) {
  await tx.db.deleteFrom('profiles').where('id', '=', userId).execute();
  cueAccess(tx, userId);
}
