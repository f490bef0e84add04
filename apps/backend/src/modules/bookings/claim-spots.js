import { LIMITS, sumCents } from '@battigia/rules';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';
import { Refusal, brokenRule } from '../../refusal.js';
import { lockSpots } from '../establishments/lock-spots.js';
import { offers } from '../establishments/offers.js';
import { expireIfOverdue } from './end-holds.js';

const NOT_BOOKABLE = {
  unknown_spot: 'There is no such spot',
  several_establishments: 'One order covers one establishment',
  past: 'That date has passed',
  out_of_season: 'That date is outside the season',
  closed: 'The beach is closed on that date',
  unavailable: 'That spot is not on sale on that date',
  not_online: 'That spot is not sold online',
  own_day: 'You released this day yourself. Take it back instead.',
};

const notBookable = (reason, details) =>
  brokenRule('not_bookable', NOT_BOOKABLE[reason], { reason, ...details });

const naming = (offer) => ({ spotId: offer.spotId, spotLabel: offer.label, date: offer.date });

const distinct = (items, field) => [...new Set(items.map((item) => item[field]))];

async function lockWantedSpots(tx, items, { deskOf }) {
  const spotIds = distinct(items, 'spotId');
  const { spotsPerOrder, datesPerOrder } = LIMITS;
  if (spotIds.length > spotsPerOrder || distinct(items, 'date').length > datesPerOrder) {
    const message = `An order has at most ${spotsPerOrder} spots and ${datesPerOrder} dates`;
    throw brokenRule('order_too_large', message);
  }

  const spots = await lockSpots(tx, spotIds);
  const isForeign = (spot) => deskOf && spot.establishmentId !== deskOf;
  if (spots.length < spotIds.length || spots.some(isForeign)) throw notBookable('unknown_spot');
  if (distinct(spots, 'establishmentId').length > 1) throw notBookable('several_establishments');
  return spots[0].establishmentId;
}

const selectOffers = compiledOnce(
  ({ establishmentId, spotIds, dates, now }) => sql`
    select item.spot_id, item.date, o.label, o.price_cents, o.day_state, o.obstacle, o.state,
      e.time_zone, e.credit_percent, earlier.order_id as earlier_order_id,
      earlier.user_id as earlier_user_id, r.id as released_day_id, r.subscription_id,
      u.user_id as subscriber_id, case when r.id is null then 'direct' else 'resale' end as source
    from establishments e
    cross join unnest(${spotIds}::uuid[], ${dates}::date[]) as item(spot_id, date)
    join lateral ${offers(sql`item.date`, now)} o on o.id = item.spot_id
    left join bookings earlier on earlier.spot_id = item.spot_id and earlier.date = item.date
      and earlier.status in ('held', 'confirmed', 'checked_in')
    left join subscriptions u
      on u.establishment_id = e.id and u.status = 'confirmed' and u.spot_id = item.spot_id
      and item.date between u.season_start and u.season_end
    left join released_days r on r.subscription_id = u.id and r.date = item.date
    where e.id = ${establishmentId}
    order by item.date, o.row, o.col`,
);

function readOffers({ db, clock }, establishmentId, items) {
  const spotIds = items.map((item) => item.spotId);
  const dates = items.map((item) => item.date);
  return selectOffers(db, { establishmentId, spotIds, dates, now: clock.now() });
}

function refuseUnlessOnSale(offer, { buyerId, deskOf }) {
  const isBuyer = (userId) => userId !== null && userId === buyerId;
  if (offer.dayState !== 'open') throw notBookable(offer.dayState, naming(offer));
  if (offer.obstacle === 'booked') {
    const ownOrderId = !deskOf && isBuyer(offer.earlierUserId) ? offer.earlierOrderId : null;
    const message = ownOrderId ? 'You already have this spot' : 'This spot was just booked';
    throw new Refusal(409, 'spot_taken', message, { ...naming(offer), ownOrderId });
  }
  if (offer.obstacle) throw notBookable('unavailable', naming(offer));
  if (isBuyer(offer.subscriberId)) {
    throw notBookable('own_day', { ...naming(offer), subscriptionId: offer.subscriptionId });
  }
  if (offer.state !== 'free' && !deskOf) throw notBookable('not_online', naming(offer));
}

/**
 * Locks the spots, and checks that each is on sale to the account `buyerId`, or at the desk of the
 * establishment `deskOf`. Returns the claim, for an order or a move in the same transaction.
 */
export async function claimSpots(tx, items, buyer) {
  const establishmentId = await lockWantedSpots(tx, items, buyer);
  const wanted = await readOffers(tx, establishmentId, items);
  for (const offer of wanted) refuseUnlessOnSale(offer, buyer);

  // What is left on these spots are overdue holds, which the unique index still counts.
  const overdueOrderIds = distinct(wanted, 'earlierOrderId').filter(Boolean);
  if (overdueOrderIds.length > 0) await expireIfOverdue(tx, overdueOrderIds);

  const [{ timeZone, creditPercent }] = wanted;
  const totalCents = sumCents(wanted.map((offer) => offer.priceCents));
  return { establishmentId, timeZone, creditPercent, totalCents, offers: wanted };
}

export function refuseIfPriceChanged({ totalCents }, shownCents) {
  if (totalCents === shownCents) return;
  throw brokenRule('price_changed', 'The price has changed', { totalCents });
}
