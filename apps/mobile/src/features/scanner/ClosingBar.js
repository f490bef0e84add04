import { colors, radii, space } from '@battigia/theme';
import { useEffect, useEffectEvent } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useRunDown } from '../../ui';

/** Drains over `duration`, then calls `onEnd`. */
export function ClosingBar({ color, duration, onEnd }) {
  const scaleX = useRunDown(1, duration, Easing.linear);
  const end = useEffectEvent(() => onEnd());

  useEffect(() => {
    const timer = setTimeout(() => end(), duration);
    return () => clearTimeout(timer);
  }, [duration]);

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
