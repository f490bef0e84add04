// Keys nest, so invalidating a shorter one refreshes everything beneath it.
export const queryKeys = {
  me: ['me'],

  establishments: ['establishments'],
  search: (filter) => ['establishments', 'search', filter],
  establishment: (id) => ['establishments', id],
  plan: (id, date) => ['establishments', id, 'plan', date],
  stayPlans: (id) => ['establishments', id, 'stay-plan'],
  stayPlan: (id, dates) => ['establishments', id, 'stay-plan', dates],
  availabilities: (id) => ['establishments', id, 'availability'],
  availability: (id, range) => ['establishments', id, 'availability', range],

  settings: (id) => ['establishments', id, 'settings'],
  staff: (id) => ['staff', id],
  changes: (id) => ['desk', id, 'any-date', 'changes'],

  network: ['network'],
  networkList: (filter) => ['network', filter],
  paymentProblems: ['payment-problems'],

  orders: ['orders'],
  orderLists: ['orders', 'list'],
  orderList: (when) => ['orders', 'list', when],
  order: (id) => ['orders', id],

  cardPage: (orderId) => ['payments', orderId, 'card-page'],
  paymentProgress: (orderId) => ['payments', orderId, 'progress'],

  favourites: ['favourites'],

  notifications: ['notifications'],
  inbox: (language) => ['notifications', language],
  pushRegistration: (mayAsk) => ['push-registration', mayAsk],

  subscriptions: ['subscriptions'],
  subscriptionList: ['subscriptions', 'list'],
  subscription: (id) => ['subscriptions', id],
  calendars: ['subscriptions', 'calendar'],
  calendar: (id) => ['subscriptions', 'calendar', id],
  ledger: (id) => ['subscriptions', id, 'ledger'],
  redeemToken: (id, tokenId) => ['subscriptions', id, 'token', tokenId],
  redemption: (tokenId, attempt) => ['redemptions', tokenId, attempt],
  lastCreditCode: (id) => ['credit-code', id],

  // All that an establishment's staff see of its bookings.
  desks: ['desk'],
  desk: (id) => ['desk', id],
  deskDate: (id, date) => ['desk', id, 'date', date],
  day: (id, date) => ['desk', id, 'date', date, 'list'],
  dayPlan: (id, date) => ['desk', id, 'date', date, 'plan'],
  dayClose: (id, date) => ['desk', id, 'any-date', 'close', date],
  deskAnyDate: (id) => ['desk', id, 'any-date'],
  week: (id, from) => ['desk', id, 'any-date', 'week', from],
  deskStayPlan: (id, dates) => ['desk', id, 'any-date', 'stay-plan', dates],
  deskAvailability: (id, range) => ['desk', id, 'any-date', 'availability', range],
  deskOrder: (id, orderId) => ['desk', id, 'any-date', 'order', orderId],
  subscribers: (id, filter) => ['desk', id, 'any-date', 'subscribers', filter],
  subscriberCounts: (id) => ['desk', id, 'subscriber-counts'],
  subscriber: ({ establishmentId, id }, part) => ['desk', establishmentId, 'any-date', id, part],
  renewals: (id) => ['desk', id, 'renewals'],
  takings: (id, range) => ['desk', id, 'any-date', 'takings', range],
  importPreview: (uploadId, choice) => ['import-preview', uploadId, choice],
};
