import { queryKeys } from '@battigia/api';
import { cancellationDeadline } from '@battigia/rules';

/** A one-day stay's offer as the plan already showed it, so the summary opens offline too. */
export function offerFromPlan(queryClient, { establishmentId, spotIds, dates: [date, ...more] }) {
  const beach = queryClient.getQueryData(queryKeys.establishment(establishmentId));
  const plan = queryClient.getQueryData(queryKeys.plan(establishmentId, date));
  const spots = plan?.spots.filter((spot) => spotIds.includes(spot.id));
  if (!beach || more.length > 0 || spots?.length !== spotIds.length) return undefined;

  const offers = spots.map(({ id, priceCents, state }) => ({ spotId: id, priceCents, state }));
  const cancellableUntil = cancellationDeadline(date, beach.timeZone).toISOString();
  return { spots, days: [{ date, dayState: plan.dayState, cancellableUntil, offers }] };
}
