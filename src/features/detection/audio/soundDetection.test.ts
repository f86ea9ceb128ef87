import {
  createDetectionFixture,
  createIntervalClassifier,
  detectMomentTypes,
  STARTED_AT_MS,
} from '../../../../test/support/detectionFixture';
import { generateShapedNoise } from '../../../../test/support/detectionSignals';
import type { Sensitivity } from '../../../protocol/moment';
import { computePower, convertPowerToDb } from './signalLevel';
import { createSoundWindow } from './soundWindow';

type IntervalsSec = [start: number, end: number][];

const ROOM_DB = -55;

function generateBursts(durationSec: number, intervalsSec: IntervalsSec, levelDb = -25): Float32Array {
  return generateShapedNoise(durationSec, (timeSec) =>
    intervalsSec.some(([startSec, endSec]) => timeSec >= startSec && timeSec < endSec) ? levelDb : ROOM_DB,
  );
}

/** Bursts at the microphone, which the classifier reports for as long as its 1 s window overlaps one. */
function createCryOptions(durationSec: number, intervalsSec: IntervalsSec, confidence?: number) {
  const windowIntervalsSec: IntervalsSec = intervalsSec.map(([start, end]) => [start + 0.1, end + 0.9]);
  return {
    detectors: ['cry' as const],
    audio: generateBursts(durationSec, intervalsSec),
    classifiers: createIntervalClassifier('cry', windowIntervalsSec, confidence),
  };
}

function detectInAudio(audio: Float32Array, sensitivity?: Sensitivity) {
  return detectMomentTypes(audio.length / 16_000, { detectors: ['cry'], audio, sensitivity });
}

describe('crying', () => {
  test('raises a Moment within 4 s, timestamped at the start of the cry', async () => {
    const { getMoments, runUntil } = createDetectionFixture(createCryOptions(20, [[10, 15]]));

    await runUntil(14);

    expect(getMoments()).toMatchObject([{ type: 'cry', at: new Date(STARTED_AT_MS + 10_000).toISOString() }]);
  });

  test('raises no cry Moment for 2.8 s, although the windows that overlap it span longer', async () => {
    expect(await detectMomentTypes(20, createCryOptions(20, [[10, 12.8]]))).not.toContain('cry');
  });

  test('counts the 3 s minimum as a span that tolerates breaths', async () => {
    const intervalsSec: IntervalsSec = [
      [10, 10.7],
      [12.6, 13.2],
    ];

    expect(await detectMomentTypes(20, createCryOptions(20, intervalsSec))).toEqual(['cry']);
  });

  test('raises no Moment for two short cries 6 s apart', async () => {
    const intervalsSec: IntervalsSec = [
      [10, 10.4],
      [16.4, 16.8],
    ];

    expect(await detectMomentTypes(20, createCryOptions(20, intervalsSec))).toEqual([]);
  });

  test('extends one Moment while crying continues', async () => {
    const intervalsSec: IntervalsSec = [
      [10, 50],
      [75, 100],
    ];
    const { getMoments, runUntil } = createDetectionFixture(createCryOptions(110, intervalsSec));

    await runUntil(110);

    expect(getMoments()).toMatchObject([{ type: 'cry', durationSec: 90 }]);
  });

  test('does not accumulate weak confidences over a long sound', async () => {
    const classifiers = createIntervalClassifier('cry', [[0, 120]], 0.012);

    expect(await detectMomentTypes(120, { detectors: ['cry'], classifiers })).toEqual([]);
  });

  test.each([
    ['high', 0.015, true],
    ['medium', 0.015, false],
    ['medium', 0.04, true],
    ['low', 0.04, false],
    ['low', 0.2, true],
  ] as const)(
    'at %s sensitivity, 5 s at confidence %d is crying: %s',
    async (sensitivity, confidence, isCrying) => {
      const types = await detectMomentTypes(20, {
        ...createCryOptions(20, [[10, 15]], confidence),
        sensitivity,
      });

      expect(types.includes('cry')).toBe(isCrying);
    },
  );

  test('classifies a steady room only every 2 s', async () => {
    const { classifiers, runUntil } = createDetectionFixture({ detectors: ['cry'] });

    await runUntil(60);

    expect(classifiers.getRequestCount('sound')).toBe(30);
  });
});

