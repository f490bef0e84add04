const EXPORT_TIMEOUT_MS = 300_000;

export const reportCalls = (http) => ({
  takings: (id, range) => http.get(`/establishments/${id}/takings`, { params: range }),
  balances: (id) => http.get(`/establishments/${id}/balances`),
  /** `name` is `takings` or `credit`. */
  export: (id, name, params) =>
    http.get(`/establishments/${id}/${name}.csv`, {
      params,
      responseType: 'blob',
      timeout: EXPORT_TIMEOUT_MS,
    }),
});
