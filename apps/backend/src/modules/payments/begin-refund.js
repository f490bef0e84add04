import { SECOND, addDays, after, hasPassed, instantAt } from '@battigia/rules';
import { sql } from 'kysely';
import { inTransaction } from '../../db/database.js';
import { lockOrder } from '../bookings/lock-order.js';

// The gateway allows only so many refunds of one payment, fewer than a long stay has days. The
// last two are saved: one for all that is owed when the stay ends, and one in case that fails.
const REFUNDS_SAVED = 2;

const WAIT_FOR_TURN = 2 * SECOND;

async function endOfStay({ db }, orderId) {
  const last = await db
    .selectFrom('bookings')
    .innerJoin('establishments', 'establishments.id', 'bookings.establishmentId')
    .select(['date', 'timeZone'])
    .where('orderId', '=', orderId)
    .where('status', 'in', ['confirmed', 'checked_in'])
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last && instantAt(addDays(last.date, 1), 0, last.timeZone);
}

async function planAttempt(tx, { paymentId, orderId, attempts }) {
  const now = tx.clock.now();
  const { rows } = await sql`
    select sum(attempts) as sent, bool_or(status = 'sending') as is_busy
    from refunds where payment_id = ${paymentId}
  `.execute(tx.db);
  const [{ sent, isBusy }] = rows;

  // The gateway takes no lock while it creates a refund, so a payment gets one at a time.
  if (isBusy) return { nextTryAt: after(now, WAIT_FOR_TURN) };

  if (sent >= tx.cardProcessor.maxRefundsPerPayment - REFUNDS_SAVED) {
    const end = await endOfStay(tx, orderId);
    if (end && !hasPassed(end, now)) return { deferred: true, nextTryAt: end };
  }

  return {
    status: 'sending',
    gatewayId: tx.cardProcessor.newRefundId(),
    attempts: attempts + 1,
    deferred: false,
    sentAt: now,
    nextTryAt: after(now, WAIT_FOR_TURN),
  };
}

/** Fixes the refund's amount and stores its gateway id, unless it has to wait. */
export function beginRefund(services, refund) {
  return inTransaction(services, async (tx) => {
    await lockOrder(tx, refund.orderId);
    await tx.db
      .updateTable('refunds')
      .set(await planAttempt(tx, refund))
      .where('id', '=', refund.id)
      // Another server may have begun this attempt, or the operator have called it off.
      .where('status', 'in', ['queued', 'failed'])
      .where('attempts', '=', refund.attempts)
      .execute();
  });
}
