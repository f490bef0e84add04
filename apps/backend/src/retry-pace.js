import { SECOND, after } from '@battigia/rules';

const SHORTEST_PAUSE = 2 * SECOND;

/** When to try again: the longer something has been waiting `since`, the less often. */
export function nextTry(now, { since, longestPause }) {
  const pause = Math.max(SHORTEST_PAUSE, (now - since) / 4);
  return after(now, Math.min(pause, longestPause));
}
