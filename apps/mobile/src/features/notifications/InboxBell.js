import { colors, radii, space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../ui';
import { useInbox } from './useInbox';

const MOST_SHOWN = 9;

export function InboxBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInbox().data?.pages[0].unread ?? 0;

  return (
    <View>
      <IconButton
        kind="soft"
        icon="bell-outline"
        label={count > 0 ? t('notifications.unread', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="tag" color="deep" maxFontSizeMultiplier={1.3}>
            {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: colors.bg,
    borderRadius: radii.pill,
    backgroundColor: colors.sun,
    pointerEvents: 'none',
  },
});
