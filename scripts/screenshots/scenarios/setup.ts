import { pairingStepChanged, type ScanProblem } from '../../../src/features/session/pairingSlice';
import type { NetworkInterface } from '../../../src/services/localNetwork';
import type { PhoneDriver } from '../../../test/e2e/support/phoneDriver';
import { COMPACT_LAYOUTS, MAIN_LAYOUTS, type Scenario } from '../scenario';
import {
  keepCameraPromptOpen,
  pauseClock,
  reenterApp,
  setPermission,
  setWifiConnected,
  tapButtons,
} from '../steps';

/** In 100.64.0.0/10, which the phones may not use. */
const CARRIER_ADDRESS = '100.64.0.5';

function changeInterface({ handle }: PhoneDriver, changes: Partial<NetworkInterface>): Promise<void> {
  return handle.evaluate(({ services: { localNetwork } }, value) => {
    localNetwork.interfaces.setValue([{ ...localNetwork.interfaces.getValue()[0]!, ...value }]);
  }, changes);
}

/** `text` null shows the scanner nothing. */
function setScannerText({ handle }: PhoneDriver, text: string | null): Promise<void> {
  return handle.evaluate(
    ({ scannerInput }, value) =>
      scannerInput.setValue(value === null ? { kind: 'nothing' } : { kind: 'text', text: value }),
    text,
  );
}

function showScanProblem(phone: PhoneDriver, problem: ScanProblem): Promise<void> {
  return phone.dispatchAction(pairingStepChanged({ step: 'scanning', problem }));
}

export const cameraSetupScenario: Scenario = {
  name: 'camera-setup',
  phone: 'camera',
  states: [
    {
      caption: 'Asking for access',
      expectedText: 'Getting ready',
      async enter({ camera }) {
        await keepCameraPromptOpen(camera);
        await tapButtons(camera, 'Get Started', 'Set up Camera');
      },
    },
    {
      caption: 'Camera denied',
      expectedText: 'Camera access is off',
      layouts: COMPACT_LAYOUTS,
      async enter({ camera }) {
        await setPermission(camera, 'camera', 'denied');
        await tapButtons(camera, 'Back', 'Set up Camera');
      },
    },
    {
      caption: 'Microphone denied',
      expectedText: 'Microphone access is off',
      async enter({ camera }) {
        await setPermission(camera, 'camera', 'granted');
        await setPermission(camera, 'microphone', 'denied');
        await tapButtons(camera, 'Back', 'Set up Camera');
      },
    },
    {
      caption: 'Local network denied',
      expectedText: 'Local network access is off',
      async enter({ camera }) {
        await setPermission(camera, 'microphone', 'granted');
        await setPermission(camera, 'localNetwork', 'denied');
        await tapButtons(camera, 'Back', 'Set up Camera');
      },
    },
    {
      caption: 'Waiting for Viewer',
      expectedText: 'Waiting for Viewer',
      layouts: MAIN_LAYOUTS,
      async enter({ camera }) {
        await setPermission(camera, 'localNetwork', 'granted');
        await reenterApp(camera);
      },
    },
    {
      caption: 'Placement guide',
      expectedText: 'Where the Camera goes',
      layouts: COMPACT_LAYOUTS,
      enter: ({ camera }) => camera.tapButton('Keep phone and cable'),
    },
    {
      caption: 'No network',
      expectedText: 'Connect to Wi-Fi or join a hotspot',
      layouts: COMPACT_LAYOUTS,
      async enter({ camera }) {
        await camera.tapButton('Got it');
        await setWifiConnected(camera, false);
      },
    },
    {
      caption: 'Long network name',
      expectedText: /^Grand Hotel/,
      async enter({ camera }) {
        await setWifiConnected(camera, true);
        await changeInterface(camera, { networkName: 'Grand Hotel Bellevue Guests 5GHz' });
      },
    },
    {
      caption: 'Unusable network',
      expectedText: 'This network can’t link the phones.',
      layouts: COMPACT_LAYOUTS,
      enter: ({ camera }) => changeInterface(camera, { address: CARRIER_ADDRESS }),
    },
    {
      caption: 'Unusable hotspot',
      expectedText: 'This hotspot can’t link the phones.',
      enter: ({ camera }) => changeInterface(camera, { kind: 'hotspot' }),
    },
    {
      caption: 'Capture failed',
      expectedText: 'The camera didn’t start',
      enter: ({ camera }) => camera.dispatchAction(pairingStepChanged({ step: 'failed', cause: 'capture' })),
    },
    {
      caption: 'Listener failed',
      expectedText: 'Couldn’t make a code',
      enter: ({ camera }) => camera.dispatchAction(pairingStepChanged({ step: 'failed', cause: 'network' })),
    },
  ],
};

