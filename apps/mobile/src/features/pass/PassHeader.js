import { colors, space } from '@battigia/theme';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../../ui';

const BEHIND_TICKET = 128;

export function PassBar() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.bar, { paddingTop: top + space.xs }]}>
      {isFocused && <StatusBar style="light" />}
      <IconButton
        kind="onDark"
        icon="close"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}

export function PassHeadline({ state }) {
  const { t } = useTranslation();
  return (
    <LinearGradient colors={[colors.deep, colors.sea]} style={styles.headline}>
      <Text role="heading" variant="title" color="white" align="center">
        {t(`pass.headline.${state}.title`)}
      </Text>
      <Text color="white" align="center">
        {t(`pass.headline.${state}.body`)}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xs, backgroundColor: colors.deep },
  headline: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg + BEHIND_TICKET,
    marginBottom: -BEHIND_TICKET,
  },
});
