import { join } from 'node:path';

import type { Browser } from '@playwright/test';

import { CONTEXT_OPTIONS } from '../../test/e2e/support/chromium';
import type { PhoneDriver } from '../../test/e2e/support/phoneDriver';
import { openPreview, type PreviewDriver } from '../../test/e2e/support/previewDriver';
import { findAccessibilityViolations, findSmallTargets } from './audit';
import { getFileName, type LayoutName, LAYOUTS, type Scenario, type ScreenState } from './scenario';
import { pauseClock, setVideoFrozen, START_TIME_MS } from './steps';

const STEP_TIMEOUT_MS = 45_000;
/** A resize passes through the safe-area observer and `onLayout` before the final render. */
const SETTLING_FRAME_COUNT = 6;

async function applyLayout(phone: PhoneDriver, layout: LayoutName): Promise<void> {
  const { width, height, textScale } = LAYOUTS[layout];
  await phone.setSize(width, height);
  await phone.setTextScale(textScale);
  await phone.screen.locator('body').evaluate(async (_body, frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await new Promise(requestAnimationFrame);
      for (const animation of document.getAnimations()) {
        if (animation.effect?.getComputedTiming().endTime === Infinity) animation.cancel();
        else animation.finish();
      }
    }
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  }, SETTLING_FRAME_COUNT);
}

function waitForText({ screen }: PhoneDriver, text: string | RegExp): Promise<void> {
  const matches = screen.getByText(text, { exact: true }).or(screen.getByLabel(text, { exact: true }));
  return matches.filter({ visible: true }).first().waitFor();
}

/** Stops the clock and the video, so that no state expires on a slow machine. Returns the inverse. */
async function pausePreview(preview: PreviewDriver): Promise<() => Promise<void>> {
  await pauseClock(preview);
  const wasVideoFrozen = await preview.handle.evaluate(({ scene }) => scene.isVideoFrozen.getValue());
  await setVideoFrozen(preview, true);
  return async () => {
    await setVideoFrozen(preview, wasVideoFrozen);
    await preview.handle.evaluate(({ clock }) => clock.setPaused(false));
  };
}

/** Enters `state`, writes one picture for each of its layouts, and returns the audits' findings. */
async function captureState(
  preview: PreviewDriver,
  scenario: Scenario,
  state: ScreenState,
  outputDirectory: string,
): Promise<string[]> {
  const phone = preview[state.phone ?? scenario.phone];
  const findings: string[] = [];
  await state.enter(preview);
  await waitForText(phone, state.expectedText);

  const resumePreview = await pausePreview(preview);
  for (const layout of [...(state.layouts ?? []), 'phone'] as const) {
    await applyLayout(phone, layout);
    await phone.captureScreenshot(join(outputDirectory, getFileName(scenario.name, state.caption, layout)));
    findings.push(...(await findSmallTargets(phone)).map((finding) => `${finding} in layout ${layout}`));
  }
  findings.push(...(await findAccessibilityViolations(phone)));
  await waitForText(phone, state.expectedText);
  await resumePreview();
  return findings;
}

/** Runs `scenario` in a new page, and returns its problems. A state that cannot be reached ends it. */
export async function captureScenario(
  browser: Browser,
  url: string,
  scenario: Scenario,
  outputDirectory: string,
): Promise<string[]> {
  const page = await browser.newPage(CONTEXT_OPTIONS);
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  // Disables Fast Refresh, which would remount the screens when a file is saved during the run.
  await page.routeWebSocket(/.*/, () => {});
  const preview = await openPreview(page, url);
  await preview.handle.evaluate(({ clock }, timeMs) => clock.setWallTimeMs(timeMs), START_TIME_MS);
  const problems: string[] = [];

  for (const state of scenario.states) {
    try {
      const findings = await captureState(preview, scenario, state, outputDirectory);
      problems.push(...findings.map((finding) => `${state.caption}: ${finding}`));
    } catch (error) {
      const path = join(outputDirectory, `${scenario.name}.failure.png`);
      await page.screenshot({ path });
      problems.push(`${state.caption}: not reached, see ${path}: ${String(error)}`);
      break;
    }
  }
  const { injectedErrorMessage } = scenario;
  for (const message of preview.consoleErrors) {
    if (!injectedErrorMessage || !message.includes(injectedErrorMessage))
      problems.push(`console: ${message}`);
  }
  await page.close();
  return problems;
}
