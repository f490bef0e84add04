import { queryKeys } from '@battigia/api';
import { coversExactly, isBeingPaid } from '@battigia/rules';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi, useSendOnce } from '../../session';
import { useRefreshBookings } from '../bookings/useOrders';

/** Holds `{ items, totalCents }` and gives the order, once, however often it is asked. */
export function useHold() {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshBookings = useRefreshBookings();

  const hold = useSendOnce(async (request, key) => {
    const { orderId } = await api.bookings.hold(request, key);
    queryClient.setQueryData(queryKeys.paymentProgress(orderId), { stage: 'awaiting_card' });
    return api.bookings.order(orderId);
  });

  // A reload forgets the key, and then the traveller's own hold is what stands in the way.
  async function resumeOwnHold(error, request) {
    const { ownOrderId } = error.details;
    const order = ownOrderId && (await api.bookings.order(ownOrderId));
    if (order && isBeingPaid(order) && coversExactly(order.bookings, request.items)) return order;
    throw error;
  }

  return useMutation({
    mutationFn: (request) => hold(request).catch((error) => resumeOwnHold(error, request)),
    onSuccess(order) {
      queryClient.setQueryData(queryKeys.order(order.id), order);
      queryClient.invalidateQueries({ queryKey: queryKeys.orderList('paying') });
    },
    async onError(error) {
      if (error.isRefusal) await refreshBookings();
    },
  });
}
