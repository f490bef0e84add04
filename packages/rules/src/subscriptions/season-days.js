import { addDays, dateAt } from '../dates.js';
import { hasPassed, releaseDeadline } from '../deadlines.js';
import { LIMITS } from '../limits.js';
import { sumCents } from '../money.js';

// The days of a subscriber's calendar. One can change only while it has no `lockReason`.

/** The earliest date whose morning cut-off is still to come. */
export function firstChangeableDate(now, timeZone) {
  const today = dateAt(now, timeZone);
  return hasPassed(releaseDeadline(today, timeZone), now) ? addDays(today, 1) : today;
}

/** Locks the days whose cut-off has passed since they were read. */
export function lockDaysBefore(days, date) {
  return days.map((day) =>
    day.date < date && day.state !== 'resold'
      ? { ...day, state: 'locked', lockReason: 'too_late' }
      : day,
  );
}

/** The days as they will be once `changes`, each `{ dates, released }`, are saved in order. */
export function applyDayChanges(days, changes) {
  return days.map((day) => {
    const latest = changes.filter(({ dates }) => dates.includes(day.date)).at(-1);
    if (!latest || day.lockReason) return day;
    return { ...day, state: latest.released ? 'released' : 'own', isOnSale: latest.released };
  });
}

/** The least and the most that a day can still earn. Null when no day can change any more. */
export function earningRange(days) {
  const amounts = days.filter((day) => !day.lockReason).map((day) => day.creditCents);
  if (amounts.length === 0) return null;
  return { leastCents: Math.min(...amounts), mostCents: Math.max(...amounts) };
}

/** What one request can do with the days from `first` to `last`. */
export function periodChoices(days, { first, last }) {
  const period = days.filter(({ date }) => date >= first && date <= last);
  const open = period.filter((day) => !day.lockReason);
  const inState = (state) =>
    open.filter((day) => day.state === state).slice(0, LIMITS.calendarDays);
  const own = inState('own');
  return {
    toRelease: own.map((day) => day.date),
    toTakeBack: inState('released').map((day) => day.date),
    lockedCount: period.length - open.length,
    creditCents: sumCents(own.map((day) => day.creditCents)),
  };
}
