import { fullAddress } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormats } from '../../locales';
import { Icon, IconButton, Text } from '../../ui';
import { Heart } from '../favourites/Heart';
import { PhotoPager } from './PhotoPager';
import { ShareButton } from './ShareButton';

export const PHOTO_HEIGHT = 168;

export function EstablishmentHead({ establishment, showsBack }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  const season = formats.season(establishment);

  return (
    <View>
      <PhotoPager establishment={establishment} height={PHOTO_HEIGHT + top} />
      {showsBack && (
        <IconButton
          kind="floating"
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={[styles.back, { top: top + space.md }]}
        />
      )}
      <View style={[styles.actions, { top: top + space.md }]}>
        <ShareButton establishment={establishment} />
        <Heart establishment={establishment} />
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="title">
          {establishment.name}
        </Text>
        <View style={styles.facts}>
          <Fact icon="map-marker-outline">{fullAddress(establishment)}</Fact>
          <Fact icon="white-balance-sunny">{t('establishment.season', { season })}</Fact>
        </View>
      </View>
    </View>
  );
}

function Fact({ icon, children }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={15} color="mute" />
      <Text variant="note" color="mute" style={styles.factWords}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  back: { position: 'absolute', left: space.lg },
  actions: { position: 'absolute', right: space.lg, flexDirection: 'row', gap: space.sm },
  words: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs / 2 },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  factWords: { flexShrink: 1 },
});
