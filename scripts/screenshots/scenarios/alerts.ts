import { bannerDismissed } from '../../../src/features/alerts/alertsSlice';
import { cameraStatusChanged } from '../../../src/features/session/cameraStatusSlice';
import { deviceChanged } from '../../../src/features/session/deviceSlice';
import { momentReceived } from '../../../src/features/session/momentsSlice';
import { timeLimitApproached } from '../../../src/features/session/sessionSlice';
import type { MomentType } from '../../../src/protocol/moment';
import type { CaptureInterruption } from '../../../src/services/captureTap';
import type { PhoneDriver } from '../../../test/e2e/support/phoneDriver';
import { createMoment, createSummary } from '../sampleSession';
import { COMPACT_LAYOUTS, ROTATING_LAYOUTS, type Scenario, type ScreenState } from '../scenario';
import { setVideoFrozen, setWifiConnected, startQuietSession, tapButtons } from '../steps';

const RENDER_ERROR_MESSAGE = 'injected render error';

function createBannerState(caption: string, type: MomentType): ScreenState {
  return {
    caption,
    expectedText: 'Dismiss alert',
    async enter({ viewer }) {
      await viewer.dispatchAction(bannerDismissed());
      await viewer.dispatchAction(momentReceived(createMoment(type, 60, 4)));
    },
  };
}

/** Dismisses the previous state's warning before `raiseWarning` runs. */
function createWarningState(caption: string, title: string, raiseWarning: ScreenState['enter']): ScreenState {
  return {
    caption,
    expectedText: title,
    async enter(preview) {
      await preview.viewer.tapButton('Dismiss warning');
      await raiseWarning(preview);
    },
  };
}

function setCaptureInterruption({ handle }: PhoneDriver, interruption: CaptureInterruption | null) {
  return handle.evaluate(
    ({ services }, value) => services.captureTap.interruption.setValue(value),
    interruption,
  );
}

export const alertScenario: Scenario = {
  name: 'alerts',
  phone: 'viewer',
  states: [
    {
      caption: 'No Moments',
      expectedText: 'Each alert is listed here with its time.',
      async enter(preview) {
        await startQuietSession(preview);
        await preview.advanceTime(45_000);
        await preview.viewer.tapButton('Moments');
      },
    },
    {
      caption: 'Crying',
      expectedText: /^Since .* ([6-9]|\d\d) s$/,
      layouts: [...ROTATING_LAYOUTS, 'tablet'],
      async enter({ viewer, setCrying }) {
        await viewer.tapButton('Close');
        await setCrying(true);
      },
    },
    {
      caption: 'One Moment',
      expectedText: 'Text only. No images or clips.',
      async enter({ viewer, setCrying, advanceTime }) {
        await setCrying(false);
        await advanceTime(3_000);
        await tapButtons(viewer, 'Dismiss alert', 'Moments');
      },
    },
    {
      caption: 'Loud sound',
      expectedText: 'Dismiss alert',
      async enter({ viewer }) {
        await viewer.tapButton('Close');
        await viewer.dispatchAction(momentReceived(createMoment('loudSound', 60, 4)));
      },
    },
    createBannerState('Motion', 'motion'),
    createBannerState('Person', 'person'),
    createBannerState('Empty frame', 'empty'),
    createBannerState('Pet', 'pet'),
    {
      caption: '500 Moments',
      expectedText: 'Text only. No images or clips.',
      layouts: ROTATING_LAYOUTS,
      async enter({ viewer }) {
        const actions = createSummary(494, 36_000).moments.map((moment) => momentReceived(moment));
        await viewer.handle.evaluate(({ app }, values) => values.forEach(app!.store.dispatch), actions);
        await viewer.dispatchAction(bannerDismissed());
        await viewer.tapButton('Moments');
      },
    },
  ],
};

