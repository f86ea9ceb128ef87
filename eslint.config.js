const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** The source layers that each layer may import. */
const ALLOWED_LAYER_IMPORTS = {
  app: ['screens', 'features', 'protocol', 'services', 'ui'],
  screens: ['features', 'protocol', 'services', 'ui'],
  features: ['protocol', 'media', 'services'],
  media: ['protocol', 'services'],
  protocol: ['services'],
  native: ['services'],
  services: [],
  ui: [],
};
const LAYERS = Object.keys(ALLOWED_LAYER_IMPORTS);
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const layerZones = LAYERS.map((layer) => ({
  target: `./src/${layer}`,
  from: [
    ...LAYERS.filter((other) => other !== layer && !ALLOWED_LAYER_IMPORTS[layer].includes(other)).map(
      (other) => `./src/${other}`,
    ),
    ...(layer === 'native' ? [] : ['./modules']),
  ],
}));

const deviceLibraries = {
  group: [
    'expo',
    'expo-*',
    '!expo-linear-gradient',
    '!expo-font',
    '@livekit/*',
    'react-native-tcp-socket',
    'react-native-quick-*',
    'react-native-fast-tflite',
    'node:*',
  ],
  message: 'Only src/native imports device libraries. Use a service from src/services.',
};
const iconIndex = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>. The index adds 2 MB to the bundle.',
};
const reactAndRedux = {
  group: ['react', 'react-*', '@reduxjs/*'],
  message: 'src/protocol and src/media import neither React nor Redux.',
};

module.exports = defineConfig([
  globalIgnores(['ios', 'android', '**/dist', '**/.expo', 'test-results', 'screenshots']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker covers these rules without parsing every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.ts', './src', './modules'], from: ['./dev', './scripts'] },
            { target: ['./index.ts', './src', './modules', './dev'], from: ['./test', './bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/native/**', ...TEST_FILES],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: [iconIndex], patterns: [deviceLibraries] }],
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval'].map((name) => ({
          name,
          message: 'Use the Clock service. React Native pauses its timers in the background on Android.',
        })),
      ],
    },
  },
  {
    files: ['src/protocol/**', 'src/media/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [deviceLibraries, reactAndRedux] }] },
  },
]);
