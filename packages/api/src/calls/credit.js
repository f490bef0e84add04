import { once } from '../client.js';

export const creditCalls = (http) => ({
  ledger: (subscriptionId, params) => http.get(`/credit/${subscriptionId}`, { params }),
  newToken: (subscriptionId) => http.post('/redeem-tokens', { subscriptionId }),
  token: (tokenId) => http.get(`/redeem-tokens/${tokenId}`),

  preview: (establishmentId, code) => http.post('/redeem/preview', { establishmentId, code }),
  redeem: (establishmentId, { code, amountCents }, key) =>
    http.post('/redeem', { establishmentId, code, amountCents }, once(key)),
  redemption: (establishmentId, tokenId) =>
    http.get(`/establishments/${establishmentId}/redeem-tokens/${tokenId}`),
});
