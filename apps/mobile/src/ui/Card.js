import { colors, radii, shadows } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Touchable } from './Touchable';

/** It has no padding of its own, so that photos and dividers can reach its edges. */
export function Card({ style, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  return <Surface {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.white,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
});
