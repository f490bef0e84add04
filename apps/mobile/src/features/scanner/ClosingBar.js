import { colors, radii, space } from '@battigia/theme';
import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';

/** Drains over `duration`, then calls `onEnd`. */
export function ClosingBar({ color, duration, onEnd }) {
  const [scaleX] = useState(() => new Animated.Value(1));
  const end = useEffectEvent(() => onEnd());

  useEffect(() => {
    const motion = { toValue: 0, duration, easing: Easing.linear };
    Animated.timing(scaleX, { ...motion, useNativeDriver: Platform.OS !== 'web' }).start();
    const timer = setTimeout(() => end(), duration);
    return () => clearTimeout(timer);
  }, [scaleX, duration]);

  const look = { backgroundColor: colors[color], transform: [{ scaleX }] };
  return <Animated.View style={[styles.bar, look]} />;
}

const styles = StyleSheet.create({
  bar: {
    top: space.sm,
    height: space.xs,
    marginHorizontal: space.lg,
    borderRadius: radii.pill,
    marginBottom: -space.xs,
    transformOrigin: 'left',
  },
});
