import { hasPassed } from '../deadlines.js';
import { sumCents } from '../money.js';

const distinct = (values) => [...new Set(values)];
const isKept = ({ status }) => status === 'confirmed' || status === 'checked_in';

export function isBeingPaid(order) {
  return order.status === 'held' || order.status === 'capturing';
}

/** The spots and dates that some bookings cover, and what they come to. */
export function stayOf(bookings) {
  return {
    spotIds: distinct(bookings.map((booking) => booking.spotId)),
    spotLabels: distinct(bookings.map((booking) => booking.spotLabel)),
    dates: distinct(bookings.map((booking) => booking.date)).sort(),
    totalCents: sumCents(bookings.map((booking) => booking.amountCents)),
  };
}

export function coversExactly(bookings, items) {
  const keys = (list) => list.map(({ spotId, date }) => `${spotId} ${date}`).sort();
  return keys(bookings).join() === keys(items).join();
}

/** Those that were paid for and not cancelled. */
export function keptBookings(bookings) {
  return bookings.filter(isKept);
}

/** A booking's status as its traveller sees it: one whose day has gone by is `over`. */
export function passState(booking, today) {
  return isKept(booking) && booking.date < today ? 'over' : booking.status;
}

export function hasLiveCode(booking, today) {
  return isKept(booking) && booking.date >= today;
}

/** As `passState`, but a cancelled day of a stay that goes on is only `part_cancelled`. */
export function stayState(bookings, shown, today) {
  const goesOn = bookings.some((booking) => hasLiveCode(booking, today));
  return shown.status === 'cancelled' && goesOn ? 'part_cancelled' : passState(shown, today);
}

/** The booking that speaks for an order: today's, else the next, else the last that was kept. */
export function leadingBooking({ bookings, today }) {
  return (
    bookings.find((booking) => hasLiveCode(booking, today)) ??
    keptBookings(bookings).at(-1) ??
    bookings[0]
  );
}

export function stillCancellable(bookings, now) {
  return bookings.filter(
    (booking) => booking.status === 'confirmed' && !hasPassed(booking.cancellableUntil, now),
  );
}

/** `pending`, `deferred`, `done` or `failed`; null when nothing is owed. */
export function refundState({ refundStatus, refundDeferred }) {
  return refundStatus === 'pending' && refundDeferred ? 'deferred' : refundStatus;
}

/** What is refunded or owed, added up by the refund's state. */
export function refundsOf(bookings) {
  return distinct(bookings.map(refundState).filter(Boolean)).map((state) => ({
    state,
    totalCents: stayOf(bookings.filter((booking) => refundState(booking) === state)).totalCents,
  }));
}

/** The distinct parts of an order that can be cancelled from one booking's pass, smallest first. */
export function cancellationChoices(bookings, shown, now) {
  return partsAround(stillCancellable(bookings, now), shown);
}

/** Among the `open` bookings: the one shown, its day, its spot and all, where those differ. */
export function partsAround(open, shown) {
  const choices = [
    { scope: 'booking', bookings: open.filter((booking) => booking.id === shown.id) },
    { scope: 'day', bookings: open.filter((booking) => booking.date === shown.date) },
    { scope: 'spot', bookings: open.filter((booking) => booking.spotId === shown.spotId) },
    { scope: 'all', bookings: open },
  ];
  const ids = choices.map((choice) => choice.bookings.map((booking) => booking.id).join());
  return choices.filter((_, index) => ids[index] && ids.indexOf(ids[index]) === index);
}
