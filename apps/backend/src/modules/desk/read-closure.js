import { sql } from 'kysely';
import { findClosure } from './closures.js';
import { selectDeskBookings } from './desk-bookings.js';

/** Before a day is closed, who would be affected. Afterwards, how far each of them has got. */
export async function readClosure(services, establishmentId, date) {
  const closure = await findClosure(services, establishmentId, date);
  const bookings = await selectDeskBookings(services, establishmentId)
    .select(['customerPhone', sql`refunds.deferred is true`.as('refundDeferred')])
    .where('date', '=', date)
    .execute();

  const isAffected = ({ cancelledAt, cancelReason }) =>
    !cancelledAt || (closure && cancelReason !== null && cancelledAt >= closure.createdAt);
  return {
    date,
    isClosed: Boolean(closure),
    reason: closure?.reason ?? null,
    bookings: bookings.filter(isAffected),
  };
}
