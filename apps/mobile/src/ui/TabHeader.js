import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

// The longest title is one word, which shares its line with two buttons.
const ROOM_TO_GROW = 1.2;

/** Further buttons for the header of every tab. */
export const TabHeaderButtons = createContext(null);

export function TabHeader({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={isNarrow ? 'large' : 'title'}
        maxFontSizeMultiplier={ROOM_TO_GROW}
        style={styles.title}
      >
        {title}
      </Text>
      {use(TabHeaderButtons)}
      <IconButton
        kind="soft"
        icon="account-outline"
        label={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingBottom: space.md,
  },
  title: { flex: 1 },
});
