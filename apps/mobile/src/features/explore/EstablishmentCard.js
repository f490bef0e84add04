import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { BeachPhoto, Card, Text } from '../../ui';
import { AvailabilityTag } from './AvailabilityTag';

/** Opens the establishment on `date`. Without a date, its free spots are today's. */
export const EstablishmentCard = memo(function EstablishmentCard({ establishment, date, today }) {
  const navigation = useNavigation();
  const { id, name, town, priceFromCents } = establishment;
  const open = () =>
    navigation.navigate('Establishment', { establishmentId: id, ...(date && { date }) });

  return (
    <Card onPress={open}>
      <BeachPhoto establishment={establishment} style={styles.photo} />
      <View style={styles.facts}>
        <View style={styles.place}>
          <Text variant="heading">{name}</Text>
          <Text variant="note" color="mute">
            {town}
          </Text>
          <View style={styles.availability}>
            <AvailabilityTag establishment={establishment} date={date} today={today} />
          </View>
        </View>
        {priceFromCents !== null && <PriceFrom cents={priceFromCents} />}
      </View>
    </Card>
  );
});

function PriceFrom({ cents }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View style={styles.price}>
      <Text variant="note" color="mute">
        {t('explore.from')}
      </Text>
      <Text variant="large">{formats.price(cents)}</Text>
      <Text variant="note" color="mute">
        {t('explore.aDay')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.45 },
  facts: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  place: { flex: 1 },
  availability: { alignItems: 'flex-start', marginTop: space.sm },
  price: { alignItems: 'flex-end', justifyContent: 'center' },
});
