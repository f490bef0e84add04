import { colors, logoSvg, radii, shadows, space } from '@battigia/theme';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import { describePage } from '../../platform/page';
import { BeachScene, Screen, Text } from '../../ui';

// This seed draws a beach in the logo's blue and orange.
const SCENE = 'summer';

/** The beach takes whatever room the form leaves, so it gives way when the keyboard opens. */
export function WelcomeFrame({ children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    describePage({ title: t('common.pageTitle', { title: t('signIn.title') }) });
  }, [t]);

  return (
    <Screen scroll edgeToEdge bounces={false} contentStyle={styles.screen}>
      <View style={[styles.beach, { paddingTop: insets.top + space.xl }]}>
        <BeachScene seed={SCENE} />
        <View style={styles.brand}>
          <SvgXml aria-hidden xml={logoSvg()} width={36} height={36} />
          <Text variant="large" color="white">
            {t('common.appName')}
          </Text>
        </View>
      </View>
      <View style={[styles.form, { paddingBottom: insets.bottom + space.xl }]}>{children}</View>
    </Screen>
  );
}

export function StepHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="mute">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: 0, padding: 0, paddingTop: 0, paddingBottom: 0 },
  beach: { flexGrow: 1, paddingHorizontal: space.xl, paddingBottom: radii.sheet + space.xl },
  brand: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingRight: space.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.deep,
  },
  form: {
    gap: space.lg,
    marginTop: -radii.sheet,
    padding: space.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
  heading: { gap: space.sm },
});
