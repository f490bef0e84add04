import { creditFor, datesFrom, hasPassed, releaseDeadline } from '@battigia/rules';
import { requireStaff } from './accounts.js';
import { summaryOf } from './beach.js';
import { Reply, found, pageOf, refusal } from './replies.js';
import { creditOf, findBooking, findSubscriber } from './store.js';

const LOCK_REFUSALS = { resold: 'day_resold', being_paid: 'day_held', too_late: 'too_late' };

const NEW_REQUEST = {
  status: 'pending',
  creditPercent: 50,
  number: null,
  rejectionReason: null,
  holderName: null,
  holderEmail: null,
  holderPhone: null,
};

export const ownSubscription = ({ subscriptions }, account, id) =>
  found(subscriptions.find((each) => each.id === id && each.account === account));

function dayOf(store, { spot, released, creditPercent }, date) {
  const isOnSale = released.has(date);
  const creditCents = creditFor(spot.dayPriceCents, creditPercent);
  const day = (state, lockReason = null) => ({ date, state, lockReason, isOnSale, creditCents });

  const sale = isOnSale && findBooking(store, spot.id, date)?.status;
  if (sale === 'confirmed') return { ...day('resold', 'resold'), isOnSale: false };
  const deadline = releaseDeadline(date, store.establishment.timeZone);
  if (hasPassed(deadline, store.now())) return day('locked', 'too_late');
  return day(isOnSale ? 'released' : 'own', sale ? 'being_paid' : null);
}

export function subscriptionRoutes(store) {
  const own = ({ account, params }) => ownSubscription(store, account, params.id);

  function describe(subscription) {
    const { account, spot, released, entries, ...facts } = subscription;
    return {
      ...facts,
      ...creditOf(subscription),
      customerName: account.profile.displayName,
      soldOnline: spot.soldOnline,
      today: store.today(),
      establishment: summaryOf(store.establishment),
    };
  }

  function calendarOf(
    subscription,
    dates = datesFrom(subscription.seasonStart, subscription.seasonEnd),
  ) {
    return { days: dates.map((date) => dayOf(store, subscription, date)) };
  }

  return {
    'POST /subscriptions'({ account, body }) {
      const spot = store.spots.find(({ label }) => label === body.spotLabel);
      if (!spot) throw refusal(422, 'unknown_spot', { spotLabel: body.spotLabel });
      const stamp = { id: store.newId('subscription'), spotId: spot.id, createdAt: store.now() };
      const kept = { account, spot, released: new Set(), entries: [] };
      store.subscriptions.unshift({ ...NEW_REQUEST, ...body, ...stamp, ...kept });
      return new Reply(201, describe(store.subscriptions[0]));
    },

    'POST /subscriptions/:id/decision'({ account, params, body }) {
      const subscription = found(store.subscriptions.find(({ id }) => id === params.id));
      const { establishmentId, status, spotId, spotLabel, seasonStart, seasonEnd } = subscription;
      requireStaff(account, establishmentId);
      if (status !== 'pending') throw refusal(422, 'already_decided');

      const confirms = body.decision === 'confirm';
      if (confirms && findSubscriber(store, spotId, seasonStart, seasonEnd)) {
        throw refusal(422, 'spot_subscribed', { spotLabel });
      }
      subscription.status = confirms ? 'confirmed' : 'rejected';
      return describe(subscription);
    },

    'GET /subscriptions': ({ account }) =>
      pageOf(store.subscriptions.filter((each) => each.account === account).map(describe)),
    'GET /subscriptions/:id': (request) => describe(own(request)),
    'GET /subscriptions/:id/days': (request) => calendarOf(own(request)),

    'PUT /released-days'({ account, body: { subscriptionId, dates, released } }) {
      const subscription = ownSubscription(store, account, subscriptionId);
      if (subscription.status !== 'confirmed') throw refusal(422, 'not_confirmed');
      for (const date of dates) {
        const { lockReason } = dayOf(store, subscription, date);
        if (lockReason) throw refusal(422, LOCK_REFUSALS[lockReason], { date, lockReason });
      }
      for (const date of dates) subscription.released[released ? 'add' : 'delete'](date);
      return calendarOf(subscription, dates);
    },
  };
}
