import { addDays, dateRuns, formatDates, fullAddress, keptBookings, stayOf } from '@battigia/rules';
import { createEvents } from 'ics';
import { translator } from '../../locales/index.js';
import { bySpot, passUrl } from './mail/order-facts.js';

const dateParts = (date) => date.split('-').map(Number);

function runsOf(bookings) {
  return dateRuns(stayOf(bookings).dates).map((run) => ({
    ...run,
    bookings: bookings.filter(({ date }) => date >= run.first && date <= run.last),
  }));
}

/** What is left of a run keeps the run's uid, so a later file corrects the event in a calendar. */
function standingRuns(order) {
  return runsOf(order.bookings).flatMap((booked) =>
    runsOf(keptBookings(booked.bookings)).map((run, piece) => ({
      ...run,
      uid: `${order.id}-${booked.first}-${piece}@battigia`,
    })),
  );
}

/** One all-day event for each run of consecutive days that still stand. */
export function calendarFile(order, { services, language }) {
  const t = translator(language);
  const { establishment } = order;
  const describeSpot = (bookings) =>
    `${t('mail.spot', { label: bookings[0].spotLabel })}: ${formatDates(stayOf(bookings).dates, language)}`;

  const events = standingRuns(order).map(({ uid, first, last, bookings }) => ({
    uid,
    sequence: order.bookings.filter(({ status }) => status === 'cancelled').length,
    timestamp: services.clock.now().getTime(),
    start: dateParts(first),
    // A calendar's end date is the first day that is left out.
    end: dateParts(addDays(last, 1)),
    title: `${establishment.name} · ${stayOf(bookings).spotLabels.join(', ')}`,
    description: [...bySpot(bookings).map(describeSpot), passUrl(services, order)].join('\n'),
    location: `${establishment.name}, ${fullAddress(establishment)}`,
    geo: { lat: establishment.lat, lon: establishment.lng },
    status: 'CONFIRMED',
    transp: 'TRANSPARENT',
  }));

  const { error, value } = createEvents(events, { productId: '-//Battigia//Bookings//EN' });
  if (error) throw new Error('The calendar file could not be written', { cause: error });
  return value;
}
