import { useDeskWords } from '@battigia/app-kit';
import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, WRAPPING_ROW, Words } from '../../ui';

export function Customer({ sale, canLeave, onLeave }) {
  const { t } = useTranslation();
  const words = useDeskWords();

  return (
    <View style={styles.row}>
      <IconButton
        kind="soft"
        icon="close"
        label={t('common.cancel')}
        disabled={!canLeave}
        onPress={onLeave}
      />
      <Words>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {words.name(sale.customerName)}
        </Text>
        <Text variant="note" color="mute">
          {t('desk.spot', { spot: sale.spotLabel })}
        </Text>
      </Words>
      <View accessible role="status">
        <Text variant="note" color="mute" align="right">
          {t('redeem.balance')}
        </Text>
        <Text variant="heading" align="right">
          {words.money(sale.balanceCents)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...WRAPPING_ROW, justifyContent: 'flex-end', gap: space.md },
});
