import { queryKeys } from '@battigia/api';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useApi } from '../../session';
import { usePayingOrders } from './useOrders';

/** The first page has every upcoming order, so that each pass is saved, and runs on into the past. */
async function fetchPage(api, { when, cursor }) {
  const { items: orders, nextCursor } = await api.bookings.orders({ when, cursor });
  const items = orders.map((order, index) => ({
    key: `${when} ${order.id}`,
    order,
    heading: !cursor && index === 0 ? when : null,
  }));
  const next = nextCursor && { when, cursor: nextCursor };
  if (when === 'past') return { items, next };

  const rest = await fetchPage(api, next ?? { when: 'past' });
  return { ...rest, items: [...items, ...rest.items] };
}

export const orderHistoryQuery = (api) => ({
  queryKey: queryKeys.orderList('history'),
  queryFn: ({ pageParam }) => fetchPage(api, pageParam),
  initialPageParam: { when: 'upcoming' },
  getNextPageParam: (page) => page.next,
});

/** Upcoming orders and then past ones, as one list. The first of each part carries its heading. */
export function useOrderHistory() {
  const history = useInfiniteQuery({ ...orderHistoryQuery(useApi()), subscribed: useIsFocused() });

  // A payment that ends while the list is open has just joined it.
  const { refetch } = history;
  const paying = usePayingOrders().length;
  const payingBefore = useRef(paying);
  useEffect(() => {
    if (paying < payingBefore.current) refetch();
    payingBefore.current = paying;
  }, [paying, refetch]);

  return history;
}
