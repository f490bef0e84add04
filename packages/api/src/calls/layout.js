export const layoutCalls = (http) => ({
  get: (id) => http.get(`/establishments/${id}/layout`),
  save: (id, layout) => http.put(`/establishments/${id}/layout`, layout),
  blocks: (id) => http.get(`/establishments/${id}/blocks`),
  block: (id, block) => http.post(`/establishments/${id}/blocks`, block),
  unblock: (id, blockId) => http.delete(`/establishments/${id}/blocks/${blockId}`),
});
