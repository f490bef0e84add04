/** Inserts `{ table: rows }`, table by table. */
export async function insertRows(db, rowsByTable) {
  for (const [table, rows] of Object.entries(rowsByTable)) {
    if (rows.length > 0) await db.insertInto(table).values(rows).execute();
  }
}

export const oldestFirst = (rows) => rows.toSorted((a, b) => a.createdAt - b.createdAt);
