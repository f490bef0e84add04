import { createMemoryApi } from '@battigia/dev/memory-api/index.js';
import { ESTABLISHMENT, SPOTS } from './beach';

export const NOW = '2027-07-13T08:00:00Z';

export const PAYING_CARD = '4242424242424242';

export const PROFILE = {
  id: 'user-1',
  email: 'giulia@example.com',
  displayName: 'Giulia Ferri',
  needsName: false,
  language: 'en',
  notificationsEnabled: true,
  roles: [],
};

const { id: establishmentId, name: establishmentName, seasonStart, seasonEnd } = ESTABLISHMENT;

const spotOf = (label) => SPOTS.find((spot) => spot.label === label);

/**
 * The in-memory API at NOW, with Giulia as its first account, in `role` if one is given. `me` and
 * what `signIn` returns are callers: `caller('POST /bookings', body)` gives the answer's body.
 */
export function startServer(role) {
  jest.setSystemTime(new Date(NOW));
  const clock = { now: () => new Date() };
  const api = createMemoryApi({ clock, establishment: ESTABLISHMENT, spots: SPOTS });

  function signIn(details) {
    const token = api.addAccount(details);
    return (route, body) => api.answer({ route, token, body }).body;
  }

  const me = signIn({
    ...PROFILE,
    roles: role ? [{ establishmentId, establishmentName, role }] : [],
  });
  const owner = signIn({ role: 'owner' });

  function hold(caller, label, date) {
    const { id: spotId, dayPriceCents } = spotOf(label);
    return caller('POST /bookings', { items: [{ spotId, date }], totalCents: dayPriceCents });
  }

  function book(caller, label, date) {
    const { orderId, bookings } = hold(caller, label, date);
    api.enterCard({ ...caller(`POST /bookings/${bookings[0].id}/checkout`), number: PAYING_CARD });
    return orderId;
  }

  /** Gives the id of a confirmed subscription, one day of which has been resold. */
  function earnCredit(caller, spotLabel) {
    const { id } = caller('POST /subscriptions', {
      establishmentId,
      spotLabel,
      seasonStart,
      seasonEnd,
    });
    owner(`POST /subscriptions/${id}/decision`, { decision: 'confirm' });
    caller('PUT /released-days', { subscriptionId: id, dates: ['2027-07-20'], released: true });
    book(owner, spotLabel, '2027-07-20');
    return id;
  }

  return { ...api, me, signIn, hold, book, earnCredit };
}
