import { colors, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

export function Loading({ size = 'large', style }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={size}
      color={colors.sea}
      style={[styles.loading, style]}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: space.xl },
});
