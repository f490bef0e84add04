import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';

const selectPayment = compiledOnce(({ paymentId, orderId }, db) =>
  db
    .selectFrom('payments')
    .innerJoin('orders', 'orders.id', 'payments.orderId')
    .innerJoin('establishments', 'establishments.id', 'payments.establishmentId')
    .select([
      'payments.id',
      'orderId',
      'payments.establishmentId',
      'payments.payoutAccount',
      'amountCents',
      'cardPageUrl',
      'authorised',
      'misses',
      'nextTryAt',
      'status as orderStatus',
      'statusChangedAt',
      'expiresAt',
      'active as sellsOnline',
    ])
    .where(orderId ? 'orderId' : 'payments.id', '=', orderId ?? paymentId),
);

export async function readPayment({ db }, paymentId) {
  const [payment] = await selectPayment(db, { paymentId });
  return payment;
}

/** Undefined until the order's card page has been asked for. */
export async function findPaymentOfOrder({ db }, orderId) {
  const [payment] = await selectPayment(db, { orderId });
  return payment;
}

export async function updatePayment({ db }, paymentId, changes) {
  await db.updateTable('payments').set(changes).where('id', '=', paymentId).execute();
}

/** Should the payment fail from now on, the money may stay reserved on the card. */
export function noteAuthorised(services, paymentId) {
  return updatePayment(services, paymentId, { authorised: true });
}

/** If another look was asked for since `seen` was read, the earlier of the two stands. */
export function planNextLook(services, seen, { nextTryAt, misses }) {
  const askedFor = sql`nullif(next_try_at, ${seen.nextTryAt})`;
  return updatePayment(services, seen.id, {
    misses,
    nextTryAt: sql`least(${askedFor}, ${nextTryAt})`,
  });
}
