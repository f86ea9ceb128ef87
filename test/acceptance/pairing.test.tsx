import QRCode from 'react-native-qrcode-svg';

import { createWifiInterface } from '../../dev/fakes/localNetwork';
import {
  renderHome,
  renderPairedSession,
  renderWaitingSession,
  type RenderedApp,
} from '../support/renderApp';

/** The text that the QR code on the Camera's screen encodes. */
function readShownCode(camera: RenderedApp): string {
  return camera.screen.root.findByType(QRCode).props.value;
}

function changePayload(code: string, changes: object): string {
  return JSON.stringify({ ...JSON.parse(code), ...changes });
}

test('acceptance 3: live video and audio appear within 5 s of scanning and starting', async () => {
  const { camera, viewer } = await renderWaitingSession();
  expect(camera.screen.getByText('Waiting for Viewer')).toBeOnTheScreen();

  await viewer.scanCode(readShownCode(camera));
  await viewer.advanceTime(1_000);
  await viewer.tapButton('Start Monitoring');
  await viewer.advanceTime(4_000);

  expect(viewer.screen.getByText('Live')).toBeOnTheScreen();
  expect(viewer.screen.getByTestId('video').props.stream).not.toBeNull();
  expect(viewer.services.webRtc.getReceivedCount('audio')).toBeGreaterThan(0);
  expect(viewer.services.webRtc.getPlayoutVolume()).toBeGreaterThan(0);
  expect(camera.screen.getByText('Monitoring')).toBeOnTheScreen();
});

test('acceptance 5: a code shown 6 minutes ago is refused as expired, and the Camera shows a new one', async () => {
  const { camera, viewer } = await renderWaitingSession();
  const expiredCode = readShownCode(camera);
  await camera.advanceTime(6 * 60_000);

  await viewer.scanCode(expiredCode);
  await viewer.advanceTime(3_000);

  expect(viewer.screen.getByText('This code has expired')).toBeOnTheScreen();
  expect(JSON.parse(readShownCode(camera)).key).not.toBe(JSON.parse(expiredCode).key);
});

