import { queryKeys } from '@battigia/api';
import { SECOND, coarsePosition } from '@battigia/rules';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../../session';
import { usePosition } from '../location/usePosition';
import { fromEarlierDay } from './fromEarlierDay';

export const paramsOf = ({ text, date, amenities }) => ({
  q: text.trim() || undefined,
  date,
  amenities: amenities?.join() || undefined,
});

export function nearOf(position) {
  if (!position) return undefined;
  const { lat, lng } = coarsePosition(position);
  return `${lat},${lng}`;
}

/** The position is no part of the key, so a list saved at home still opens at a beach with no signal. */
export function useSearch({ today, ...wanted }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { position, isLocating } = usePosition();
  const filter = paramsOf(wanted);
  const near = nearOf(position);

  const search = useInfiniteQuery({
    queryKey: queryKeys.search(filter),
    queryFn: async ({ pageParam: cursor, signal }) => ({
      ...(await api.establishments.search({ ...filter, near, cursor }, signal)),
      near,
    }),
    enabled: !isLocating,
    initialPageParam: null,
    getNextPageParam: (page) => (page.near === near ? page.nextCursor : null),
    ...(filter.date === today && fromEarlierDay(queryClient, filter)),
    placeholderData: keepPreviousData,
    staleTime: 30 * SECOND,
    // The list rests while another screen covers it, and catches up on the way back.
    subscribed: useIsFocused(),
  });

  const hasMoved = !isLocating && search.data?.pages.some((page) => page.near !== near);
  useEffect(() => {
    if (hasMoved) queryClient.invalidateQueries({ queryKey: queryKeys.searches });
  }, [queryClient, hasMoved, near]);

  return search;
}
