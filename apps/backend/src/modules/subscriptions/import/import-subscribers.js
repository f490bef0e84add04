import { sql } from 'kysely';
import { inTransaction } from '../../../db/database.js';
import { brokenRule } from '../../../refusal.js';
import { logChange } from '../../establishments/change-log.js';
import { lockAllSpots } from '../../establishments/lock-spots.js';
import { hasItsSpot } from '../../establishments/offers.js';
import { readEstablishment } from '../../establishments/read-establishment.js';
import { readLayout } from '../../establishments/read-layout.js';
import { enterSubscriptions } from '../enter-subscriptions.js';
import { findList } from './find-list.js';
import { spotFinder } from './find-spot.js';
import { placeRows } from './place-rows.js';
import { understandRows } from './understand-rows.js';

async function readSubscribers({ db }, { id, seasonStart }) {
  const { rows } = await sql`
    select u.spot_id, u.season_start, u.season_end, p.email,
      coalesce(u.holder_name, p.display_name, '') as name
    from subscriptions u left join profiles p on p.id = u.user_id
    where u.establishment_id = ${id} and u.status = 'confirmed' and u.season_end >= ${seasonStart}
  `.execute(db);
  return rows;
}

/** A Map from the line of each row whose spot has bookings to come, to how many. */
async function countBookedDays({ db, clock }, { today }, rows) {
  const wanted = JSON.stringify(rows, ['line', 'spotId', 'seasonStart', 'seasonEnd']);
  const { rows: counts } = await sql`
    select wanted.line, count(*) as days
    from json_to_recordset(${wanted})
      as wanted(line int, "spotId" uuid, "seasonStart" date, "seasonEnd" date)
    join bookings b on b.spot_id = wanted."spotId" and ${hasItsSpot(clock.now())}
      and b.date between greatest(wanted."seasonStart", ${today}) and wanted."seasonEnd"
    group by wanted.line
  `.execute(db);
  return new Map(counts.map(({ line, days }) => [line, days]));
}

const newAmong = (rows) => rows.filter(({ status }) => status === 'new');

/** What importing the tables would do. It writes nothing. */
export async function previewImport(services, staff, tables, choice) {
  const establishment = await readEstablishment(services, staff.userId, staff.establishmentId);
  const findSpot = spotFinder((await readLayout(services, establishment.id)).spots);
  const list = findList(tables, choice, findSpot);
  const rows = placeRows(
    understandRows(list.rows, { ...choice, establishment, findSpot }),
    await readSubscribers(services, establishment),
  );
  const bookedDays = await countBookedDays(services, establishment, newAmong(rows));
  return {
    ...list,
    rows: rows.map((row) => ({ ...row, bookedDays: bookedDays.get(row.line) ?? 0 })),
    problems: [...list.problems, ...rows.flatMap((row) => row.problems)],
    imported: 0,
  };
}

const asEntry = ({ name, email, phone, spotId, number, seasonStart, seasonEnd }) => ({
  holderName: name,
  holderEmail: email,
  holderPhone: phone,
  spotId,
  number,
  seasonStart,
  seasonEnd,
});

/** Enters the new rows, and leaves out those that have a problem or are there already. */
export function importSubscribers(services, staff, tables, choice) {
  return inTransaction(services, async (tx) => {
    await lockAllSpots(tx, staff.establishmentId);
    const preview = await previewImport(tx, staff, tables, choice);
    const { code, message, ...details } = preview.problems.find(({ line }) => !line) ?? {};
    if (code) throw brokenRule(code, message, details);

    const entries = newAmong(preview.rows).map(asEntry);
    const { length: count } = await enterSubscriptions(tx, staff, entries, choice.language);
    if (count > 0) await logChange(tx, staff, 'subscriptions_imported', { count });
    return { ...preview, imported: count };
  });
}
