import { sql } from 'kysely';
import { cuePlan, cueSubscription } from '../../live/cues.js';
import { brokenRule } from '../../refusal.js';
import { findOrCreateProfiles } from '../accounts/profile.js';
import { dropUnusedToken } from '../credit/redeem-tokens.js';
import { logChange } from '../establishments/change-log.js';
import { lockSpots } from '../establishments/lock-spots.js';
import { readEstablishment } from '../establishments/read-establishment.js';
import { checkRequest } from './check-request.js';
import { spotSubscribed } from './decide.js';
import { readSubscription } from './read-subscriptions.js';

/**
 * Writes subscriptions that staff vouch for as confirmed, and passes over any whose spot has a
 * subscriber on those dates. One with a `holderEmail` belongs to that address's account, which is
 * created if need be. Resolves to those that were written.
 */
export async function enterSubscriptions(tx, staff, entries, language) {
  await lockSpots(
    tx,
    entries.map((entry) => entry.spotId),
  );
  const emails = entries.map((entry) => entry.holderEmail).filter(Boolean);
  const userIds = await findOrCreateProfiles(tx, emails, language);
  const linked = entries.map((entry) => ({ userId: userIds.get(entry.holderEmail), ...entry }));

  const now = tx.clock.now();
  const { rows: entered } = await sql`
    insert into subscriptions (
      establishment_id, status, decided_by, decided_at, created_at, user_id, spot_id, number,
      holder_name, holder_email, holder_phone, season_start, season_end
    )
    select ${staff.establishmentId}, 'confirmed', ${staff.userId}, ${now}, ${now}, entry.*
    from json_to_recordset(${JSON.stringify(linked)}) as entry(
      "userId" uuid, "spotId" uuid, number text, "holderName" text, "holderEmail" text,
      "holderPhone" text, "seasonStart" date, "seasonEnd" date
    )
    on conflict on constraint one_subscriber_per_spot do nothing
    returning id, user_id, establishment_id
  `.execute(tx.db);

  cuePlan(tx, staff);
  for (const subscription of entered) cueSubscription(tx, subscription);
  return entered;
}

export async function addSubscription(tx, staff, entry, language) {
  const establishment = await readEstablishment(tx, staff.userId, staff.establishmentId);
  const checked = await checkRequest(tx, establishment, entry);
  const [entered] = await enterSubscriptions(tx, staff, [{ ...entry, ...checked }], language);
  if (!entered) throw spotSubscribed(entry.spotLabel);

  const subscription = await readSubscription(tx, entered.id);
  await logChange(tx, staff, 'subscription_added', {
    subjectId: entered.id,
    spotLabels: [subscription.spotLabel],
  });
  return subscription;
}

/** Corrects what staff entered. Another e-mail address hands the subscription to that account. */
export async function changeHolder(tx, staff, subscription, holder, language) {
  if (!subscription.holderName) {
    throw brokenRule('registered_in_app', 'Only subscriptions that staff entered can be changed');
  }
  const userIds = await findOrCreateProfiles(tx, [holder.holderEmail].filter(Boolean), language);
  await tx.db
    .updateTable('subscriptions')
    .set({ ...holder, userId: userIds.get(holder.holderEmail) ?? null })
    .where('id', '=', subscription.id)
    .execute();
  await dropUnusedToken(tx, subscription.id);

  await logChange(tx, staff, 'subscriber_changed', {
    subjectId: subscription.id,
    spotLabels: [subscription.spotLabel],
  });
  cueSubscription(tx, subscription);
  return readSubscription(tx, subscription.id);
}
