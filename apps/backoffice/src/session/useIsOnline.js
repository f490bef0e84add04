import { useConnection } from '@battigia/app-kit';
import { useNetwork } from '@mantine/hooks';
import { useSyncExternalStore } from 'react';

/** False with no network, or while the server does not answer. */
export function useIsOnline() {
  const { subscribe, get } = useConnection().reachability.isReachable;
  const isReachable = useSyncExternalStore(subscribe, get);
  return useNetwork().online && isReachable;
}
