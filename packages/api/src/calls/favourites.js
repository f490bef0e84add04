import { LIMITS } from '@battigia/rules';

export const favouriteCalls = (http) => ({
  list: () => http.get('/favourites', { params: { limit: LIMITS.favourites } }),
  save: (establishmentId) => http.put(`/favourites/${establishmentId}`),
  remove: (establishmentId) => http.delete(`/favourites/${establishmentId}`),
});
