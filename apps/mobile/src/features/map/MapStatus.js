import { colors, radii, shadows, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { Button, Text } from '../../ui';

function statusOf({ data, isError, isPlaceholderData }, { isOnline, date }) {
  if (isError) return isOnline ? 'failed' : 'offline';
  if (!data) return 'loading';
  if (data.groups.length > 0) return date ? 'inSeason' : null;
  if (data.pins.length > 0) return null;
  return isPlaceholderData ? 'loading' : 'nothingHere';
}

/** One line over the map, for when the pins alone would mislead or there are none. */
export function MapStatus({ query, date, onShowResults }) {
  const { t } = useTranslation();
  const status = statusOf(query, { isOnline: useIsOnline(), date });
  if (!status) return null;

  const action = {
    failed: { label: t('common.retry'), onPress: () => query.refetch() },
    nothingHere: { label: t('map.showResults'), onPress: onShowResults },
  }[status];

  return (
    <View role="status" style={styles.place}>
      <View style={[styles.pill, action && styles.withAction]}>
        <Text variant="label" style={styles.words}>
          {t(`map.status.${status}`)}
        </Text>
        {action && (
          <Button kind="text" onPress={action.onPress}>
            {action.label}
          </Button>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
  withAction: { paddingRight: space.xs },
  words: { flexShrink: 1, paddingVertical: space.sm },
});
