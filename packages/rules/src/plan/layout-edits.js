import { LIMITS } from '../limits.js';
import { groupByRow } from './geometry.js';
import { inReadingOrder, isOnGrid, placeKey } from './layout-grid.js';
import { createLabeller } from './layout-labels.js';

// An edit takes a layout's spots and gives the new ones, or null if there is no room for it.

const DRAFT_ID = 'draft-';
const FIRST_SPOT = { loungers: 2, dayPriceCents: 2000, soldOnline: false };

/** Whether the spot has never been saved. */
export const isDraftSpot = ({ id }) => id.startsWith(DRAFT_ID);

const lastDraftNumber = (spots) =>
  Math.max(0, ...spots.filter(isDraftSpot).map(({ id }) => Number(id.slice(DRAFT_ID.length))));

const nearest = (items, distanceOf) =>
  items.reduce((best, item) => (distanceOf(item) < distanceOf(best) ? item : best));

function neighbourOf({ row, col }, spotsByRow) {
  const nearestRow = nearest([...spotsByRow.keys()], (each) => Math.abs(each - row));
  return nearest(spotsByRow.get(nearestRow), (spot) => Math.abs(spot.col - col));
}

function withCopies(spots, models) {
  if (spots.length + models.length > LIMITS.spotsPerEstablishment) return null;
  if (!models.every(isOnGrid)) return null;
  const labelIn = createLabeller(spots);
  const lastNumber = lastDraftNumber(spots);
  const copies = inReadingOrder(models).map((model, index) => ({
    ...model,
    id: DRAFT_ID + (lastNumber + index + 1),
    label: labelIn(model.row),
  }));
  return [...spots, ...copies];
}

/** Fills those of `places` that are empty, each with a spot like its nearest neighbour. */
export function addSpots(spots, places) {
  const taken = new Set(spots.map(placeKey));
  const spotsByRow = groupByRow(spots);
  const modelFor = (place) => (spots.length > 0 ? neighbourOf(place, spotsByRow) : FIRST_SPOT);
  const empty = places.filter((place) => !taken.has(placeKey(place)));
  return withCopies(
    spots,
    empty.map((place) => ({ ...modelFor(place), ...place })),
  );
}

export const removeSpots = (spots, ids) => spots.filter(({ id }) => !ids.has(id));

export const changeSpots = (spots, ids, change) =>
  spots.map((spot) => (ids.has(spot.id) ? { ...spot, ...change } : spot));

export function moveSpots(spots, ids, { down = 0, across = 0 }) {
  const moved = spots.map((spot) =>
    ids.has(spot.id) ? { ...spot, row: spot.row + down, col: spot.col + across } : spot,
  );
  const fits = moved.every(isOnGrid) && new Set(moved.map(placeKey)).size === moved.length;
  return fits ? moved : null;
}

const shiftFrom = (spots, axis, first, by) =>
  spots.map((spot) => (spot[axis] >= first ? { ...spot, [axis]: spot[axis] + by } : spot));

/** Empties row or column `line` by pushing it, and all beyond it, one further. */
export function openWalkway(spots, axis, line) {
  const shifted = shiftFrom(spots, axis, line, 1);
  return shifted.every(isOnGrid) ? shifted : null;
}

export function closeWalkway(spots, axis, line) {
  return spots.some((spot) => spot[axis] === line) ? null : shiftFrom(spots, axis, line, -1);
}

/** Puts a copy of row or column `model` on its `side`: `before` or `after`. */
export function insertLine(spots, axis, model, side) {
  const line = side === 'before' ? model : model + 1;
  const opened = openWalkway(spots, axis, line);
  const models = spots
    .filter((spot) => spot[axis] === model)
    .map((spot) => ({ ...spot, [axis]: line }));
  return opened && withCopies(opened, models);
}

/**
 * Spaces the online spots evenly along each row, so every row gives its share to within one.
 * Short of 100, subscribers' spots stay as they are: they sell only when released, for credit.
 */
export function spreadOnline(spots, percent, subscribedIds) {
  if (percent === 100) return spots.map((spot) => ({ ...spot, soldOnline: true }));
  const shareOf = (count) => Math.round((count * percent) / 100);
  const shared = inReadingOrder(removeSpots(spots, subscribedIds)).map((spot, index) => ({
    ...spot,
    soldOnline: shareOf(index + 1) > shareOf(index),
  }));
  return inReadingOrder([...shared, ...spots.filter(({ id }) => subscribedIds.has(id))]);
}
