import { queryKeys as keys } from '../query-keys.js';

const deskKeys = ({ establishmentId: id, date }) =>
  date ? [keys.deskDate(id, date), keys.deskAnyDate(id)] : [keys.desk(id)];

const offerKeys = ({ establishmentId: id, date }) =>
  date
    ? [keys.plan(id, date), keys.stayPlans(id), keys.availabilities(id)]
    : [keys.establishment(id)];

const beachKeys = (cue) => [...offerKeys(cue), ...deskKeys(cue), keys.calendars];

const BY_TYPE = {
  account_missed: () => [keys.me, keys.orders, keys.subscriptions, keys.notifications],
  beach_missed: beachKeys,
  plan_changed: beachKeys,
  desk_changed: deskKeys,
  order_changed: ({ orderId }) => [keys.order(orderId), keys.orderLists],
  subscription_changed: (cue) => [keys.subscriptions, keys.desk(cue.establishmentId)],
  notification: () => [keys.notifications],
};

/** The query keys that a cue makes stale. A cue from a newer server makes none. */
export const staleKeys = (cue) => BY_TYPE[cue.type]?.(cue) ?? [];
