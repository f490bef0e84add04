import { colors, space } from '@battigia/theme';
import { createContext, use, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CoverParent = createContext(null);

/** Dims the app behind a sheet or a dialog. A tap outside, Escape and Android's Back close it. */
export function Overlay({ visible, label, onClose, style, children }) {
  const { top } = useSafeAreaInsets();
  const [isCovered, setCovered] = useState(false);
  const coverParent = use(CoverParent);
  useEffect(() => {
    if (!visible || !coverParent) return undefined;
    coverParent(true);
    return () => coverParent(false);
  }, [visible, coverParent]);

  return (
    <Modal
      // Phones by themselves keep screen readers out of a sheet that lies under another.
      aria-hidden={Platform.OS === 'web' && isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={Boolean(visible)}
      onRequestClose={() => onClose()}
    >
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: top + space.lg }, style]}
      >
        <CoverParent value={setCovered}>{children}</CoverParent>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
