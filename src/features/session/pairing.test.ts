import { createWifiInterface } from '../../../dev/fakes/localNetwork';
import { CELLULAR_ADDRESS } from '../../../test/support/simulatedPeerConnection';
import {
  createIdleDevices,
  createLiveSession,
  createPairedSession,
  createWaitingSession,
  launchApp,
  readPairingCode,
  type TestSession,
} from '../../../test/support/sessions';
import type { NetworkInterface } from '../../services/localNetwork';
import { openViewerScan, resetScanner, scanCode } from './commands';
import { selectPairingStep } from './pairingSlice';
import { selectSessionRoute } from './selectors';
import { selectSessionState } from './sessionSlice';

const HOUR_MS = 3_600_000;
const CELLULAR: NetworkInterface = {
  ...createWifiInterface(CELLULAR_ADDRESS),
  name: 'rmnet0',
  kind: 'cellular',
};
const VPN: NetworkInterface = { ...createWifiInterface('10.8.0.2'), name: 'tun0', kind: 'vpn' };

async function scanText({ viewer, clock }: TestSession, text: string, durationMs = 1_000) {
  viewer.dispatch(scanCode(text));
  await clock.advanceTime(durationMs);
}

describe('a valid code', () => {
  test('leads the Viewer to Ready and the Camera to Camera Active', async () => {
    const { camera, viewer } = await createPairedSession();

    expect([camera.select(selectSessionRoute), viewer.select(selectSessionRoute)]).toEqual([
      'CameraActive',
      'Ready',
    ]);
  });

  test.each([-5 * HOUR_MS, 5 * HOUR_MS])(
    'pairs when the Viewer clock is offset by %d ms',
    async (offsetMs) => {
      const devices = createIdleDevices();
      devices.viewer.services.clock.setWallOffsetMs(offsetMs);

      const { viewer } = await createPairedSession(devices);

      expect(viewer.select(selectSessionState)).toBe('paired');
    },
  );

  test('pairs after a slow first connection although exp has passed on the Viewer clock', async () => {
    const session = await createWaitingSession();
    session.viewer.services.clock.setWallOffsetMs(5 * HOUR_MS);
    session.viewer.host.setLinkUp(false);
    await scanText(session, readPairingCode(session.camera), 5_000);

    session.viewer.host.setLinkUp(true);
    await session.clock.advanceTime(2_000);

    expect(session.viewer.select(selectSessionState)).toBe('paired');
  });

  test('pairs after one failed handshake', async () => {
    const session = await createWaitingSession();
    session.viewer.host.corruptNextWrite();

    await scanText(session, readPairingCode(session.camera));

    expect(session.viewer.select(selectSessionState)).toBe('paired');
  });

  test('causes one connection attempt when it is reported many times', async () => {
    const session = await createWaitingSession();
    const createConnection = jest.spyOn(session.viewer.services.tcp, 'createConnection');
    const code = readPairingCode(session.camera);

    for (let reportIndex = 0; reportIndex < 20; reportIndex += 1) await scanText(session, code, 30);

    expect(createConnection).toHaveBeenCalledTimes(1);
  });

  test('is refused for a second Viewer, and the session continues', async () => {
    const devices = await createWaitingSession();
    const code = readPairingCode(devices.camera);
    const session = await createLiveSession({}, devices);
    const secondViewer = launchApp(session.network.addDevice());
    secondViewer.dispatch(openViewerScan());
    await session.clock.advanceTime(0);

    await scanText({ ...session, viewer: secondViewer }, code, 10_000);

    expect(secondViewer.select(selectPairingStep)).toEqual({ step: 'scanning', problem: 'alreadyPaired' });
    expect(session.viewer.select(selectSessionState)).toBe('live');
  });

  test('is not in the store', async () => {
    const { camera } = await createWaitingSession();
    const { key } = JSON.parse(readPairingCode(camera));

    expect(JSON.stringify(camera.store.getState())).not.toContain(key);
  });
});

describe('expiry', () => {
  test('renews key and sessionId after 300 s and keeps the port', async () => {
    const { camera, clock } = await createWaitingSession();
    const first = JSON.parse(readPairingCode(camera));

    await clock.advanceTime(300_000);

    const second = JSON.parse(readPairingCode(camera));
    expect(second).toMatchObject({ port: first.port, exp: first.exp + 300 });
    expect([second.key === first.key, second.sessionId === first.sessionId]).toEqual([false, false]);
  });

  test('refuses a renewed code as expired even when the Viewer clock is behind', async () => {
    const session = await createWaitingSession();
    const code = readPairingCode(session.camera);
    session.viewer.services.clock.setWallOffsetMs(-5 * HOUR_MS);
    await session.clock.advanceTime(360_000);

    await scanText(session, code);

    expect(session.viewer.select(selectPairingStep)).toEqual({ step: 'scanning', problem: 'expired' });
  });

  test.each([3_000, 20_000])(
    'reports an old code of an unreachable Camera as expired after %d ms',
    async (durationMs) => {
      const session = await createWaitingSession();
      const code = readPairingCode(session.camera);
      await session.clock.advanceTime(360_000);
      session.camera.setWifiEnabled(false);

      await scanText(session, code, durationMs);

      expect(session.viewer.select(selectPairingStep)).toEqual({ step: 'scanning', problem: 'expired' });
    },
  );

  test('stops at the first hello', async () => {
    const { viewer, clock } = await createPairedSession();

    await clock.advanceTime(310_000);

    expect(viewer.select(selectSessionState)).toBe('paired');
  });
});

