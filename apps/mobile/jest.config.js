// Packages that Node cannot run as they are published.
const TO_COMPILE =
  '@?react-native|@?expo|@react-navigation|standard-navigation|supercluster|kdbush';

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  transformIgnorePatterns: [`/node_modules/(?!${TO_COMPILE})`, '/@react-native/babel-preset/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/device.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  maxWorkers: 2,
  testTimeout: 60_000,
};
