import { colors, radii, sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ModestText, Text } from '../../ui';
import { useScanner } from './useScanner';

export function AimingHint() {
  const { t } = useTranslation();
  const { mode, camera, lookUp, codes } = useScanner();

  if (lookUp.isPending) return <Hint>{t('scanner.checking')}</Hint>;
  if (camera.status === 'starting') return <Hint>{t('scanner.starting')}</Hint>;
  if (!codes.lingering) return <Hint>{t(`scanner.aim.${mode}`)}</Hint>;
  return (
    <Button
      kind="outline"
      icon="refresh"
      onPress={() => codes.read(codes.lingering)}
      style={styles.again}
    >
      {t('scanner.readAgain')}
    </Button>
  );
}

function Hint({ children }) {
  return (
    <View style={styles.hint}>
      <ModestText>
        <Text aria-live="polite" variant="strong" color="white" align="center">
          {children}
        </Text>
      </ModestText>
    </View>
  );
}

const styles = StyleSheet.create({
  again: { minHeight: sizes.touch },
  hint: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
});
