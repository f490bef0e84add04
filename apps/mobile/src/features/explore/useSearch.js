import { queryKeys } from '@battigia/api';
import { SECOND } from '@battigia/rules';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../session';
import { fromEarlierDay } from './fromEarlierDay';

export function useSearch({ text, date, today }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const filter = { q: text.trim() || undefined, date };
  return useInfiniteQuery({
    queryKey: queryKeys.search(filter),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.establishments.search({ ...filter, cursor }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...(date === today && fromEarlierDay(queryClient, filter)),
    placeholderData: keepPreviousData,
    staleTime: 30 * SECOND,
    // The list rests while another screen covers it, and catches up on the way back.
    subscribed: useIsFocused(),
  });
}
