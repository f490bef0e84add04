import { colors, radii, sizes, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, style }) {
  return (
    <View style={[styles.badge, style]}>
      {icon ? (
        <Icon name={icon} color="deep" />
      ) : (
        <Text variant="strong" color="deep">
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
    backgroundColor: colors.seaSoft,
  },
});
