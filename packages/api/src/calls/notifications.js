export const notificationCalls = (http) => ({
  list: (params) => http.get('/notifications', { params }),
  markOneRead: (id) => http.post(`/notifications/${id}/read`, {}),
  markRead: (newestId) => http.post('/notifications/read', { newestId }),
  savePushToken: (token, platform) => http.put('/me/push-token', { token, platform }),
});
