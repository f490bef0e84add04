import { sql } from 'kysely';

/** Whether the `columns` hold every word typed, whatever its case and accents. For filtering lists. */
export const containsWords = (columns, typed) => sql`
  lower(unaccent(concat_ws(' ', ${columns}))) like all (array(
    select '%' || word || '%' from string_to_table(search_text(${typed}), ' ') as word
  ))`;
