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
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: colors.deep },
    ],
  ],
};
