import { creditFor, hasPassed } from '@battigia/rules';
import { findCard } from '../gateway/test-cards.js';
import { summaryOf } from './beach.js';
import { Reply, found, pageOf, refusal } from './replies.js';
import { addEntry, endHold, findSubscriber } from './store.js';

const cardPageOf = (order) => `https://gateway.test/card/${order.id}`;

/** A resale earns its subscriber credit. With `sign` -1, cancelling takes that back. */
function settleCredit(store, { source, spotId, date, amountCents }, sign) {
  if (source !== 'resale') return;
  const subscriber = findSubscriber(store, spotId, date);
  const earned = creditFor(amountCents, subscriber.creditPercent);
  addEntry(store, subscriber, { kind: 'earned', amountCents: sign * earned, date });
}

/** What typing a card into the page at `url` does. */
export function enterCard(store, { url, number }) {
  const order = store.orders.find((each) => cardPageOf(each) === url);
  if (order.status !== 'held') return;
  if (findCard(number).refusal) {
    order.refusalReason = 'declined';
    return endHold(order, 'refused');
  }
  order.status = 'confirmed';
  for (const booking of order.bookings) {
    booking.status = 'confirmed';
    settleCredit(store, booking, 1);
  }
}

function refuseIfEnded(order) {
  const { status, refusalReason: reason } = order;
  if (status !== 'expired') return order;
  throw reason ? refusal(402, 'payment_refused', { reason }) : refusal(410, 'hold_expired');
}

function listOf({ status, endReason, bookings }, today) {
  if (status === 'held') return 'paying';
  if (status === 'expired') return endReason === 'ran_out' ? 'past' : null;
  const isToCome = (booking) => booking.status === 'confirmed' && booking.date >= today;
  return bookings.some(isToCome) ? 'upcoming' : 'past';
}

export function orderRoutes(store) {
  const ordersOf = (account) => store.orders.filter((order) => order.account === account);
  const hasId = (wanted) => (thing) => thing.id === wanted;
  const ownOrder = ({ account, params }) => found(ordersOf(account).find(hasId(params.id)));
  const orderOfBooking = ({ account, params }) =>
    found(ordersOf(account).find((order) => order.bookings.some(hasId(params.id))));

  const describe = ({ account, ...order }) => ({
    ...order,
    today: store.today(),
    establishment: summaryOf(store.establishment),
  });

  function abandon(order) {
    if (order.status === 'held') endHold(order, 'abandoned');
    return order;
  }

  return {
    'POST /bookings/:id/checkout': (request) => ({
      url: cardPageOf(refuseIfEnded(orderOfBooking(request))),
    }),

    'POST /bookings/:id/pay'(request) {
      const { status } = refuseIfEnded(orderOfBooking(request));
      if (status === 'confirmed') return { status };
      return new Reply(202, { status: 'pending', stage: 'awaiting_card' });
    },

    'POST /bookings/:id/cancel'(request) {
      const booking = abandon(orderOfBooking(request)).bookings.find(hasId(request.params.id));
      if (booking.status !== 'confirmed') return booking;
      if (hasPassed(booking.cancellableUntil, store.now())) throw refusal(422, 'too_late');
      settleCredit(store, booking, -1);
      return Object.assign(booking, { status: 'cancelled', refundStatus: 'done' });
    },

    'GET /orders'({ account, query }) {
      const isListed = (order) => listOf(order, store.today()) === query.when;
      return pageOf(ordersOf(account).filter(isListed).map(describe));
    },
    'GET /orders/:id': (request) => describe(ownOrder(request)),
    'POST /orders/:id/abandon': (request) => describe(abandon(ownOrder(request))),
  };
}
