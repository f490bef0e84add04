import { sizes, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Text, WRAPPING_ROW, Words } from '../../ui';

/** `children` are the section's controls, at the end of its line. */
export function SectionTitle({ title, style, children }) {
  return (
    <View style={[styles.line, style]}>
      <Words style={styles.title}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...WRAPPING_ROW, minHeight: sizes.touch },
  title: { paddingVertical: space.xs },
});
