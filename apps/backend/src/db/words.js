import { sql } from 'kysely';

/**
 * Whether the `columns` hold every word typed, whatever its case and accents. For filtering lists.
 * Without the coalesce PostgreSQL expects almost no match, and reads whole tables to find one.
 */
export const containsWords = (columns, typed) => sql`coalesce(
  lower(unaccent(concat_ws(' ', ${columns}))) like all (array(
    select '%' || word || '%' from string_to_table(search_text(${typed}), ' ') as word
  )),
  false
)`;
