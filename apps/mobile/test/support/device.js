// What a phone would provide: its keychain, language, links, safe areas and native views.

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => mockKeychain.delete(key)),
}));

jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageTag: 'en-GB' }]);
  return { getLocales, useLocales: getLocales };
});

jest.mock('expo-linking', () => {
  const getLinkingURL = jest.fn();
  const clearInitialURL = jest.fn(() => getLinkingURL.mockReturnValue(null));
  return { createURL: () => 'battigia://', getLinkingURL, clearInitialURL };
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => 'SystemDatePicker');

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-camera', () => {
  const allow = jest.fn(async () => ({ granted: true }));
  const methods = { getMethod: allow, requestMethod: allow };
  return {
    Camera: { requestCameraPermissionsAsync: allow },
    CameraView: 'CameraView',
    useCameraPermissions: require('expo').createPermissionHook(methods),
  };
});

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'undetermined' })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 43.86731, longitude: 10.24917 },
  })),
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('react-native-maps', () => require('./systemMap'));

require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

beforeEach(async () => {
  mockKeychain.clear();
  await require('@react-native-async-storage/async-storage').clear();
  jest.clearAllMocks();
  jest.useFakeTimers();
});
