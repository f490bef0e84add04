import { once } from '../client.js';

export const bookingCalls = (http) => ({
  hold: ({ items, totalCents }, key) => http.post('/bookings', { items, totalCents }, once(key)),
  checkout: (bookingId) => http.post(`/bookings/${bookingId}/checkout`, {}),
  pay: (bookingId) => http.post(`/bookings/${bookingId}/pay`, {}),
  orders: (params) => http.get('/orders', { params }),
  order: (orderId) => http.get(`/orders/${orderId}`),
  abandon: (orderId) => http.post(`/orders/${orderId}/abandon`, {}),
  cancel: (orderId, bookingIds) => http.post(`/orders/${orderId}/cancel`, { bookingIds }),
  calendarFile: (orderId) => http.get(`/orders/${orderId}/calendar.ics`),
});
