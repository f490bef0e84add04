import { colors, radii, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { tones } from './theme';

/** `children` is its text; `action` is `{ label, onPress, loading? }`. */
export function Notice({ tone = 'sea', icon, title, action, style, children }) {
  const { ground, ink } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[ground] }, style]}
    >
      <View style={styles.message}>
        {icon && <Icon name={icon} size={24} color={ink} />}
        <View style={styles.words}>
          {title && (
            <Text variant="strong" color={ink}>
              {title}
            </Text>
          )}
          {children && (
            <Text variant="note" color={ink}>
              {children}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Button kind="outline" loading={action.loading} onPress={action.onPress}>
          {action.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
