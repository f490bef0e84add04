import { readProfile } from '../accounts/profile.js';

/** All that Battigia holds about one person, without the secrets that would open their passes. */
export async function exportAccount(services, userId) {
  const { db, clock } = services;
  const own = (table) =>
    db
      .selectFrom(`${table} as own`)
      .innerJoin('establishments', 'establishments.id', 'own.establishmentId')
      .select('name as establishment')
      .where('own.userId', '=', userId);
  const withSpot = (table) =>
    own(table).innerJoin('spots', 'spots.id', 'own.spotId').select('label as spot');

  const lists = {
    bookings: withSpot('bookings')
      .select(['date', 'status', 'amountCents', 'paymentRef', 'own.createdAt'])
      .select(['checkedInAt', 'cancelledAt', 'cancelReason']),
    subscriptions: withSpot('subscriptions')
      .select(['number', 'own.seasonStart', 'own.seasonEnd', 'status', 'rejectionReason'])
      .select(['holderName', 'holderPhone', 'own.createdAt']),
    releasedDays: withSpot('subscriptions')
      .innerJoin('releasedDays as day', 'day.subscriptionId', 'own.id')
      .select(['date', 'day.status', 'releasedAt as createdAt']),
    credit: withSpot('subscriptions')
      .innerJoin('creditEntries as entry', 'entry.subscriptionId', 'own.id')
      .select(['kind', 'amountCents', 'entry.createdAt']),
    favourites: own('favourites').select('own.createdAt'),
    notifications: own('notifications').select(['type', 'details', 'own.createdAt']),
    signIns: db
      .selectFrom('sessions')
      .select(['createdAt', 'lastUsedAt'])
      .where('userId', '=', userId),
  };

  const data = { exportedAt: clock.now(), profile: await readProfile(services, userId) };
  for (const [name, query] of Object.entries(lists)) {
    data[name] = await query.orderBy('createdAt').execute();
  }
  return data;
}
