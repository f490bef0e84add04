import { sizes } from '@battigia/theme';
import { useMediaQuery } from '@mantine/hooks';

const SPOT_FOR_A_MOUSE = 32;
const COLUMNS_THAT_THEN_FIT = 22;

/** With a mouse, spots may shrink to show a beach whole. A finger keeps its full-size targets. */
export function useMinSpotWidth(spots = []) {
  const isTouched = useMediaQuery('(any-pointer: coarse)', true, {
    getInitialValueInEffect: false,
  });
  const canFit = spots.every(({ col }) => col <= COLUMNS_THAT_THEN_FIT);
  return canFit && !isTouched ? SPOT_FOR_A_MOUSE : sizes.touch;
}
