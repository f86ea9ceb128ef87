/** Needs Linux, root, iproute2, util-linux and nftables. The tests mostly wait, so several run at once. */
module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/network/**/*.test.ts'],
  testTimeout: 240_000,
  maxConcurrency: 5,
};
