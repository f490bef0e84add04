import { space } from '@battigia/theme';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side, or one above the other when their words need the room. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
