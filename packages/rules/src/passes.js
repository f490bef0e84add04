import { hasPassed } from './deadlines.js';

const distinct = (values) => [...new Set(values)];

export function isBeingPaid(order) {
  return order.status === 'held' || order.status === 'capturing';
}

/** The spots and dates that some bookings cover. */
export function stayOf(bookings) {
  return {
    spotIds: distinct(bookings.map((booking) => booking.spotId)),
    spotLabels: distinct(bookings.map((booking) => booking.spotLabel)),
    dates: distinct(bookings.map((booking) => booking.date)).sort(),
  };
}

export function coversExactly(bookings, items) {
  const keys = (list) => list.map(({ spotId, date }) => `${spotId} ${date}`).sort();
  return keys(bookings).join() === keys(items).join();
}

/** A booking's status as its traveller sees it: one whose day has gone by is `over`. */
export function passState({ status, date }, today) {
  const stands = status === 'confirmed' || status === 'checked_in';
  return stands && date < today ? 'over' : status;
}

export function hasLiveCode(booking, today) {
  return ['confirmed', 'checked_in'].includes(passState(booking, today));
}

/** The booking that speaks for an order: today's, else the next, else the last that was kept. */
export function leadingBooking({ bookings, today }) {
  return (
    bookings.find((booking) => hasLiveCode(booking, today)) ??
    bookings.findLast((booking) => passState(booking, today) === 'over') ??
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
