import { createIdleDevices, createLiveSession, createWaitingSession } from '../../../test/support/sessions';
import { retryCameraSetup } from './commands';
import { selectPairingStep } from './pairingSlice';
import { selectSessionState } from './sessionSlice';

describe('permissions and capture', () => {
  test.each(['camera', 'microphone', 'localNetwork'] as const)(
    'blocks the Camera without %s',
    async (kind) => {
      const devices = createIdleDevices();
      devices.camera.services.permissions.setStatus(kind, 'denied');

      const { camera } = await createWaitingSession(devices);

      expect(camera.select(selectPairingStep).step).toBe('permissionDenied');
      expect(camera.services.background.getActivity()).toBe('none');
    },
  );

  test('continues on return from the system settings', async () => {
    const devices = createIdleDevices();
    const { permissions, background } = devices.camera.services;
    permissions.setStatus('camera', 'denied');
    const { camera, clock } = await createWaitingSession(devices);

    background.visibility.setValue('background');
    permissions.setStatus('camera', 'granted');
    background.visibility.setValue('foreground');
    await clock.advanceTime(0);

    expect(camera.select(selectPairingStep).step).toBe('showingCode');
  });

  test('pairs a Viewer without microphone or notification permission', async () => {
    const devices = createIdleDevices();
    devices.viewer.services.permissions.setStatus('microphone', 'denied');
    devices.viewer.services.permissions.setStatus('notifications', 'denied');

    const { viewer } = await createLiveSession({}, devices);

    expect(viewer.select(selectSessionState)).toBe('live');
  });

  test('reports a capture failure and recovers on retry', async () => {
    const devices = createIdleDevices();
    devices.camera.services.webRtc.setCaptureFailing(true);
    const { camera, clock } = await createWaitingSession(devices);
    const failedStep = camera.select(selectPairingStep);

    camera.services.webRtc.setCaptureFailing(false);
    camera.dispatch(retryCameraSetup());
    await clock.advanceTime(0);

    expect(failedStep).toEqual({ step: 'failed', cause: 'capture' });
    expect(camera.select(selectPairingStep).step).toBe('showingCode');
  });

  test('shows no code when an encryptor cannot be attached', async () => {
    const devices = createIdleDevices();
    jest.spyOn(devices.camera.services.webRtc, 'attachEncryptor').mockRejectedValue(new Error('no cryptor'));

    const { camera } = await createWaitingSession(devices);

    expect(camera.select(selectPairingStep).step).toBe('failed');
  });
});
