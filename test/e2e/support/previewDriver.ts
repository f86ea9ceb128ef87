import type { Page } from '@playwright/test';

import { createPhoneDriver } from './phoneDriver';

export type PreviewDriver = Awaited<ReturnType<typeof openPreview>>;

/** Opens two freshly installed phones. The left one is used as the Camera and the right one as the Viewer. */
export async function openPreview(page: Page, url: string) {
  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) consoleErrors.push(message.text());
  });

  await page.goto(url);
  const handle = await page.waitForFunction(() => window.preview);
  const camera = await createPhoneDriver(page, 'left');
  const viewer = await createPhoneDriver(page, 'right');

  /** Goes from Welcome to Home on both phones. */
  async function startTrials(): Promise<void> {
    await camera.tapButton('Get Started');
    await viewer.tapButton('Get Started');
  }

  /** Goes from Home on both phones to Ready on the Viewer. */
  async function pairPhones(): Promise<void> {
    await camera.tapButton('Set up Camera');
    await viewer.tapButton('Set up Viewer');
    await viewer.getButton('Start Monitoring').waitFor();
  }

  /** Goes from Ready to Viewer Live, and waits for fresh video. */
  async function startMonitoring(): Promise<void> {
    await viewer.tapButton('Start Monitoring');
    await viewer.getText('Live').waitFor();
  }

  return {
    page,
    /** `window.preview`: `handle.evaluate(({ scene }) => scene.isPortrait.setValue(true))`. */
    handle,
    camera,
    viewer,
    /** Every uncaught error, console error and console warning so far. */
    consoleErrors,
    startTrials,
    pairPhones,
    startMonitoring,
    async startLiveSession(): Promise<void> {
      await startTrials();
      await pairPhones();
      await startMonitoring();
    },
    setCrying: (isCrying: boolean) =>
      handle.evaluate(({ scene }, value) => scene.isCrying.setValue(value), isCrying),
    advanceTime: (durationMs: number) =>
      handle.evaluate(({ clock }, value) => clock.advanceTime(value), durationMs),
  };
}
