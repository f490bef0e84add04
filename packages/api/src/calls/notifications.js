export const notificationCalls = (http) => ({
  list: (params) => http.get('/notifications', { params }),
  markRead: (newestId) => http.post('/notifications/read', { newestId }),
});
