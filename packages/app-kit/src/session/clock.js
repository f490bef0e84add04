import { DEFAULT_TIME_ZONE, SECOND, dateAt } from '@battigia/rules';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useApi } from './context.js';

function everyFewSeconds(check) {
  const timer = setInterval(check, 5 * SECOND);
  return () => clearInterval(timer);
}

/** What `read(now)` makes of the server's clock. The screen is redrawn only when that changes. */
export function useClockReading(read) {
  const { serverNow } = useApi();
  return useSyncExternalStore(everyFewSeconds, () => read(serverNow()));
}

/** The present instant by the server's clock, renewed every `everyMs`. */
export function useServerNow(everyMs = SECOND) {
  const { serverNow } = useApi();
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [serverNow, everyMs]);

  return now;
}

/** Today's date at the seaside by the server's clock, wherever the device is and however it is set. */
export function useToday(timeZone = DEFAULT_TIME_ZONE) {
  return useClockReading((now) => dateAt(now, timeZone));
}
