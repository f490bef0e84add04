import { useWorkplace } from '@battigia/app-kit';
import { colors, space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../connection';
import { IconButton, ModestText, Text } from '../../ui';
import { AimingFrame } from './AimingFrame';
import { AimingHint } from './AimingHint';
import { CannotScan } from './CannotScan';
import { ScannerControls } from './ScannerControls';
import { useScanner } from './useScanner';

/** The scanner while it waits for a code. `children` lie just above its controls. */
export function Viewfinder({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { name } = useWorkplace();
  const { mode, camera, lookUp } = useScanner();
  const canScan = useIsOnline() && ['starting', 'ready'].includes(camera.status);

  return (
    <>
      <StatusBar style="light" />
      <View style={[styles.header, { paddingTop: insets.top + space.sm }]}>
        <IconButton
          kind="onDark"
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          <Text role="heading" variant="heading" color="white">
            {t(`scanner.modes.${mode}`)}
          </Text>
          <Text variant="note" color="outline" numberOfLines={1}>
            {name}
          </Text>
        </View>
      </View>
      <ScrollView bounces={false} contentContainerStyle={[styles.view, !canScan && styles.dimmed]}>
        {canScan ? (
          <AimingFrame isWorking={lookUp.isPending || camera.status === 'starting'}>
            <AimingHint />
          </AimingFrame>
        ) : (
          <CannotScan />
        )}
      </ScrollView>
      <View style={[styles.controls, { paddingBottom: insets.bottom + space.lg }]}>
        {children}
        <ModestText>
          <ScannerControls />
        </ModestText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingBottom: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    backgroundColor: colors.ink,
  },
  title: { flex: 1 },
  view: { flexGrow: 1, justifyContent: 'center' },
  dimmed: { padding: space.lg, backgroundColor: colors.scrim },
  controls: { gap: space.md, padding: space.lg, backgroundColor: colors.ink },
});
