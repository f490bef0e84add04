import { found } from '../../refusal.js';

/** `match` has the subscription's `id`, and the `userId` or `establishmentId` it must belong to. */
export async function findLedger({ db }, match) {
  const subscription = await db
    .selectFrom('subscriptions')
    .select(['id', 'establishmentId', 'ledgerCents'])
    .where((eb) => eb.and(match))
    .executeTakeFirst();
  return found(subscription, 'subscription');
}
