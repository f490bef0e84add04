import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

const DRIVER = {
  useNativeDriver: Platform.OS !== 'web',
  // In a browser, no list draws more rows for as long as an "interaction" runs.
  isInteraction: false,
};

/** An animated value that goes from `start` to zero, beginning when it is first drawn. */
export function useRunDown(start, duration, easing) {
  const [value] = useState(() => new Animated.Value(start));

  useEffect(() => {
    const motion = Animated.timing(value, { toValue: 0, duration, easing, ...DRIVER });
    motion.start();
    return () => motion.stop();
  }, [value, duration, easing]);

  return value;
}
