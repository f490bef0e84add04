import { colors, radii, sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../platform/useReducedMotion';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useRunDown } from './useRunDown';

const RISE = 96;
const RISE_MS = 250;
const SLOWING = Easing.out(Easing.cubic);

/** `aside` sits beside the title, and `footer` stays in view while the content scrolls. */
export function Sheet({ visible, onClose, title, aside, footer, children }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const rise = useReducedMotion() ? 0 : RISE;
  return (
    <Overlay visible={visible} label={title} onClose={onClose} style={styles.stage}>
      <Rising by={rise} style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <View style={styles.heading}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            {aside}
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, footer && styles.aboveFooter]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Rising>
    </Overlay>
  );
}

function Rising({ by, style, children }) {
  const translateY = useRunDown(by, RISE_MS, SLOWING);
  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  title: { flexShrink: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  aboveFooter: { paddingBottom: space.sm },
  footer: { paddingTop: space.sm },
});
