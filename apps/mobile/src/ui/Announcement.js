import { StyleSheet, Text } from 'react-native';
import { useSpoken } from '../platform/useSpoken';

/** Tells screen readers of a change that others can see for themselves. */
export function Announcement({ words }) {
  useSpoken(words);
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {words}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
