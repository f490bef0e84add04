import { space } from '@battigia/theme';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmenityIcon, Card, Divider, Icon, ListRow, Text, useCall } from '../../ui';
import { useWithDistance } from '../location/useWithDistance';
import { WithMaps } from '../map/WithMaps';

const MAP_HEIGHT = 168;

/** What the establishment says of itself, and how to find and reach it. */
export const About = memo(function About({ establishment, style }) {
  const { t } = useTranslation();
  const { description, amenities } = establishment;
  return (
    <View style={style}>
      {(Boolean(description) || amenities.length > 0) && (
        <Section title={t('establishment.about')} style={styles.story}>
          {description && <Text>{description}</Text>}
          {amenities.length > 0 && <Amenities names={amenities} />}
        </Section>
      )}
      <Section title={t('establishment.where')}>
        <Whereabouts establishment={establishment} />
      </Section>
    </View>
  );
});

function Section({ title, ...card }) {
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      <Card {...card} />
    </>
  );
}

function Amenities({ names }) {
  const { t } = useTranslation();
  return (
    <View role="list" aria-label={t('establishment.amenities')} style={styles.amenities}>
      {names.map((name) => (
        <View key={name} role="listitem" style={styles.amenity}>
          <AmenityIcon name={name} />
          <Text variant="label" style={styles.amenityName}>
            {t(`amenities.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Whereabouts({ establishment }) {
  const { t } = useTranslation();
  const call = useCall();
  const { address, town, openingHours, phone } = establishment;

  return (
    <>
      <WithMaps style={styles.map}>
        {({ PlaceMap }) => <PlaceMap establishment={establishment} />}
      </WithMaps>
      <ListRow
        icon="map-marker-outline"
        title={address}
        note={useWithDistance(town, establishment)}
      />
      {openingHours && (
        <>
          <Divider />
          <ListRow icon="clock-outline" title={openingHours} note={t('establishment.hours')} />
        </>
      )}
      {phone && (
        <>
          <Divider />
          <ListRow
            role="link"
            icon="phone-outline"
            title={phone}
            note={t('establishment.call')}
            onPress={() => call(phone)}
          >
            <Icon name="chevron-right" color="mute" />
          </ListRow>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.xl, marginBottom: space.sm },
  story: { gap: space.lg, padding: space.lg },
  amenities: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  amenity: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.xs,
  },
  amenityName: { flexShrink: 1 },
  map: { height: MAP_HEIGHT },
});
