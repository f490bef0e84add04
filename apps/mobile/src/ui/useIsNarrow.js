import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../platform/textSize';

const NARROW_PHONE = 360;

/** Large text leaves as little room as a small phone does. */
export const useIsNarrow = () => useWindowDimensions().width / useFontScale() < NARROW_PHONE;
