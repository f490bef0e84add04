import { brokenRule } from '../../refusal.js';
import { claimSpots } from '../bookings/claim-spots.js';
import { aboutBookings, pickBookings } from '../bookings/lock-order.js';
import { moveBookings } from '../bookings/move-bookings.js';
import { logChange } from '../establishments/change-log.js';
import { lockSpots } from '../establishments/lock-spots.js';
import { cancelAndRefund } from '../payments/cancel-bookings.js';
import { lockOwnOrder } from './lock-own-order.js';

/** The beach may cancel whatever the deadline. Bookings that are cancelled already are passed over. */
export async function cancelAtDesk(tx, staff, orderId, { bookingIds, reason }) {
  const order = await lockOwnOrder(tx, staff, orderId);
  const standing = pickBookings(order, bookingIds).filter(({ status }) => status !== 'cancelled');
  if (standing.length === 0) return;

  await cancelAndRefund(tx, order, standing, { reason });
  await logChange(tx, staff, 'bookings_cancelled', {
    subjectId: orderId,
    reason,
    ...aboutBookings(standing),
  });
}

/** Moves days of a stay to one spot, all or nothing. Those that are there already are passed over. */
export async function moveAtDesk(tx, staff, orderId, { bookingIds, spotId }) {
  // Spots are always locked before orders.
  await lockSpots(tx, [spotId]);
  const order = await lockOwnOrder(tx, staff, orderId);
  const moving = pickBookings(order, bookingIds).filter((booking) => booking.spotId !== spotId);
  if (moving.length === 0) return;

  const before = aboutBookings(moving);
  if (moving.some(({ status }) => status === 'cancelled')) {
    throw brokenRule('booking_cancelled', 'This booking was cancelled');
  }
  if (before.dates.length < moving.length) {
    throw brokenRule('one_spot_a_day', 'Two bookings for one day cannot move to the same spot');
  }

  const items = before.dates.map((date) => ({ spotId, date }));
  const claim = await claimSpots(tx, items, {
    deskOf: staff.establishmentId,
    buyerId: order.userId,
  });
  await moveBookings(tx, order, moving, claim);
  await logChange(tx, staff, 'bookings_moved', {
    subjectId: orderId,
    ...before,
    toSpotLabel: claim.offers[0].label,
  });
}
