import { useState } from 'react';

/** Values that taps add and take away. `isRefused` is true after a tap that would pass `limit`. */
export function useChoice(initial, limit) {
  const [choice, setChoice] = useState({ chosen: initial, isRefused: false });

  const toggle = (value) =>
    setChoice(({ chosen }) => {
      const next = chosen.includes(value)
        ? chosen.filter((each) => each !== value)
        : [...chosen, value].sort();
      const isRefused = next.length > limit;
      return { chosen: isRefused ? chosen : next, isRefused };
    });

  return { ...choice, toggle };
}
