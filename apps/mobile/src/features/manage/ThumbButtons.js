import { useWorkplace } from '@battigia/app-kit';
import { shadows, sizes, space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { Button, IconButton } from '../../ui';

/** Search and Sell stay within the thumb's reach, over the day if they `float`, or else below it. */
export function ThumbButtons({ date, canSell, float, onSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id: establishmentId } = useWorkplace();
  return (
    <View style={[styles.corner, float && styles.floating]}>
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
    alignSelf: 'flex-end',
    marginRight: space.lg,
    marginBottom: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  floating: { position: 'absolute', right: 0, bottom: 0 },
  raised: { boxShadow: shadows.raised },
  search: { width: sizes.button, height: sizes.button },
});
