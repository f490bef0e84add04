export const accountCalls = (http) => ({
  options: () => http.get('/auth/options'),
  requestCode: (email) => http.post('/auth/code', { email }),
  verifyCode: (email, code) => http.post('/auth/verify', { email, code }),
  signOut: () => http.delete('/me/session'),
  me: () => http.get('/me'),
  updateMe: (changes) => http.patch('/me', changes),
});
