import { sql } from 'kysely';
import { anyId } from '../../db/any-id.js';

// Whatever changes who may use a spot locks it first, and reads the clock only afterwards.
// Locks are taken in id order, so two such changes wait for each other and never deadlock.

async function lockWhere({ db }, condition) {
  const { rows } = await sql`
    select id, establishment_id, label, row from spots
    where ${condition} and retired_at is null
    order by id
    for no key update
  `.execute(db);
  return rows;
}

export const lockSpots = (tx, spotIds) => lockWhere(tx, sql`id = ${anyId(spotIds)}`);

export const lockAllSpots = (tx, establishmentId) =>
  lockWhere(tx, sql`establishment_id = ${establishmentId}`);
