import { LIMITS } from '../limits.js';
import { labelKey } from './labels.js';
import { isDraftSpot } from './layout-edits.js';
import { placeKey } from './layout-grid.js';

const FIELDS = ['label', 'row', 'col', 'loungers', 'dayPriceCents', 'soldOnline'];
const UNDO_STEPS = 100;

const byId = (spots) => new Map(spots.map((spot) => [spot.id, spot]));
const changedFields = (before, after) => FIELDS.filter((field) => before[field] !== after[field]);
const nameAndPlace = (spot) => `${labelKey(spot.label)} ${placeKey(spot)}`;

export function isSameLayout(spots, others) {
  if (spots.length !== others.length) return false;
  const known = byId(spots);
  return others.every(
    (spot) => known.has(spot.id) && changedFields(known.get(spot.id), spot).length === 0,
  );
}

/** Whether `saved` is this draft, as after a save whose answer was lost. New spots have ids by then. */
export function isSavedAs({ base, spots }, saved) {
  const original = byId(base.spots);
  const identify = (spot) => (original.has(spot.id) ? spot : { ...spot, id: placeKey(spot) });
  return isSameLayout(spots.map(identify), saved.spots.map(identify));
}

/** A draft is the `base` layout as it was saved, the `spots` as edited, and the steps around them. */
export const startDraft = (base) => ({ base, spots: base.spots, past: [], future: [] });

/**
 * Applies `edit`, or gives null if it has no room. Edits of one `gesture`, such as the keystrokes
 * of a price, replace one another, so they are undone as one and leave no half-typed value behind.
 */
export function editDraft(draft, edit, gesture) {
  const start = gesture && draft.last?.gesture === gesture ? draft.last.start : draft;
  const spots = edit(start.spots);
  if (!spots) return null;
  if (isSameLayout(spots, start.spots)) return start;
  return {
    base: start.base,
    spots,
    past: [...start.past, start.spots].slice(-UNDO_STEPS),
    future: [],
    last: gesture && { gesture, start: { ...start, last: null } },
  };
}

export function undoDraft(draft) {
  const { base, spots, past, future } = draft;
  if (past.length === 0) return draft;
  return { base, spots: past.at(-1), past: past.slice(0, -1), future: [spots, ...future] };
}

export function redoDraft(draft) {
  const { base, spots, past, future } = draft;
  if (future.length === 0) return draft;
  return { base, spots: future[0], past: [...past, spots], future: future.slice(1) };
}

const nextPlace = ({ row, col }) =>
  col < LIMITS.planColumns ? { row, col: col + 1 } : { row: (row % LIMITS.planRows) + 1, col: 1 };

/** Of two spots on one place the earlier keeps it, and the later goes to the right of the beach. */
function settle(spots) {
  const lastColumn = Math.max(...spots.map((spot) => spot.col));
  const taken = new Set();
  return spots.map((spot) => {
    let place = taken.has(placeKey(spot)) ? nextPlace({ row: spot.row, col: lastColumn }) : spot;
    while (taken.has(placeKey(place))) place = nextPlace(place);
    taken.add(placeKey(place));
    return { ...spot, ...place };
  });
}

/** `saved` spots join `spots`, each instead of a new one that has its label and its place. */
export function withSavedSpots(spots, saved) {
  const arriving = new Set(saved.map(nameAndPlace));
  const isTwin = (spot) => isDraftSpot(spot) && arriving.has(nameAndPlace(spot));
  return settle([...spots.filter((spot) => !isTwin(spot)), ...saved]);
}

/** The draft's changes, made again on a colleague's `newer` layout. In a clash the draft wins. */
export function rebaseDraft({ base, spots }, newer) {
  const [original, theirs] = [byId(base.spots), byId(newer.spots)];
  function merge(mine) {
    if (isDraftSpot(mine)) return [mine];
    if (!theirs.has(mine.id)) return [];
    const changes = changedFields(original.get(mine.id), mine).map((field) => [field, mine[field]]);
    return [{ ...theirs.get(mine.id), ...Object.fromEntries(changes) }];
  }
  const addedByThem = newer.spots.filter(({ id }) => !original.has(id));
  return editDraft(startDraft(newer), () => withSavedSpots(spots.flatMap(merge), addedByThem));
}

/** A null id marks a spot as new, so it never takes over the bookings of a removed namesake. */
export const layoutToSave = ({ base, spots }) => ({
  version: base.version,
  spots: spots.map((spot) => (isDraftSpot(spot) ? { ...spot, id: null } : spot)),
});
