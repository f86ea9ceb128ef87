import { createManualClock } from '../../dev/fakes/manualClock';
import { installCaptureTapBridge } from '../../test/native/bridges/mediaModuleBridges';
import { createCameraSupervisor } from './cameraSupervisor';
import { createCaptureTapService } from './captureTap';

function createFixture() {
  const bridge = installCaptureTapBridge();
  return { bridge, captureTap: createCaptureTapService(createCameraSupervisor(createManualClock())) };
}

test('buffers audio between start and stop', () => {
  const { bridge, captureTap } = createFixture();

  captureTap.start();
  captureTap.stop();

  expect(bridge.setAudioBuffering.mock.calls).toEqual([[true], [false]]);
});

test.each([[[]], [[0.5, -1, 0.25]]])('reads native bytes as the samples %j', (samples) => {
  const { bridge, captureTap } = createFixture();
  bridge.readAudio.mockReturnValue(new Uint8Array(Float32Array.from(samples).buffer));

  expect([...captureTap.readAudio()]).toEqual(samples);
});

test.each(['readLumaFrame', 'readRgbFrame'] as const)(
  '%s has a native timeout of 1 s',
  async (methodName) => {
    const { bridge, captureTap } = createFixture();

    await captureTap[methodName](64);

    expect(bridge[methodName]).toHaveBeenCalledWith(64, 1_000);
  },
);
