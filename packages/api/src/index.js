import { accountCalls } from './calls/accounts.js';
import { bookingCalls } from './calls/bookings.js';
import { establishmentCalls } from './calls/establishments.js';
import { createClient } from './client.js';

export { ApiError } from './errors.js';
export { queryKeys } from './query-keys.js';

/** Battigia's calls by subject. See `createClient` for the options. */
export function createApi(options) {
  const { http, serverNow } = createClient(options);
  return {
    serverNow,
    accounts: accountCalls(http),
    bookings: bookingCalls(http),
    establishments: establishmentCalls(http),
  };
}
