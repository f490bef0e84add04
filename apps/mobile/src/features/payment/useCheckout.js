import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui';
import { useAbandonOrder } from '../bookings/useOrders';
import { useHold } from './useHold';
import { usePayment } from './usePayment';

/** From Pay to the pass. The order's id lives in the route, where it outlasts a reload. */
export function useCheckout({ orderId, onSpotLost }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const hold = useHold();
  const abandon = useAbandonOrder();
  const payment = usePayment(orderId);
  const follow = (order) => navigation.setParams({ orderId: order?.id });

  function pay({ items, totalCents }) {
    function leaveIfSpotLost({ code, details }) {
      if (code !== 'spot_taken' || details.ownOrderId || items.length > 1) return;
      toast(t('payment.problems.spot_taken'));
      onSpotLost();
    }
    hold.mutate({ items, totalCents }, { onSuccess: follow, onError: leaveIfSpotLost });
  }

  function giveUp() {
    abandon.mutate(orderId, {
      onSuccess({ status }) {
        if (status === 'expired') follow(null);
      },
      onError() {
        follow(null);
        toast(t('payment.notReleased'));
      },
    });
  }

  // Going back closes the sheet, as a tap outside it does.
  const isGivingUp = abandon.isPending;
  usePreventRemove(payment.order?.status === 'held' && !isGivingUp, giveUp);

  useEffect(() => {
    if (payment.step !== 'confirmed') return;
    const bookingsTab = { name: 'Tabs', state: { routes: [{ name: 'Bookings' }] } };
    const pass = { name: 'BookingDetail', params: { orderId } };
    navigation.reset({ index: 1, routes: [bookingsTab, pass] });
  }, [payment.step, navigation, orderId]);

  // It was too late to give up, so the wait goes on where the traveller is free to leave it.
  const isPastGivingUp =
    abandon.data?.status === 'capturing' && payment.order?.status === 'capturing';
  useEffect(() => {
    if (isPastGivingUp) navigation.replace('PaymentReturn', { orderId });
  }, [isPastGivingUp, navigation, orderId]);

  const orderError = payment.order ? null : payment.orderQuery.error;
  return {
    payment,
    pay,
    giveUp,
    isGivingUp,
    isBusy: hold.isPending || isGivingUp || payment.orderQuery.isLoading,
    problem: hold.isPending ? null : (hold.error ?? orderError ?? payment.problem),
  };
}
