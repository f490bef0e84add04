import { hashKey } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useConnection } from '../session';

/** Whether this query's data is on the device, and so will be there after a start offline. */
export function useIsSaved(queryKey) {
  const { subscribe, get } = useConnection().savedHashes;
  return useSyncExternalStore(subscribe, () => get().includes(hashKey(queryKey)));
}
