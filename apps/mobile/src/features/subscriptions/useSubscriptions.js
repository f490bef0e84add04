import { queryKeys } from '@battigia/api';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useSendOnce } from '../../session';

export const subscriptionListQuery = (api) => ({
  queryKey: queryKeys.subscriptionList,
  queryFn: ({ pageParam: cursor }) => api.subscriptions.list({ cursor }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

export function useSubscriptionList() {
  return useInfiniteQuery({ ...subscriptionListQuery(useApi()), subscribed: useIsFocused() });
}

/** Starts from the list's copy, so that a screen opens at once, and offline too. */
export function useSubscription(id) {
  const api = useApi();
  const list = useQueryClient().getQueryState(queryKeys.subscriptionList);
  return useQuery({
    queryKey: queryKeys.subscription(id),
    queryFn: () => api.subscriptions.get(id),
    initialData: () => list?.data?.pages.flatMap((page) => page.items).find((own) => own.id === id),
    initialDataUpdatedAt: list?.dataUpdatedAt,
    subscribed: useIsFocused(),
  });
}

function useRefreshSubscriptions() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.subscriptions });
}

/** Registers a subscription or, given its id, corrects one that is not confirmed yet. */
export function useSendRequest(id) {
  const api = useApi();
  const register = useSendOnce(api.subscriptions.register);
  return useMutation({
    mutationFn: ({ establishmentId, ...request }) =>
      id ? api.subscriptions.correct(id, request) : register({ establishmentId, ...request }),
    onSuccess: useRefreshSubscriptions(),
  });
}

export function useWithdrawRequest(id) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.subscriptions.withdraw(id),
    onSettled: useRefreshSubscriptions(),
  });
}
