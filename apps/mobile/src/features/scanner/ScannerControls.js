import { colors, radii, sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { Button, IconButton, Text, Touchable } from '../../ui';
import { useScanner } from './useScanner';

const MODES = ['check-in', 'redeem'];

export function ScannerControls() {
  const { t } = useTranslation();
  const { camera, torch, setTorch, setTyped, lookUp } = useScanner();
  const isOnline = useIsOnline();

  return (
    <>
      <ModeSwitch />
      <View style={styles.row}>
        <Button
          kind="main"
          icon="keyboard-outline"
          disabled={!isOnline || lookUp.isPending}
          onPress={() => setTyped('')}
          style={styles.typing}
        >
          {t('scanner.typed.title')}
        </Button>
        {camera.status === 'ready' && (
          <IconButton
            role="switch"
            aria-checked={torch}
            kind={torch ? 'floating' : 'onDark'}
            icon={torch ? 'flashlight' : 'flashlight-off'}
            label={t('scanner.torch')}
            onPress={() => setTorch(!torch)}
            style={styles.torch}
          />
        )}
      </View>
    </>
  );
}

function ModeSwitch() {
  const { t } = useTranslation();
  const { mode: chosen, setMode, lookUp } = useScanner();
  return (
    <View role="tablist" style={styles.modes}>
      {MODES.map((mode) => (
        <Touchable
          key={mode}
          role="tab"
          aria-selected={mode === chosen}
          disabled={lookUp.isPending}
          onPress={() => setMode(mode)}
          style={[styles.mode, mode === chosen && styles.chosen]}
        >
          <Text variant="strong" color={mode === chosen ? 'ink' : 'white'} align="center">
            {t(`scanner.modes.${mode}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const outlined = { borderWidth: 1, borderColor: colors.mute };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  typing: { flex: 1 },
  torch: { ...outlined, width: sizes.button, height: sizes.button },
  modes: { ...outlined, flexDirection: 'row', padding: 3, borderRadius: radii.pill },
  mode: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
  chosen: { backgroundColor: colors.white },
});
