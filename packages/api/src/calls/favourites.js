export const favouriteCalls = (http) => ({
  list: () => http.get('/favourites'),
  save: (establishmentId) => http.put(`/favourites/${establishmentId}`),
  remove: (establishmentId) => http.delete(`/favourites/${establishmentId}`),
});