describe('a refused code', () => {
  test.each([
    ['invalid', () => 'https://example.com'],
    ['nonLocalHost', (payload: object) => JSON.stringify({ ...payload, host: '203.0.113.5' })],
    ['unsupportedVersion', (payload: object) => JSON.stringify({ ...payload, v: 2 })],
  ])('with problem %s opens no socket', async (problem, createText) => {
    const session = await createWaitingSession();
    const createConnection = jest.spyOn(session.viewer.services.tcp, 'createConnection');

    await scanText(session, createText(JSON.parse(readPairingCode(session.camera))));

    expect(session.viewer.select(selectPairingStep)).toEqual({ step: 'scanning', problem });
    expect(createConnection).not.toHaveBeenCalled();
  });

  test('does not interrupt an attempt in progress', async () => {
    const session = await createWaitingSession();
    session.viewer.dispatch(scanCode(readPairingCode(session.camera)));

    await scanText(session, 'WIFI:S:Guest;;');

    expect(session.viewer.select(selectSessionState)).toBe('paired');
  });
});

describe('the hotspot hint', () => {
  test('appears 15 s after the scan when TCP is blocked', async () => {
    const session = await createWaitingSession();
    session.camera.host.setLinkUp(false);

    await scanText(session, readPairingCode(session.camera), 14_999);
    const stepBeforeTimeout = session.viewer.select(selectPairingStep);
    await session.clock.advanceTime(1);

    expect(stepBeforeTimeout).toEqual({ step: 'connecting' });
    expect(session.viewer.select(selectPairingStep)).toEqual({ step: 'scanning', problem: 'blocked' });
  });

  test('appears when TCP connects and media does not, and the Camera returns to a code', async () => {
    const session = await createWaitingSession();
    session.network.setMediaBlocked(true);

    await scanText(session, readPairingCode(session.camera), 15_000);

    expect(session.viewer.select(selectPairingStep)).toEqual({ step: 'scanning', problem: 'blocked' });
    expect(session.camera.select(selectPairingStep).step).toBe('showingCode');
  });

  test('is followed by a successful rescan of the same code', async () => {
    const session = await createWaitingSession();
    const code = readPairingCode(session.camera);
    session.camera.host.setLinkUp(false);
    await scanText(session, code, 15_000);
    session.camera.host.setLinkUp(true);

    session.viewer.dispatch(resetScanner());
    await scanText(session, code);

    expect(session.viewer.select(selectSessionState)).toBe('paired');
  });
});

describe('network selection', () => {
  test('shows a new code at once when the Camera changes network', async () => {
    const { camera, clock } = await createWaitingSession();

    camera.services.localNetwork.interfaces.setValue([VPN, CELLULAR, createWifiInterface('172.20.10.2')]);
    await clock.advanceTime(0);

    expect(JSON.parse(readPairingCode(camera)).host).toBe('172.20.10.2');
  });

  test.each([
    [{ step: 'noNetwork' }, [CELLULAR, VPN]],
    [{ step: 'unsupportedAddress', kind: 'wifi' }, [createWifiInterface('100.64.0.7')]],
  ])('withdraws the code with %j', async (expectedStep, interfaces) => {
    const { camera } = await createWaitingSession();

    camera.services.localNetwork.interfaces.setValue(interfaces);

    expect(camera.select(selectPairingStep)).toEqual(expectedStep);
    expect(() => readPairingCode(camera)).toThrow('no pairing code');
  });

  test('opens no socket on a Viewer that has only cellular and VPN interfaces', async () => {
    const session = await createWaitingSession();
    session.viewer.services.localNetwork.interfaces.setValue([CELLULAR, VPN]);

    await scanText(session, readPairingCode(session.camera));

    expect(session.viewer.select(selectPairingStep)).toEqual({ step: 'scanning', problem: 'noNetwork' });
    expect(session.camera.select(selectSessionState)).toBe('waiting');
  });

  test('rejects a control connection that the OS routed over a VPN', async () => {
    const session = await createWaitingSession();
    const interfaces = [{ ...VPN, address: session.viewer.address }, createWifiInterface('192.168.9.9')];
    session.viewer.services.localNetwork.interfaces.setValue(interfaces);

    await scanText(session, readPairingCode(session.camera), 15_000);

    expect(session.viewer.select(selectPairingStep)).toEqual({ step: 'scanning', problem: 'blocked' });
  });

  test('exchanges only ICE candidates on the control connection addresses', async () => {
    const { camera, viewer } = await createPairedSession();

    const remoteAddresses = [viewer, camera].map(({ services }) =>
      services.webRtc.getOpenConnections()[0]?.remoteCandidates.map((candidate) => candidate.split(' ')[4]),
    );

    expect(remoteAddresses).toEqual([[camera.address], [viewer.address]]);
  });
});
