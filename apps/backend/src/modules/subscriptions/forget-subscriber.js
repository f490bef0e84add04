import { dropUnusedToken } from '../credit/redeem-tokens.js';
import { endSubscription } from './decide.js';
import { withdrawRequest } from './requests.js';

/** For an account that is being deleted. The ledger stays, and nobody can spend it any more. */
export async function forgetSubscriber(tx, subscription) {
  if (['pending', 'rejected'].includes(subscription.status)) {
    return withdrawRequest(tx, subscription);
  }

  const { userId, establishmentId } = subscription;
  await endSubscription(tx, { userId, establishmentId }, subscription);
  await dropUnusedToken(tx, subscription.id);
  await tx.db
    .updateTable('subscriptions')
    .set({ number: null, holderName: null, holderEmail: null, holderPhone: null })
    .where('id', '=', subscription.id)
    .execute();
}
