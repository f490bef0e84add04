import { SECOND, after } from '@battigia/rules';

const SHORTEST_PAUSE = 2 * SECOND;
const PAUSE_AFTER_MISS = SECOND / 2;
const PAUSE_WHEN_THROTTLED = 4 * SECOND;
const GROWTH = 1.5;

/** When to try again: the longer something has been waiting `since`, the less often. */
export function nextTry(now, { since, longestPause }) {
  const pause = Math.max(SHORTEST_PAUSE, (now - since) / 4);
  return after(now, Math.min(pause, longestPause));
}

/** When to repeat a call that got no answer: soon at first, and later with each of the `misses` before. */
export function backOff(now, { misses, isThrottled, longestPause }) {
  const pause = (isThrottled ? PAUSE_WHEN_THROTTLED : PAUSE_AFTER_MISS) * GROWTH ** misses;
  return after(now, Math.min(pause, longestPause));
}
