import { colors, radii, shadows, sizes } from '@battigia/theme';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const INKS = { plain: 'ink', soft: 'sea', floating: 'ink', onDark: 'white' };

export function IconButton({
  icon,
  label,
  kind = 'plain',
  color = INKS[kind],
  disabled,
  style,
  ...props
}) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[kind], style]}
    >
      <Icon name={icon} size={24} color={disabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  soft: { backgroundColor: colors.seaSoft },
  floating: { backgroundColor: colors.white, boxShadow: shadows.card },
});
