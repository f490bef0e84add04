import { space } from '@battigia/theme';
import { StyleSheet } from 'react-native';
import { LegendEntry, LegendRow } from '../../ui';
import { Umbrella } from './Umbrella';

export function Legend({ legend }) {
  return (
    <LegendRow style={styles.legend}>
      {Object.entries(legend).map(([look, words]) => (
        <LegendEntry key={look} words={words}>
          <Umbrella look={look} size={20} />
        </LegendEntry>
      ))}
    </LegendRow>
  );
}

const styles = StyleSheet.create({
  legend: { padding: space.md },
});
