import { once } from '../client.js';

const UPLOAD_TIMEOUT_MS = 120_000;

// All but `create` resolve to the settings as they then are.
export const settingsCalls = (http) => ({
  create: (details, key) => http.post('/establishments', details, once(key)),
  get: (id) => http.get(`/establishments/${id}/settings`),
  save: (id, settings) => http.put(`/establishments/${id}/settings`, settings),
  addPhoto: (id, file) =>
    http.postForm(`/establishments/${id}/photos`, { file }, { timeout: UPLOAD_TIMEOUT_MS }),
  orderPhotos: (id, photoIds) => http.put(`/establishments/${id}/photos`, { photoIds }),
  removePhoto: (id, photoId) => http.delete(`/establishments/${id}/photos/${photoId}`),
});
