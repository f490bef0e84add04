import { sql } from 'kysely';
import { inTransaction } from '../../db/database.js';
import { cuePlan } from '../../live/cues.js';
import { notFound } from '../../refusal.js';
import { logChange } from './change-log.js';
import { lockSpots } from './lock-spots.js';
import { today } from './offers.js';
import { refuseIfInUse } from './spot-uses.js';

/** Blocks that are not over. Spots blocked for the same dates and reason come as one. */
export async function listBlocks({ db, clock }, establishmentId) {
  const { rows } = await sql`
    select (array_agg(k.id))[1] as id, k.starts_on as "from", k.ends_on as "to", k.reason,
      array_agg(s.id order by s.row, s.col) as spot_ids,
      array_agg(s.label order by s.row, s.col) as spot_labels
    from spot_blocks k
    join establishments e on e.id = k.establishment_id
    join spots s on s.id = k.spot_id and s.retired_at is null
    where e.id = ${establishmentId} and k.ends_on >= ${today(clock.now())}
    group by k.starts_on, k.ends_on, k.reason
    order by k.starts_on, k.ends_on, k.reason
  `.execute(db);
  return rows;
}

export function blockSpots(services, staff, { spotIds, from, to, reason }) {
  const { establishmentId } = staff;
  return inTransaction(services, async (tx) => {
    const spots = await lockSpots(tx, spotIds);
    const own = spots.filter((spot) => spot.establishmentId === establishmentId);
    if (own.length < new Set(spotIds).size) throw notFound('spot');

    const overlapping = sql`used.spot_id = any(${spotIds}::uuid[]) and used."from" <= ${to} and used."to" >= ${from}`;
    await refuseIfInUse(tx, establishmentId, overlapping);
    await sql`
      insert into spot_blocks (establishment_id, starts_on, ends_on, reason, spot_id)
      select ${establishmentId}, ${from}, ${to}, ${reason}, unnest(${own.map(({ id }) => id)}::uuid[])
      on conflict do nothing
    `.execute(tx.db);

    await logChange(tx, staff, 'spots_blocked', { spots: own.length, from, to, reason });
    cuePlan(tx, staff);
  });
}

/** Lifts a block as `listBlocks` shows it, from all of its spots. */
export function unblockSpots(services, staff, blockId) {
  return inTransaction(services, async (tx) => {
    const { rows } = await sql`
      delete from spot_blocks
      where establishment_id = ${staff.establishmentId}
        and (establishment_id, starts_on, ends_on, reason) = (
          select establishment_id, starts_on, ends_on, reason from spot_blocks where id = ${blockId}
        )
      returning starts_on as "from", ends_on as "to"
    `.execute(tx.db);
    if (rows.length === 0) throw notFound('block');

    await logChange(tx, staff, 'spots_unblocked', { spots: rows.length, ...rows[0] });
    cuePlan(tx, staff);
  });
}
