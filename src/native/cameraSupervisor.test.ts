import { createWebRtcFixture } from '../../test/native/webRtcFixture';
import { openRoomCapture } from '../media/capture';

async function createCaptureFixture() {
  const { webRtc, bridge, captureTapBridge, clock, cameraSupervisor } = createWebRtcFixture();
  const { status } = captureTapBridge;
  const stream = await openRoomCapture(webRtc, 'user');
  const nativeTrack = [...bridge.tracksById.values()].find(({ kind }) => kind === 'video')!;
  const sources = { isCameraRunning: true, isMicrophoneRunning: true };
  clock.setInterval(() => {
    if (sources.isCameraRunning) status.frameCount += 1;
    if (sources.isMicrophoneRunning) status.nonZeroBufferCount += 1;
  }, 100);
  await clock.advanceTime(1_000);
  return { webRtc, clock, status, stream, nativeTrack, sources, interruption: cameraSupervisor.interruption };
}

test('connects the camera track to the frame tap', async () => {
  const { nativeTrack } = await createCaptureFixture();

  expect(nativeTrack.effectNames).toEqual(['captureTap']);
});

test('does not restart a camera that delivers frames', async () => {
  const { clock, nativeTrack, interruption } = await createCaptureFixture();

  await clock.advanceTime(60_000);

  expect([nativeTrack.startCount, interruption.getValue()]).toEqual([1, null]);
});

test('reports cameraInUse after 4 s without a frame', async () => {
  const { clock, sources, interruption } = await createCaptureFixture();

  sources.isCameraRunning = false;
  await clock.advanceTime(4_500);

  expect(interruption.getValue()).toBe('cameraInUse');
});

test('restarts a stalled camera every 4 s', async () => {
  const { clock, sources, nativeTrack } = await createCaptureFixture();

  sources.isCameraRunning = false;
  await clock.advanceTime(12_500);

  expect(nativeTrack.startCount).toBe(4);
});

test('clears the interruption when frames return', async () => {
  const { clock, sources, interruption } = await createCaptureFixture();
  sources.isCameraRunning = false;
  await clock.advanceTime(5_000);

  sources.isCameraRunning = true;
  await clock.advanceTime(500);

  expect(interruption.getValue()).toBeNull();
});

test("reports the OS's reason and leaves resumption to the OS", async () => {
  const { clock, sources, status, nativeTrack, interruption } = await createCaptureFixture();

  sources.isCameraRunning = false;
  status.cameraInterruption = 'background';
  await clock.advanceTime(60_000);

  expect([interruption.getValue(), nativeTrack.startCount]).toEqual(['background', 1]);
});

test('restarts a camera that the OS fails to resume', async () => {
  const { clock, sources, status, nativeTrack } = await createCaptureFixture();
  sources.isCameraRunning = false;
  status.cameraInterruption = 'systemPressure';
  await clock.advanceTime(10_000);

  status.cameraInterruption = null;
  await clock.advanceTime(4_000);

  expect(nativeTrack.startCount).toBe(2);
});

test('reports a call that silences the microphone', async () => {
  const { clock, sources, status, interruption } = await createCaptureFixture();

  status.isCallActive = true;
  sources.isMicrophoneRunning = false;
  await clock.advanceTime(1_000);

  expect(interruption.getValue()).toBe('call');
});

test('ignores a stale call state while the microphone delivers sound', async () => {
  const { clock, status, interruption } = await createCaptureFixture();

  status.isCallActive = true;
  await clock.advanceTime(1_000);

  expect(interruption.getValue()).toBeNull();
});

test('ignores a stale call state before the microphone has started', async () => {
  const { webRtc, captureTapBridge, clock, cameraSupervisor } = createWebRtcFixture();
  captureTapBridge.status.isCallActive = true;

  await openRoomCapture(webRtc, 'user');
  await clock.advanceTime(1_000);

  expect(cameraSupervisor.interruption.getValue()).toBeNull();
});

test('clears the interruption when the stream is released', async () => {
  const { webRtc, clock, stream, sources, interruption } = await createCaptureFixture();
  sources.isCameraRunning = false;
  await clock.advanceTime(5_000);

  webRtc.releaseStream(stream);

  expect(interruption.getValue()).toBeNull();
});
