import { sql } from 'kysely';
import { inTransaction } from '../../db/database.js';
import { cuePlan } from '../../live/cues.js';
import { brokenRule, found } from '../../refusal.js';
import { refuseOrder } from '../bookings/end-holds.js';
import { logChange } from '../establishments/change-log.js';
import { lockAllSpots } from '../establishments/lock-spots.js';
import { readEstablishment } from '../establishments/read-establishment.js';
import { notifyEach } from '../notifications/notify.js';
import { cancelAtDesk } from './change-bookings.js';

async function findOrders({ db }, { establishmentId, date }, statuses) {
  const { rows } = await sql`
    select order_id as id, array_agg(id) as booking_ids from bookings
    where establishment_id = ${establishmentId} and date = ${date} and status = any(${statuses})
    group by order_id
    order by order_id
  `.execute(db);
  return rows;
}

async function tellSubscribers(tx, { establishmentId, date, reason }) {
  const { rows } = await sql`
    select distinct on (user_id) user_id, id as subscription_id from subscriptions
    where establishment_id = ${establishmentId} and status = 'confirmed'
      and ${date}::date between season_start and season_end
  `.execute(tx.db);
  const withNews = (subscriber) => ({ ...subscriber, establishmentId, dates: [date], reason });
  await notifyEach(tx, 'day_closed', rows.map(withNews));
}

export function findClosure({ db }, establishmentId, date) {
  return db
    .selectFrom('closures')
    .selectAll()
    .where((eb) => eb.and({ establishmentId, date }))
    .executeTakeFirst();
}

/** Stops all sales for the date at once. Resolves to the closure, for `clearClosedDay` to finish. */
export function closeDay(services, staff, { date, reason }) {
  const { establishmentId, userId } = staff;
  return inTransaction(services, async (tx) => {
    await lockAllSpots(tx, establishmentId);
    const { today } = await readEstablishment(tx, userId, establishmentId);
    if (date < today) throw brokenRule('dates_passed', 'That date has passed');

    const now = tx.clock.now();
    const closure = await tx.db
      .insertInto('closures')
      .values({ establishmentId, date, reason, closedBy: userId, nextTryAt: now, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!closure) return findClosure(tx, establishmentId, date);

    // Money that is being captured at this moment is refunded by settlement.
    for (const { id } of await findOrders(tx, closure, ['held'])) {
      await refuseOrder(tx, id, 'not_completed');
    }
    await tellSubscribers(tx, closure);
    await logChange(tx, staff, 'day_closed', { dates: [date], reason });
    cuePlan(tx, closure);
    return closure;
  });
}

async function cancelAll(services, closureId) {
  const { db } = services;
  const closure = await db
    .selectFrom('closures')
    .selectAll()
    .where('id', '=', closureId)
    .where('nextTryAt', 'is not', null)
    .executeTakeFirst();
  if (!closure) return;

  const { establishmentId, closedBy: userId, reason } = closure;
  const sold = await findOrders(services, closure, ['confirmed', 'checked_in']);
  for (const { id, bookingIds } of sold) {
    await inTransaction(services, (tx) =>
      cancelAtDesk(tx, { establishmentId, userId }, id, { bookingIds, reason }),
    );
  }
  await db.updateTable('closures').set({ nextTryAt: null }).where('id', '=', closureId).execute();
}

/** Cancels and refunds order by order, so that other dates keep selling meanwhile. */
export function clearClosedDay(services, closureId) {
  return services.takeTurns(closureId, () => cancelAll(services, closureId));
}

/** Puts the date back on sale. What was cancelled stays cancelled. */
export function reopenDay(services, staff, date) {
  return inTransaction(services, async (tx) => {
    const closure = found(await findClosure(tx, staff.establishmentId, date), 'closure');
    if (closure.nextTryAt) {
      throw brokenRule('closure_under_way', 'This day’s bookings are still being cancelled');
    }
    await tx.db.deleteFrom('closures').where('id', '=', closure.id).execute();
    await logChange(tx, staff, 'day_reopened', { dates: [date] });
    cuePlan(tx, closure);
  });
}
