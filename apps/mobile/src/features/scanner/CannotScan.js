import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { useIsOnline } from '../../connection';
import { Card, EmptyState } from '../../ui';
import { useScanner } from './useScanner';

export function CannotScan() {
  const { t } = useTranslation();
  const { camera } = useScanner();
  const isOnline = useIsOnline();
  const reason = isOnline ? camera.status : 'offline';
  const waysOn = {
    denied: { label: t('scanner.allowCamera'), onPress: camera.retry },
    blocked: { label: t('scanner.openSettings'), onPress: () => Linking.openSettings() },
    failed: { label: t('common.retry'), onPress: camera.retry },
  };

  return (
    <Card role="status" style={styles.card}>
      <EmptyState
        illustration={isOnline ? 'camera' : 'offline'}
        title={t(`scanner.${reason}.title`)}
        body={t(`scanner.${reason}.body`, { context: Platform.OS })}
        action={waysOn[reason]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingBottom: space.md },
});
