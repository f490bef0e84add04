import { layOutPlan } from '@battigia/rules';
import { space } from '@battigia/theme';
import { clamp, useElementSize } from '@mantine/hooks';
import { useMemo } from 'react';

export const ROW_LABEL_WIDTH = 64;
export const WALKWAY_SIZE = 22;

const WIDEST_SPOT = 60;
const LARGEST_UMBRELLA = 42;
const NARROWEST_LABELLED = 32;
const LABEL_ROOM = 26;

/** The plan with spots as wide as the element under `ref` has room for, down to `minSpotWidth`. */
export function usePlanLayout(spots, minSpotWidth) {
  const { ref, width } = useElementSize();
  const columns = useMemo(
    () => layOutPlan(spots, { spotWidth: 1, rowHeight: () => 1, walkwaySize: 0 }),
    [spots],
  );

  const room = width - ROW_LABEL_WIDTH - space.md - columns.walkwaysToSea.length * WALKWAY_SIZE;
  const spotWidth = clamp(Math.floor(room / columns.width), minSpotWidth, WIDEST_SPOT);
  const umbrellaSize = Math.min(spotWidth - space.xs, LARGEST_UMBRELLA);
  const isLabelled = spotWidth >= NARROWEST_LABELLED;

  const plan = useMemo(
    () =>
      layOutPlan(spots, {
        spotWidth,
        rowHeight: () => umbrellaSize + LABEL_ROOM,
        walkwaySize: WALKWAY_SIZE,
      }),
    [spots, spotWidth, umbrellaSize],
  );
  return { ref, plan, umbrellaSize, isLabelled };
}
