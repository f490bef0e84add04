import { colors, radii, shadows, sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { MapMarker } from '../../platform/MapCanvas';
import { Icon, ModestText, Text } from '../../ui';

export function PricePin({ beach, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { name, lat, lng, priceFromCents, freeSpots } = beach;
  const price = priceFromCents !== null && formats.price(priceFromCents);
  const ink = freeSpots > 0 ? 'deep' : 'mute';

  return (
    <MapMarker
      lat={lat}
      lng={lng}
      label={price ? t('map.pin', { name, price }) : name}
      onPress={onPress}
    >
      <View style={styles.target}>
        <View style={[styles.price, freeSpots === 0 && styles.spent]}>
          {price ? (
            <ModestText>
              <Text variant="strong" color={ink}>
                {price}
              </Text>
            </ModestText>
          ) : (
            <Icon name="umbrella-beach-outline" size={20} color={ink} />
          )}
        </View>
      </View>
    </MapMarker>
  );
}

/** Unless it `isExact`, some of its beaches may have no free spot on the date. */
export function ClusterPin({ cluster: { lat, lng, count }, isExact, onPress }) {
  const { t } = useTranslation();
  return (
    <MapMarker
      lat={lat}
      lng={lng}
      label={t(isExact ? 'map.beaches' : 'map.inSeason', { count })}
      onPress={onPress}
    >
      <View style={styles.target}>
        <View style={[styles.cluster, !isExact && styles.rough]}>
          <ModestText>
            <Text variant="strong" color="white">
              {count}
            </Text>
          </ModestText>
        </View>
      </View>
    </MapMarker>
  );
}

export function YouAreHere({ position }) {
  const { t } = useTranslation();
  return (
    <MapMarker {...position} label={t('map.youAreHere')}>
      <View style={styles.target}>
        <View style={styles.halo} />
        <View style={styles.dot} />
      </View>
    </MapMarker>
  );
}

const round = { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' };
const ringed = {
  ...round,
  borderWidth: 3,
  borderColor: colors.white,
  backgroundColor: colors.sea,
  boxShadow: shadows.card,
};

const styles = StyleSheet.create({
  target: { ...round, minWidth: sizes.touch, minHeight: sizes.touch },
  price: {
    ...round,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderColor: colors.sea,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  spent: { borderColor: colors.outline },
  cluster: {
    ...ringed,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    paddingHorizontal: space.xs,
  },
  rough: { backgroundColor: colors.deep },
  halo: { ...round, position: 'absolute', inset: 0, backgroundColor: colors.sun, opacity: 0.3 },
  dot: { ...ringed, width: 20, height: 20, backgroundColor: colors.sun },
});
