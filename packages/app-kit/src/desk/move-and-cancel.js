import { deskCancellationChoices, moveChoices, stayOf } from '@battigia/rules';
import { useState } from 'react';
import { useSaleChange } from './mutations.js';
import { useFreeSpots } from './queries.js';

/** The part of a stay that a change is for: the smallest, until another is chosen. */
function useScope(choices) {
  const [scope, onChoose] = useState(null);
  const chosen = choices.find((choice) => choice.scope === scope) ?? choices[0];
  return { choices, chosen, onChoose, bookingIds: chosen.bookings.map(({ id }) => id) };
}

export function useCancellation(sale, booking) {
  const cancel = useSaleChange(sale.id, 'cancel');
  return { cancel, scope: useScope(deskCancellationChoices(sale.bookings, booking, sale.today)) };
}

export function useMove(sale, booking, onMoved) {
  const move = useSaleChange(sale.id, 'move');
  const scope = useScope(moveChoices(sale.bookings, booking));
  const [spotId, setSpotId] = useState(null);
  const plan = useFreeSpots(stayOf(scope.chosen.bookings).dates);
  const picked = plan.data?.spots.find((spot) => spot.id === spotId);
  // A move takes the spot itself, so one that is under way or unanswered keeps its target.
  const isUndecided = !move.isIdle && !move.error?.isRefusal;

  return {
    move,
    scope,
    plan,
    target: picked?.state === 'free' || isUndecided ? picked : null,
    pick(spot) {
      if (move.isPending) return;
      move.reset();
      setSpotId(spot.id);
    },
    confirm: () => move.mutate({ bookingIds: scope.bookingIds, spotId }, { onSuccess: onMoved }),
  };
}
