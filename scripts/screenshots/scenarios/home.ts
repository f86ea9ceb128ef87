import { summaryRecorded } from '../../../src/features/summary/summarySlice';
import type { PreviewDriver } from '../../../test/e2e/support/previewDriver';
import { createSummary } from '../sampleSession';
import { COMPACT_LAYOUTS, MAIN_LAYOUTS, type Scenario } from '../scenario';
import { reenterApp, selectOption, START_TIME_MS, tapButtons } from '../steps';

const DAY_MS = 86_400_000;

async function setTrialAge({ handle, viewer }: PreviewDriver, dayCount: number): Promise<void> {
  const wallTimeMs = START_TIME_MS + dayCount * DAY_MS;
  await handle.evaluate(({ clock }, value) => clock.setWallTimeMs(value), wallTimeMs);
  await reenterApp(viewer);
}

export const homeScenario: Scenario = {
  name: 'home',
  phone: 'viewer',
  states: [
    { caption: 'Welcome', expectedText: 'Get Started', layouts: MAIN_LAYOUTS, async enter() {} },
    {
      caption: 'Trial active',
      expectedText: '7 days left',
      layouts: MAIN_LAYOUTS,
      enter: ({ viewer }) => viewer.tapButton('Get Started'),
    },
    { caption: 'Last trial day', expectedText: '1 day left', enter: (preview) => setTrialAge(preview, 6.6) },
    { caption: 'Trial ended', expectedText: 'Trial ended', enter: (preview) => setTrialAge(preview, 8) },
    {
      caption: 'Paywall after the trial',
      expectedText: /^Buy for/,
      enter: ({ viewer }) => viewer.tapButton('Set up Camera'),
    },
    {
      caption: 'Unlocked',
      expectedText: 'What will this phone do?',
      enter: ({ viewer }) => tapButtons(viewer, 'Buy for', 'Continue'),
    },
    {
      caption: 'Sound playing, last session',
      expectedText: 'Playing Rain',
      layouts: COMPACT_LAYOUTS,
      async enter({ viewer }) {
        await viewer.dispatchAction(summaryRecorded({ summary: createSummary(0, 60), hasSaveFailed: false }));
        await tapButtons(viewer, 'Sleep Sounds', /^Play$/, 'Back');
      },
    },
  ],
};

export const settingsScenario: Scenario = {
  name: 'settings',
  phone: 'viewer',
  states: [
    {
      caption: 'Defaults',
      expectedText: 'Audio while locked',
      layouts: MAIN_LAYOUTS,
      enter: ({ viewer }) => tapButtons(viewer, 'Get Started', 'Settings'),
    },
    {
      caption: 'Not saved',
      expectedText: 'Not saved.',
      async enter({ viewer }) {
        await viewer.handle.evaluate(({ services }) => services.storage.setDiskFull(true));
        await selectOption(viewer, 'High');
      },
    },
    {
      caption: 'Restored, privacy',
      expectedText: 'Purchase restored.',
      async enter({ viewer }) {
        await viewer.handle.evaluate(({ services }) => {
          services.storage.setDiskFull(false);
          services.purchases.setOwnership('purchased');
        });
        await tapButtons(viewer, 'Save again', 'Restore purchase');
        await viewer.getText('Purchase restored.').waitFor();
        await viewer.screen.getByText('Not a security camera').scrollIntoViewIfNeeded();
      },
    },
    {
      caption: 'Licenses',
      expectedText: /^Baby Monitor is built with/,
      enter: ({ viewer }) => viewer.tapButton('Licenses'),
    },
    {
      caption: 'License text',
      expectedText: 'Close',
      enter: ({ viewer }) => viewer.getButton('Apache').first().click(),
    },
  ],
};
