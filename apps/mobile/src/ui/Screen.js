import { colors, space } from '@battigia/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * With `scroll` the content gets the side margins and the gap between cards; without it, it just
 * fills the space, as a list wants. `edgeToEdge` lets a picture run under the status bar.
 */
export function Screen({ header, footer, scroll, edgeToEdge, contentStyle, children, ...props }) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const clearOfHomeBar = { paddingBottom: space.lg + (aboveTabBar ? 0 : insets.bottom) };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !edgeToEdge && { paddingTop: insets.top }]}
    >
      {header}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrolled, !footer && clearOfHomeBar, contentStyle]}
          {...props}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.filled, contentStyle]}>{children}</View>
      )}
      {footer && <View style={[styles.footer, clearOfHomeBar]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.bg },
  filled: { flex: 1 },
  scrolled: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.white,
  },
});
