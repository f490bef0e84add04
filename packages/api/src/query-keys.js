// Keys nest, so invalidating a shorter one refreshes everything beneath it.
export const queryKeys = {
  me: ['me'],

  establishments: ['establishments'],
  search: (filter) => ['establishments', 'search', filter],
  establishment: (id) => ['establishments', id],
  plan: (id, date) => ['establishments', id, 'plan', date],
  stayPlan: (id, dates) => ['establishments', id, 'stay-plan', dates],
  availability: (id, range) => ['establishments', id, 'availability', range],

  orders: ['orders'],
  orderList: (when) => ['orders', 'list', when],
  order: (id) => ['orders', id],

  cardPage: (orderId) => ['payments', orderId, 'card-page'],
  paymentProgress: (orderId) => ['payments', orderId, 'progress'],
};
