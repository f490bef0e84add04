import { keptBookings, partsAround, refundState, stayOf } from '../booking/passes.js';
import { sumCents } from '../money.js';
import { hasRole } from './roles.js';

// What an establishment's staff may do with its bookings and spots.

/** Every role has today's list, check-in, redeeming and desk sales. This is for all the rest. */
export function runsBeach(role) {
  return hasRole(role, 'manager');
}

/** What can be done with one booking of a sale. `companions` are its party's other arrivals. */
export function bookingActions(booking, { bookings, today, role }) {
  const isExpected = ({ date, status }) => date === today && status === 'confirmed';
  const canUndoCheckIn = booking.date === today && booking.status === 'checked_in';
  const canCancel = runsBeach(role) && booking.status !== 'cancelled';
  return {
    canCheckIn: isExpected(booking),
    canUndoCheckIn,
    companions: canUndoCheckIn ? bookings.filter(isExpected) : [],
    canMove: canCancel && booking.date >= today,
    canCancel,
  };
}

export function canSellSpot({ state }, dayState) {
  return dayState === 'open' && (state === 'vacant' || state === 'released');
}

/** Whoever pays at the till for today is standing there, and so has arrived. */
export function arrivesWithSale({ dates, paidWith }, today) {
  return paidWith !== 'later' && dates.includes(today);
}

/** What a sale asks the server for. Each spot's price is its total over the dates. */
export function saleTerms({ spots, dates, paidWith }, today) {
  return {
    items: spots.flatMap(({ id }) => dates.map((date) => ({ spotId: id, date }))),
    totalCents: sumCents(spots.map((spot) => spot.priceCents)),
    paidWith,
    arrived: arrivesWithSale({ dates, paidWith }, today),
  };
}

/** A booking can move alone, or with the later days that the guest has on its spot. */
export function moveChoices(bookings, shown) {
  const rest = keptBookings(bookings).filter(
    ({ spotId, date }) => spotId === shown.spotId && date >= shown.date,
  );
  const alone = { scope: 'booking', bookings: [shown] };
  return rest.length > 1 ? [alone, { scope: 'rest', bookings: rest }] : [alone];
}

/** Days that are over are left out, unless the booking shown is one of them. */
export function deskCancellationChoices(bookings, shown, today) {
  const open = keptBookings(bookings).filter(({ date }) => date >= today || date >= shown.date);
  return partsAround(open, shown);
}

/** What has been paid for these bookings, and so goes back if they are cancelled. */
export function paidCents(bookings) {
  return stayOf(bookings.filter((booking) => booking.isPaid)).totalCents;
}

/** A sale's bookings, gathered by spot. */
export function staysBySpot(bookings) {
  const onSpot = (spotId) => bookings.filter((booking) => booking.spotId === spotId);
  return stayOf(bookings).spotIds.map((spotId) => stayOf(onSpot(spotId)));
}

/** A spot's states day by day, as runs of equal ones: `{ state, start, length }`. */
export function stateRuns(states) {
  const runs = [];
  states.forEach((state, start) => {
    if (runs.at(-1)?.state === state) runs.at(-1).length += 1;
    else runs.push({ state, start, length: 1 });
  });
  return runs;
}

/** Whom a closure affects, a party for each sale. A booking is settled once no refund is pending. */
export function closureImpact(bookings) {
  const sales = new Map();
  for (const booking of bookings) {
    sales.set(booking.orderId, [...(sales.get(booking.orderId) ?? []), booking]);
  }
  const parties = [...sales.values()];
  const isSettled = (booking) =>
    booking.status === 'cancelled' && refundState(booking) !== 'pending';
  const atDesk = parties.filter(([first]) => first.paidWith !== 'online');
  const isInTill = ({ isPaid, refundStatus }) => isPaid && refundStatus !== 'done';
  return {
    online: parties.filter(([first]) => first.paidWith === 'online'),
    atDesk,
    inTill: atDesk.map((party) => party.filter(isInTill)).filter((party) => party.length > 0),
    standing: keptBookings(bookings).length,
    settled: bookings.filter(isSettled).length,
    failedCents: paidCents(bookings.filter(({ refundStatus }) => refundStatus === 'failed')),
  };
}
