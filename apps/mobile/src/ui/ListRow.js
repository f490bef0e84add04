import { space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A badge with an `icon` or a `label`, a title over a note, and then `children`. */
export function ListRow({ icon, label, tone, title, note, style, children, ...props }) {
  const Row = props.onPress ? Touchable : View;
  return (
    <Row {...props} style={[styles.row, style]}>
      <Badge icon={icon} label={label} tone={tone} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {note && (
          <Text variant="note" color="mute">
            {note}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
