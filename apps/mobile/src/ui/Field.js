import { colors, radii, sizes, space } from '@battigia/theme';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { textStyles } from './theme';

/** A text input with its label above and its error or hint below. */
export function Field({ label, icon, trailing, hint, error, style, onBlur, ...input }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {label && (
        <Text variant="label" color="mute">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, error && styles.wrong]}>
        {icon && <Icon name={icon} color={focused ? 'sea' : 'mute'} style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.mute}
          cursorColor={colors.sea}
          {...input}
          style={styles.input}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
        />
        {trailing}
      </View>
      {error && <FieldError>{error}</FieldError>}
      {hint && !error && (
        <Text variant="note" color="mute">
          {hint}
        </Text>
      )}
    </View>
  );
}

const ring = (color) => ({ borderColor: color, boxShadow: `inset 0 0 0 1px ${color}` });

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  focused: ring(colors.sea),
  wrong: ring(colors.danger),
  icon: { marginLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: space.md,
    fontFamily: textStyles.body.fontFamily,
    // Below 16, Safari zooms the page when the field is focused.
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
