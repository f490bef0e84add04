import { colors, radii, sizes, space } from '@battigia/theme';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ icon, leading, trailingIcon, selected, style, children, ...props }) {
  const ink = selected ? 'white' : 'ink';
  return (
    <Touchable {...props} style={[styles.chip, selected && styles.selected, style]}>
      {leading}
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {children}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  selected: { backgroundColor: colors.sea, borderColor: colors.sea },
  label: { flexShrink: 1 },
});
