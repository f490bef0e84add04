function selectPayments({ db }) {
  return db
    .selectFrom('payments')
    .innerJoin('orders', 'orders.id', 'payments.orderId')
    .select([
      'payments.id',
      'orderId',
      'payments.establishmentId',
      'payoutAccount',
      'amountCents',
      'cardPageUrl',
      'authorised',
      'status as orderStatus',
      'statusChangedAt',
      'expiresAt',
    ]);
}

export function readPayment(services, paymentId) {
  return selectPayments(services).where('payments.id', '=', paymentId).executeTakeFirst();
}

/** Undefined until the order's card page has been asked for. */
export function findPaymentOfOrder(services, orderId) {
  return selectPayments(services).where('orderId', '=', orderId).executeTakeFirst();
}

export async function updatePayment({ db }, paymentId, changes) {
  await db.updateTable('payments').set(changes).where('id', '=', paymentId).execute();
}

/** Should the payment fail from now on, the money may stay reserved on the card. */
export function noteAuthorised(services, paymentId) {
  return updatePayment(services, paymentId, { authorised: true });
}
