const periodsOf = (id) => `/establishments/${id}/price-periods`;

export const priceCalls = (http) => ({
  calendar: (id, params) => http.get(`/establishments/${id}/prices`, { params }),
  periods: (id) => http.get(periodsOf(id)),
  addPeriod: (id, period) => http.post(periodsOf(id), period),
  changePeriod: (id, periodId, period) => http.put(`${periodsOf(id)}/${periodId}`, period),
  removePeriod: (id, periodId) => http.delete(`${periodsOf(id)}/${periodId}`),
});
