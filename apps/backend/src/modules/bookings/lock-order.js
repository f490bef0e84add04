/** Whatever changes a sold order, its bookings or its refunds takes this lock first. */
export function lockOrder({ db }, orderId) {
  return db
    .selectFrom('orders')
    .select(['id', 'establishmentId', 'userId', 'status'])
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
