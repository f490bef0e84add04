import { radii, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { BeachPhoto, Card, Text } from '../../ui';

export function BeachRow({ establishment, onPress, children }) {
  return (
    <Card onPress={onPress} style={styles.row}>
      <BeachPhoto establishment={establishment} style={styles.photo} />
      <View style={styles.words}>
        <Text variant="strong">{establishment.name}</Text>
        <Text color="mute">{establishment.town}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  photo: { width: 56, height: 56, borderRadius: radii.field },
  words: { flex: 1 },
});
