export const staffCalls = (http) => ({
  list: (id) => http.get(`/establishments/${id}/staff`),
  grant: (id, { email, role }) => http.put(`/establishments/${id}/staff`, { email, role }),
  remove: (id, userId) => http.delete(`/establishments/${id}/staff/${userId}`),
  changes: (id, cursor) => http.get(`/establishments/${id}/changes`, { params: { cursor } }),
});
