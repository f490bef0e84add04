const tab = (name, params) => ({ name: 'Tabs', state: { routes: [{ name, params }] } });

const profile = () => [tab('Explore'), { name: 'Profile' }];
const summary = (params) => [tab('Explore'), { name: 'BookingSummary', params }];
const bookings = () => [tab('Bookings')];
const subscriptions = () => [tab('Subscriptions')];
const manage = ({ establishmentId, date, orderId, bookingId }) => [
  tab('Manage', { establishmentId, date, orderId, bookingId }),
];

const OPENED_FROM = {
  Phone: profile,
  DeleteAccount: profile,
  AddSpot: summary,
  PaymentReturn: bookings,
  BookingDetail: bookings,
  SubscriptionForm: subscriptions,
  SubscriptionCalendar: subscriptions,
  Credit: subscriptions,
  Requests: manage,
  DeskSale: manage,
  MoveBooking: manage,
  Scanner: manage,
  DayClose: manage,
};

/** After a link or a reload, Back leads where it would have led after taps. */
export function withScreensBeneath(state) {
  const opened = state?.routes.at(-1);
  const beneath = OPENED_FROM[opened?.name]?.(opened.params);
  return beneath ? { index: beneath.length, routes: [...beneath, opened] } : state;
}
