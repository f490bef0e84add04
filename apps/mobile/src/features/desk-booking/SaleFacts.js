import { keptBookings, paidCents, staysBySpot } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { Chip, useCall } from '../../ui';
import { Fact } from '../desk/Fact';

export function SaleFacts({ sale: { bookings, paidWith, customerPhone, note } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const call = useCall();

  return (
    <View style={styles.facts}>
      {staysBySpot(keptBookings(bookings)).map(({ spotIds: [id], spotLabels: [spot], dates }) => (
        <Fact key={id} label={t('desk.spot', { spot })} value={formats.dates(dates)} />
      ))}
      {paidWith !== 'later' && (
        <Fact label={t(`desk.paid.${paidWith}`)} value={formats.money(paidCents(bookings))} />
      )}
      {note && <Fact label={t('desk.sheet.note')} value={note} />}
      {customerPhone && (
        <Chip
          role="link"
          icon="phone-outline"
          aria-label={t('desk.sheet.call', { phone: customerPhone })}
          onPress={() => call(customerPhone)}
        >
          {customerPhone}
        </Chip>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
});
