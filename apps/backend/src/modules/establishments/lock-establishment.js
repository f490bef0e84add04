/** Changes to its staff, photos or season take turns. This lock comes before any spot's. */
export function lockEstablishment({ db }, establishmentId) {
  return db
    .selectFrom('establishments')
    .select(['photos', 'seasonStart', 'seasonEnd', 'creditPercent'])
    .where('id', '=', establishmentId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
