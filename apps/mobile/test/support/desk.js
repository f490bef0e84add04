import { ESTABLISHMENT, bookingOn } from './beach';
import { NOW, pageOf } from './openApp';

const { id: establishmentId, today, seasonStart, seasonEnd } = ESTABLISHMENT;
export const BEACH = `/establishments/${establishmentId}`;

export const guest = (facts) =>
  bookingOn(13, { customerName: 'Luca Neri', paidWith: 'online', isPaid: true, ...facts });

const TAKINGS = {
  takingsCents: 2500,
  onlineCents: 2500,
  cashCents: 0,
  cardCents: 0,
  unpaidCents: 0,
  refundsCents: 0,
};
const SPOT = { id: 'c5', label: 'C5', row: 3, col: 3, loungers: 2, priceCents: 2500 };
const REQUEST = {
  id: 'request-1',
  customerName: 'Franca Galli',
  spotLabel: 'B7',
  seasonStart,
  seasonEnd,
  soldOnline: false,
  rivals: [],
  bookedDates: [],
};

/** The in-memory API has no desk, so these answer for it. */
export function deskRoutes(bookings = [guest()]) {
  const day = { ...TAKINGS, date: today, today, dayState: 'open', freeSpots: 2, bookings };
  const history = [{ action: 'booked_online', actorName: null, at: NOW, details: {} }];
  const sale = { id: 'order-1', paidWith: 'online', today, bookings, history };
  const till = [{ paidWith: 'cash', takenCents: 9000, returnedCents: 2000 }];
  const close = { ...TAKINGS, date: today, till, creditRedeemedCents: 0, redemptions: [] };
  return {
    [`GET ${BEACH}/day`]: () => day,
    [`GET ${BEACH}/week`]: () => ({ days: [{ spots: 4, bookedSpots: 1, seasonSpots: 1 }] }),
    [`GET ${BEACH}/subscriptions`]: () => pageOf([REQUEST]),
    [`GET ${BEACH}/day-plan`]: () => ({ spots: [{ ...SPOT, state: 'vacant' }] }),
    [`GET ${BEACH}/desk-stay-spots`]: () => ({ spots: [{ ...SPOT, state: 'free' }] }),
    [`GET ${BEACH}/orders/order-1`]: () => sale,
    [`GET ${BEACH}/day-close`]: () => close,
  };
}
