import { HOLD_DURATION, after, cancellationDeadline, sumCents } from '@battigia/rules';
import { dayStateOf, stateOf } from './beach.js';
import { Reply, refusal } from './replies.js';
import { findBooking, findSubscriber, newCode } from './store.js';

function bookableSpot(store, account, { spotId, date }) {
  const spot = store.spots.find(({ id }) => id === spotId);
  if (!spot) throw refusal(422, 'not_bookable', { reason: 'unknown_spot' });

  const which = { spotId, spotLabel: spot.label, date };
  const notBookable = (reason) => refusal(422, 'not_bookable', { ...which, reason });
  const dayState = dayStateOf(store, date);
  if (dayState !== 'open') throw notBookable(dayState);
  if (!spot.soldOnline) throw notBookable('not_online');

  const rival = findBooking(store, spotId, date);
  if (rival) {
    const own = store.orders.find(
      (order) => order.id === rival.orderId && order.account === account,
    );
    throw refusal(409, 'spot_taken', { ...which, ownOrderId: own?.id ?? null });
  }
  if (stateOf(store, spot, date) !== 'free') throw notBookable('unavailable');
  return spot;
}

function newBooking(store, orderId, spot, date) {
  const { establishment } = store;
  return {
    ...newCode(store, 'booking'),
    id: store.newId('booking'),
    orderId,
    establishmentId: establishment.id,
    establishmentName: establishment.name,
    spotId: spot.id,
    spotLabel: spot.label,
    row: spot.row,
    loungers: spot.loungers,
    date,
    amountCents: spot.dayPriceCents,
    status: 'held',
    source: findSubscriber(store, spot.id, date) ? 'resale' : 'direct',
    cancellableUntil: cancellationDeadline(date, establishment.timeZone),
    checkedInAt: null,
    cancelReason: null,
    refundStatus: null,
    refundDeferred: false,
  };
}

export const holdRoutes = (store) => ({
  'POST /bookings'({ account, body }) {
    const spots = body.items.map((item) => bookableSpot(store, account, item));
    const totalCents = sumCents(spots.map((spot) => spot.dayPriceCents));
    if (totalCents !== body.totalCents) throw refusal(422, 'price_changed', { totalCents });

    const id = store.newId('order');
    const hold = {
      totalCents,
      expiresAt: after(store.now(), HOLD_DURATION),
      bookings: body.items.map(({ date }, index) => newBooking(store, id, spots[index], date)),
    };
    const standing = { status: 'held', endReason: null, refusalReason: null };
    store.orders.unshift({ ...hold, ...standing, id, account, createdAt: store.now() });
    return new Reply(201, { ...hold, orderId: id });
  },
});
