import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useConnection } from '../session';
import { useIsOnline } from './useIsOnline';

/** Keeps the feed open while the caller is mounted and the server can be reached. */
export function useLiveFeed() {
  const { feed } = useConnection();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    feed.start();
    return feed.stop;
  }, [feed, isOnline]);
}

/** `{ isLive, since }`. While it is not live, `since` is the Date it last was, or null. */
export function useLiveStatus() {
  const { subscribe, get } = useConnection().feed.status;
  return useSyncExternalStore(subscribe, get);
}

/** While the calling screen is focused, whatever changes at this beach is fetched again. */
export function useWatchBeach(establishmentId) {
  const { feed } = useConnection();
  useFocusEffect(useCallback(() => feed.watch(establishmentId), [feed, establishmentId]));
}
