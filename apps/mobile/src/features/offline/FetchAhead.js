import { queryKeys } from '@battigia/api';
import { MINUTE, addDays, runsBeach } from '@battigia/rules';
import { useInfiniteQuery, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi, useProfile, useToday } from '../../session';
import { orderHistoryQuery } from '../bookings/useOrderHistory';
import { establishmentQuery } from '../establishment/useEstablishment';
import { useChosenBeach } from '../manage/useChosenBeach';
import { subscriptionListQuery } from '../subscriptions/useSubscriptions';

// The live feed refreshes these as they change, so coming back to the app seldom needs to.
const UNHURRIED = { staleTime: 5 * MINUTE };

const itemsOf = (list) => list?.pages.flatMap((page) => page.items) ?? [];

/** Keeps fresh what must open on a beach with no signal, even if its screen was never visited. */
export function FetchAhead() {
  const { id } = useChosenBeach();
  const post = useProfile().data?.roles.find((each) => each.establishmentId === id);
  usePassesAhead();
  useSeasonsAhead();
  return post ? <DeskAhead {...post} /> : null;
}

function usePassesAhead() {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt } = useInfiniteQuery({
    ...orderHistoryQuery(useApi()),
    ...UNHURRIED,
  });

  useEffect(() => {
    for (const { order } of itemsOf(data)) {
      const key = queryKeys.order(order.id);
      if (queryClient.getQueryState(key)?.dataUpdatedAt >= dataUpdatedAt) continue;
      queryClient.setQueryData(key, order, { updatedAt: dataUpdatedAt });
    }
  }, [queryClient, data, dataUpdatedAt]);
}

function useSeasonsAhead() {
  const api = useApi();
  const { data } = useInfiniteQuery({ ...subscriptionListQuery(api), ...UNHURRIED });
  const confirmed = itemsOf(data).filter(({ status }) => status === 'confirmed');
  useQueries({
    queries: confirmed.map(({ id }) => ({
      ...UNHURRIED,
      queryKey: queryKeys.calendar(id),
      queryFn: () => api.subscriptions.days(id),
    })),
  });
}

function DeskAhead({ establishmentId: id, role }) {
  const api = useApi();
  const { data: beach } = useQuery({ ...establishmentQuery(api, id), ...UNHURRIED });
  const today = useToday(beach?.timeZone);
  const dates = runsBeach(role) ? [today, addDays(today, 1)] : [today];
  useQueries({
    queries: dates.map((date) => ({
      ...UNHURRIED,
      queryKey: queryKeys.day(id, date),
      queryFn: () => api.desk.day(id, date),
      enabled: Boolean(beach),
    })),
  });
  return null;
}