export const scanScenario: Scenario = {
  name: 'scan',
  phone: 'viewer',
  states: [
    {
      caption: 'Camera denied',
      expectedText: 'Camera access is off',
      async enter({ viewer, startTrials }) {
        await startTrials();
        await setScannerText(viewer, null);
        await setPermission(viewer, 'camera', 'denied');
        await viewer.tapButton('Set up Viewer');
      },
    },
    {
      caption: 'Scanning',
      expectedText: 'Point at the code on the Camera.',
      layouts: MAIN_LAYOUTS,
      async enter({ viewer }) {
        await setPermission(viewer, 'camera', 'granted');
        await reenterApp(viewer);
      },
    },
    {
      caption: 'Not a monitor code',
      expectedText: 'Not a monitor code',
      layouts: COMPACT_LAYOUTS,
      enter: ({ viewer }) => setScannerText(viewer, 'Table 12'),
    },
    {
      caption: 'Newer version',
      expectedText: 'Update the app',
      enter: ({ viewer }) => setScannerText(viewer, '{"v":2}'),
    },
    {
      caption: 'Public address',
      expectedText: /^It points outside/,
      async enter({ viewer }) {
        await setScannerText(viewer, null);
        await showScanProblem(viewer, 'nonLocalHost');
      },
    },
    {
      caption: 'Expired code',
      expectedText: 'This code has expired',
      enter: ({ viewer }) => showScanProblem(viewer, 'expired'),
    },
    {
      caption: 'Already paired',
      expectedText: 'Already paired.',
      enter: ({ viewer }) => showScanProblem(viewer, 'alreadyPaired'),
    },
    {
      caption: 'Camera disconnected',
      expectedText: 'The Camera disconnected',
      enter: ({ viewer }) => showScanProblem(viewer, 'disconnected'),
    },
    {
      caption: 'No network',
      expectedText: 'Connect to Wi-Fi or join a hotspot',
      enter: ({ viewer }) => showScanProblem(viewer, 'noNetwork'),
    },
    {
      caption: 'Scanner failed',
      expectedText: 'The camera didn’t start',
      enter: ({ viewer }) =>
        viewer.handle.evaluate(({ scannerInput }) => scannerInput.setValue({ kind: 'cameraError' })),
    },
    {
      caption: 'Connecting',
      expectedText: 'Connecting to the Camera…',
      async enter({ camera, viewer }) {
        await camera.tapButton('Set up Camera');
        await viewer.handle.evaluate(({ host, scannerInput }) => {
          host.setLinkUp(false);
          scannerInput.setValue({ kind: 'otherPhone' });
        });
        await viewer.tapButton('Try again');
      },
    },
    {
      caption: 'Blocked network',
      expectedText: 'This network may block devices.',
      layouts: COMPACT_LAYOUTS,
      enter: (preview) => preview.advanceTime(15_000),
    },
  ],
};

export const readyScenario: Scenario = {
  name: 'ready',
  phone: 'viewer',
  states: [
    {
      caption: 'Checks passed',
      expectedText: '82%',
      layouts: MAIN_LAYOUTS,
      async enter({ viewer, startTrials, pairPhones }) {
        await startTrials();
        await pairPhones();
        await viewer.screen.locator('video').evaluate((video: HTMLVideoElement) => video.play());
      },
    },
    {
      caption: 'Alarm test warning',
      expectedText: 'The alarm is loud',
      layouts: COMPACT_LAYOUTS,
      enter: ({ viewer }) => viewer.tapButton('Play test'),
    },
    {
      caption: 'Alarm test',
      expectedText: 'Stop test',
      async enter(preview) {
        await pauseClock(preview);
        await preview.viewer.tapButton('Play the alarm');
      },
    },
    {
      caption: 'Checks failed',
      expectedText: 'Plug it in',
      layouts: COMPACT_LAYOUTS,
      async enter({ camera, viewer }) {
        await viewer.getButton('Play test').waitFor();
        await camera.handle.evaluate(({ services }) => services.power.setBatteryState({ level: 0.1 }));
        await viewer.handle.evaluate(({ services }) =>
          services.audioSession.setOutput({ volume: 0.1, route: 'headphones' }),
        );
        await setPermission(viewer, 'notifications', 'denied');
        await reenterApp(viewer);
      },
    },
    {
      caption: 'Encryption check failed',
      expectedText: 'Pairing stopped',
      enter: ({ camera }) => camera.handle.evaluate(({ host }) => host.corruptNextWrite()),
    },
  ],
};
