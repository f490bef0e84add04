/** The stand-in forgets all when it stops, so it is told again what the database says it holds. */
export async function restoreGateway({ db, gateway }) {
  const payments = await db
    .selectFrom('payments')
    .innerJoin('orders', 'orders.id', 'payments.orderId')
    .selectAll('payments')
    .where((eb) => eb('capturedCents', '>', 0).or('orders.status', '=', 'capturing'))
    .orderBy('payments.createdAt')
    .execute();
  const refunds = await db
    .selectFrom('refunds')
    .select(['gatewayId as id', 'paymentId', 'amountCents'])
    .where('status', 'in', ['accepted', 'done'])
    .execute();
  gateway.restore({ payments, refunds });
}
