import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../platform/textSize';

const A_LONG_WORD = 104;

/** For a row that holds `Words`. */
export const WRAPPING_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  alignContent: 'center',
};

/** The text of a row. It takes the spare room, or a line of its own when large text needs one. */
export function Words({ style, ...props }) {
  const minWidth = A_LONG_WORD * Math.min(useFontScale(), 2);
  return <View {...props} style={[styles.words, { minWidth }, style]} />;
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
