import { SECOND, readCode } from '@battigia/rules';
import { useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

// Glare or a shaking hand hides a code for a moment, which is not showing it afresh.
const GONE_AFTER = 4 * SECOND;
// With two codes in view, the first one's result gets time to be seen.
const BETWEEN_CODES = 1.5 * SECOND;

const identityOf = (text) => readCode(text)?.shortCode ?? text;

/**
 * A camera reports a code for as long as it is in view. `see` takes those reports, and passes a
 * code on to `onCode` again only when it has been away and the scanner `isIdle`. `read` passes one
 * on regardless, and `lingering` is a code that was read and is still in view.
 */
export function useOncePerCode(onCode, { isListening, isIdle }) {
  const lastSeen = useRef(new Map());
  const latest = useRef({ readAt: -Infinity });
  const [lingering, setLingering] = useState(null);
  const forgetLingering = useDebouncedCallback(() => setLingering(null), BETWEEN_CODES);

  function read(text) {
    const identity = identityOf(text);
    latest.current = { identity, readAt: performance.now() };
    lastSeen.current.set(identity, latest.current.readAt);
    setLingering(null);
    onCode(text);
  }

  function see(text) {
    const identity = identityOf(text);
    const now = performance.now();
    const isOnScreen = !isIdle && identity === latest.current.identity;
    if (isOnScreen || now - lastSeen.current.get(identity) < GONE_AFTER) {
      lastSeen.current.set(identity, now);
      setLingering(text);
      forgetLingering();
    } else if (isListening && now - latest.current.readAt >= BETWEEN_CODES) {
      read(text);
    }
  }

  return { see, read, lingering };
}
