import { SIGN_IN_CODE_LENGTH as LENGTH } from '@battigia/rules';
import { sizes, space } from '@battigia/theme';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldBox, FieldFrame, Text } from '../../ui';

/** Keeps the digits. A whole code that is pasted replaces what was typed before it. */
function readCode(text, before) {
  const digits = text.replace(/\D/g, '');
  const added = digits.startsWith(before) ? digits.slice(before.length) : digits;
  return (added.length >= LENGTH ? added : digits).slice(0, LENGTH);
}

/** One unseen input lies over the boxes, so pasting, autofill and screen readers just work. */
export function CodeField({ ref, label, hint, error, value, onChangeText, onEdit, onComplete }) {
  const [focused, setFocused] = useState(false);

  function change(text) {
    const code = readCode(text, value);
    if (code === value) return;
    onChangeText(code);
    onEdit();
    if (code.length === LENGTH) onComplete();
  }

  const caret = focused && Math.min(value.length, LENGTH - 1);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: LENGTH }, (_, place) => (
            <FieldBox key={place} focused={place === caret} error={error} style={styles.box}>
              <Text variant="large">{value[place]}</Text>
            </FieldBox>
          ))}
        </View>
        <TextInput
          ref={ref}
          autoFocus
          caretHidden
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={change}
          onSubmitEditing={onComplete}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, minHeight: sizes.button + space.xs, justifyContent: 'center' },
  // iOS sends no touches to a view that is wholly see-through.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
});
