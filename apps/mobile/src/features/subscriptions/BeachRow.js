import { radii, space } from '@battigia/theme';
import { StyleSheet } from 'react-native';
import { BeachPhoto, Card, Text, WRAPPING_ROW, Words } from '../../ui';

export function BeachRow({ establishment, onPress, children }) {
  return (
    <Card onPress={onPress} style={styles.row}>
      <BeachPhoto establishment={establishment} style={styles.photo} />
      <Words>
        <Text variant="strong">{establishment.name}</Text>
        <Text color="mute">{establishment.town}</Text>
      </Words>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { ...WRAPPING_ROW, gap: space.md, padding: space.md },
  photo: { width: 56, height: 56, borderRadius: radii.field },
});
