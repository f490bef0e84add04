import { queryKeys } from '@battigia/api';
import { MINUTE } from '@battigia/rules';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../session';
import { kindOf } from './kinds';

export function useInbox(options) {
  const api = useApi();
  const { language } = useTranslation().i18n;
  return useInfiniteQuery({
    queryKey: queryKeys.inbox(language),
    queryFn: ({ pageParam: cursor }) => api.notifications.list({ cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: MINUTE,
    ...options,
  });
}

/** `mark` is one of the API's calls that mark notifications as read. */
export function useMarking(mark) {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: mark,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  });
  return mutate;
}

export function useOpenNotification() {
  const navigation = useNavigation();
  const markRead = useMarking(useApi().notifications.markOneRead);

  return (notification) => {
    const [screen, params] = kindOf(notification).route(notification);
    navigation.navigate(screen, params, { pop: screen === 'Tabs' });
    if (!notification.isRead) markRead(notification.id);
  };
}
