const { colors } = require('@battigia/theme');
const { version } = require('./package.json');

const IDENTIFIER = 'it.battigia.app';

module.exports = {
  name: 'Battigia',
  slug: 'battigia',
  scheme: 'battigia',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: IDENTIFIER },
  android: {
    package: IDENTIFIER,
    permissions: ['android.permission.VIBRATE'],
    // The system's add-event dialog needs neither.
    blockedPermissions: ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.deep },
  },
  web: {
    output: 'single',
    lang: 'en',
    description: 'Book the exact beach umbrella you want and pay exactly its day price.',
    favicon: './assets/favicon.png',
    themeColor: colors.bg,
    backgroundColor: colors.bg,
  },
  experiments: { baseUrl: '/app' },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-calendar',
      {
        calendarPermission: 'Battigia adds your beach days to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Battigia uses the camera to read guests’ booking and credit QR codes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Battigia shows the nearest beaches first. Your exact location stays on this device.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: colors.sea, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: colors.deep },
    ],
  ],
};
