import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { useCall, useToast } from '../../ui';
import { usePayingOrders } from '../bookings/useOrders';
import { BeachPlan } from '../plan/BeachPlan';
import { PlanQueryView } from '../plan/PlanQueryView';
import { useTravellerLegend } from './useTravellerLegend';

export function DayPlan({ query, ...props }) {
  const isStale = query.isPlaceholderData;
  return (
    <View aria-busy={isStale} style={isStale && styles.stale}>
      <PlanQueryView query={query}>{(plan) => <Spots plan={plan} {...props} />}</PlanQueryView>
    </View>
  );
}

function Spots({ establishment: { id: establishmentId, phone }, plan, markedIds, againIds }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const toast = useToast();
  const call = useCall();
  const callBeach = phone && { label: t('establishment.callShort'), onPress: () => call(phone) };
  const { date, dayState, spots } = plan;

  // The server counts the traveller's own holds as taken.
  const ownHolds = usePayingOrders()
    .flatMap((order) => order.bookings)
    .filter((booking) => booking.date === date && booking.establishmentId === establishmentId);
  const ownIds = [...markedIds, ...ownHolds.map((booking) => booking.spotId)];
  // Spots of an earlier booking are marked where they are free, unless the mark already means "yours".
  const isOffered = (spot) =>
    ownIds.length === 0 && againIds.includes(spot.id) && spot.state === 'free';
  const offeredIds = spots.filter(isOffered).map((spot) => spot.id);
  const legend = useTravellerLegend(
    offeredIds.length > 0
      ? t('establishment.again.legend')
      : ownIds.length > 0 && t('establishment.yours'),
  );

  const lookOf = (spot) => (ownIds.includes(spot.id) || isOffered(spot) ? 'selected' : spot.state);
  const book = (ids) =>
    navigation.navigate('BookingSummary', { establishmentId, spots: ids.join(), dates: date });

  function open(spot) {
    const look = lookOf(spot);
    const hold = ownHolds.find((booking) => booking.spotId === spot.id);
    const words = { label: spot.label, date: formats.date(date, 'long') };

    if (hold) navigation.navigate('PaymentReturn', { orderId: hold.orderId });
    else if (dayState !== 'open') toast(t(`establishment.day.${dayState}`, words));
    else if (isOffered(spot)) book(offeredIds);
    else if (look === 'not_online') toast(t('establishment.spot.not_online', words), callBeach);
    else if (look !== 'free') toast(t(`establishment.spot.${look}`, words));
    else book([spot.id]);
  }

  return (
    <BeachPlan
      showPrices
      spots={spots}
      lookOf={lookOf}
      legend={legend}
      focusId={markedIds[0]}
      onPress={open}
    />
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.5, pointerEvents: 'none' },
});
