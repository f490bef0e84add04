export const establishmentCalls = (http) => ({
  search: (params, signal) => http.get('/establishments', { params, signal }),
  map: (params, signal) => http.get('/map', { params, signal }),
  get: (id) => http.get(`/establishments/${id}`),
  plan: (id, date) => http.get(`/establishments/${id}/spots`, { params: { date } }),
  stayPlan: (id, dates) =>
    http.get(`/establishments/${id}/stay-spots`, { params: { dates: dates.join() } }),
  availability: (id, { spotIds, from, to }) =>
    http.get(`/establishments/${id}/availability`, {
      params: { spotIds: spotIds.join(), from, to },
    }),
});
