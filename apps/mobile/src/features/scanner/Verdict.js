import { colors, space } from '@battigia/theme';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buzz } from '../../platform/haptics';
import { Button } from '../../ui';
import { ClosingBar } from './ClosingBar';
import { useScanner } from './useScanner';
import { VerdictWords } from './VerdictWords';

// The number of buzzes tells the outcome to someone who is looking at the guest.
const TONES = {
  yes: { ground: 'ok', ink: 'white', buzzes: 1 },
  elsewhere: { ground: 'sea', ink: 'white', buzzes: 2 },
  wait: { ground: 'sun', ink: 'deep', buzzes: 2 },
  no: { ground: 'danger', ink: 'white', buzzes: 3 },
};

/**
 * An outcome that fills the screen. `children` are what can be done about it, above the way on to
 * the next person, which is taken by itself after `closesAfter` milliseconds.
 */
export function Verdict({ tone, closesAfter, isBusy, nextLabel, onNext, children, ...words }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { mode } = useScanner();
  const { ground, ink, buzzes } = TONES[tone];
  const { title, figure, subject, detail, spoken } = words;

  const signal = useEffectEvent(() => {
    buzz(buzzes);
    const sentences = [title, figure, subject, detail, spoken].filter(Boolean);
    AccessibilityInfo.announceForAccessibility(sentences.join('. '));
  });
  useEffect(() => signal(), [title, figure]);

  const screen = { backgroundColor: colors[ground], paddingTop: top, paddingBottom: bottom };
  return (
    <View style={[styles.screen, screen]}>
      <StatusBar style={ink === 'white' ? 'light' : 'dark'} />
      {closesAfter && (
        <ClosingBar key={title + figure} color={ink} duration={closesAfter} onEnd={onNext} />
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <VerdictWords {...words} ink={ink} />
        {children}
        {onNext && (
          <Button
            kind="outline"
            icon="qrcode-scan"
            disabled={isBusy}
            onPress={() => onNext()}
            style={styles.next}
          >
            {nextLabel ?? t(`scanner.next.${mode}`)}
          </Button>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm, padding: space.lg },
  next: { borderWidth: 0 },
});
