import { brokenRule } from '../../refusal.js';
import { lockLedgers } from '../credit/lock-ledgers.js';
import { lockSpots } from '../establishments/lock-spots.js';
import { readSubscription } from './read-subscriptions.js';

/** Locks a subscription's spot and then its row, and reads it as it is by then. */
export async function lockSubscription(tx, { id, spotId }) {
  const [spot] = await lockSpots(tx, [spotId]);
  await lockLedgers(tx, [id]);
  const subscription = await readSubscription(tx, id);
  if (subscription.spotId !== spotId) {
    throw brokenRule('request_changed', 'The subscriber has just changed this request');
  }
  return { ...subscription, isSpotRetired: !spot };
}

/** What a notification about a subscription needs. */
export const aboutSubscription = ({ id, establishmentId, spotLabel }) => ({
  subscriptionId: id,
  establishmentId,
  spotLabels: [spotLabel],
});
