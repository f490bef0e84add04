import { cueBookings } from '../../live/cues.js';
import { notify } from '../notifications/notify.js';
import { oweMail } from '../notifications/outgoing-mail.js';
import { recordResales, reverseResales } from '../subscriptions/resale.js';
import { aboutOrder } from './lock-order.js';

async function moveOne({ db }, booking, offer) {
  const place = {
    spotId: offer.spotId,
    firstSpotId: booking.firstSpotId,
    subscriptionDayId: offer.releasedDayId,
    source: offer.source,
    moves: booking.moves + 1,
  };
  await db.updateTable('bookings').set(place).where('id', '=', booking.id).execute();
  return { ...booking, ...place, spotLabel: offer.label };
}

/** Puts bookings on the claimed spot. They keep price and code; resold days and credit follow. */
export async function moveBookings(tx, order, bookings, claim) {
  await reverseResales(tx, bookings);
  const moved = [];
  for (const booking of bookings) {
    const offer = claim.offers.find(({ date }) => date === booking.date);
    moved.push(await moveOne(tx, booking, offer));
  }
  await recordResales(tx, moved, order.creditPercent);

  const bookingIds = moved.map((booking) => booking.id);
  await oweMail(tx, order.userId, 'bookings_moved', { orderId: order.id, bookingIds });
  await notify(tx, order.userId, 'booking_moved', aboutOrder(order, moved));
  cueBookings(tx, moved);
}
