import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../locales';

// The same as `defaultChannel` in app.config.js.
const ANDROID_CHANNEL = 'default';

// The open app draws a banner of its own.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function isPermitted(mayAsk) {
  // Android offers the permission only to an app that has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
      name: i18n.t('notifications.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !mayAsk || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** The PushChannel of a phone, on the token that Apple or Google gives the device itself. */
export const pushChannel = {
  async register({ mayAsk = true } = {}) {
    if (!(await isPermitted(mayAsk))) return null;
    return (await Notifications.getDevicePushTokenAsync()).data;
  },

  onMessage(handler) {
    const pass = ({ request }, wasTapped = false) =>
      handler({ data: request.content.data, wasTapped });

    function passTap({ notification }) {
      Notifications.clearLastNotificationResponse();
      pass(notification, true);
    }

    const listening = [
      Notifications.addNotificationReceivedListener(pass),
      Notifications.addNotificationResponseReceivedListener(passTap),
    ];
    const tapThatStartedTheApp = Notifications.getLastNotificationResponse();
    if (tapThatStartedTheApp) passTap(tapThatStartedTheApp);
    return () => listening.forEach((listener) => listener.remove());
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
