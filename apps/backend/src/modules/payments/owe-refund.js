import { sumCents } from '@battigia/rules';
import { sql } from 'kysely';

function insertRefund({ db, clock }, payment, amountCents, cause) {
  const now = clock.now();
  return db.insertInto('refunds').values({
    paymentId: payment.id,
    establishmentId: payment.establishmentId,
    amountCents,
    cause,
    status: 'queued',
    nextTryAt: now,
    createdAt: now,
  });
}

/** Returns the refund's id. The amount joins a refund that has not left yet, if there is one. */
export async function oweRefund(tx, payment, bookings) {
  const amountCents = sumCents(bookings.map((booking) => booking.amountCents));
  const { id } = await insertRefund(tx, payment, amountCents, 'cancellation')
    .onConflict((conflict) =>
      conflict
        .column('paymentId')
        .where('status', '=', sql.lit('queued'))
        .doUpdateSet({
          amountCents: sql`refunds.amount_cents + excluded.amount_cents`,
          nextTryAt: tx.clock.now(),
        }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Money captured for an order that was never confirmed goes back, once, without anyone asking. */
export async function oweUnbookedMoney(services, payment, amountCents) {
  await insertRefund(services, payment, amountCents, 'no_booking')
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
