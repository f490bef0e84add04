import { queryKeys } from '@battigia/api';
import { DAY, isBeingPaid } from '@battigia/rules';
import { partialMatchKey } from '@tanstack/react-query';

// Which answers stay on the device. A key that is not listed here never does.

const ESSENTIAL = [queryKeys.me, queryKeys.orders, queryKeys.subscriptions, queryKeys.favourites];
const HANDY = [
  queryKeys.desks,
  queryKeys.establishments,
  queryKeys.notifications,
  queryKeys.options,
];

export const KEPT_KEYS = [...ESSENTIAL, ...HANDY];
export const HANDY_FOR = 14 * DAY;

// Android cannot read back a stored value of more than 2 MB.
const MAX_CHARACTERS = 1_500_000;

const isUnder = (keys, { queryKey }) => keys.some((key) => partialMatchKey(queryKey, key));
const isEssential = (query) => isUnder(ESSENTIAL, query);

// A hold is over in minutes, so only the server can say how it stands.
function isPaymentUnderWay(query) {
  if (!isUnder([queryKeys.orders], query)) return false;
  return isUnder([queryKeys.orderList('paying')], query) || isBeingPaid(query.state.data);
}

export function isKept(query) {
  const { data, dataUpdatedAt, error } = query.state;
  const isWithdrawn = error?.code === 'not_found' || error?.code === 'forbidden';
  const isCreditCode = query.queryKey.includes('token');
  if (!data || isWithdrawn || isCreditCode || isPaymentUnderWay(query)) return false;
  return isEssential(query) || (isUnder(HANDY, query) && Date.now() - dataUpdatedAt < HANDY_FOR);
}

// It comes back as good data that is due for a refresh, even if its last refresh failed.
function asLastGood({ state, ...query }) {
  const noFailure = { error: null, fetchFailureCount: 0, fetchFailureReason: null };
  return { ...query, state: { ...state, ...noFailure, status: 'success', isInvalidated: true } };
}

const byWorth = (a, b) =>
  isEssential(b) - isEssential(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** As many as there is room for: the essential ones first, then the newest. */
export function packQueries(queries) {
  let room = MAX_CHARACTERS;
  return queries
    .map(asLastGood)
    .sort(byWorth)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}
