import { sizes } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';

/** `children` are the section's controls, at the end of its line. */
export function SectionTitle({ title, style, children }) {
  return (
    <View style={[styles.line, style]}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
