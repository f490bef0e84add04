import {
  capitalise,
  keptBookings,
  leadingBooking,
  passState,
  refundsOf,
  stayOf,
  yearOf,
} from '@battigia/rules';
import { radii, space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { useToday } from '../../session';
import { BeachPhoto, Card, Divider, Tag, Text, WRAPPING_ROW, Words } from '../../ui';
import { REFUND_LOOKS } from './refundLooks';
import { StateTag } from './StateTag';

export const OrderCard = memo(function OrderCard({ order }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();

  const { establishment, bookings } = order;
  const today = useToday(establishment.timeZone);
  const kept = keptBookings(bookings);
  const { spotLabels, dates, totalCents } = stayOf(kept.length > 0 ? kept : bookings);
  const state = passState(leadingBooking({ bookings, today }), today);
  const days = dates.length > 1 ? formats.dates(dates) : capitalise(formats.date(dates[0], 'long'));
  const year = yearOf(dates.at(-1));

  return (
    <Card onPress={() => navigation.navigate('BookingDetail', { orderId: order.id })}>
      <View style={styles.stay}>
        <BeachPhoto establishment={establishment} style={styles.photo} />
        <Words style={styles.words}>
          <Text variant="heading">{establishment.name}</Text>
          <Text variant="strong" color="sea">
            {year === yearOf(today) ? days : `${days} ${year}`}
          </Text>
          <Text variant="note" color="mute">
            {t('bookings.spots', {
              count: spotLabels.length,
              labels: spotLabels.join(', '),
              town: establishment.town,
            })}
          </Text>
        </Words>
      </View>
      <Divider />
      <View style={styles.status}>
        <Words style={styles.tags}>
          {kept.some((booking) => booking.date === today) && (
            <Tag tone="sun">{t('common.today')}</Tag>
          )}
          <StateTag state={state} />
          {refundsOf(bookings).map((refund) => (
            <Tag key={refund.state} tone={REFUND_LOOKS[refund.state].tone}>
              {t(`bookings.refund.${refund.state}`, { total: formats.money(refund.totalCents) })}
            </Tag>
          ))}
        </Words>
        {kept.length > 0 && <Text variant="strong">{formats.money(totalCents)}</Text>}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  stay: { ...WRAPPING_ROW, gap: space.md, padding: space.md },
  photo: { width: 72, height: 72, borderRadius: radii.field },
  words: { gap: space.xs / 2 },
  status: { ...WRAPPING_ROW, gap: space.md, padding: space.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
