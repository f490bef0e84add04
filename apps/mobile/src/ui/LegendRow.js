import { space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** Screen readers skip it, since each day or spot tells them its own state. */
export function LegendRow({ style, children }) {
  return (
    <View aria-hidden style={[styles.row, style]}>
      {children}
    </View>
  );
}

export function LegendEntry({ words, children }) {
  return (
    <View style={styles.entry}>
      {children}
      <Text variant="note" color="mute">
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
