import { leadingBooking, stayState } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../session';
import { BackHeader, QueryView, Screen } from '../../ui';
import { useOrder } from '../bookings/useOrders';
import { Cancellation } from './Cancellation';
import { PassActions } from './PassActions';
import { PassBar, PassHeadline } from './PassHeader';
import { Receipt } from './Receipt';
import { RefundNotices } from './RefundNotices';
import { StaySwitcher } from './StaySwitcher';
import { Ticket } from './Ticket';

export function BookingDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId, { watch: true });
  if (query.data) return <Pass order={query.data} />;

  return (
    <Screen scroll header={<BackHeader title={t('pass.screen')} />}>
      <QueryView query={query} />
    </Screen>
  );
}

function Pass({ order }) {
  const { bookings, establishment } = order;
  const today = useToday(establishment.timeZone);
  const [shownId, show] = useState(null);
  const booking = bookings.find(({ id }) => id === shownId) ?? leadingBooking({ bookings, today });

  return (
    <Screen edgeToEdge scroll header={<PassBar />} contentStyle={styles.toTheEdges}>
      <PassHeadline state={stayState(bookings, booking, today)} />
      <View style={styles.cards}>
        <Ticket order={order} booking={booking} today={today}>
          {order.status === 'confirmed' && bookings.length > 1 && (
            <StaySwitcher bookings={bookings} shown={booking} today={today} onShow={show} />
          )}
        </Ticket>
        <RefundNotices order={order} />
        <PassActions order={order} booking={booking} today={today} />
        <Cancellation order={order} shown={booking} />
        {order.status === 'confirmed' && <Receipt order={order} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toTheEdges: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  cards: { gap: space.md, paddingHorizontal: space.lg },
});
