import { randomUUID } from 'node:crypto';
import { labelKey, rowOrigins } from '@battigia/rules';
import { sql } from 'kysely';
import { inTransaction } from '../../db/database.js';
import { cuePlan } from '../../live/cues.js';
import { brokenRule } from '../../refusal.js';
import { logChange } from './change-log.js';
import { lockAllSpots } from './lock-spots.js';
import { movePeriodPrices } from './price-periods.js';
import { refuseIfInUse } from './spot-uses.js';

function refuseRepeats(spots, keyOf, code, problem) {
  const seen = new Set();
  for (const spot of spots) {
    const key = keyOf(spot);
    if (seen.has(key)) {
      throw brokenRule(code, `${spot.label} ${problem}`, { spotLabel: spot.label });
    }
    if (key) seen.add(key);
  }
}

/** A spot sent without an id is the present one with its label, if any. A null id is always new. */
function identify(spots, present) {
  const unclaimed = new Map(present.map((spot) => [spot.id, spot]));
  for (const { id, label } of spots) {
    if (id && !unclaimed.delete(id)) {
      throw brokenRule('unknown_spot', `${label} has an id that is not on this plan`, {
        spotLabel: label,
      });
    }
  }
  const idsByLabel = new Map([...unclaimed.values()].map(({ id, label }) => [labelKey(label), id]));
  return spots.map((spot) => {
    const key = labelKey(spot.label);
    const { id = idsByLabel.get(key) } = spot;
    return { ...spot, labelKey: key, id: id ?? randomUUID() };
  });
}

/** Spots are retired, never deleted, so that past bookings keep theirs. */
async function retire(tx, establishmentId, spotIds) {
  await refuseIfInUse(tx, establishmentId, sql`used.spot_id = any(${spotIds}::uuid[])`);
  await sql`
    update spots set retired_at = ${tx.clock.now()} where id = any(${spotIds}::uuid[])
  `.execute(tx.db);
}

function writeSpots({ db }, establishmentId, spots) {
  return sql`
    insert into spots
      (establishment_id, id, label, label_key, row, col, loungers, day_price_cents, sold_online)
    select ${establishmentId}, spot.*
    from json_to_recordset(${JSON.stringify(spots)}) as spot(
      id uuid, label text, "labelKey" text, row int, col int,
      loungers int, "dayPriceCents" int, "soldOnline" boolean
    )
    on conflict (id) do update set
      label = excluded.label, label_key = excluded.label_key,
      row = excluded.row, col = excluded.col, loungers = excluded.loungers,
      day_price_cents = excluded.day_price_cents, sold_online = excluded.sold_online
  `.execute(db);
}

async function takeNextVersion({ db }, establishmentId, editedVersion) {
  const { layoutVersion } = await db
    .updateTable('establishments')
    .set((eb) => ({ layoutVersion: eb('layoutVersion', '+', 1) }))
    .where('id', '=', establishmentId)
    .returning('layoutVersion')
    .executeTakeFirstOrThrow();
  if (editedVersion !== undefined && editedVersion !== layoutVersion - 1) {
    throw brokenRule('layout_changed', 'Someone else has saved the layout in the meantime');
  }
  return layoutVersion;
}

/** Replaces the whole plan. */
export function saveLayout(services, staff, layout) {
  const { establishmentId } = staff;
  const place = (spot) => `${spot.row} ${spot.col}`;
  refuseRepeats(layout.spots, (spot) => labelKey(spot.label), 'duplicate_label', 'is used twice');
  refuseRepeats(layout.spots, place, 'duplicate_position', 'stands on another spot');

  return inTransaction(services, async (tx) => {
    const version = await takeNextVersion(tx, establishmentId, layout.version);
    const present = await lockAllSpots(tx, establishmentId);
    const spots = identify(layout.spots, present);

    const kept = new Set(spots.map((spot) => spot.id));
    const removed = present.map((spot) => spot.id).filter((id) => !kept.has(id));
    await retire(tx, establishmentId, removed);
    await writeSpots(tx, establishmentId, spots);
    await movePeriodPrices(tx, establishmentId, rowOrigins(present, spots));

    await logChange(tx, staff, 'layout_saved', { spots: spots.length, removed: removed.length });
    cuePlan(tx, staff);
    return { version, spots };
  });
}
