import { SECOND } from '@battigia/rules';
import { useSyncExternalStore } from 'react';
import { useApi } from './SessionProvider';

function everyFewSeconds(check) {
  const timer = setInterval(check, 5 * SECOND);
  return () => clearInterval(timer);
}

/** What `read(now)` makes of the server's clock. The screen is redrawn only when that changes. */
export function useClockReading(read) {
  const { serverNow } = useApi();
  return useSyncExternalStore(everyFewSeconds, () => read(serverNow()));
}
