import { DEFAULT_TIME_ZONE, SECOND, dateAt } from '@battigia/rules';
import { useSyncExternalStore } from 'react';
import { useApi } from './SessionProvider';

function everyFewSeconds(check) {
  const timer = setInterval(check, 5 * SECOND);
  return () => clearInterval(timer);
}

/** Today's date at the seaside by the server's clock, wherever the phone is and however it is set. */
export function useToday(timeZone = DEFAULT_TIME_ZONE) {
  const { serverNow } = useApi();
  return useSyncExternalStore(everyFewSeconds, () => dateAt(serverNow(), timeZone));
}
