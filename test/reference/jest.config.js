const { projects } = require('../../jest.config');

const { transformIgnorePatterns } = projects.find((project) => project.displayName === 'logic');

/** Tests against third-party data, which VECTOR_DIRECTORY, DATA_DIRECTORY and MODEL_DIRECTORY locate. */
module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/reference/**/*.test.ts'],
  testTimeout: 300_000,
  transformIgnorePatterns,
};
