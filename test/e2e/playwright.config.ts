import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, getLaunchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  // One page already runs two apps, an encoder and a decoder.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: { ...CONTEXT_OPTIONS, launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
});
