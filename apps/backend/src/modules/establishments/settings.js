import { sql } from 'kysely';
import { inTransaction } from '../../db/database.js';
import { cuePlan } from '../../live/cues.js';
import { logChange } from './change-log.js';
import { lockEstablishment } from './lock-establishment.js';
import { lockAllSpots } from './lock-spots.js';
import { readEstablishment } from './read-establishment.js';
import { refuseIfInUse } from './spot-uses.js';

/** The public details, and what only the establishment's own people see. */
export async function readSettings(services, { userId, establishmentId }) {
  const { rows } = await sql`
    select e.photos as photo_ids, e.credit_percent, e.payout_account, e.network_status as status,
      count(s.id) as spots, count(s.id) filter (where s.sold_online) as online_spots
    from establishments e
    left join spots s on s.establishment_id = e.id and s.retired_at is null
    where e.id = ${establishmentId}
    group by e.id
  `.execute(services.db);
  return { ...(await readEstablishment(services, userId, establishmentId)), ...rows[0] };
}

async function changeSeason(tx, owner, { seasonStart, seasonEnd }) {
  await lockAllSpots(tx, owner.establishmentId);
  const outside = sql`(used."from" < ${seasonStart} or used."to" > ${seasonEnd})`;
  await refuseIfInUse(tx, owner.establishmentId, outside);
  await logChange(tx, owner, 'season_changed', { from: seasonStart, to: seasonEnd });
}

export function saveSettings(services, owner, settings) {
  return inTransaction(services, async (tx) => {
    const before = await lockEstablishment(tx, owner.establishmentId);
    const changes = (field) => settings[field] !== before[field];
    if (changes('seasonStart') || changes('seasonEnd')) await changeSeason(tx, owner, settings);
    if (changes('creditPercent')) {
      await logChange(tx, owner, 'credit_percent_changed', { percent: settings.creditPercent });
    }

    await tx.db
      .updateTable('establishments')
      .set(settings)
      .where('id', '=', owner.establishmentId)
      .execute();
    await logChange(tx, owner, 'details_saved');
    cuePlan(tx, owner);
    return readSettings(tx, owner);
  });
}
