import { defineConfig } from '@playwright/test';

import e2eConfig from '../e2e/playwright.config';

/** Chromium tests against third-party data, which DATA_DIRECTORY and MODEL_DIRECTORY locate. */
export default defineConfig(e2eConfig, { testDir: '.' });
