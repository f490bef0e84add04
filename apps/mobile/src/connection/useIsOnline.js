import { useSyncExternalStore } from 'react';
import { useConnection } from '../session';

/** False with no network, and also when the server cannot be reached. */
export function useIsOnline() {
  const { subscribe, get } = useConnection().reachability.isReachable;
  return useSyncExternalStore(subscribe, get);
}
