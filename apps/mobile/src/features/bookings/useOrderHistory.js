import { queryKeys } from '@battigia/api';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useApi } from '../../session';
import { usePayingOrders } from './useOrders';

/** The page on which the upcoming orders end runs on into the past ones. */
async function fetchPage(api, { when, cursor }) {
  const { items: orders, nextCursor } = await api.bookings.orders({ when, cursor });
  const items = orders.map((order, index) => ({
    key: `${when} ${order.id}`,
    order,
    heading: !cursor && index === 0 ? when : null,
  }));
  if (nextCursor) return { items, next: { when, cursor: nextCursor } };
  if (when === 'past') return { items, next: null };

  const past = await fetchPage(api, { when: 'past' });
  return { ...past, items: [...items, ...past.items] };
}

/** Upcoming orders and then past ones, as one list. The first of each part carries its heading. */
export function useOrderHistory() {
  const api = useApi();
  const history = useInfiniteQuery({
    queryKey: queryKeys.orderList('history'),
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: { when: 'upcoming' },
    getNextPageParam: (page) => page.next,
    subscribed: useIsFocused(),
  });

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
