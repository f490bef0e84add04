import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { Icon, Text } from '../../ui';

/** The part of the balance that a cancellation could still take back. */
export function Cancellable({ cents }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  if (cents === 0) return null;
  return (
    <View style={styles.caution}>
      <Icon name="information-outline" size={18} color="sunInk" />
      <Text variant="note" color="sunInk" style={styles.words}>
        {t('redeem.cancellable', { amount: money(cents) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caution: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
