import { useWorkplace } from '@battigia/app-kit';
import { shadows, sizes, space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { Button, IconButton } from '../../ui';

/** Search and Sell float within the thumb's reach, however far the day is scrolled. */
export function ThumbButtons({ date, canSell, onSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id: establishmentId } = useWorkplace();
  return (
    <View style={styles.corner}>
      <IconButton
        kind="soft"
        icon="magnify"
        label={t('manage.search.open')}
        onPress={onSearch}
        style={[styles.raised, styles.search]}
      />
      {canSell && (
        <Button
          icon="plus"
          aria-label={t('deskSale.title')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('DeskSale', { establishmentId, date })}
          style={styles.raised}
        >
          {t('manage.sell')}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: space.lg,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  raised: { boxShadow: shadows.raised },
  search: { width: sizes.button, height: sizes.button },
});
