import english from '../native/en.json';
import italian from '../native/it.json';
import withReleaseSettings from '../native/withReleaseSettings';

// Expo would run each mod while it generates that platform's project.
jest.mock('expo/config-plugins', () => ({
  withDangerousMod: (config, [platform, mod]) => mod({ ...config, modRequest: { platform } }),
}));

const COMPLETE = {
  EXPO_PUBLIC_API_URL: 'https://battigia.test',
  FIREBASE_ANDROID_FILE: __filename,
  FIREBASE_IOS_FILE: __filename,
  ANDROID_MAPS_KEY: 'key',
};

function prebuild(changes) {
  jest.replaceProperty(process, 'env', { ...COMPLETE, ...changes });
  return withReleaseSettings({});
}

afterEach(() => jest.restoreAllMocks());

test('complete settings pass', () => {
  expect(prebuild).not.toThrow();
});

test.each([
  ['EXPO_PUBLIC_API_URL', undefined, 'is missing'],
  ['EXPO_PUBLIC_API_URL', 'http://battigia.test', 'must be an https:// address'],
  ['EXPO_PUBLIC_API_URL', 'battigia.test', 'must be an https:// address'],
  ['FIREBASE_IOS_FILE', './nowhere.plist', 'names no file'],
  ['ANDROID_MAPS_KEY', '', 'is missing'],
])('a release refuses %s=%s', (name, value, problem) => {
  expect(() => prebuild({ [name]: value })).toThrow(`${name} ${problem}.`);
});

test('every permission gives its reason in both languages', () => {
  expect(Object.keys(italian.ios)).toEqual(Object.keys(english.ios));
});
