import { space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WRAPPING_ROW, Words } from './Words';

/** A badge with an `icon` or a `label`, a title over a note, and then `children`. */
export function ListRow({ icon, label, tone, title, note, style, children, ...props }) {
  const Row = props.onPress ? Touchable : View;
  return (
    <Row {...props} style={[styles.row, style]}>
      <Badge icon={icon} label={label} tone={tone} />
      <Words>
        <Text variant="strong">{title}</Text>
        {note && (
          <Text variant="note" color="mute">
            {note}
          </Text>
        )}
      </Words>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { ...WRAPPING_ROW, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
});
