const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/device.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  maxWorkers: 2,
  testTimeout: 60_000,
};
