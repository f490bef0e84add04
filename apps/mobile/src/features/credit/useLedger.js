import { queryKeys } from '@battigia/api';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from '../../session';

export function useLedger(subscriptionId) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.ledger(subscriptionId),
    async queryFn({ pageParam: cursor }) {
      const { entries, nextCursor } = await api.credit.ledger(subscriptionId, { cursor });
      return { items: entries, nextCursor };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
}
