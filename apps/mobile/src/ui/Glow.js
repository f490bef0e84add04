import { SECOND } from '@battigia/rules';
import { colors } from '@battigia/theme';
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';

export const GLOW_MS = 5 * SECOND;

/** As its parent's first child, it lights the parent up and fades, to show what has just changed. */
export function Glow({ style }) {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const motion = { toValue: 0, duration: GLOW_MS, easing: Easing.in(Easing.cubic) };
    const fade = Animated.timing(opacity, { ...motion, useNativeDriver: Platform.OS !== 'web' });
    fade.start();
    return () => fade.stop();
  }, [opacity]);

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
