import { space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../ui';

/** A line about the last person served, with `children` as its one control. */
export function Reminder({ icon, color, title, note, children }) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={26} color={color} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="note" color="mute">
          {note}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.md,
  },
  words: { flex: 1 },
});
