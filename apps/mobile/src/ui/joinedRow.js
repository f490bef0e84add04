import { colors, radii } from '@battigia/theme';
import { StyleSheet } from 'react-native';

/** The style with which the rows of a list join up into one card. */
export function joinedRow({ isFirst, isLast }) {
  return [styles.row, isFirst && styles.first, isLast && styles.last];
}

const styles = StyleSheet.create({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
