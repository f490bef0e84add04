import { colors, space } from '@battigia/theme';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Dims the app behind a sheet or a dialog. A tap outside, Escape and Android's Back close it. */
export function Overlay({ visible, label, onClose, style, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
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
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
