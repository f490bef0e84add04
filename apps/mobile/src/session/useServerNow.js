import { SECOND } from '@battigia/rules';
import { useEffect, useState } from 'react';
import { useApi } from './SessionProvider';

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
