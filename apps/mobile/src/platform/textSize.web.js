import { StyleSheet } from 'react-native';

const USUAL_SIZE = 16;

// A browser's text size setting leaves sizes in pixels alone, so the app applies it.
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export const useFontScale = () => fontScale;

export function atFontScale(style, limit = Infinity) {
  const scale = Math.min(fontScale, limit);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
