import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../ui';
import { useIsOnline } from './useIsOnline';

/** While offline, says why the action beside it is disabled. `children` words it for that action. */
export function OfflineHint({ color = 'mute', style, children }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View role="status" style={[styles.hint, style]}>
      <Icon name="cloud-off-outline" size={16} color={color} />
      <Text variant="note" color={color} style={styles.words}>
        {children ?? t('connection.needed')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
