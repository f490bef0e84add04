// Packages that Node cannot run as they are published.
const TO_COMPILE =
  '@?react-native|@?expo|@react-navigation|standard-navigation|supercluster|kdbush';

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/support/transformer.js', { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!${TO_COMPILE})`, '/@react-native/babel-preset/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/device.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  maxWorkers: 2,
  // With a cold cache, the first test of each worker also compiles most of the app.
  testTimeout: 180_000,
};
