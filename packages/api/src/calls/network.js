export const networkCalls = (http) => ({
  list: (params) => http.get('/network', { params }),
  approve: (id, payoutAccount) => http.post(`/establishments/${id}/approval`, { payoutAccount }),
  suspend: (id) => http.delete(`/establishments/${id}/approval`),
  problems: (cursor) => http.get('/payment-problems', { params: { cursor } }),
  retryProblem: (id) => http.post(`/payment-problems/${id}/retry`),
  dismissProblem: (id) => http.delete(`/payment-problems/${id}`),
});
