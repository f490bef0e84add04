import { colors, radii, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { ListRow } from './ListRow';

/** A ListRow that is one large switch, drawn as Material 3 does on every platform. */
export function SwitchRow({ checked, onChange, ...row }) {
  return (
    <ListRow {...row} role="switch" aria-checked={checked} onPress={() => onChange(!checked)}>
      <View style={[styles.track, checked && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.sea },
  thumb: {
    width: space.xl,
    height: space.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
