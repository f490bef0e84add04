import { addDays, clampDate, datesFrom } from '@battigia/rules';

const OPEN_FOR_DAYS = 45;
const CLOSES_IN_DAYS = 120;
const RENEW_WITHIN_DAYS = 45;
const LIVELY_DAYS = 14;

export function seasonAround(today, { opensInDays = -OPEN_FOR_DAYS }) {
  return { seasonStart: addDays(today, opensInDays), seasonEnd: addDays(today, CLOSES_IN_DAYS) };
}

/** The dates that get bookings and released days: two weeks to either side of today. */
export function livelyDates(today) {
  return datesFrom(addDays(today, -LIVELY_DAYS), addDays(today, LIVELY_DAYS));
}

/** Moves a season that is over, or nearly so, and the subscriptions that span all of it. */
export async function renewSeason(db, { beach, establishment, today }) {
  const { id, seasonStart, seasonEnd } = establishment;
  if (seasonEnd > addDays(today, RENEW_WITHIN_DAYS)) return;

  const season = seasonAround(today, beach);
  const isStillOpen = seasonEnd >= today;
  if (isStillOpen) season.seasonStart = clampDate(season.seasonStart, seasonStart, today);

  await db.updateTable('establishments').set(season).where('id', '=', id).execute();
  await db
    .updateTable('subscriptions')
    .set(season)
    .where((eb) => eb.and({ establishmentId: id, seasonStart, seasonEnd }))
    .where('status', 'in', ['pending', 'confirmed'])
    .execute();
}
