import { datesFrom, followRows } from '@battigia/rules';
import { sql } from 'kysely';
import { inTransaction } from '../../db/database.js';
import { cuePlan } from '../../live/cues.js';
import { brokenRule, found } from '../../refusal.js';
import { logChange } from './change-log.js';
import { lockEstablishment } from './lock-establishment.js';
import { offers } from './offers.js';

const COLUMNS = [
  'id',
  'name',
  'startsOn as from',
  'endsOn as to',
  'weekendsOnly',
  'rowPricesCents',
];

const selectPeriods = ({ db }, establishmentId) =>
  db.selectFrom('pricePeriods').select(COLUMNS).where('establishmentId', '=', establishmentId);

export function listPeriods(services, establishmentId) {
  return selectPeriods(services, establishmentId)
    .orderBy('startsOn')
    .orderBy('weekendsOnly')
    .execute();
}

async function deletePeriod({ db }, establishmentId, id) {
  const period = await db
    .deleteFrom('pricePeriods')
    .where((eb) => eb.and({ id, establishmentId }))
    .returning(COLUMNS)
    .executeTakeFirst();
  return found(period, 'price period');
}

async function refuseClash(tx, establishmentId, { from, to, weekendsOnly }) {
  const clash = await selectPeriods(tx, establishmentId)
    .where('weekendsOnly', '=', weekendsOnly)
    .where('startsOn', '<=', to)
    .where('endsOn', '>=', from)
    .executeTakeFirst();
  if (clash) throw brokenRule('periods_clash', `These dates overlap “${clash.name}”`, { clash });
}

/** Adds a period, or replaces the one with that `id`. Bookings already made keep their prices. */
export function savePeriod(services, staff, period) {
  const { establishmentId } = staff;
  const { from, to, ...columns } = period;
  return inTransaction(services, async (tx) => {
    await lockEstablishment(tx, establishmentId);
    if (period.id) await deletePeriod(tx, establishmentId, period.id);
    await refuseClash(tx, establishmentId, period);

    const saved = await tx.db
      .insertInto('pricePeriods')
      .values({ ...columns, establishmentId, startsOn: from, endsOn: to })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
    await logChange(tx, staff, 'price_period_saved', saved);
    cuePlan(tx, staff);
    return saved;
  });
}

export function removePeriod(services, staff, id) {
  return inTransaction(services, async (tx) => {
    await logChange(
      tx,
      staff,
      'price_period_removed',
      await deletePeriod(tx, staff.establishmentId, id),
    );
    cuePlan(tx, staff);
  });
}

/** Periods price rows by number, so when rows move on the plan their prices must go with them. */
export async function movePeriodPrices(tx, establishmentId, origins) {
  if ([...origins].every(([row, origin]) => row === origin)) return;
  for (const { id, rowPricesCents } of await listPeriods(tx, establishmentId)) {
    await tx.db
      .updateTable('pricePeriods')
      .set({ rowPricesCents: followRows(rowPricesCents, origins) })
      .where('id', '=', id)
      .execute();
  }
}

/** What each row costs on each date, worked out by the same rule that charges the traveller. */
export async function readPriceCalendar({ db, clock }, establishmentId, { from, to }) {
  const { rows: days } = await sql`
    select wanted.date, (
      select coalesce(json_agg(priced), '[]')
      from (
        select row, min(price_cents) as "lowestCents", max(price_cents) as "highestCents"
        from ${offers(sql`wanted.date`, clock.now())} o
        group by row
        order by row
      ) priced
    ) as rows
    from establishments e cross join unnest(${datesFrom(from, to)}::date[]) as wanted(date)
    where e.id = ${establishmentId}
    order by wanted.date
  `.execute(db);
  return { days };
}
