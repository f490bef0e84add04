import { colors, radii, space } from '@battigia/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';

function initialsOf(name) {
  const firstLetters = name.split(' ').map((word) => [...word][0]);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

export function ProfileBanner({ name }) {
  return (
    <LinearGradient colors={[colors.deep, colors.sea]} style={styles.banner}>
      <View aria-hidden style={styles.initials}>
        <Text variant="title" color="deep" maxFontSizeMultiplier={1.2}>
          {initialsOf(name)}
        </Text>
      </View>
      <Text variant="large" color="white" align="center">
        {name}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.md, padding: space.xl, borderRadius: radii.card },
  initials: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.sand,
  },
});
