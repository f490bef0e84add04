import { addDays, clampDate, datesFrom, daysBetween } from '../dates.js';
import { hasPassed } from '../deadlines.js';
import { LIMITS } from '../limits.js';
import { sumCents } from '../money.js';
import { formatDate } from '../text/formats.js';

// A stay is some spots on some dates: every one of the spots on every one of the dates.

/** The dates that a beach still has on sale, or null once its season is over. */
export function bookableRange({ seasonStart, seasonEnd, today }) {
  if (today > seasonEnd) return null;
  return { first: clampDate(today, seasonStart, seasonEnd), last: seasonEnd };
}

/** The range is cut into pages of `size` dates, so a strip of them stays still while one is picked. */
export function datePageAround(date, { first, last }, size) {
  const pageStart = addDays(first, Math.floor(daysBetween(first, date) / size) * size);
  const end = clampDate(addDays(pageStart, size - 1), first, last);
  return datesFrom(clampDate(addDays(end, 1 - size), first, last), end);
}

/** Whether all the spots asked for are free on a day, and what they cost together. */
export function dayOffer({ dayState, offers }) {
  return {
    isFree: dayState === 'open' && offers.every((offer) => offer.state === 'free'),
    priceCents: sumCents(offers.map((offer) => offer.priceCents)),
  };
}

/** What to hold for these days, and its total: the sum of the day prices and nothing else. */
export function quoteStay(days) {
  const lines = days.flatMap(({ date, offers }) => offers.map((offer) => ({ ...offer, date })));
  const prices = lines.map((line) => line.priceCents);
  return {
    items: lines.map(({ spotId, date }) => ({ spotId, date })),
    prices,
    totalCents: sumCents(prices),
  };
}

/** Equal day prices counted together, as a receipt lists them. */
export function tallyPrices(prices) {
  return [...new Set(prices)].map((priceCents) => {
    const count = prices.filter((price) => price === priceCents).length;
    return { priceCents, count, totalCents: priceCents * count };
  });
}

export function splitByRefund(days, now) {
  const isFinal = (day) => hasPassed(day.cancellableUntil, now);
  return { final: days.filter(isFinal), refundable: days.filter((day) => !isFinal(day)) };
}

/** Dates gathered into runs of consecutive days. */
export function dateRuns(dates) {
  const runs = [];
  for (const date of [...new Set(dates)].sort()) {
    const run = runs.at(-1);
    if (run && addDays(run.last, 1) === date) run.last = date;
    else runs.push({ first: date, last: date });
  }
  return runs;
}

/** `14–16 Jul, 31 Jul – 2 Aug, 9 Aug`. */
export function formatDates(dates, language) {
  const dayMonth = (date) => formatDate(date, language, 'dayMonth');
  const formatRun = ({ first, last }) => {
    if (first === last) return dayMonth(first);
    if (first.slice(0, 7) !== last.slice(0, 7)) return `${dayMonth(first)} – ${dayMonth(last)}`;
    return `${formatDate(first, language, 'day')}–${dayMonth(last)}`;
  };
  return dateRuns(dates).map(formatRun).join(', ');
}

/** The part of the season to offer around a stay's dates: as much as one calendar may hold. */
export function calendarRange(dates, { seasonStart, seasonEnd, today }) {
  const span = LIMITS.calendarDays - 1;
  const spare = span - daysBetween(dates[0], dates.at(-1));
  const earliest = addDays(dates[0], -Math.floor(spare / 2));
  const from = clampDate(clampDate(today, seasonStart, seasonEnd), earliest, dates[0]);
  return { from, to: clampDate(seasonEnd, dates.at(-1), addDays(from, span)) };
}
