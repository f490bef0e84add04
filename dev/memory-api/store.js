import {
  SHORT_CODE_LENGTH,
  dateAt,
  hasPassed,
  qrText,
  standingOf,
  sumCents,
} from '@battigia/rules';

export function createStore({ clock, establishment, spots }) {
  const serials = {};
  const next = (kind) => (serials[kind] = (serials[kind] ?? 0) + 1);
  return {
    establishment,
    spots,
    accounts: [],
    orders: [],
    subscriptions: [],
    redeemTokens: [],
    signInCodes: new Map(),

    now: () => clock.now(),
    today: () => dateAt(clock.now(), establishment.timeZone),
    newId: (kind) => `${kind}-${next(kind)}`,
    newDigits: () => String(next('digits')).padStart(SHORT_CODE_LENGTH, '7'),
  };
}

export function newCode(store, kind) {
  const shortCode = store.newDigits();
  return { shortCode, qr: qrText(kind, { shortCode, qrToken: 'MEMORY' }) };
}

export function endHold(order, endReason) {
  Object.assign(order, { status: 'expired', endReason });
  for (const booking of order.bookings) booking.status = 'expired';
}

export function expireHolds(store) {
  for (const order of store.orders) {
    if (order.status === 'held' && hasPassed(order.expiresAt, store.now()))
      endHold(order, 'ran_out');
  }
}

export function findBooking({ orders }, spotId, date) {
  return orders
    .flatMap((order) => order.bookings)
    .filter(({ status }) => status === 'held' || status === 'confirmed')
    .find((booking) => booking.spotId === spotId && booking.date === date);
}

/** The confirmed subscription that has the spot on any date from `first` to `last`. */
export function findSubscriber({ subscriptions }, spotId, first, last = first) {
  return subscriptions
    .filter((each) => each.status === 'confirmed' && each.spotId === spotId)
    .find(({ seasonStart, seasonEnd }) => seasonStart <= last && first <= seasonEnd);
}

export function addEntry(store, subscription, entry) {
  const stamp = { id: store.newId('entry'), createdAt: store.now() };
  subscription.entries.unshift({ ...stamp, date: null, ...entry });
}

export function creditOf({ entries }) {
  const signed = ({ kind, amountCents }) => (kind === 'spent' ? -amountCents : amountCents);
  return standingOf(sumCents(entries.map(signed)));
}
