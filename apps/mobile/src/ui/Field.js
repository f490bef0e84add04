import { colors, sizes, space } from '@battigia/theme';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { atFontScale } from '../platform/textSize';
import { FieldBox, FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { textStyles } from './theme';

/** A line of text, with an optional `icon` before it and a `trailing` control after it. */
export function Field({ label, icon, trailing, hint, error, style, inputStyle, onBlur, ...input }) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <FieldBox focused={focused} error={error}>
        {icon && (
          <Icon name={icon} color={focused && !error ? 'sea' : 'mute'} style={styles.icon} />
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.mute}
          cursorColor={colors.sea}
          {...input}
          style={atFontScale([styles.input, inputStyle], input.maxFontSizeMultiplier)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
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
    // The box draws the focus ring in place of the browser's.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
