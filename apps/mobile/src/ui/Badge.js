import { colors, radii, sizes, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { tones } from './theme';

const PLAIN = { ground: 'seaSoft', ink: 'deep' };

export function Badge({ label, icon, tone, style }) {
  const { ground, ink } = tones[tone] ?? PLAIN;
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }, style]}>
      {icon ? (
        <Icon name={icon} color={ink} />
      ) : (
        <Text variant="strong" color={ink}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.field,
  },
});
