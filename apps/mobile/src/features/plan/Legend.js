import { space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';
import { Umbrella } from './Umbrella';

export function Legend({ legend }) {
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(legend).map(([look, words]) => (
        <View key={look} style={styles.entry}>
          <Umbrella look={look} size={20} />
          <Text variant="note" color="mute">
            {words}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    padding: space.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
