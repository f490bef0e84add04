const tab = (screen, params) => ['Tabs', { screen, params }];

const calendar = ({ subscriptionId }) => ['SubscriptionCalendar', { subscriptionId }];
const credit = ({ subscriptionId }) => ['Credit', { subscriptionId }];
const subscriptions = () => tab('Subscriptions');
const pass = ({ orderId }) => ['BookingDetail', { orderId }];
const requests = ({ establishmentId }) => ['Requests', { establishmentId }];
const desk = ({ establishmentId, orderId, dates }) =>
  tab('Manage', { establishmentId, orderId, date: dates?.[0] });

const KINDS = {
  subscription_confirmed: { icon: 'check-decagram-outline', tone: 'ok', route: calendar },
  subscription_rejected: { icon: 'close-circle-outline', tone: 'danger', route: subscriptions },
  subscription_ended: { icon: 'weather-sunset', tone: 'mute', route: subscriptions },
  day_resold: { icon: 'wallet-plus-outline', tone: 'ok', route: credit },
  resale_cancelled: { icon: 'arrow-u-left-top', tone: 'sun', route: credit },
  day_closed: { icon: 'umbrella-closed-outline', tone: 'sun', route: calendar },
  booking_moved: { icon: 'swap-horizontal', tone: 'sun', route: pass },
  booking_cancelled: { icon: 'calendar-remove-outline', tone: 'danger', route: pass },
  booking_received: { icon: 'ticket-confirmation-outline', tone: 'sea', route: desk },
  subscription_requested: { icon: 'account-clock-outline', tone: 'sun', route: requests },
  credit_owed: { icon: 'scale-unbalanced', tone: 'sun', route: desk },
  beach_handed_over: { icon: 'key-outline', tone: 'sun', route: desk },
  refund_failed: { icon: 'credit-card-remove-outline', tone: 'danger', route: desk },
};

const FROM_A_NEWER_SERVER = { icon: 'bell-outline', tone: 'sea', route: () => ['Notifications'] };

/** A notification's `icon` and `tone`, and the `route` that a tap on it opens. */
export const kindOf = ({ type }) => KINDS[type] ?? FROM_A_NEWER_SERVER;
