// A day's bookings as an establishment's staff filter, count and search them.

const stands = (booking) => booking.status !== 'cancelled';

export const isUnpaid = (booking) => stands(booking) && !booking.isPaid;

/** A cancelled desk sale whose money staff have yet to hand back. */
export const isOwed = (booking) => booking.refundStatus === 'owed';

const FILTERS = {
  all: stands,
  to_arrive: (booking) => booking.status === 'confirmed',
  arrived: (booking) => booking.status === 'checked_in',
  unpaid: isUnpaid,
  cancelled: (booking) => !stands(booking),
};

export const DAY_FILTERS = Object.keys(FILTERS);

export function filterDay(bookings, filter) {
  return bookings.filter(FILTERS[filter]);
}

export function countDay(bookings) {
  return Object.fromEntries(DAY_FILTERS.map((name) => [name, filterDay(bookings, name).length]));
}

// Unicode does not split these into a plain letter and an accent.
const PLAIN_SPELLINGS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

// Anything shorter is meant as a spot or a name, and would match codes by chance.
const SHORTEST_CODE_SEARCH = 3;

function searchKey(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[^a-z\d]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

/**
 * Gives a function that finds bookings by name, spot or short code, whatever the case, accents
 * and spaces. Cancelled ones are found too, and an exact spot or code comes first.
 */
export function daySearch(bookings) {
  const entries = bookings.map((booking) => ({
    booking,
    name: searchKey(booking.customerName ?? ''),
    spot: searchKey(booking.spotLabel),
    code: booking.shortCode.toLowerCase(),
  }));

  return (typed) => {
    const key = searchKey(typed);
    const words = typed.split(/\s+/).map(searchKey);
    const isExact = ({ spot, code }) => spot === key || code === key;
    const matches = ({ name, spot, code }) =>
      spot.startsWith(key) ||
      (key.length >= SHORTEST_CODE_SEARCH && code.startsWith(key)) ||
      words.every((word) => name.includes(word) || spot === word);
    return entries
      .filter(matches)
      .sort((one, other) => isExact(other) - isExact(one))
      .map((entry) => entry.booking);
  };
}

/**
 * The rows of a list that must hold still under a thumb. Each `shown` row keeps its place, brought
 * up to date from `all`, even if it is no longer `wanted`. Newly wanted rows join at the end.
 */
export function steadyRows(shown, wanted, all) {
  const latest = new Map(all.map((row) => [row.id, row]));
  const ids = new Set([...shown, ...wanted].map((row) => row.id));
  return [...ids].map((id) => latest.get(id)).filter(Boolean);
}

/** The ids of the items that are new, or whose `stateOf` differs from what it was. */
export function changedIds(earlier, later, stateOf) {
  const states = new Map(earlier.map((item) => [item.id, stateOf(item)]));
  return later.filter((item) => states.get(item.id) !== stateOf(item)).map((item) => item.id);
}

/** Rounding never calls a beach full while a spot is left, nor empty once one is in use. */
export function occupancyPercent({ spots, bookedSpots, seasonSpots }) {
  const used = bookedSpots + seasonSpots;
  if (used === 0) return 0;
  return used >= spots ? 100 : Math.min(99, Math.max(1, Math.round((100 * used) / spots)));
}

/** What matters most about a booking at the gate, and its colour if it needs attention. */
export function remarkOn(booking) {
  if (booking.refundStatus === 'failed') return { remark: 'refundFailed', alert: 'danger' };
  if (isOwed(booking)) return { remark: 'owed', alert: 'sunInk' };
  if (isUnpaid(booking)) return { remark: 'unpaid', alert: 'sunInk' };
  if (booking.status === 'checked_in') return { remark: 'arrived' };
  return { remark: booking.source === 'resale' ? 'resale' : booking.paidWith };
}

/** The bookings that were last made or checked in, newest first. */
export function latestBookings(bookings, count) {
  const lastEvent = ({ checkedInAt, createdAt }) => Date.parse(checkedInAt ?? createdAt);
  return [...bookings].sort((one, other) => lastEvent(other) - lastEvent(one)).slice(0, count);
}
