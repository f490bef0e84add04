import { layOutPlan, rowPrice } from '@battigia/rules';
import { space, typeScale } from '@battigia/theme';
import { useMemo } from 'react';
import { useFormats } from '../../locales';
import { useFontScale } from '../../platform/textSize';

export const UMBRELLA_SIZE = 38;
export const WALKWAY_SIZE = 20;

const MIN_SPOT_WIDTH = 46;
const CHARACTER_WIDTH = 8;

/** Sizes the plan so that its longest label and price fit, at any text size. */
export function usePlanLayout(spots, showPrices) {
  const fontScale = useFontScale();
  const formats = useFormats();

  return useMemo(() => {
    const widthOf = (texts) =>
      Math.max(0, ...texts.map((text) => text.length)) * CHARACTER_WIDTH * fontScale;
    const prices = showPrices ? [...new Set(spots.map((spot) => spot.priceCents))] : [];
    const priceWidth = widthOf(prices.map(formats.price));
    const labelWidth = widthOf(spots.map((spot) => spot.label));
    const linesUnder = (rowSpots) => (showPrices && rowPrice(rowSpots)?.isMixed ? 2 : 1);

    const plan = layOutPlan(spots, {
      spotWidth: Math.max(MIN_SPOT_WIDTH, labelWidth, priceWidth),
      rowHeight: (rowSpots) =>
        UMBRELLA_SIZE + space.sm + linesUnder(rowSpots) * typeScale.tag.lineHeight * fontScale,
      walkwaySize: WALKWAY_SIZE,
    });
    return { ...plan, sideWidth: space.lg + Math.max(priceWidth, space.xxl * fontScale) };
  }, [spots, showPrices, fontScale, formats]);
}
