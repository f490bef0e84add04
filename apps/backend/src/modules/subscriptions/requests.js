import { LIMITS } from '@battigia/rules';
import { inTransaction } from '../../db/database.js';
import { cueSubscription } from '../../live/cues.js';
import { brokenRule } from '../../refusal.js';
import { lockProfile } from '../accounts/profile.js';
import { readEstablishment } from '../establishments/read-establishment.js';
import { notifyManagers } from '../notifications/notify.js';
import { checkRequest } from './check-request.js';
import { aboutSubscription } from './lock-subscription.js';
import { readSubscription } from './read-subscriptions.js';

const UNCONFIRMED = ['pending', 'rejected'];

const alreadyConfirmed = () =>
  brokenRule('already_decided', 'The beach has confirmed this subscription');

async function pendingColumns(tx, userId, request) {
  const establishment = await readEstablishment(tx, userId, request.establishmentId);
  return { ...(await checkRequest(tx, establishment, request)), status: 'pending' };
}

async function submit(tx, userId, id) {
  // One account's requests take turns, or several at once could pass the limit together.
  await lockProfile(tx, userId);
  const { pending } = await tx.db
    .selectFrom('subscriptions')
    .select((eb) => eb.fn.countAll().as('pending'))
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  if (pending > LIMITS.pendingSubscriptions) {
    const message = `An account has at most ${LIMITS.pendingSubscriptions} requests waiting`;
    throw brokenRule('too_many_pending', message);
  }

  const subscription = await readSubscription(tx, id);
  await notifyManagers(tx, 'subscription_requested', aboutSubscription(subscription));
  cueSubscription(tx, subscription);
  return subscription;
}

export async function requestSubscription(tx, userId, request) {
  const { id } = await tx.db
    .insertInto('subscriptions')
    .values({ ...(await pendingColumns(tx, userId, request)), userId, createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return submit(tx, userId, id);
}

/** Corrects a pending or rejected request, which then waits for the beach again. */
export function correctRequest(services, { id, userId, establishmentId }, request) {
  return inTransaction(services, async (tx) => {
    const columns = await pendingColumns(tx, userId, { ...request, establishmentId });
    const corrected = await tx.db
      .updateTable('subscriptions')
      .set({ ...columns, rejectionReason: null, decidedBy: null, decidedAt: null })
      .where('id', '=', id)
      .where('status', 'in', UNCONFIRMED)
      .returning('id')
      .executeTakeFirst();
    if (!corrected) throw alreadyConfirmed();
    return submit(tx, userId, id);
  });
}

export async function withdrawRequest(services, subscription) {
  const withdrawn = await services.db
    .deleteFrom('subscriptions')
    .where('id', '=', subscription.id)
    .where('status', 'in', UNCONFIRMED)
    .returning('id')
    .executeTakeFirst();
  if (!withdrawn) throw alreadyConfirmed();
  cueSubscription(services, subscription);
}
