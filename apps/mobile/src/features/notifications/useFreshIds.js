import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsOnline } from '../../connection';
import { useApi } from '../../session';
import { useMarking } from './useInbox';

/** To look at the inbox is to read it. Gives the ids that were unread at some time in this visit. */
export function useFreshIds(notifications, unread) {
  const markReadUpTo = useMarking(useApi().notifications.markRead);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const newestId = notifications[0]?.id;

  useEffect(() => {
    if (unread > 0 && isFocused && isOnline) markReadUpTo(newestId);
  }, [unread, isFocused, isOnline, newestId, markReadUpTo]);

  const [freshIds, setFreshIds] = useState([]);
  const arrived = notifications.filter(({ id, isRead }) => !isRead && !freshIds.includes(id));
  if (arrived.length > 0) setFreshIds([...freshIds, ...arrived.map(({ id }) => id)]);
  return freshIds;
}
