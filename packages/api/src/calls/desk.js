import { once } from '../client.js';

export function deskCalls(http) {
  const read = (id, path, params) => http.get(`/establishments/${id}/${path}`, { params });
  const change = (action) => (id, orderId, body) =>
    http.post(`/establishments/${id}/orders/${orderId}/${action}`, body);

  return {
    day: (id, date) => read(id, 'day', { date }),
    dayPlan: (id, date) => read(id, 'day-plan', { date }),
    dayClose: (id, date) => read(id, 'day-close', { date }),
    week: (id, from) => read(id, 'week', { from }),
    stayPlan: (id, dates) => read(id, 'desk-stay-spots', { dates: dates.join() }),
    availability: (id, { spotIds, from, to }) =>
      read(id, 'desk-availability', { spotIds: spotIds.join(), from, to }),
    order: (id, orderId) => read(id, `orders/${orderId}`),
    bookings: (id, filter) => read(id, 'bookings', filter),
    occupancy: (id, range) => read(id, 'occupancy', range),
    closure: (id, date) => read(id, `closures/${date}`),

    checkIn: (establishmentId, code) => http.post('/check-ins', { establishmentId, code }),
    sell: (id, sale, key) => http.post(`/establishments/${id}/desk-sales`, sale, once(key)),
    markArrivals: change('arrivals'),
    takePayment: change('payment'),
    move: change('move'),
    cancel: change('cancel'),
    handBack: change('hand-back'),
    closeDay: (id, date, reason) => http.put(`/establishments/${id}/closures/${date}`, { reason }),
    reopenDay: (id, date) => http.delete(`/establishments/${id}/closures/${date}`),
  };
}
