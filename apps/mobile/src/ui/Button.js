import { colors, radii, sizes, space } from '@battigia/theme';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const bare = { minHeight: sizes.touch, paddingHorizontal: space.md };
const outlined = { borderWidth: 1, borderColor: colors.outline };

const KINDS = {
  main: { ground: 'sun', ink: 'deep' },
  primary: { ground: 'sea', ink: 'white' },
  destructive: { ground: 'danger', ink: 'white' },
  soft: { ground: 'seaSoft', ink: 'sea' },
  outline: { ground: 'white', ink: 'sea', shape: outlined },
  onDark: { ink: 'white', shape: outlined },
  text: { ink: 'sea', shape: bare },
  danger: { ink: 'danger', shape: bare },
};

const greyedOut = (look) => ({ ...look, ground: look.ground && 'line', ink: 'mute' });

export function Button({ kind = 'primary', icon, loading, disabled, style, children, ...props }) {
  const { ground, ink, shape } = disabled && !loading ? greyedOut(KINDS[kind]) : KINDS[kind];
  return (
    <Touchable
      {...props}
      disabled={Boolean(disabled || loading)}
      aria-busy={loading}
      style={[styles.button, shape, ground && { backgroundColor: colors[ground] }, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !loading && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" color={ink} align="center" style={styles.label}>
        {children}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
