import { once } from '../client.js';

const IMPORT_TIMEOUT_MS = 120_000;

const all = (id) => `/establishments/${id}/subscriptions`;
const one = ({ establishmentId, id }) => `${all(establishmentId)}/${id}`;

/** What an establishment's managers do for its subscribers. */
export const subscriberCalls = (http) => ({
  counts: (id) => http.get(`${all(id)}/counts`),
  add: (id, entry) => http.post(all(id), entry),
  renewable: (id) => http.get(`/establishments/${id}/renewals`),
  renew: (id, subscriptionIds) => http.post(`/establishments/${id}/renewals`, { subscriptionIds }),
  template: (id) => http.get(`${all(id)}/import/template.csv`, { responseType: 'blob' }),
  import: (id, file, params) =>
    http.postForm(`${all(id)}/import`, { file }, { params, timeout: IMPORT_TIMEOUT_MS }),

  get: (subscription) => http.get(one(subscription)),
  correct: (subscription, holder) => http.put(`${one(subscription)}/holder`, holder),
  end: ({ id }) => http.post(`/subscriptions/${id}/end`),
  days: (subscription) => http.get(`${one(subscription)}/days`),
  release: (subscription, change) => http.put(`${one(subscription)}/released-days`, change),
  ledger: (subscription, params) => http.get(`${one(subscription)}/credit`, { params }),
  redeem: (subscription, debit, key) => http.post(`${one(subscription)}/redeem`, debit, once(key)),
});
