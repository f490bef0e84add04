import { colors, radii, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { tones } from './theme';

export function Tag({ tone = 'sea', style, children }) {
  const { ground, ink } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }, style]}>
      <Text variant="tag" color={ink}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.card,
  },
});
