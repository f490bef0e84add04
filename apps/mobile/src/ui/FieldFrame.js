import { colors, radii, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { useSpoken } from '../platform/useSpoken';
import { Text } from './Text';

/** Puts a label above any input, and its error or else its hint below. */
export function FieldFrame({ label, hint, error, style, children }) {
  useSpoken(error);
  return (
    <View style={[styles.frame, style]}>
      {label && (
        <Text variant="label" color="mute">
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Text role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </Text>
      )}
      {hint && !error && (
        <Text variant="note" color="mute">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldBox({ focused, error, style, children }) {
  const accent = error ? colors.danger : colors.sea;
  const outline = [
    (focused || error) && { borderColor: accent },
    focused && { boxShadow: `inset 0 0 0 1px ${accent}` },
  ];
  return <View style={[styles.box, outline, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
});
