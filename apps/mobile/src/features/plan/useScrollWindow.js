import { useState } from 'react';

const STEP = 96;
const MARGIN = 2 * STEP;

/** The stretch worth drawing along one axis. It moves in steps, so most scrolling redraws nothing. */
export function useScrollWindow() {
  const [offset, setOffset] = useState(0);
  const [size, setSize] = useState(0);

  return {
    size,
    start: offset - MARGIN,
    end: offset + size + MARGIN,
    follow: (scrolled) => setOffset(Math.round(scrolled / STEP) * STEP),
    // A screen that lies under another measures nothing in a browser, yet must stay as it was.
    setSize: (measured) => measured > 0 && setSize(measured),
  };
}
