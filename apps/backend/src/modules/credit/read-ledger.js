import { standingOf } from '@battigia/rules';
import { newestFirst } from '../../db/pages.js';

export async function readLedger({ db }, subscription, page) {
  const entries = db
    .selectFrom('creditEntries')
    .leftJoin('bookings', 'bookings.id', 'creditEntries.bookingId')
    .select([
      'creditEntries.id',
      'kind',
      'creditEntries.amountCents',
      'date',
      'creditEntries.createdAt',
    ])
    .where('subscriptionId', '=', subscription.id);
  const { items, nextCursor } = await newestFirst(entries, 'creditEntries', page);
  return { ...standingOf(subscription.ledgerCents), entries: items, nextCursor };
}
