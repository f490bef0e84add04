import { space } from '@battigia/theme';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { BeachPhoto, Card, Text, WRAPPING_ROW, Words } from '../../ui';
import { Heart } from '../favourites/Heart';
import { useWithDistance } from '../location/useWithDistance';
import { AvailabilityTag } from './AvailabilityTag';
import { useOpenEstablishment } from './useOpenEstablishment';

/** Opens the establishment on `date`. Without a date, its free spots are today's. */
export const EstablishmentCard = memo(function EstablishmentCard({
  establishment,
  date,
  today,
  onOpen,
  onRemove,
  ...card
}) {
  const { id, name, town, priceFromCents } = establishment;
  const open = useOpenEstablishment(id, date, onOpen);
  const place = useWithDistance(town, establishment);

  return (
    <View>
      <Card {...card} onPress={open}>
        <BeachPhoto establishment={establishment} style={styles.photo} />
        <View style={styles.facts}>
          <Words>
            <Text variant="heading">{name}</Text>
            <Text variant="note" color="mute">
              {place}
            </Text>
            <View style={styles.availability}>
              <AvailabilityTag establishment={establishment} date={date} today={today} />
            </View>
          </Words>
          {priceFromCents !== null && <PriceFrom cents={priceFromCents} />}
        </View>
      </Card>
      <Heart establishment={establishment} onRemove={onRemove} style={styles.heart} />
    </View>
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
  heart: { position: 'absolute', top: space.sm, right: space.sm },
  facts: { ...WRAPPING_ROW, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  availability: { alignItems: 'flex-start', marginTop: space.sm },
  price: { alignItems: 'flex-end', marginLeft: 'auto' },
});
