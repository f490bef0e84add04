/**
 * One page of `query`, newest first. `table` is the one it lists, which has the columns `id` and
 * `seq`. The cursor is the id of the last item seen.
 */
export async function newestFirst(query, table, { cursor, limit, alias = table }) {
  const rows = await query
    .$if(Boolean(cursor), (rest) =>
      rest.where(`${alias}.seq`, '<', (eb) =>
        eb.selectFrom(`${table} as seen`).select('seen.seq').where('seen.id', '=', cursor),
      ),
    )
    .orderBy(`${alias}.seq`, 'desc')
    .limit(limit + 1)
    .execute();

  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1).id : null };
}
