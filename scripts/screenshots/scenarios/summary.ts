import { sessionEnded } from '../../../src/features/session/sessionSlice';
import type { SessionSummary } from '../../../src/features/summary/sessionSummary';
import { summaryRecorded } from '../../../src/features/summary/summarySlice';
import type { PhoneDriver } from '../../../test/e2e/support/phoneDriver';
import type { PreviewDriver } from '../../../test/e2e/support/previewDriver';
import { createSummary } from '../sampleSession';
import { COMPACT_LAYOUTS, MAIN_LAYOUTS, type Scenario } from '../scenario';
import { setWifiConnected, tapButtons } from '../steps';

/** Goes from the Summary on both phones to Viewer Live. */
async function restartSession(preview: PreviewDriver): Promise<void> {
  await preview.camera.tapButton('Done');
  await preview.viewer.tapButton('Done');
  await preview.pairPhones();
  await preview.startMonitoring();
}

function recordSummary(phone: PhoneDriver, summary: SessionSummary, hasSaveFailed = false): Promise<void> {
  return phone.dispatchAction(summaryRecorded({ summary, hasSaveFailed }));
}

export const sessionEndScenario: Scenario = {
  name: 'session-end',
  phone: 'viewer',
  states: [
    {
      caption: 'Stopped on the Camera',
      expectedText: 'Got it',
      async enter({ page, camera, viewer, startLiveSession }) {
        await startLiveSession();
        await camera.holdButton('Hold to Stop');
        await viewer.getButton('Got it').waitFor();
        await page.mouse.up();
      },
    },
    {
      caption: 'Stopped, Summary',
      expectedText: 'Session ended',
      enter: ({ viewer }) => viewer.tapButton('Got it'),
    },
    {
      caption: 'Encryption failure',
      expectedText: 'Monitoring stopped',
      async enter(preview) {
        await restartSession(preview);
        await preview.camera.handle.evaluate(({ host }) => host.corruptNextWrite());
      },
    },
    {
      caption: 'Encryption, Summary',
      expectedText: 'Encryption check failed',
      enter: ({ viewer }) => viewer.tapButton('Silence alarm'),
    },
    {
      caption: 'Lost',
      expectedText: 'Monitoring stopped',
      layouts: COMPACT_LAYOUTS,
      async enter(preview) {
        await restartSession(preview);
        await setWifiConnected(preview.viewer, false);
        await preview.advanceTime(70_000);
      },
    },
    {
      caption: 'Lost, Summary',
      expectedText: 'Connection lost',
      enter: ({ viewer }) => viewer.tapButton('Silence alarm'),
    },
    {
      caption: 'Time limit',
      expectedText: 'Monitoring stopped',
      async enter(preview) {
        await setWifiConnected(preview.viewer, true);
        await restartSession(preview);
        await preview.viewer.dispatchAction(sessionEnded('timeLimit'));
      },
    },
  ],
};

export const summaryScenario: Scenario = {
  name: 'summary',
  phone: 'viewer',
  states: [
    {
      caption: 'No Moments',
      expectedText: 'All quiet, with no alerts.',
      async enter({ viewer }) {
        await recordSummary(viewer, createSummary(0, 2_400));
        await tapButtons(viewer, 'Get Started', 'Last session');
      },
    },
    {
      caption: 'One Moment, not saved',
      expectedText: 'This Summary wasn’t saved',
      enter: ({ viewer }) => recordSummary(viewer, createSummary(1, 2_400), true),
    },
    {
      caption: 'With a gap',
      expectedText: 'See all 6',
      layouts: MAIN_LAYOUTS,
      enter: ({ viewer }) =>
        recordSummary(viewer, createSummary(6, 5_760, { gaps: [{ offsetSec: 3_700, durationSec: 38 }] })),
    },
    {
      caption: 'Time limit, 500 Moments',
      expectedText: 'Time limit reached',
      layouts: COMPACT_LAYOUTS,
      enter: ({ viewer }) => recordSummary(viewer, createSummary(500, 43_200, { endReason: 'timeLimit' })),
    },
    {
      caption: 'All Moments, 24-hour clock',
      expectedText: 'Text only. No images or clips.',
      async enter({ viewer }) {
        await viewer.handle.evaluate(({ services }) => services.display.set24HourClock(true));
        await viewer.tapButton('See all');
      },
    },
  ],
};
