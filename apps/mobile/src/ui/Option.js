import { colors, radii, sizes, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
};

/** A row to choose: one of several, or with the role `checkbox` one by itself. */
export function Option({ role = 'radio', title, note, checked, ...props }) {
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={checked}
      style={[styles.option, checked && role === 'radio' && styles.chosen]}
    >
      <Icon name={MARKS[role][checked ? 'on' : 'off']} color={checked ? 'sea' : 'mute'} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="note" color="mute">
          {note}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  chosen: { borderColor: colors.sea, backgroundColor: colors.seaSoft },
  words: { flex: 1 },
});
