import { ITALY, areaAround, coarsePosition, nearestFirst } from '@battigia/rules';
import { useState } from 'react';

// About four kilometres, so that a lone beach is seen with its town.
const MARGIN_DEGREES = 0.04;
const NEAREST_FEW = 3;

function areaOfBest(found) {
  const best = found.filter((beach) => beach.matchGrade === found[0].matchGrade);
  return best.length > 0 ? areaAround(best, MARGIN_DEGREES) : ITALY;
}

// The server sees which area is asked for, so it must not be centred on the exact position.
function areaNear(position, found) {
  const centre = coarsePosition(position);
  const nearest = nearestFirst(found, centre, { hasMore: false }).slice(0, NEAREST_FEW);
  return areaAround([centre, ...nearest], MARGIN_DEGREES);
}

/**
 * Where the map should go. It opens on the search's results, else around the traveller, else on the
 * whole country. Then only a new text moves it by itself: a new date leaves the view as it is.
 */
export function useWantedArea({ text, found, isFresh, position }) {
  const followable = isFresh && found.length > 0 ? text.trim() : null;
  const [followed, setFollowed] = useState(followable);
  const [area, show] = useState(() => {
    if (followable) return areaOfBest(found);
    return position ? areaNear(position, found) : ITALY;
  });

  if (followable !== null && followable !== followed) {
    setFollowed(followable);
    if (followable) show(areaOfBest(found));
  }

  return {
    area,
    show,
    showResults: () => show(areaOfBest(found)),
    showAround: (place) => show(areaNear(place, [])),
  };
}
