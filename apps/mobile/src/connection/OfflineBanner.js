import { DAY, HOUR, MINUTE } from '@battigia/rules';
import { colors, radii, space } from '@battigia/theme';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../ui';
import { useIsOnline } from './useIsOnline';

const UNITS = { days: DAY, hours: HOUR, minutes: MINUTE };

/**
 * Shows only while offline. `updatedAt` is the `dataUpdatedAt` of what the screen shows, and
 * `inline` leaves the margins to its parent.
 */
export function OfflineBanner({ updatedAt, inline, style }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View role="status" style={[styles.banner, !inline && styles.margins, style]}>
      <Icon name="cloud-off-outline" size={18} color="sunOnDark" />
      <Text variant="label" color="white">
        {t('connection.offline')}
      </Text>
      <Text variant="note" color="outline" align="right" style={styles.detail}>
        {updatedAt ? <Age of={updatedAt} /> : t('connection.waiting')}
      </Text>
    </View>
  );
}

function everyMinute(check) {
  const timer = setInterval(check, MINUTE);
  return () => clearInterval(timer);
}

function Age({ of: updatedAt }) {
  const { t } = useTranslation();
  return useSyncExternalStore(everyMinute, () => {
    const age = Date.now() - updatedAt;
    const unit = Object.keys(UNITS).find((name) => age >= UNITS[name]);
    if (!unit) return t('connection.updated.now');
    return t(`connection.updated.${unit}`, { count: Math.floor(age / UNITS[unit]) });
  });
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    backgroundColor: colors.ink,
  },
  margins: { marginHorizontal: space.lg, marginBottom: space.md },
  detail: { flex: 1 },
});
