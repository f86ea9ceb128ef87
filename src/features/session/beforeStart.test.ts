import { createPairedSession, createWaitingSession, readPairingCode } from '../../../test/support/sessions';
import { closeSession, endSession } from './commands';
import { selectPairingStep } from './pairingSlice';
import { selectSessionRoute } from './selectors';

describe('paired but not started', () => {
  test('returns the Camera to a new code when the Viewer cancels', async () => {
    const devices = await createWaitingSession();
    const firstCode = readPairingCode(devices.camera);
    const { camera, viewer, clock } = await createPairedSession(devices);

    viewer.dispatch(closeSession());
    await clock.advanceTime(0);

    expect(camera.select(selectSessionRoute)).toBe('CameraSetup');
    expect(readPairingCode(camera)).not.toBe(firstCode);
  });

  test('returns both devices to setup after 6 s without a ping', async () => {
    const { camera, viewer, clock } = await createPairedSession();

    viewer.host.setLinkUp(false);
    await clock.advanceTime(6_000);

    expect(camera.select(selectPairingStep).step).toBe('showingCode');
    expect(viewer.select(selectPairingStep)).toEqual({ step: 'scanning', problem: 'disconnected' });
  });

  test('returns the Camera to a new code when the media fails', async () => {
    const { camera, network, clock } = await createPairedSession();

    network.setMediaBlocked(true);
    await clock.advanceTime(16_000);

    expect(camera.select(selectPairingStep).step).toBe('showingCode');
  });

  test('returns the Viewer to the scanner when the Camera stops', async () => {
    const { camera, viewer, clock } = await createPairedSession();

    camera.dispatch(endSession());
    await clock.advanceTime(0);

    expect([camera.select(selectSessionRoute), viewer.select(selectSessionRoute)]).toEqual([
      null,
      'ViewerScan',
    ]);
  });

  test('notifies "Not monitoring yet" when the Viewer leaves the app', async () => {
    const { viewer } = await createPairedSession();

    viewer.services.background.visibility.setValue('locked');

    expect(viewer.services.notifications.getShown()).toMatchObject([{ title: 'Not monitoring yet' }]);
  });

  test('plays no stream audio', async () => {
    const { viewer } = await createPairedSession();

    expect(viewer.services.webRtc.getPlayoutVolume()).toBe(0);
  });
});
