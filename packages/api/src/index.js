import { accountCalls } from './calls/accounts.js';
import { bookingCalls } from './calls/bookings.js';
import { creditCalls } from './calls/credit.js';
import { deskCalls } from './calls/desk.js';
import { establishmentCalls } from './calls/establishments.js';
import { favouriteCalls } from './calls/favourites.js';
import { layoutCalls } from './calls/layout.js';
import { networkCalls } from './calls/network.js';
import { notificationCalls } from './calls/notifications.js';
import { priceCalls } from './calls/prices.js';
import { reportCalls } from './calls/reports.js';
import { settingsCalls } from './calls/settings.js';
import { staffCalls } from './calls/staff.js';
import { subscriberCalls } from './calls/subscribers.js';
import { subscriptionCalls } from './calls/subscriptions.js';
import { createClient } from './client.js';

export { ApiError } from './errors.js';
export { createConnection } from './live/connection.js';
export { createObservable } from './live/observable.js';
export { queryKeys } from './query-keys.js';

/** Battigia's calls by subject. See `createClient` for the options. */
export function createApi(options) {
  const { http, ...server } = createClient(options);
  return {
    ...server,
    accounts: accountCalls(http),
    bookings: bookingCalls(http),
    credit: creditCalls(http),
    desk: deskCalls(http),
    establishments: establishmentCalls(http),
    favourites: favouriteCalls(http),
    layout: layoutCalls(http),
    network: networkCalls(http),
    notifications: notificationCalls(http),
    prices: priceCalls(http),
    reports: reportCalls(http),
    settings: settingsCalls(http),
    staff: staffCalls(http),
    subscribers: subscriberCalls(http),
    subscriptions: subscriptionCalls(http),
  };
}
