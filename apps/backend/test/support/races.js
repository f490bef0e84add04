import { sql } from 'kysely';

/**
 * Makes each write to `table` take 40 ms for the rest of test `t`. Requests that are sent together
 * then really overlap, so a missing lock shows every time and not once in a while.
 */
export async function slowDownWrites(t, { db }, table) {
  await sql`
    create or replace function dawdle() returns trigger language plpgsql
      as 'begin perform pg_sleep(0.04); return new; end';
    create trigger dawdle before insert or update on ${sql.table(table)}
      for each row execute function dawdle();
  `.execute(db);
  t.after(() => sql`drop trigger dawdle on ${sql.table(table)}`.execute(db));
}