describe('preprocessing', () => {
  test.each([
    [-15, -40],
    [-65, -40],
    [-85, -55],
  ])('scales a window at %d dBFS to %d dBFS', (levelDb, expectedDb) => {
    const soundWindow = createSoundWindow();

    soundWindow.append(
      generateShapedNoise(1, () => levelDb),
      [],
    );

    expect(convertPowerToDb(computePower(soundWindow.createNormalizedSamples()))).toBeCloseTo(expectedDb, 0);
  });

  test('leaves a window of zeros as zeros', () => {
    expect(computePower(createSoundWindow().createNormalizedSamples())).toBe(0);
  });
});

describe('loud sound', () => {
  test('is raised by a sustained sound above the ambient level', async () => {
    expect(await detectInAudio(generateBursts(20, [[10, 15]]))).toEqual(['loudSound']);
  });

  test('is not raised by a 1.5 s sound', async () => {
    expect(await detectInAudio(generateBursts(20, [[10, 11.5]]))).toEqual([]);
  });

  test('is not raised by a sound that is classified as crying', async () => {
    expect(await detectMomentTypes(40, createCryOptions(40, [[10, 20]]))).toEqual(['cry']);
  });

  test('is not raised by a faint sound in a silent room', async () => {
    expect(await detectInAudio(generateShapedNoise(20, (timeSec) => (timeSec < 10 ? -90 : -65)))).toEqual([]);
  });

  test.each<[string, (timeSec: number) => number]>([
    ['a steady fan', () => -25],
    ['a fan that spins up over 4 s', (timeSec) => ROOM_DB + 7.5 * Math.min(4, Math.max(0, timeSec - 10))],
    ['waves that swell by 20 dB', (timeSec) => -35 - 10 * Math.cos((2 * Math.PI * timeSec) / 10)],
    ['a heartbeat track', (timeSec) => (timeSec % 1 < 0.3 ? -25 : ROOM_DB)],
  ])('is not raised by %s', async (_, getLevelDb) => {
    expect(await detectInAudio(generateShapedNoise(60, getLevelDb))).toEqual([]);
  });

  test("is not raised by the start of the Camera's own playback", async () => {
    const audio = generateShapedNoise(60, (timeSec) => (timeSec >= 10 && timeSec % 1 < 0.5 ? -25 : ROOM_DB));
    const { pipeline, getMoments, runUntil } = createDetectionFixture({ detectors: ['cry'], audio });
    await runUntil(10);

    pipeline.notifyPlaybackChanged();
    await runUntil(60);

    expect(getMoments()).toEqual([]);
  });

  test('stops extending once a steady sound has become the ambient level', async () => {
    const { getMoments, runUntil } = createDetectionFixture({
      detectors: ['cry'],
      audio: generateBursts(60, [[10, 60]]),
    });

    await runUntil(60);

    expect(getMoments().map(({ durationSec }) => durationSec < 20)).toEqual([true]);
  });

  test('is raised again for a quieter sound after a loud one has stopped', async () => {
    const audio = generateShapedNoise(70, (timeSec) => (timeSec < 20 ? -15 : timeSec < 60 ? ROOM_DB : -40));

    expect(await detectInAudio(audio)).toEqual(['loudSound']);
  });

  test.each([
    ['medium', ['loudSound']],
    ['low', []],
  ] as const)(
    'at %s sensitivity, bursts 7 dB above the room raise %j',
    async (sensitivity, expectedTypes) => {
      const audio = generateShapedNoise(20, (timeSec) => (timeSec >= 10 && timeSec % 1 < 0.6 ? -33 : -40));

      expect(await detectInAudio(audio, sensitivity)).toEqual(expectedTypes);
    },
  );
});
