import { once } from '../client.js';

export const subscriptionCalls = (http) => ({
  list: (params) => http.get('/subscriptions', { params }),
  get: (id) => http.get(`/subscriptions/${id}`),
  register: (request, key) => http.post('/subscriptions', request, once(key)),
  correct: (id, request) => http.put(`/subscriptions/${id}`, request),
  withdraw: (id) => http.delete(`/subscriptions/${id}`),
  days: (id) => http.get(`/subscriptions/${id}/days`),
  release: (subscriptionId, { dates, released }) =>
    http.put('/released-days', { subscriptionId, dates, released }),

  ofEstablishment: (id, params) => http.get(`/establishments/${id}/subscriptions`, { params }),
  decide: (id, decision) => http.post(`/subscriptions/${id}/decision`, decision),
});
