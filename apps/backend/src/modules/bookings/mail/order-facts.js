import { capitalise, formatDate, formatDates, stayOf } from '@battigia/rules';

export function passUrl({ config }, order) {
  return `${config.appUrl}/bookings/${order.id}`;
}

function groupsOf(bookings, field) {
  const values = new Set(bookings.map((booking) => booking[field]));
  return [...values].map((value) => bookings.filter((booking) => booking[field] === value));
}

export const bySpot = (bookings) => groupsOf(bookings, 'spotId');

export const byPrice = (bookings) => groupsOf(bookings, 'amountCents');

/** `Wed 14 Jul`, or `14–16 Jul, 20 Jul`. */
export function daysOf(bookings, language) {
  const { dates } = stayOf(bookings);
  return dates.length > 1
    ? formatDates(dates, language)
    : capitalise(formatDate(dates[0], language, 'short'));
}
