import { sql } from 'kysely';

/** For `id = anyId(ids)`. Given a list that it can see, PostgreSQL plans anew at every call. */
export const anyId = (ids) => sql`any((select ${ids}::uuid[])::uuid[])`;
