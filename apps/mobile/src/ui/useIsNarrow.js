import { sizes } from '@battigia/theme';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../platform/textSize';

const NARROW = 360;
const VERY_NARROW = 280;

/** Large text leaves as little room as a small phone does. */
const useRoom = () => Math.min(useWindowDimensions().width, sizes.column) / useFontScale();

export const useIsNarrow = () => useRoom() < NARROW;

/** Only with large text. A line then holds little more than a name. */
export const useIsVeryNarrow = () => useRoom() < VERY_NARROW;
