import { cancellationDeadline, datesFrom } from '@battigia/rules';
import { NO_CONTENT, pageOf } from './replies.js';
import { findBooking, findSubscriber } from './store.js';

export function dayStateOf(store, date) {
  const { seasonStart, seasonEnd } = store.establishment;
  if (date < store.today()) return 'past';
  return date < seasonStart || date > seasonEnd ? 'out_of_season' : 'open';
}

export function stateOf(store, spot, date) {
  if (!spot.soldOnline) return 'not_online';
  const subscriber = findSubscriber(store, spot.id, date);
  const isKept = subscriber && !subscriber.released.has(date);
  return isKept || findBooking(store, spot.id, date) ? 'taken' : 'free';
}

export function summaryOf({ id, name, town, address, phone = null, lat, lng, timeZone, photos }) {
  return { id, name, town, address, phone, lat, lng, timeZone, photos };
}

const placeOf = ({ id, label, row, col, loungers }) => ({ id, label, row, col, loungers });

export function beachRoutes(store) {
  const { establishment } = store;

  function offer(spot, dates) {
    const obstacle = dates
      .map((date) => stateOf(store, spot, date))
      .find((state) => state !== 'free');
    return { priceCents: spot.dayPriceCents * dates.length, state: obstacle ?? 'free' };
  }

  const plan = (dates) => store.spots.map((spot) => ({ ...placeOf(spot), ...offer(spot, dates) }));

  function listing(date = store.today()) {
    const { id, name, town, lat, lng, photos, seasonStart, seasonEnd } = establishment;
    const online = plan([date]).filter(({ state }) => state !== 'not_online');
    const free = online.filter(({ state }) => state === 'free');
    const priceFromCents = Math.min(...(free[0] ? free : online).map((spot) => spot.priceCents));
    const freeSpots = dayStateOf(store, date) === 'open' ? free.length : 0;
    return { id, name, town, lat, lng, photos, seasonStart, seasonEnd, priceFromCents, freeSpots };
  }

  const setFavourite = (hasFavourite) => (request) => {
    request.account.hasFavourite = hasFavourite;
    return NO_CONTENT;
  };

  return {
    'GET /establishments'({ query: { q = '', date } }) {
      const match = { ...listing(date), matchGrade: 0 };
      const isNamed = `${match.name} ${match.town}`.toLowerCase().includes(q.toLowerCase());
      const items = isNamed && (!date || match.freeSpots > 0) ? [match] : [];
      return pageOf(items, { nextFreeDate: null });
    },

    'GET /establishments/:beachId': () => ({ ...establishment, today: store.today() }),

    'GET /establishments/:beachId/spots': ({ query: { date } }) => ({
      date,
      dayState: dayStateOf(store, date),
      spots: plan([date]),
    }),

    'GET /establishments/:beachId/stay-spots': ({ query }) => ({
      spots: plan(query.dates.split(',')),
    }),

    'GET /establishments/:beachId/availability'({ query: { spotIds, from, to } }) {
      const spots = store.spots.filter(({ id }) => spotIds.split(',').includes(id));
      const days = datesFrom(from, to).map((date) => ({
        date,
        dayState: dayStateOf(store, date),
        cancellableUntil: cancellationDeadline(date, establishment.timeZone),
        offers: spots.map((spot) => ({ spotId: spot.id, ...offer(spot, [date]) })),
      }));
      return { spots: spots.map(placeOf), days };
    },

    'GET /favourites': ({ account }) => pageOf(account.hasFavourite ? [listing()] : []),
    'PUT /favourites/:beachId': setFavourite(true),
    'DELETE /favourites/:beachId': setFavourite(false),
  };
}
