import { sql } from 'kysely';
import { newestFirst } from '../../db/pages.js';
import { containsWords } from '../../db/words.js';
import { customerName, selectDeskBookings } from './desk-bookings.js';

const FILTERS = {
  q: (typed) => containsWords(sql`${customerName}, label, short_code, customer_phone`, typed),
  // "+ 0" avoids the index of dates, by which the whole range is read before the page is cut.
  from: (date) => sql`date + 0 >= ${date}`,
  to: (date) => sql`date + 0 <= ${date}`,
  status: (status) => sql`bookings.status = ${status}`,
  paidWith: (way) => sql`paid_with = ${way}`,
};

/** Sold bookings that pass every filter given, the most recently made first. */
export function findBookings(services, establishmentId, { cursor, limit, ...filters }) {
  const conditions = Object.entries(filters)
    .filter(([, value]) => value)
    .map(([name, value]) => FILTERS[name](value));
  const matching = selectDeskBookings(services, establishmentId)
    .clearOrderBy()
    .where((eb) => eb.and(conditions));
  return newestFirst(matching, 'bookings', { cursor, limit });
}
