import { cameraPlaybackChanged } from '../../../src/features/session/cameraStatusSlice';
import type { PreviewDriver } from '../../../test/e2e/support/previewDriver';
import { COMPACT_LAYOUTS, MAIN_LAYOUTS, ROTATING_LAYOUTS, type Scenario } from '../scenario';
import {
  pauseClock,
  reenterApp,
  selectOption,
  setPermission,
  setVideoFrozen,
  setWifiConnected,
  startQuietSession,
  tapButtons,
} from '../steps';

/** Lets the Viewer count the frames in flight, which would otherwise end the wait for new video. */
const FRAME_DRAIN_DELAY_MS = 1_500;

async function setPortraitVideo({ handle, viewer }: PreviewDriver, isPortrait: boolean): Promise<void> {
  await handle.evaluate(({ scene }, value) => scene.isPortrait.setValue(value), isPortrait);
  await viewer.screen.locator('video').evaluate(async (video: HTMLVideoElement, value) => {
    while (video.videoHeight > video.videoWidth !== value) await new Promise(requestAnimationFrame);
  }, isPortrait);
}

export const liveScenario: Scenario = {
  name: 'live',
  phone: 'viewer',
  states: [
    { caption: 'Just started', expectedText: 'Live', enter: startQuietSession },
    {
      caption: 'Quiet room',
      expectedText: /^Quiet for/,
      layouts: [...MAIN_LAYOUTS, 'landscape'],
      async enter(preview) {
        await preview.advanceTime(60_000);
        await preview.viewer.getText('Live').waitFor();
      },
    },
    {
      caption: 'Talking',
      expectedText: 'Release to listen',
      enter: ({ viewer }) => viewer.holdButton('Hold to talk'),
    },
    {
      caption: 'End confirmation',
      expectedText: 'End this session?',
      layouts: ROTATING_LAYOUTS,
      async enter({ page, viewer }) {
        await page.mouse.up();
        await viewer.tapButton(/^End$/);
      },
    },
    {
      caption: 'Portrait video, muted',
      expectedText: 'Muted. Alerts still come through.',
      layouts: ROTATING_LAYOUTS,
      async enter(preview) {
        await tapButtons(preview.viewer, 'Keep monitoring', 'Mute');
        await setPortraitVideo(preview, true);
      },
    },
    {
      caption: 'Full screen',
      expectedText: 'Exit full screen',
      enter: ({ viewer }) => viewer.screen.getByRole('img', { name: 'Live video' }).click(),
    },
    {
      caption: 'Talk disabled',
      expectedText: 'Talk is off',
      async enter(preview) {
        await tapButtons(preview.viewer, 'Exit full screen', 'Unmute');
        await setPortraitVideo(preview, false);
        await setPermission(preview.viewer, 'microphone', 'denied');
        await reenterApp(preview.viewer);
      },
    },
    {
      caption: 'Microphone denied',
      expectedText: 'Microphone access is off',
      enter: ({ viewer }) => viewer.tapButton('Talk is off'),
    },
    {
      caption: 'Dimmed',
      expectedText: 'Audio only',
      layouts: ROTATING_LAYOUTS,
      enter: ({ viewer }) => tapButtons(viewer, 'Close', 'Dim'),
    },
    {
      caption: 'Resuming video',
      expectedText: 'Resuming video',
      async enter(preview) {
        await setVideoFrozen(preview, true);
        await preview.page.waitForTimeout(FRAME_DRAIN_DELAY_MS);
        await preview.viewer.tapButton('Tap to show video');
      },
    },
    {
      caption: 'Picture in picture',
      expectedText: 'Live',
      async enter(preview) {
        await setVideoFrozen(preview, false);
        await preview.viewer.getText('Live').waitFor();
        await preview.viewer.tapButton('Picture in picture');
      },
    },
    {
      caption: 'Picture in picture, no video',
      expectedText: 'No video',
      enter: (preview) => setVideoFrozen(preview, true),
    },
  ],
};

export const sootheScenario: Scenario = {
  name: 'soothe',
  phone: 'viewer',
  states: [
    {
      caption: 'Not playing',
      expectedText: 'Play on the Camera',
      async enter(preview) {
        await startQuietSession(preview);
        await preview.viewer.tapButton('Soothe');
      },
    },
    {
      caption: 'Rain and stars',
      expectedText: 'Stop sound and stars',
      layouts: [...ROTATING_LAYOUTS, 'tablet'],
      async enter({ viewer }) {
        await selectOption(viewer, 'Stars');
        await tapButtons(viewer, 'Rain', 'Play on the Camera');
      },
    },
    { caption: 'Stars on the Camera', phone: 'camera', expectedText: 'Playing Rain', async enter() {} },
    {
      caption: 'Night light on the Camera',
      phone: 'camera',
      expectedText: 'Playing Rain',
      async enter({ camera, viewer }) {
        await selectOption(viewer, 'Night light');
        await camera.screen.getByTestId('visual-nightLight').waitFor();
      },
    },
    {
      caption: 'Playback failed',
      expectedText: 'The Camera couldn’t play that',
      enter: ({ camera }) =>
        camera.dispatchAction(cameraPlaybackChanged({ isPlaying: false, hasFailed: true })),
    },
    {
      caption: 'Crying while open',
      expectedText: 'Dismiss alert',
      layouts: ROTATING_LAYOUTS,
      async enter({ camera, setCrying }) {
        await camera.dispatchAction(cameraPlaybackChanged({ isPlaying: true, hasFailed: false }));
        await setCrying(true);
      },
    },
  ],
};

export const cameraActiveScenario: Scenario = {
  name: 'camera-active',
  phone: 'camera',
  states: [
    {
      caption: 'Paired',
      expectedText: 'Paired. Tap Start on the Viewer.',
      layouts: COMPACT_LAYOUTS,
      async enter({ startTrials, pairPhones }) {
        await startTrials();
        await pairPhones();
      },
    },
    {
      caption: 'Monitoring',
      expectedText: 'Monitoring',
      layouts: MAIN_LAYOUTS,
      enter: (preview) => preview.startMonitoring(),
    },
    {
      caption: 'Viewer talking',
      expectedText: 'The Viewer is talking',
      enter: ({ viewer }) => viewer.holdButton('Hold to talk'),
    },
    {
      caption: 'Paused by the Viewer',
      expectedText: 'Paused by the Viewer',
      async enter({ page, camera, viewer }) {
        await page.mouse.up();
        await camera.getText('The Viewer is talking').waitFor({ state: 'hidden' });
        await viewer.handle.evaluate(({ services }) => services.audioSession.isInterrupted.setValue(true));
      },
    },
    {
      caption: 'Reconnecting',
      expectedText: 'Reconnecting',
      async enter({ camera, viewer, advanceTime }) {
        await viewer.handle.evaluate(({ services }) => services.audioSession.isInterrupted.setValue(false));
        await camera.getText('Monitoring').waitFor();
        await setWifiConnected(viewer, false);
        await advanceTime(6_000);
      },
    },
    {
      caption: 'Holding Stop',
      expectedText: 'Keep holding',
      async enter(preview) {
        await pauseClock(preview);
        await preview.camera.holdButton('Hold to Stop');
      },
    },
  ],
};
