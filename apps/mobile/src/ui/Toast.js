import { SECOND } from '@battigia/rules';
import { radii, space } from '@battigia/theme';
import { createContext, use, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Text } from './Text';

const ToastContext = createContext(null);

const ABOVE_TABS_AND_FOOTERS = 84;

/** Gives `toast(message, action?)`, where `action` is `{ label, onPress }`. */
export const useToast = () => use(ToastContext);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState({ serial: 0 });
  const show = useCallback(
    (message, action) => setToast(({ serial }) => ({ serial: serial + 1, message, action })),
    [],
  );
  return (
    <ToastContext value={show}>
      {children}
      {toast.message && (
        <Snackbar
          visible
          key={toast.serial}
          action={toast.action}
          duration={(toast.action ? 10 : 5) * SECOND}
          onDismiss={() => setToast((now) => (now === toast ? { serial: now.serial } : now))}
          wrapperStyle={styles.place}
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
