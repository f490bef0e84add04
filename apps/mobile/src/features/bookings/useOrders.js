import { queryKeys } from '@battigia/api';
import { SECOND, isBeingPaid, keptBookings, refundState } from '@battigia/rules';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../session';

const WATCH_EVERY = 3 * SECOND;

const isUnsettled = (order) =>
  isBeingPaid(order) || order.bookings.some((booking) => refundState(booking) === 'pending');

/** With `watch`, it keeps looking while a payment or a refund is under way. */
export function useOrder(orderId, { watch } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.order(orderId),
    queryFn: () => api.bookings.order(orderId),
    enabled: Boolean(orderId),
    refetchInterval: ({ state }) => watch && state.data && isUnsettled(state.data) && WATCH_EVERY,
    subscribed: useIsFocused(),
  });
}

export function usePayingOrders() {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.orderList('paying'),
    queryFn: () => api.bookings.orders({ when: 'paying' }),
    refetchInterval: ({ state }) => state.data?.items.length > 0 && WATCH_EVERY,
    subscribed: useIsFocused(),
  });
  return query.data?.items ?? [];
}

/** Any change to a booking also changes what is free. */
export function useRefreshBookings() {
  const queryClient = useQueryClient();
  const refresh = (queryKey) => queryClient.invalidateQueries({ queryKey });
  return () => Promise.all([queryKeys.orders, queryKeys.establishments].map(refresh));
}

function useOrderChange(mutationFn) {
  const queryClient = useQueryClient();
  const refreshBookings = useRefreshBookings();
  return useMutation({
    mutationFn,
    onSettled(order) {
      if (order) queryClient.setQueryData(queryKeys.order(order.id), order);
      refreshBookings();
    },
  });
}

export function useAbandonOrder() {
  const api = useApi();
  return useOrderChange((orderId) => api.bookings.abandon(orderId));
}

/** When the answer gets lost, the order itself tells whether they were cancelled. */
export function useCancelBookings(orderId) {
  const api = useApi();

  async function findOut(bookingIds, error) {
    if (error.isRefusal) throw error;
    const order = await api.bookings.order(orderId);
    if (keptBookings(order.bookings).some(({ id }) => bookingIds.includes(id))) throw error;
    return order;
  }

  return useOrderChange((bookingIds) =>
    api.bookings.cancel(orderId, bookingIds).catch((error) => findOut(bookingIds, error)),
  );
}
