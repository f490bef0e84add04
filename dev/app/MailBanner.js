import { tokenStore } from '@battigia/mobile/src/platform/tokenStore';
import { Icon, IconButton, Text } from '@battigia/mobile/src/ui';
import { colors, radii, shadows, sizes, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useArrivingMail } from '../front-ends/arriving-mail';

export function MailBanner({ deskUrl }) {
  const { top } = useSafeAreaInsets();
  const { mail, dismiss } = useArrivingMail(deskUrl, tokenStore);
  if (!mail) return null;

  return (
    <View style={[styles.place, { top }]}>
      <View role="status" style={styles.banner}>
        <Icon name={mail.subject ? 'email-outline' : 'message-text-outline'} color="sunOnDark" />
        <View style={styles.words}>
          <Text variant="note" color="sunOnDark" numberOfLines={1}>
            Dev inbox · {mail.to}
          </Text>
          <Text selectable variant="strong" color="white">
            {mail.subject || mail.text.trim()}
          </Text>
        </View>
        <IconButton kind="onDark" icon="close" label="Dismiss mail" onPress={dismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    padding: space.sm,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingRight: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
    boxShadow: shadows.raised,
  },
  words: { flex: 1 },
});
