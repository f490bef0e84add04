import { queryKeys } from '@battigia/api';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useWorkplace } from '../../session';
import { usePagedQuery } from '../../ui';

export function useSubscribers(filter) {
  const api = useApi();
  const { id } = useWorkplace();
  return usePagedQuery(queryKeys.subscribers(id, filter), (cursor) =>
    api.subscriptions.ofEstablishment(id, { ...filter, order: 'spot', cursor }),
  );
}

export function useSubscriberCounts() {
  const api = useApi();
  const { id } = useWorkplace();
  return useQuery({
    queryKey: queryKeys.subscriberCounts(id),
    queryFn: () => api.subscribers.counts(id),
  });
}

export function useRenewable() {
  const api = useApi();
  const { id } = useWorkplace();
  return useQuery({
    queryKey: queryKeys.renewals(id),
    queryFn: () => api.subscribers.renewable(id),
  });
}

/** `thenRefresh(call)` settles once the pages show what came of the call, even if it failed. */
export function useThenRefresh() {
  const queryClient = useQueryClient();
  const { id } = useWorkplace();
  return (call) =>
    call.finally(() => queryClient.invalidateQueries({ queryKey: queryKeys.desk(id) }));
}
