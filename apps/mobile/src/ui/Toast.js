import { SECOND } from '@battigia/rules';
import { radii, sizes, space } from '@battigia/theme';
import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSpoken } from '../platform/useSpoken';
import { Text } from './Text';
import { textStyles } from './theme';

const ToastContext = createContext(null);
const LowerContext = createContext(null);

const ABOVE_TABS_AND_FOOTERS = 84;
const ACTION_LOOK = { labelStyle: textStyles.strong, contentStyle: { minHeight: sizes.touch } };

/** Gives `toast(message, action?)`, where `action` is `{ label, onPress }`. Null hides it. */
export const useToast = () => use(ToastContext);

/**
 * For a screen with no tabs or footer, where a raised toast would cover what was just tapped.
 * One with Undo leaves with the screen: on the next, it would seem to be about something else.
 */
export function useLowToasts() {
  const setLow = use(LowerContext);
  useFocusEffect(
    useCallback(() => {
      setLow(true);
      return () => setLow(false);
    }, [setLow]),
  );
}

export function ToastProvider({ children }) {
  const [isLow, setLow] = useState(false);
  const [toast, setToast] = useState({ serial: 0 });
  const show = useCallback(
    (message, action) => setToast(({ serial }) => ({ serial: serial + 1, message, action })),
    [],
  );
  const lower = useCallback((wanted) => {
    setLow(wanted);
    if (!wanted) setToast((now) => (now.action ? { serial: now.serial } : now));
  }, []);
  useSpoken(toast.message);
  return (
    <ToastContext value={show}>
      <LowerContext value={lower}>{children}</LowerContext>
      {toast.message && (
        <Snackbar
          visible
          key={toast.serial}
          action={toast.action && { ...toast.action, ...ACTION_LOOK }}
          duration={(toast.action ? 10 : 5) * SECOND}
          onDismiss={() => setToast((now) => (now === toast ? { serial: now.serial } : now))}
          wrapperStyle={!isLow && styles.place}
          style={styles.toast}
        >
          <Text color="white">{toast.message}</Text>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  place: { bottom: ABOVE_TABS_AND_FOOTERS },
  toast: { marginHorizontal: space.lg, borderRadius: radii.field },
});
