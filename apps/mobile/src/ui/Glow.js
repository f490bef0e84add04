import { SECOND } from '@battigia/rules';
import { colors } from '@battigia/theme';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useRunDown } from './useRunDown';

export const GLOW_MS = 5 * SECOND;
const LINGERING = Easing.in(Easing.cubic);

/** As its parent's first child, it lights the parent up and fades, to show what has just changed. */
export function Glow({ style }) {
  const opacity = useRunDown(1, GLOW_MS, LINGERING);
  return <Animated.View testID="glow" style={[styles.glow, style, { opacity }]} />;
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.sunSoft,
    pointerEvents: 'none',
  },
});
