const { colors } = require('@battigia/theme');
const { ios: reasons } = require('./native/en.json');
const { version } = require('./package.json');

const IDENTIFIER = 'it.battigia.app';

const buildNumber = process.env.BUILD_NUMBER || '1';

// Libraries and Expo's template ask for these, and the app uses none. The system's own add-event
// dialog and share sheet need no permission.
const UNUSED_PERMISSIONS = [
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
];

module.exports = {
  name: 'Battigia',
  slug: 'battigia',
  scheme: 'battigia',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: './native/en.json', it: './native/it.json' },
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber,
    googleServicesFile: process.env.FIREBASE_IOS_FILE,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.FIREBASE_ANDROID_FILE,
    // A backup would carry the saved passes to wherever it is restored.
    allowBackup: false,
    permissions: ['android.permission.VIBRATE'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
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
    // Firebase comes through CocoaPods, because its Swift packages cannot be linked statically.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: reasons.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: reasons.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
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
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY }],
    // Last, so that it runs first.
    './native/withReleaseSettings',
  ],
};
