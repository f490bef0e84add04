import { colors, radii, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { useSpoken } from '../platform/useSpoken';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { tones } from './theme';
import { WRAPPING_ROW, Words } from './Words';

/** `children` is its text; `action` is `{ label, onPress, loading? }`. */
export function Notice({ tone = 'sea', icon, title, action, style, children }) {
  const { ground, ink } = tones[tone];
  useSpoken(tone === 'danger' && [title, children].flat().filter(Boolean).join('. '));
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[ground] }, style]}
    >
      <View style={styles.message}>
        {icon && <Icon name={icon} size={24} color={ink} />}
        <Words>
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
        </Words>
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
  message: { ...WRAPPING_ROW, gap: space.md },
});
