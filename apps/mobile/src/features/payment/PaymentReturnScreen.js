import { stayOf } from '@battigia/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, Loading, QueryView, Screen } from '../../ui';
import { PaymentWait } from './PaymentWait';
import { usePayment } from './usePayment';

function summaryParams({ id, establishment, bookings }) {
  const { spotIds, dates } = stayOf(bookings);
  return {
    establishmentId: establishment.id,
    spots: spotIds.join(),
    dates: dates.join(),
    orderId: id,
  };
}

/** Where a payment is picked up again. It waits while the bank is asked, and then moves on. */
export function PaymentReturnScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const payment = usePayment(orderId);
  const isFocused = useIsFocused();
  const hasShownPass = useRef(false);
  const showBookings = () => navigation.popTo('Tabs', { screen: 'Bookings' });

  // The pass goes on top of this screen, and not in its place, so that a browser's Back stops
  // here and never reaches the spent card page.
  const moveOn = useEffectEvent(() => {
    if (payment.step !== 'confirmed') {
      navigation.replace('BookingSummary', summaryParams(payment.order));
    } else if (hasShownPass.current) {
      showBookings();
    } else {
      hasShownPass.current = true;
      navigation.push('BookingDetail', { orderId });
    }
  });

  const isChecking = payment.step === 'checking';
  const hasAnswer = Boolean(payment.step) && !isChecking;
  useEffect(() => {
    if (isFocused && hasAnswer) moveOn();
  }, [isFocused, hasAnswer]);

  return (
    <Screen scroll header={<BackHeader title={t('payment.screen')} onBack={showBookings} />}>
      <QueryView query={payment.orderQuery}>
        {() => (isChecking ? <PaymentWait payment={payment} /> : <Loading />)}
      </QueryView>
    </Screen>
  );
}
