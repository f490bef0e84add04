export const accountCalls = (http) => ({
  options: () => http.get('/auth/options'),
  /** `address` is `{ email }` or `{ phone }`. */
  requestCode: (address) => http.post('/auth/code', address),
  verifyCode: (address, code) => http.post('/auth/verify', { ...address, code }),
  signOut: () => http.delete('/me/session'),
  signOutEverywhere: () => http.delete('/me/sessions'),
  me: () => http.get('/me'),
  updateMe: (changes) => http.patch('/me', changes),
  requestPhoneCode: (phone) => http.post('/me/phone/code', { phone }),
  linkPhone: ({ phone, code }) => http.put('/me/phone', { phone, code }),
  removePhone: () => http.delete('/me/phone'),
  data: () => http.get('/me/data'),
  previewDeletion: () => http.get('/me/deletion'),
  handOver: () => http.post('/me/hand-over'),
  deleteMe: () => http.delete('/me'),
});
