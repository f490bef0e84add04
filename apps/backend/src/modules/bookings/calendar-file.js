import { createEvents } from 'ics';

export function calendarFile({ establishment, bookings }) {
  const events = bookings.map((booking) => ({
    title: `${establishment.name} · ${booking.spotLabel}`,
    start: booking.date.split('-').map(Number),
    duration: { days: 1 },
  }));
  return createEvents(events).value;
}
