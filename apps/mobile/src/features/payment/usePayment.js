import { queryKeys } from '@battigia/api';
import { SECOND, isBeingPaid } from '@battigia/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../session';
import { useOrder, useRefreshBookings } from '../bookings/useOrders';
import { endingProblem, paymentStep } from './paymentStep';

const POLL_EVERY = 2 * SECOND;

/**
 * Follows an order's payment from its id alone, so a reload or a restart loses nothing. The order
 * on the server is the truth, and both calls made here are safe to repeat.
 */
export function usePayment(orderId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshBookings = useRefreshBookings();
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;
  const bookingId = order?.bookings[0].id;

  async function refreshIfRefused(error) {
    if (error.isRefusal) await refreshBookings();
    throw error;
  }

  const checkout = useQuery({
    queryKey: queryKeys.cardPage(orderId),
    queryFn: () => api.bookings.checkout(bookingId).catch(refreshIfRefused),
    enabled: order?.status === 'held',
    staleTime: Infinity,
  });

  const progress = useQuery({
    queryKey: queryKeys.paymentProgress(orderId),
    queryFn: async () => {
      const answer = await api.bookings.pay(bookingId).catch(refreshIfRefused);
      if (answer.status === 'confirmed') await refreshBookings();
      if (answer.stage === 'checking') await orderQuery.refetch();
      return answer;
    },
    enabled: Boolean(order) && isBeingPaid(order),
    staleTime: POLL_EVERY,
    refetchInterval: POLL_EVERY,
  });
  const stage = progress.data?.stage;

  // Once open, the card page stays until it is left: a slow answer must not wipe a half-typed card.
  const [cardPageFor, setCardPageFor] = useState(null);
  const wantsCardPage = cardPageFor === orderId;
  if (stage === 'awaiting_card' && !wantsCardPage) setCardPageFor(orderId);

  return {
    orderQuery,
    order,
    step: order && paymentStep({ order, stage, checkout, wantsCardPage }),
    cardPageUrl: wantsCardPage ? checkout.data?.url : undefined,
    checkoutError: checkout.error,
    isOffline: progress.isError && !progress.error.status,
    problem: order && endingProblem(order, checkout.error),
    retry: () => checkout.refetch(),
    leaveCardPage() {
      queryClient.resetQueries({ queryKey: queryKeys.paymentProgress(orderId) });
      setCardPageFor(null);
    },
  };
}
