import { inTransaction } from '../../db/database.js';
import { cuePlan, cueSubscription } from '../../live/cues.js';
import { brokenRule } from '../../refusal.js';
import { logChange } from '../establishments/change-log.js';
import { putSpotOnline } from '../establishments/put-spot-online.js';
import { readEstablishment } from '../establishments/read-establishment.js';
import { notify } from '../notifications/notify.js';
import { refuseUnlessInSeason } from './check-request.js';
import { aboutSubscription, lockSubscription } from './lock-subscription.js';
import { readSubscription } from './read-subscriptions.js';

export const spotSubscribed = (spotLabel) =>
  brokenRule('spot_subscribed', `${spotLabel} has a subscriber on those dates`, { spotLabel });

async function setStatus(tx, staff, subscription, status, reason = null) {
  const { id, userId, spotLabel } = subscription;
  await tx.db
    .updateTable('subscriptions')
    .set({ status, rejectionReason: reason, decidedBy: staff.userId, decidedAt: tx.clock.now() })
    .where('id', '=', id)
    .execute();

  const event = `subscription_${status}`;
  await logChange(tx, staff, event, { subjectId: id, spotLabels: [spotLabel] });
  await notify(tx, userId, event, { ...aboutSubscription(subscription), reason });
  cueSubscription(tx, subscription);
  cuePlan(tx, subscription);
}

async function confirm(tx, staff, subscription) {
  const { spotLabel } = subscription;
  if (subscription.isSpotRetired) {
    throw brokenRule('unknown_spot', `This beach no longer has a spot ${spotLabel}`, { spotLabel });
  }
  // The season may have changed while the request was waiting.
  const establishment = await readEstablishment(tx, staff.userId, staff.establishmentId);
  refuseUnlessInSeason(subscription, establishment);

  await setStatus(tx, staff, subscription, 'confirmed').catch((error) => {
    if (error.constraint !== 'one_subscriber_per_spot') throw error;
    throw spotSubscribed(spotLabel);
  });
}

/** Making the same decision twice is harmless. */
export function decideRequest(services, staff, request, { decision, reason, putOnline }) {
  return inTransaction(services, async (tx) => {
    const isConfirming = decision === 'confirm';
    // This locks the establishment, which like a layout edit has to come before its spot.
    if (isConfirming && putOnline && !request.soldOnline) await putSpotOnline(tx, request);

    const subscription = await lockSubscription(tx, request);
    if (subscription.status === 'pending') {
      await (isConfirming
        ? confirm(tx, staff, subscription)
        : setStatus(tx, staff, subscription, 'rejected', reason || null));
    } else if (subscription.status !== (isConfirming ? 'confirmed' : 'rejected')) {
      throw brokenRule('already_decided', `This subscription is already ${subscription.status}`);
    }
    return readSubscription(tx, subscription.id);
  });
}

/** The spot goes back on sale. Resold days stand, and the credit can still be spent. */
export async function endSubscription(tx, staff, confirmed) {
  const subscription = await lockSubscription(tx, confirmed);
  if (subscription.status === 'confirmed') {
    await tx.db
      .updateTable('releasedDays')
      .set({ status: 'withdrawn' })
      .where('subscriptionId', '=', subscription.id)
      .where('status', '=', 'released')
      .execute();
    await setStatus(tx, staff, subscription, 'ended');
  } else if (subscription.status !== 'ended') {
    throw brokenRule('not_confirmed', 'Only a confirmed subscription can be ended');
  }
  return readSubscription(tx, subscription.id);
}
