import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useConnection } from '../session';
import { useIsOnline } from './useIsOnline';

/** Keeps the feed open while the caller is mounted, the app in front and the server in reach. */
export function useLiveFeed() {
  const { feed } = useConnection();
  const isOnline = useIsOnline();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isOnline || !isInFront) return;
    feed.start();
    return feed.stop;
  }, [feed, isOnline, isInFront]);
}

/** While the calling screen is focused, whatever changes at this beach is fetched again. */
export function useWatchBeach(establishmentId) {
  const { feed } = useConnection();
  useFocusEffect(useCallback(() => feed.watch(establishmentId), [feed, establishmentId]));
}
