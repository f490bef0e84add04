import { useWorkplace } from '@battigia/app-kit';
import { shadows, sizes, space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { Button, IconButton } from '../../ui';

/** Search and Sell. If they `float`, they stay over the day, within the thumb's reach. */
export function ThumbButtons({ date, canSell, float, onSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id: establishmentId } = useWorkplace();
  return (
    <View style={[styles.buttons, float && styles.floating]}>
      <IconButton
        kind="soft"
        icon="magnify"
        label={t('manage.search.open')}
        onPress={onSearch}
        style={[styles.search, float && styles.raised]}
      />
      {canSell && (
        <Button
          icon="plus"
          aria-label={t('deskSale.title')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('DeskSale', { establishmentId, date })}
          style={float ? styles.raised : styles.wide}
        >
          {t('manage.sell')}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  floating: { position: 'absolute', right: space.lg, bottom: space.md },
  raised: { boxShadow: shadows.raised },
  wide: { flex: 1 },
  search: { width: sizes.button, height: sizes.button },
});
