import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text } from '../../ui';
import { useDeskWords } from '../desk/useDeskWords';

export function Customer({ sale, canLeave, onLeave }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const cancellableCents = Math.min(sale.cancellableCents, sale.balanceCents);

  return (
    <>
      <View style={styles.row}>
        <IconButton
          kind="soft"
          icon="close"
          label={t('common.cancel')}
          disabled={!canLeave}
          onPress={onLeave}
        />
        <View style={styles.words}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {words.name(sale.customerName)}
          </Text>
          <Text variant="note" color="mute">
            {t('desk.spot', { spot: sale.spotLabel })}
          </Text>
        </View>
        <View accessible role="status">
          <Text variant="note" color="mute" align="right">
            {t('redeem.balance')}
          </Text>
          <Text variant="heading" align="right">
            {words.money(sale.balanceCents)}
          </Text>
        </View>
      </View>
      {cancellableCents > 0 && (
        <View style={styles.caution}>
          <Icon name="information-outline" size={18} color="sunInk" />
          <Text variant="note" color="sunInk" style={styles.words}>
            {t('redeem.cancellable', { amount: words.money(cancellableCents) })}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  caution: { flexDirection: 'row', gap: space.sm },
});
