import { createDetectionFixture, createIntervalClassifier } from '../../../../test/support/detectionFixture';
import { generateShapedNoise } from '../../../../test/support/detectionSignals';

const ZEROS = new Float32Array(1_600);

describe('audio level', () => {
  test('is reported five times per second with every detector disabled', async () => {
    const { audioLevels, runUntil } = createDetectionFixture({ detectors: [] });

    await runUntil(2);

    expect(audioLevels).toHaveLength(10);
  });

  test.each([
    [-90, 0],
    [-42.5, 0.5],
    [-10, 1],
  ])('maps %d dBFS to %d', async (levelDb, expectedLevel) => {
    const audio = generateShapedNoise(1, () => levelDb);
    const { audioLevels, runUntil } = createDetectionFixture({ detectors: [], audio });

    await runUntil(0.2);

    expect(audioLevels[0]).toBeCloseTo(expectedLevel, 1);
  });
});

describe('microphone check', () => {
  test('reports silence after exactly 6 s of zeros', async () => {
    const { statuses, runUntil } = createDetectionFixture({ detectors: [], audio: ZEROS });

    await runUntil(5.9);
    expect(statuses).toEqual([]);
    await runUntil(6);
    expect(statuses).toMatchObject([{ isMicrophoneSilent: true }]);
  });

  test('reports silence after 6 s without samples', async () => {
    const { captureTap, statuses, runUntil } = createDetectionFixture({ detectors: ['cry'] });

    captureTap.setAudioSource(() => new Float32Array(0));
    await runUntil(6);

    expect(statuses).toMatchObject([{ isMicrophoneSilent: true, unavailableDetectors: [] }]);
  });

  test('accepts a signal at the level of one 16-bit step', async () => {
    const audio = generateShapedNoise(1, () => -90);
    const { statuses, runUntil } = createDetectionFixture({ detectors: [], audio });

    await runUntil(20);

    expect(statuses).toEqual([]);
  });

  test('clears when samples return', async () => {
    const { captureTap, statuses, runUntil } = createDetectionFixture({ detectors: [], audio: ZEROS });
    await runUntil(7);

    captureTap.setAudioSource(null);
    await runUntil(7.2);

    expect(statuses.map((status) => status.isMicrophoneSilent)).toEqual([true, false]);
  });
});

describe('push-to-talk', () => {
  test('pauses the microphone check until 1 s after release', async () => {
    const { pipeline, statuses, runUntil } = createDetectionFixture({ detectors: [], audio: ZEROS });
    pipeline.setTalkActive(true);
    await runUntil(20);
    pipeline.setTalkActive(false);

    await runUntil(26.9);
    expect(statuses).toEqual([]);
    await runUntil(27);
    expect(statuses).toMatchObject([{ isMicrophoneSilent: true }]);
  });

  test("raises no Moment for the Viewer's speech", async () => {
    const { pipeline, getMoments, runUntil } = createDetectionFixture({
      detectors: ['cry'],
      audio: generateShapedNoise(30, (timeSec) => (timeSec >= 10 && timeSec < 21 ? -20 : -60)),
      classifiers: createIntervalClassifier('cry', [[10.1, 21]]),
    });
    await runUntil(10);

    pipeline.setTalkActive(true);
    await runUntil(20);
    pipeline.setTalkActive(false);
    await runUntil(30);

    expect(getMoments()).toEqual([]);
  });

  test('detects crying again after release', async () => {
    const { pipeline, getMomentTypes, runUntil } = createDetectionFixture({
      detectors: ['cry'],
      classifiers: createIntervalClassifier('cry', [[0, 60]]),
    });
    pipeline.setTalkActive(true);
    await runUntil(10);

    pipeline.setTalkActive(false);
    await runUntil(15);

    expect(getMomentTypes()).toEqual(['cry']);
  });
});
