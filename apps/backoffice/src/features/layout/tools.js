import {
  addSpots,
  changeSpots,
  closeWalkway,
  idsOf,
  moveSpots,
  placesInArea,
  removeSpots,
  spotsInArea,
} from '@battigia/rules';

// A tool says what the plan does with an area that was clicked, dragged over or keyed: `pick`.
// Only a tool that has `move`, `remove` or `close` lets the plan offer them.

function toggleSelection({ spots, selected, selectedIds, select }, area) {
  const picked = spotsInArea(spots, area);
  const wereSelected = picked.every(({ id }) => selectedIds.has(id));
  select(wereSelected ? removeSpots(selected, idsOf(picked)) : [...selected, ...picked]);
}

function toggleOnline(spots, area) {
  const picked = spotsInArea(spots, area);
  return changeSpots(spots, idsOf(picked), { soldOnline: picked.some((spot) => !spot.soldOnline) });
}

const arranging = ({ edit, selectedIds }) => ({
  move: (step) => edit((spots) => moveSpots(spots, selectedIds, step)),
  remove: () => edit((spots) => removeSpots(spots, selectedIds)),
  close: (axis, line) => edit((spots) => closeWalkway(spots, axis, line)),
});

const TOOLS = {
  select: (editor) => ({
    ...arranging(editor),
    pick: (area, { adds }) =>
      adds ? toggleSelection(editor, area) : editor.select(spotsInArea(editor.spots, area)),
  }),
  add: (editor) => ({
    ...arranging(editor),
    pick: (area) => editor.grow((spots) => addSpots(spots, placesInArea(area))),
  }),
  online: (editor) => ({ pick: (area) => editor.edit((spots) => toggleOnline(spots, area)) }),
  blocks: (editor) => ({ pick: (area) => toggleSelection(editor, area) }),
};

export const toolFor = (name, editor) => ({ name, ...TOOLS[name](editor) });
