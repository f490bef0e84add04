import { hasLiveCode, keptBookings, stayOf } from '@battigia/rules';
import { sizes, space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui';
import { useAddToCalendar } from './useAddToCalendar';

export function PassActions({ order, booking, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar(order, today);
  const openBeach = (params) =>
    navigation.navigate('Establishment', { establishmentId: order.establishment.id, ...params });

  if (booking.status === 'held') {
    const resume = () => navigation.replace('PaymentReturn', { orderId: order.id });
    return (
      <Button kind="main" onPress={resume}>
        {t('pass.resume')}
      </Button>
    );
  }

  if (!hasLiveCode(booking, today)) {
    const again = stayOf(order.bookings).spotIds.join();
    return (
      <Button kind="outline" icon="umbrella-beach-outline" onPress={() => openBeach({ again })}>
        {t('pass.bookAgain')}
      </Button>
    );
  }

  const sameDay = keptBookings(order.bookings).filter(({ date }) => date === booking.date);
  const marked = stayOf([booking, ...sameDay]).spotIds.join();
  return (
    <View style={styles.actions}>
      <Button
        kind="outline"
        icon="calendar-plus"
        loading={addToCalendar.isPending}
        onPress={() => addToCalendar.mutate()}
        style={styles.action}
      >
        {t('pass.addToCalendar')}
      </Button>
      <Button
        kind="outline"
        icon="umbrella-beach-outline"
        onPress={() => openBeach({ date: booking.date, marked })}
        style={styles.action}
      >
        {t('pass.seeOnPlan')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, minHeight: sizes.touch + space.xs },
});
