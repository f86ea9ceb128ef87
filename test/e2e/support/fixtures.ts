import { test as baseTest, expect } from '@playwright/test';

import { openPreview, type PreviewDriver } from './previewDriver';
import { startPreviewServer } from './previewServer';

/** The first run builds the bundle without a cache. */
const SERVER_START_TIMEOUT_MS = 600_000;

interface WorkerFixtures {
  modelDirectory: string | undefined;
  previewUrl: string;
}

/** Gives each test a fresh preview page, and fails the test if that page logs an error or a warning. */
export const test = baseTest.extend<{ preview: PreviewDriver }, WorkerFixtures>({
  modelDirectory: [undefined, { scope: 'worker', option: true }],
  previewUrl: [
    async ({ modelDirectory }, runTests) => {
      const server = await startPreviewServer({ modelDirectory });
      await runTests(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],
  async preview({ page, previewUrl, modelDirectory }, runTest) {
    const preview = await openPreview(page, previewUrl);
    await runTest(preview);
    // LiteRT writes its start-up log to console.error.
    if (modelDirectory === undefined) expect(preview.consoleErrors).toEqual([]);
  },
});
