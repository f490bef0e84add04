import { standingOf } from '@battigia/rules';
import { sql } from 'kysely';
import { newestFirst } from '../../db/pages.js';
import { found } from '../../refusal.js';
import { today } from '../establishments/offers.js';
import { withPhotoUrls } from '../establishments/photos.js';
import { summaryJson } from '../establishments/read-establishment.js';

/** A subscription has ended once its last day is over, with no job needed to say so. */
export const presentStatus = (now) => sql`
  case
    when subscriptions.status = 'confirmed' and subscriptions.season_end < ${today(now)} then 'ended'
    else subscriptions.status
  end`;

export function selectSubscriptions({ db, clock }) {
  const now = clock.now();
  return db
    .selectFrom('subscriptions')
    .innerJoin('establishments as e', 'e.id', 'subscriptions.establishmentId')
    .innerJoin('spots', 'spots.id', 'subscriptions.spotId')
    .leftJoin('profiles', 'profiles.id', 'subscriptions.userId')
    .select([
      'subscriptions.id',
      'userId',
      'subscriptions.establishmentId',
      'spotId',
      'label as spotLabel',
      'soldOnline',
      'number',
      'holderName',
      'holderEmail',
      'holderPhone',
      'subscriptions.seasonStart',
      'subscriptions.seasonEnd',
      'rejectionReason',
      'ledgerCents',
      'creditPercent',
      'subscriptions.createdAt',
      sql`coalesce(holder_name, display_name)`.as('customerName'),
      presentStatus(now).as('status'),
      today(now).as('today'),
      summaryJson.as('establishment'),
    ]);
}

const present = (services, row) => ({
  ...row,
  ...standingOf(row.ledgerCents),
  establishment: withPhotoUrls(services, row.establishment),
});

export async function pageOfSubscriptions(services, query, page) {
  const { items, nextCursor } = await newestFirst(query, 'subscriptions', page);
  return { items: items.map((row) => present(services, row)), nextCursor };
}

/** Anyone's subscription, for the server's own use. */
export async function readSubscription(services, id) {
  const row = await selectSubscriptions(services)
    .where('subscriptions.id', '=', id)
    .executeTakeFirst();
  return present(services, found(row, 'subscription'));
}

export async function readOwnSubscription(services, userId, id) {
  const subscription = await readSubscription(services, id);
  return found(subscription.userId === userId && subscription, 'subscription');
}

export function listOwnSubscriptions(services, userId, page) {
  return pageOfSubscriptions(
    services,
    selectSubscriptions(services).where('userId', '=', userId),
    page,
  );
}
