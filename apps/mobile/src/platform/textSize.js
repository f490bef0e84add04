import { useWindowDimensions } from 'react-native';

/** How many times larger than usual the user wants text. */
export const useFontScale = () => useWindowDimensions().fontScale;

/** A text's style at that scale. Phones apply it themselves. */
export const atFontScale = (style) => style;
