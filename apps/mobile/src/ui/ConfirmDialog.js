import { colors, radii, sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Asks before what cannot be undone. While `loading`, it cannot be closed. */
export function ConfirmDialog({
  visible,
  title,
  body,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const close = () => loading || onClose();
  return (
    <Overlay visible={visible} label={title} onClose={close} style={styles.stage}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.dialog, { marginBottom: bottom + space.lg }]}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="large">
          {title}
        </Text>
        {body && <Text color="mute">{body}</Text>}
        {children}
        <Button
          kind={destructive ? 'destructive' : 'primary'}
          loading={loading}
          onPress={() => onConfirm()}
          style={styles.confirm}
        >
          {confirmLabel}
        </Button>
        <Button kind="text" disabled={loading} onPress={close}>
          {cancelLabel ?? t('common.cancel')}
        </Button>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center', paddingHorizontal: space.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.column - 2 * space.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  content: { gap: space.sm, padding: space.xl, paddingBottom: space.md },
  confirm: { marginTop: space.md },
});
