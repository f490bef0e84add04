import { addDays, clampDate, monthOf } from '../dates.js';
import { LIMITS } from '../limits.js';

/** The ranges that takings are usually read for. A season longer than a year is cut around today. */
export function takingsRanges({ today, seasonStart, seasonEnd }) {
  const span = LIMITS.calendarDays - 1;
  const from = clampDate(
    addDays(clampDate(today, seasonStart, seasonEnd), -span),
    seasonStart,
    seasonEnd,
  );
  return {
    today: { from: today, to: today },
    thisMonth: monthOf(today, 0),
    lastMonth: monthOf(today, 1),
    season: { from, to: clampDate(seasonEnd, from, addDays(from, span)) },
  };
}

/** The shares of the spots, from 0 to 1, that guests and subscribers had on the open days. */
export function occupancyOf(days) {
  const total = (field) => days.reduce((sum, day) => sum + (day.isOpen ? day[field] : 0), 0);
  const share = (field) => total(field) / (total('spots') || 1);
  return { booked: share('bookedSpots'), season: share('seasonSpots') };
}
