import { space } from '@battigia/theme';
import { createContext, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../platform/useReducedMotion';
import { useScrollWindow } from './useScrollWindow';

export const PlanViewport = createContext(null);

/**
 * A page that scrolls, with a `header` and then a BeachPlan. It tells the plan which part of it
 * is near the view, so that the rest need not be drawn.
 */
export function PlanPage({ header, onScroll, children }) {
  const scroller = useRef(null);
  const [headerHeight, setHeaderHeight] = useState(null);
  const { start, end, size, setSize, follow } = useScrollWindow();
  const animated = !useReducedMotion();

  const viewport = useMemo(
    () => ({
      isMeasured: size > 0 && headerHeight !== null,
      top: start - headerHeight,
      bottom: end - headerHeight,
      centreOn: (y) =>
        scroller.current.scrollTo({ y: Math.max(0, headerHeight + y - size / 2), animated }),
    }),
    [start, end, size, headerHeight, animated],
  );

  function followScroll({ nativeEvent }) {
    follow(nativeEvent.contentOffset.y);
    onScroll?.(nativeEvent.contentOffset.y);
  }

  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
      onScroll={followScroll}
      scrollEventThrottle={16}
    >
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {header}
      </View>
      <View style={styles.body}>
        <PlanViewport value={viewport}>{children}</PlanViewport>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
