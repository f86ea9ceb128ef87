const { availableParallelism } = require('node:os');

/** Packages that publish ES modules or untranspiled source, so Babel must transform them. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@livekit',
  'nitro-core',
  '@noble',
  '@scure',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`];

/** The `react-native` export of each icon is an .mjs file, which the Expo preset does not transform. */
const moduleNameMapper = {
  '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};

/** Adapter tests, which load each device library's JavaScript layer. They run once per platform. */
function createAdapterProject(platform) {
  return {
    displayName: `adapters-${platform}`,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/native/**/*.test.ts?(x)', '<rootDir>/test/native/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  // Without a cache, the first test of a file also waits for Babel to transform React Native.
  testTimeout: 300_000,
  // Jest's default would leave one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/native/', '/test/(native|network|reference|build)/'],
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      testPathIgnorePatterns: ['/node_modules/', '/src/native/', '/test/native/'],
      resolver: 'react-native-worklets/jest/resolver',
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
      transformIgnorePatterns,
    },
    createAdapterProject('ios'),
    createAdapterProject('android'),
  ],
};
