import { space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';

export function Fact({ label, value, color }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.fact}>
      <Text color="mute">{label}</Text>
      <Text variant="strong" color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  value: { flexGrow: 1 },
});
