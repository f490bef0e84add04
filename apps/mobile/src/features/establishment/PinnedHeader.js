import { capitalise } from '@battigia/rules';
import { colors, shadows, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormats } from '../../locales';
import { BackHeader, Text } from '../../ui';

/** Keeps the beach, the day and the way back in view once the photo has scrolled away. */
export function PinnedHeader({ name, date }) {
  const { top } = useSafeAreaInsets();
  const formats = useFormats();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <BackHeader />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="note" color="mute">
          {capitalise(formats.date(date, 'long'))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  words: { flex: 1, marginLeft: -space.md, paddingRight: space.lg },
});