export const warningScenario: Scenario = {
  name: 'warnings',
  phone: 'viewer',
  states: [
    {
      caption: 'Too dark',
      expectedText: 'Too dark to see',
      layouts: ['small', 'landscape'],
      async enter(preview) {
        await startQuietSession(preview);
        await preview.camera.dispatchAction(cameraStatusChanged({ isDark: true }));
      },
    },
    {
      caption: 'Camera battery low',
      expectedText: 'Camera battery is at 14%',
      layouts: ROTATING_LAYOUTS,
      async enter({ camera }) {
        await camera.dispatchAction(cameraStatusChanged({ isDark: false }));
        await camera.handle.evaluate(({ services }) => services.power.setBatteryState({ level: 0.14 }));
      },
    },
    createWarningState('Camera hot', 'The Camera is getting hot', ({ camera }) =>
      camera.handle.evaluate(({ services }) => {
        services.power.setBatteryState({ level: 0.4, isCharging: true });
        services.power.setThermalState('high');
      }),
    ),
    createWarningState('Viewer battery low', 'This phone’s battery is at 5%', ({ viewer }) =>
      viewer.handle.evaluate(({ services }) => services.power.setBatteryState({ level: 0.05 })),
    ),
    createWarningState('Volume low', 'Volume is low', ({ viewer }) =>
      viewer.handle.evaluate(({ services }) => services.audioSession.setOutput({ volume: 0.1 })),
    ),
    createWarningState('Audio route changed', 'Sound moved to Bluetooth', ({ viewer }) =>
      viewer.handle.evaluate(({ services }) => services.audioSession.setOutput({ route: 'bluetooth' })),
    ),
    createWarningState('Detectors unavailable', 'Some alerts are unavailable', ({ camera }) =>
      camera.dispatchAction(cameraStatusChanged({ unavailableDetectors: ['person', 'empty'] })),
    ),
    createWarningState('Background refused', 'Keep this screen open', ({ viewer }) =>
      viewer.dispatchAction(deviceChanged({ hasBackgroundActivityFailed: true })),
    ),
    createWarningState('Time limit near', 'Session ends in 10 minutes', ({ viewer }) =>
      viewer.dispatchAction(timeLimitApproached()),
    ),
    createWarningState('Paused by a call', 'Monitoring paused', ({ viewer }) =>
      viewer.handle.evaluate(({ services }) => services.audioSession.isInterrupted.setValue(true)),
    ),
  ],
};

export const faultScenario: Scenario = {
  name: 'faults',
  injectedErrorMessage: RENDER_ERROR_MESSAGE,
  phone: 'viewer',
  states: [
    {
      caption: 'Video frozen',
      expectedText: 'Sound is still live.',
      async enter(preview) {
        await startQuietSession(preview);
        await setVideoFrozen(preview, true);
      },
    },
    {
      caption: 'No video',
      expectedText: 'Silence alarm',
      layouts: COMPACT_LAYOUTS,
      enter: (preview) => preview.advanceTime(8_000),
    },
    {
      caption: 'No video, silenced',
      expectedText: 'Hold to talk',
      enter: ({ viewer }) => viewer.tapButton('Silence alarm'),
    },
    {
      caption: 'Call on the Camera',
      expectedText: 'Silence alarm',
      async enter(preview) {
        await setCaptureInterruption(preview.camera, 'call');
        await preview.camera.dispatchAction(cameraStatusChanged({ isMicrophoneSilent: true }));
      },
    },
    {
      caption: 'Microphone silent',
      expectedText: 'The Camera’s microphone is picking up nothing.',
      async enter(preview) {
        await setVideoFrozen(preview, false);
        await preview.viewer.screen.getByRole('img', { name: 'Live video' }).waitFor();
        await setCaptureInterruption(preview.camera, null);
        await preview.camera.dispatchAction(cameraStatusChanged({ isMicrophoneSilent: true }));
      },
    },
    {
      caption: 'Cry alerts off',
      expectedText: 'Cry alerts are off',
      enter: ({ camera }) =>
        camera.dispatchAction(
          cameraStatusChanged({ isMicrophoneSilent: false, unavailableDetectors: ['cry'] }),
        ),
    },
    {
      caption: 'Audio output failed',
      expectedText: 'This phone can’t play sound right now.',
      enter: ({ viewer }) => viewer.dispatchAction(deviceChanged({ hasAudioModeFailed: true })),
    },
    {
      caption: 'Connection lost',
      expectedText: 'Connection lost.',
      layouts: [...ROTATING_LAYOUTS, 'tablet'],
      async enter({ viewer, advanceTime }) {
        await setWifiConnected(viewer, false);
        await advanceTime(15_000);
      },
    },
    {
      caption: 'Connection lost, silenced',
      expectedText: 'Alarm silenced',
      enter: ({ viewer }) => viewer.tapButton('Silence alarm'),
    },
    {
      caption: 'Render error',
      expectedText: 'This screen stopped working',
      layouts: COMPACT_LAYOUTS,
      async enter({ viewer }) {
        await viewer.handle.evaluate(({ services }, message) => {
          services.display.uses24HourClock = () => {
            throw new Error(message);
          };
        }, RENDER_ERROR_MESSAGE);
        // The Moment's banner appears above the End sheet, and throws when it formats the time.
        await viewer.dispatchAction(momentReceived(createMoment('motion', 60, 4)));
        await viewer.tapButton(/^End$/);
      },
    },
  ],
};
