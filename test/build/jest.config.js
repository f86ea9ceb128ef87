/** Runs Expo's prebuild and export. Neither needs a phone SDK or the network. */
module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/build/**/*.test.ts'],
  testTimeout: 900_000,
  maxWorkers: 1,
};
