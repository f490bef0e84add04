import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useErrorText } from '../../locales';
import { useUpdateProfile } from '../../session';
import { Notice, SwitchRow, useToast } from '../../ui';
import { usePushRegistration } from './usePushRegistration';

/** Profile's switch for pushes and banners. The inbox fills either way. */
export function NotificationSetting({ profile }) {
  const { t } = useTranslation();
  const toast = useToast();
  const errorText = useErrorText();
  const update = useUpdateProfile();
  const { isBlocked } = usePushRegistration();
  const isOn = (update.isPending ? update.variables : profile).notificationsEnabled;

  const turn = (notificationsEnabled) =>
    update.mutate({ notificationsEnabled }, { onError: (error) => toast(errorText(error)) });

  return (
    <>
      <SwitchRow
        icon={isOn ? 'bell-outline' : 'bell-off-outline'}
        title={t('notifications.title')}
        note={t(isOn ? 'notifications.setting.on' : 'notifications.setting.off')}
        checked={isOn}
        onChange={turn}
      />
      {isOn && isBlocked && (
        <Notice
          tone="sun"
          icon="cellphone-cog"
          action={{ label: t('notifications.setting.open'), onPress: () => Linking.openSettings() }}
          style={styles.blocked}
        >
          {t('notifications.setting.blocked')}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  blocked: { margin: space.md, marginTop: 0 },
});
