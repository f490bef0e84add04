import { SECOND } from '@battigia/rules';
import { colors, radii, shadows, sizes, space } from '@battigia/theme';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, IconButton, Text, Touchable } from '../../ui';
import { kindOf } from './kinds';

const SHOWN_FOR = 7 * SECOND;

export function NotificationBanner({ notification, onOpen, onDismiss }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { title, body } = notification;
  const { icon, tone } = kindOf(notification);

  const leave = useEffectEvent(onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timer = setTimeout(() => leave(), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [title, body]);

  function open() {
    onDismiss();
    onOpen(notification);
  }

  return (
    <View
      role="log"
      aria-label={t('notifications.banner')}
      style={[styles.banner, { top: top + space.sm }]}
    >
      <Touchable onPress={open} style={styles.message}>
        <Badge icon={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="strong" color="white" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="note" color="seaSoft" numberOfLines={3}>
            {body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        kind="onDark"
        icon="close"
        label={t('notifications.dismiss')}
        onPress={onDismiss}
        style={styles.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.sea,
    boxShadow: shadows.raised,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: sizes.touch + space.xs,
    borderRadius: radii.card,
  },
  words: { flex: 1 },
  dismiss: { position: 'absolute', right: space.xs },
});
