import { queryKeys } from '@battigia/api';
import { SECOND } from '@battigia/rules';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from '../../session';

export function useSearch({ text, date }) {
  const api = useApi();
  const filter = { q: text.trim() || undefined, date };
  return useInfiniteQuery({
    queryKey: queryKeys.search(filter),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.establishments.search({ ...filter, cursor }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: 30 * SECOND,
    // The list rests while another screen covers it, and catches up on the way back.
    subscribed: useIsFocused(),
  });
}