describe('Camera Setup', () => {
  test('counts down to the next code', async () => {
    const { camera } = await renderWaitingSession();

    await camera.advanceTime(28_000);

    expect(camera.screen.getByText('New code in 4:32')).toBeOnTheScreen();
  });

  test('raises the brightness for the code and restores it on leaving', async () => {
    const { camera } = await renderWaitingSession();
    expect(camera.services.display.getState().brightness).toBe(0.8);

    await camera.tapButton('Back');

    expect(camera.services.display.getState().brightness).toBeNull();
  });

  test('opens the placement guide from the tip', async () => {
    const { camera } = await renderWaitingSession();

    await camera.tapButton(/^Keep phone and cable/);

    for (const tip of ['At least 1 m (3 ft) away', 'Plug it in', 'Turn on Do Not Disturb']) {
      expect(camera.screen.getByText(tip)).toBeOnTheScreen();
    }
  });

  test('replaces the code with an instruction when there is no network', async () => {
    const { camera } = await renderWaitingSession();

    await camera.runAction(() => camera.setWifiEnabled(false));

    expect(camera.screen.getByText('Connect to Wi-Fi or join a hotspot')).toBeOnTheScreen();
    expect(camera.screen.queryByLabelText('Pairing code')).toBeNull();
  });

  test.each([
    ['wifi', /Turn on the hotspot on one phone/],
    ['hotspot', /Turn on the other phone’s hotspot instead/],
  ] as const)(
    'shows the hotspot guide for a %s address outside the private ranges',
    async (kind, expected) => {
      const { camera } = await renderWaitingSession();

      await camera.runAction(() =>
        camera.services.localNetwork.interfaces.setValue([{ ...createWifiInterface('100.64.0.7'), kind }]),
      );

      expect(camera.screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  test('retries after a capture failure', async () => {
    const camera = await renderHome();
    camera.services.webRtc.setCaptureFailing(true);
    await camera.tapButton('Set up Camera');
    expect(camera.screen.getByText('The camera didn’t start')).toBeOnTheScreen();

    camera.services.webRtc.setCaptureFailing(false);
    await camera.tapButton('Try again');

    expect(camera.screen.getByText('Waiting for Viewer')).toBeOnTheScreen();
  });
});

describe('Viewer Scan', () => {
  test.each<[string, (code: string) => string, string]>([
    ['a URL', () => 'https://example.com/menu', 'Not a monitor code'],
    ['a Wi-Fi code', () => 'WIFI:T:WPA;S:Home;P:secret;;', 'Not a monitor code'],
    ['4 kB of text', () => 'x'.repeat(4_096), 'Not a monitor code'],
    ['a loopback host', (code) => changePayload(code, { host: '127.0.0.1' }), 'Not a monitor code'],
    ['a newer version', (code) => changePayload(code, { v: 2 }), 'Update the app'],
  ])('refuses %s and then accepts a valid code', async (_name, createText, expectedTitle) => {
    const { camera, viewer } = await renderWaitingSession();

    await viewer.scanCode(createText(readShownCode(camera)));
    expect(viewer.screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(viewer.host.getOpenSocketCount()).toBe(0);

    await viewer.scanCode(readShownCode(camera));
    await viewer.advanceTime(1_000);
    expect(viewer.screen.getByRole('button', { name: 'Start Monitoring' })).toBeOnTheScreen();
  });

  test('shows the hotspot hint after connecting fails for 15 s', async () => {
    const { camera, viewer } = await renderWaitingSession();
    camera.host.setLinkUp(false);

    await viewer.scanCode(readShownCode(camera));
    await viewer.advanceTime(14_900);
    expect(viewer.screen.getByText('Connecting to the Camera…')).toBeOnTheScreen();
    await viewer.advanceTime(100);

    expect(
      viewer.screen.getByText(
        'This network may block devices. Turn on your hotspot, join it from the Camera, and rescan.',
      ),
    ).toBeOnTheScreen();
  });

  test('Rescan accepts the code that failed to connect', async () => {
    const { camera, viewer } = await renderWaitingSession();
    camera.host.setLinkUp(false);
    await viewer.scanCode(readShownCode(camera));
    await viewer.advanceTime(15_000);
    camera.host.setLinkUp(true);

    await viewer.tapButton('Rescan');
    await viewer.scanCode(readShownCode(camera));
    await viewer.advanceTime(1_000);

    expect(viewer.screen.getByRole('button', { name: 'Start Monitoring' })).toBeOnTheScreen();
  });

  test('refuses a second Viewer with "Already paired."', async () => {
    const { network, camera, viewer } = await renderWaitingSession();
    const code = readShownCode(camera);
    await viewer.scanCode(code);
    const secondViewer = await renderHome(network);
    await secondViewer.tapButton('Set up Viewer');

    await secondViewer.scanCode(code);
    await secondViewer.advanceTime(1_000);

    expect(secondViewer.screen.getByText('Already paired.')).toBeOnTheScreen();
  });

  test('restarts the scanner after a camera error', async () => {
    const { viewer } = await renderWaitingSession();
    await viewer.runAction(viewer.screen.getByTestId('scanner').props.onError);
    expect(viewer.screen.getByText('The camera didn’t start')).toBeOnTheScreen();

    await viewer.tapButton('Try again');

    expect(viewer.screen.getByTestId('scanner')).toBeOnTheScreen();
  });
});

test('a paired Camera does not claim to be monitoring before Start', async () => {
  const { camera } = await renderPairedSession();

  expect(camera.screen.getByText('Paired. Tap Start on the Viewer.')).toBeOnTheScreen();
  expect(camera.screen.queryByText('Monitoring')).toBeNull();
});

test('leaving Ready returns the Camera to a code', async () => {
  const { camera, viewer } = await renderPairedSession();

  await viewer.tapButton('Back');

  expect(camera.screen.getByText('Waiting for Viewer')).toBeOnTheScreen();
  expect(camera.services.display.getState().brightness).toBe(0.8);
});
