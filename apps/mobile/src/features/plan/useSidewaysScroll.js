import { useRef, useState } from 'react';
import { useReducedMotion } from '../../platform/useReducedMotion';
import { useScrollWindow } from './useScrollWindow';

// A page of scrolling keeps a little of the last one in view.
const PAGE_SHARE = 0.8;

/** Follows a horizontal ScrollView. `pageLeft` and `pageRight` exist while there is more that way. */
export function useSidewaysScroll(contentWidth) {
  const scroller = useRef(null);
  const scrolled = useRef(0);
  const [edge, setEdge] = useState('left');
  const { start, end, size, setSize, follow } = useScrollWindow();
  const animated = !useReducedMotion();
  const overflows = size > 0 && contentWidth > size;

  const scrollTo = (x) => scroller.current.scrollTo({ x: Math.max(0, x), animated });
  const turnPage = (direction) => scrollTo(scrolled.current + direction * size * PAGE_SHARE);

  function onScroll({ nativeEvent }) {
    const { x } = nativeEvent.contentOffset;
    scrolled.current = x;
    follow(x);
    if (x <= 0) setEdge('left');
    else setEdge(x + size >= contentWidth ? 'right' : null);
  }

  return {
    isMeasured: size > 0,
    left: start,
    right: end,
    centreOn: (x) => scrollTo(x - size / 2),
    pageLeft: overflows && edge !== 'left' ? () => turnPage(-1) : undefined,
    pageRight: overflows && edge !== 'right' ? () => turnPage(1) : undefined,
    scrollProps: {
      ref: scroller,
      onScroll,
      onLayout: ({ nativeEvent }) => setSize(nativeEvent.layout.width),
      scrollEventThrottle: 16,
    },
  };
}
