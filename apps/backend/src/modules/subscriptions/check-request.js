import { labelKey } from '@battigia/rules';
import { brokenRule } from '../../refusal.js';

export function refuseUnlessInSeason({ seasonStart, seasonEnd }, establishment) {
  if (seasonStart < establishment.seasonStart || seasonEnd > establishment.seasonEnd) {
    const season = { seasonStart: establishment.seasonStart, seasonEnd: establishment.seasonEnd };
    const message = `The season runs from ${season.seasonStart} to ${season.seasonEnd}`;
    throw brokenRule('outside_season', message, season);
  }
  if (seasonEnd < establishment.today) throw brokenRule('dates_passed', 'These dates are over');
}

/** The columns of a subscription, once its spot exists and its dates lie within the season. */
export async function checkRequest({ db }, establishment, request) {
  const { spotLabel, number, seasonStart, seasonEnd } = request;
  const spot = await db
    .selectFrom('spots')
    .select('id')
    .where('establishmentId', '=', establishment.id)
    .where('labelKey', '=', labelKey(spotLabel))
    .where('retiredAt', 'is', null)
    .executeTakeFirst();
  if (!spot) throw brokenRule('unknown_spot', `This beach has no spot ${spotLabel}`, { spotLabel });

  refuseUnlessInSeason(request, establishment);

  return {
    establishmentId: establishment.id,
    spotId: spot.id,
    number,
    seasonStart,
    seasonEnd,
  };
}
